import { addTestProvider } from '../../../test/addTestProvider';
import { startRuntimeWithoutEngine } from '../../../test/testRuntime';
import { toProviderDraft } from '../../core/ai/providerDraft';
import { connectToModel } from './connectToModel';
import { deleteOrphanedKeys, deleteProvider, saveProvider, setDefaultProvider } from './providers';

async function startWithProvider(fields = {}) {
  const runtime = await startRuntimeWithoutEngine();
  const providerId = await addTestProvider(runtime, { typedKey: 'secret-key', ...fields });
  const draft = toProviderDraft(runtime.storage.aiProviders.findRecord(providerId));
  return { runtime, providerId, draft, secrets: runtime.services.secretStore.secretsById };
}

it.each([
  ' Bearer sk-123\n',
  '\u200bsk-123\u00a0',
  '"Authorization: Bearer sk-123"',
  'export OPENAI_API_KEY="sk-123"',
])('stores the key in %j under the id of its provider', async (typedKey) => {
  const { providerId, secrets } = await startWithProvider({ typedKey });

  expect([...secrets]).toEqual([[providerId, 'sk-123']]);
});

it('keeps the key and the consent when the model changes', async () => {
  const { runtime, providerId, draft, secrets } = await startWithProvider();

  const provider = await saveProvider(runtime, { ...draft, model: 'other' });

  expect(provider).toMatchObject({ hasKey: true, hasConsent: true });
  expect(secrets.get(providerId)).toBe('secret-key');
});

it('deletes the key when the host changes', async () => {
  const { runtime, draft, secrets } = await startWithProvider();

  const provider = await saveProvider(runtime, { ...draft, address: 'localhost:9' });

  expect(provider.hasKey).toBe(false);
  expect(secrets.size).toBe(0);
});

it('requires the key again when the host of a hosted provider changes', async () => {
  const { runtime, draft } = await startWithProvider({ kind: 'gateway' });

  await expect(saveProvider(runtime, { ...draft, address: 'localhost:9' })).rejects.toThrow(
    'missingKey',
  );
});

it('requires consent again when the host changes', async () => {
  const { runtime, providerId, draft } = await startWithProvider();

  await saveProvider(runtime, { ...draft, address: 'localhost:9' });

  await expect(connectToModel(runtime, { providerId })).rejects.toMatchObject({
    code: 'consentRequired',
  });
});

it('deletes the key with its provider', async () => {
  const { runtime, providerId, secrets } = await startWithProvider();

  await deleteProvider(runtime, providerId);

  expect(secrets.size).toBe(0);
});

it('deletes only the keys that an earlier installation left behind', async () => {
  const { runtime, providerId, secrets } = await startWithProvider();
  secrets.set('earlier-provider', 'earlier-key');

  await deleteOrphanedKeys(runtime);

  expect([...secrets.keys()]).toEqual([providerId]);
});

it('has one default provider', async () => {
  const { runtime } = await startWithProvider();

  await setDefaultProvider(runtime, await addTestProvider(runtime));

  const providers = runtime.storage.aiProviders.listRecords();
  expect(providers.map(({ isDefault }) => isDefault)).toEqual([false, true]);
});

it('makes another provider the default when the default one is deleted', async () => {
  const { runtime, providerId } = await startWithProvider();
  const secondId = await addTestProvider(runtime);

  await deleteProvider(runtime, providerId);

  expect(runtime.storage.aiProviders.findRecord(secondId).isDefault).toBe(true);
});
