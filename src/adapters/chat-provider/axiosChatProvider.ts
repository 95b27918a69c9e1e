import { parseCompletion } from '../../core/ai/parseCompletion';
import { isOpenRouter } from '../../core/ai/providerKinds';
import type { ChatProvider, ProviderConnection } from '../../core/ports/ChatProvider';
import { getContextLength, listModels } from './modelMetadata';
import { sendRequest } from './sendRequest';

const COMPLETION_TIMEOUT_MS = 60_000;

/** Speaks the chat-completions format, which every kind of provider accepts. */
export const axiosChatProvider: ChatProvider = {
  async requestCompletion(connection, messages, signal) {
    // Gemini rejects a request with a field that it does not know.
    const providerFields = isOpenRouter(connection) ? getOpenRouterFields(connection) : {};
    const responseBody = await sendRequest(connection, {
      url: `${connection.baseUrl}/chat/completions`,
      body: { model: connection.model, messages, ...providerFields },
      timeoutMs: COMPLETION_TIMEOUT_MS,
      signal,
    });
    return parseCompletion(responseBody);
  },
  listModels,
  getContextLength,
};

/** By default OpenRouter allows training on prompts and drops the middle of a long one. */
function getOpenRouterFields({ allowsDataCollection }: ProviderConnection): object {
  return {
    provider: { data_collection: allowsDataCollection ? 'allow' : 'deny' },
    plugins: [{ id: 'context-compression', enabled: false }],
  };
}
