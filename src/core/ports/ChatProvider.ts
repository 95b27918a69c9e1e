import type { AIProvider } from '../entities/AIProvider';

export interface ProviderConnection extends Pick<
  AIProvider,
  'kind' | 'baseUrl' | 'model' | 'allowsDataCollection'
> {
  apiKey: string | null;
}

export interface PromptMessage {
  role: 'user' | 'assistant';
  content: string;
}

export interface Completion {
  /** Without the model's reasoning. Empty only when `isCutOff`. */
  text: string;
  /** Whether the model reached its output limit before it finished. */
  isCutOff: boolean;
  /** How many tokens of the prompt the server says it read. */
  promptTokenCount?: number;
}

/**
 * Sends requests to the origin of `baseUrl` and to no other. Every method rejects with an
 * `AppError` that holds neither the key nor the request.
 */
export interface ChatProvider {
  requestCompletion(
    connection: ProviderConnection,
    messages: PromptMessage[],
    signal?: AbortSignal,
  ): Promise<Completion>;
  /** Returns the ids of the models that can chat. */
  listModels(connection: ProviderConnection, signal?: AbortSignal): Promise<string[]>;
  /** Returns the model's context length in tokens, if the server reports the one in force. */
  getContextLength(
    connection: ProviderConnection,
    signal?: AbortSignal,
  ): Promise<number | undefined>;
}
