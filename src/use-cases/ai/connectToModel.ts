import { getMaxPromptTokens } from '../../core/ai/getMaxPromptTokens';
import { isLocalServer } from '../../core/ai/providerKinds';
import { AppError } from '../../core/AppError';
import type { ProviderConnection } from '../../core/ports/ChatProvider';
import type { Runtime } from '../Runtime';
import { ModelClient, type ModelRequestOptions } from './ModelClient';

export interface ModelOptions extends ModelRequestOptions {
  providerId: string;
}

/** The only way for content to reach a provider. Throws `consentRequired` until the user agrees. */
export async function connectToModel(
  runtime: Runtime,
  { providerId, signal, onRateLimit }: ModelOptions,
): Promise<ModelClient> {
  const { chatProvider, secretStore } = runtime.services;
  const provider = runtime.storage.aiProviders.findRecord(providerId);
  if (!provider) {
    throw new AppError('providerMissing', `providerId ${providerId} has no record`);
  }

  // A long task stops when its provider is deleted or moved, or loses the user's consent.
  const assertConsent = (): void => {
    const current = runtime.storage.aiProviders.findRecord(providerId);
    if (!current?.hasConsent || current.baseUrl !== provider.baseUrl) {
      throw new AppError('consentRequired', `providerId ${providerId} has no consent`);
    }
  };
  assertConsent();

  const connection = { ...provider, apiKey: await secretStore.getSecret(providerId) };
  const contextLength = await loadContextLength(runtime, connection, signal);
  return new ModelClient({
    provider,
    maxPromptTokens: getMaxPromptTokens(provider, contextLength),
    signal,
    onRateLimit,
    sendPrompt(messages) {
      assertConsent();
      return chatProvider.requestCompletion(connection, messages, signal);
    },
  });
}

/** A local server can reload its model with another context length, so it is asked every time. */
async function loadContextLength(
  { services, contextLengthsByModel }: Runtime,
  connection: ProviderConnection,
  signal: AbortSignal | undefined,
): Promise<number | undefined> {
  const modelKey = `${connection.baseUrl} ${connection.model}`;
  if (isLocalServer(connection) || !contextLengthsByModel.has(modelKey)) {
    const contextLength = await services.chatProvider.getContextLength(connection, signal);
    contextLengthsByModel.set(modelKey, contextLength);
  }
  return contextLengthsByModel.get(modelKey);
}
