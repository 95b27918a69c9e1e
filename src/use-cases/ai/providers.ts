import { getHost } from '../../core/ai/hostnames';
import {
  MAX_PROVIDER_LABEL_LENGTH,
  parseProviderDraft,
  type ParsedProviderDraft,
  type ProviderDraft,
} from '../../core/ai/providerDraft';
import { isLocalServer } from '../../core/ai/providerKinds';
import { AppError } from '../../core/AppError';
import { selectProvider, type AIProvider } from '../../core/entities/AIProvider';
import type { ProviderConnection } from '../../core/ports/ChatProvider';
import { toSingleLine } from '../../core/text/toSingleLine';
import type { Runtime } from '../Runtime';

const PING_PROMPT = 'Reply with the word OK.';

type ProviderRuntime = Pick<Runtime, 'services' | 'storage'>;

/** Adds or updates a provider. A new origin gets neither the stored key nor the earlier consent. */
export async function saveProvider(
  runtime: ProviderRuntime,
  draft: ProviderDraft,
): Promise<AIProvider> {
  const { aiProviders } = runtime.storage;
  const { secretStore } = runtime.services;
  const savedProvider = aiProviders.findRecord(draft.id);
  const { baseUrl, model, newKey, isSameOrigin, problems } = parseUsableDraft(runtime, draft);
  if (problems.model) {
    throw new AppError('invalidOptions', 'model is empty');
  }
  const retained = isSameOrigin ? savedProvider : undefined;
  const provider: AIProvider = {
    id: draft.id,
    kind: draft.kind,
    label: toSingleLine(draft.label, MAX_PROVIDER_LABEL_LENGTH) || getHost(baseUrl),
    baseUrl,
    model,
    hasKey: retained?.hasKey ?? false,
    isDefault: savedProvider?.isDefault ?? aiProviders.listRecords().length === 0,
    allowsDataCollection: draft.allowsDataCollection,
    hasConsent: retained?.hasConsent ?? false,
  };

  // In this order, an interruption never leaves a key stored beside another origin.
  if (!isSameOrigin) {
    await secretStore.deleteSecret(provider.id);
  }
  await aiProviders.putRecord(provider);
  if (newKey === undefined) {
    return provider;
  }
  await secretStore.setSecret(provider.id, newKey);
  return updateProvider(runtime, provider.id, { hasKey: true });
}

export async function deleteProvider(runtime: ProviderRuntime, providerId: string): Promise<void> {
  const { aiProviders } = runtime.storage;
  await runtime.services.secretStore.deleteSecret(providerId);
  await aiProviders.deleteRecord(providerId);
  const defaultProvider = selectProvider(aiProviders.listRecords());
  if (defaultProvider) {
    await setDefaultProvider(runtime, defaultProvider.id);
  }
}

export async function setDefaultProvider(
  runtime: ProviderRuntime,
  providerId: string,
): Promise<void> {
  for (const { id } of runtime.storage.aiProviders.listRecords()) {
    await updateProvider(runtime, id, { isDefault: id === providerId });
  }
}

export async function setProviderConsent(
  runtime: ProviderRuntime,
  providerId: string,
  hasConsent: boolean,
): Promise<void> {
  await updateProvider(runtime, providerId, { hasConsent });
}

/** The iOS keychain keeps its entries when the app is uninstalled, unlike the providers' records. */
export async function deleteOrphanedKeys({ services, storage }: ProviderRuntime): Promise<void> {
  for (const secretId of await services.secretStore.listSecretIds()) {
    if (!storage.aiProviders.findRecord(secretId)) {
      await services.secretStore.deleteSecret(secretId);
    }
  }
}

export async function listProviderModels(
  runtime: ProviderRuntime,
  draft: ProviderDraft,
  signal?: AbortSignal,
): Promise<string[]> {
  return runtime.services.chatProvider.listModels(await toConnection(runtime, draft), signal);
}

/** Sends a short ping, because some providers list their models without checking the key. */
export async function testProvider(
  runtime: ProviderRuntime,
  draft: ProviderDraft,
  signal?: AbortSignal,
): Promise<void> {
  const { chatProvider } = runtime.services;
  const connection = await toConnection(runtime, draft);
  if (isLocalServer(connection)) {
    // This reports a computer that is off sooner than the timeout of the ping would.
    await chatProvider.getContextLength(connection, signal);
  }
  await chatProvider.requestCompletion(
    connection,
    [{ role: 'user', content: PING_PROMPT }],
    signal,
  );
}

async function updateProvider(
  { storage }: ProviderRuntime,
  providerId: string,
  changes: Partial<AIProvider>,
): Promise<AIProvider> {
  const savedProvider = storage.aiProviders.findRecord(providerId);
  if (!savedProvider) {
    throw new AppError('providerMissing', `providerId ${providerId} has no record`);
  }
  const provider = { ...savedProvider, ...changes };
  await storage.aiProviders.putRecord(provider);
  return provider;
}

async function toConnection(
  runtime: ProviderRuntime,
  draft: ProviderDraft,
): Promise<ProviderConnection> {
  const { id, kind, allowsDataCollection } = draft;
  const { baseUrl, model, newKey, isSameOrigin } = parseUsableDraft(runtime, draft);
  const storedKey = isSameOrigin ? await runtime.services.secretStore.getSecret(id) : null;
  return { kind, baseUrl, model, allowsDataCollection, apiKey: newKey ?? storedKey };
}

function parseUsableDraft(
  { storage }: ProviderRuntime,
  draft: ProviderDraft,
): ParsedProviderDraft & { baseUrl: string } {
  const parsedDraft = parseProviderDraft(draft, storage.aiProviders.findRecord(draft.id));
  const { baseUrl, problems } = parsedDraft;
  if (baseUrl === undefined || problems.key) {
    throw new AppError(
      'invalidOptions',
      `draft is rejected as ${problems.address ?? problems.key}`,
    );
  }
  return { ...parsedDraft, baseUrl };
}
