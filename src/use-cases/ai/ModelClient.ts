import { delay, noop } from 'es-toolkit';

import { isLocalServer } from '../../core/ai/providerKinds';
import { estimatePromptTokens, isPromptTruncated } from '../../core/ai/tokenEstimates';
import { AppError, hasErrorCode, toAppError } from '../../core/AppError';
import type { AIProvider } from '../../core/entities/AIProvider';
import type { Completion, PromptMessage } from '../../core/ports/ChatProvider';

/** A smaller prompt has no room for text beside its instructions. */
const MIN_PROMPT_TOKENS = 300;
const HOSTED_CONCURRENCY = 3;
/** Covers a per-minute limit. */
const MAX_RETRY_DELAY_MS = 65_000;
const MAX_RATE_LIMIT_RETRIES = 3;

export interface ModelRequestOptions {
  signal?: AbortSignal;
  /**
   * Called before each wait that the provider asks for. Without it a rate limit is an error, which
   * suits a task of one request.
   */
  onRateLimit?: (delayMs: number) => void;
}

interface Dependencies extends ModelRequestOptions {
  provider: AIProvider;
  maxPromptTokens: number;
  sendPrompt: (messages: PromptMessage[]) => Promise<Completion>;
}

/** One task's access to a model. It sends no prompt that is too long for the model's context. */
export class ModelClient {
  readonly provider: AIProvider;
  /** How many requests may be in flight. A local server would queue them into the timeout. */
  readonly concurrency: number;
  private maxPromptTokens: number;
  private readonly dependencies: Dependencies;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    this.provider = dependencies.provider;
    this.concurrency = isLocalServer(this.provider) ? 1 : HOSTED_CONCURRENCY;
    this.maxPromptTokens = dependencies.maxPromptTokens;
  }

  /**
   * Runs `task`, whose prompts have to stay within `maxPromptTokens` by `estimatePromptTokens`.
   * After an overflow or a cut-off reply, runs it again with half the size of the failed prompt.
   * A `promptShare` below 1 leaves more of the context to the reply.
   */
  async fitToContext<Result>(
    task: (maxPromptTokens: number) => Promise<Result>,
    promptShare = 1,
  ): Promise<Result> {
    let maxPromptTokens = Math.max(MIN_PROMPT_TOKENS, this.maxPromptTokens * promptShare);
    for (;;) {
      try {
        return await task(Math.floor(maxPromptTokens));
      } catch (error) {
        if (!this.isSizeError(error)) {
          throw error;
        }
        maxPromptTokens = Math.min(maxPromptTokens, Number(error.details.promptTokenCount)) / 2;
        if (maxPromptTokens < MIN_PROMPT_TOKENS) {
          throw error;
        }
        if (error.code === 'contextOverflow') {
          this.maxPromptTokens = Math.min(this.maxPromptTokens, maxPromptTokens / promptShare);
        }
      }
    }
  }

  /** Resolves with a reply that has text and may be cut off. */
  async requestCompletion(messages: PromptMessage[]): Promise<Completion> {
    const promptTokenCount = estimatePromptTokens(messages);
    try {
      if (promptTokenCount > this.maxPromptTokens) {
        const message = `promptTokenCount ${promptTokenCount} exceeds ${this.maxPromptTokens}`;
        throw new AppError('contextOverflow', message);
      }
      const completion = await this.sendWithinRateLimit(messages);
      if (isPromptTruncated(messages, completion.promptTokenCount)) {
        const message = `the server read only ${completion.promptTokenCount} prompt tokens`;
        throw new AppError('contextOverflow', message);
      }
      if (completion.text === '') {
        throw new AppError('replyCutOff', 'the reply was cut off during reasoning');
      }
      return completion;
    } catch (error) {
      const { code, message, details } = toAppError(error);
      throw new AppError(code, message, { ...details, promptTokenCount });
    }
  }

  /** Resolves with the complete reply to one message, or rejects with `replyCutOff`. */
  async requestText(prompt: string): Promise<string> {
    const messages: PromptMessage[] = [{ role: 'user', content: prompt }];
    const { text, isCutOff } = await this.requestCompletion(messages);
    if (isCutOff) {
      throw new AppError('replyCutOff', 'the reply reached the output limit', {
        promptTokenCount: estimatePromptTokens(messages),
      });
    }
    return text;
  }

  private isSizeError(error: unknown): error is AppError {
    // LM Studio can answer an overflow with an empty reply.
    const isEmptyLocalReply = hasErrorCode(error, 'replyEmpty') && isLocalServer(this.provider);
    return isEmptyLocalReply || hasErrorCode(error, 'contextOverflow', 'replyCutOff');
  }

  private async sendWithinRateLimit(messages: PromptMessage[]): Promise<Completion> {
    const { sendPrompt, onRateLimit, signal } = this.dependencies;
    for (let retryCount = 0; ; retryCount += 1) {
      try {
        return await sendPrompt(messages);
      } catch (error) {
        const delayMs = Number(toAppError(error).details.retryDelayMs ?? Infinity);
        if (!onRateLimit || delayMs > MAX_RETRY_DELAY_MS || retryCount === MAX_RATE_LIMIT_RETRIES) {
          throw error;
        }
        onRateLimit(delayMs);
        // After an abort, the next request rejects with `cancelled`.
        await delay(delayMs, { signal }).catch(noop);
      }
    }
  }
}
