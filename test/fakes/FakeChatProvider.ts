import { composeReply } from '../../dev/fake-provider/composeReply';
import { throwIfCancelled } from '../../src/core/AppError';
import { rejectOnAbort } from '../../src/core/async/rejectOnAbort';
import type {
  ChatProvider,
  Completion,
  PromptMessage,
  ProviderConnection,
} from '../../src/core/ports/ChatProvider';

type Reply = string | Completion;

/** A provider without HTTP. Tests of the wire format use dev/fakeProvider.ts instead. */
export class FakeChatProvider implements ChatProvider {
  readonly requests: PromptMessage[][] = [];
  contextLength: number | undefined;
  /** Receives the text of a request's last message. */
  createReply: (prompt: string) => Reply | Promise<Reply> = composeReply;

  /** Returns the text of each request's last message. */
  listPrompts(): string[] {
    return this.requests.map((messages) => messages[messages.length - 1].content);
  }

  async requestCompletion(
    _connection: ProviderConnection,
    messages: PromptMessage[],
    signal?: AbortSignal,
  ): Promise<Completion> {
    throwIfCancelled(signal);
    this.requests.push(messages);
    const prompt = messages[messages.length - 1].content;
    const reply = await rejectOnAbort(Promise.resolve(this.createReply(prompt)), signal);
    return typeof reply === 'string' ? { text: reply, isCutOff: false } : reply;
  }

  async listModels(): Promise<string[]> {
    return ['fake-chat'];
  }

  async getContextLength(): Promise<number | undefined> {
    return this.contextLength;
  }
}
