import { createProviderDraft, type ProviderDraft } from '../src/core/ai/providerDraft';
import { saveProvider, setProviderConsent } from '../src/use-cases/ai/providers';
import type { Runtime } from '../src/use-cases/Runtime';

/** Adds a provider that has the user's consent, by default a local one, and returns its id. */
export async function addTestProvider(
  runtime: Runtime,
  fields: Partial<ProviderDraft> = {},
): Promise<string> {
  const { id } = await saveProvider(runtime, {
    ...createProviderDraft(runtime.services.createId(), 'ollama', 'Test provider'),
    address: 'http://127.0.0.1:9/v1',
    model: 'fake-chat',
    ...fields,
  });
  await setProviderConsent(runtime, id, true);
  return id;
}
