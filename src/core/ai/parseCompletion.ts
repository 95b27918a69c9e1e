import * as z from 'zod';

import { AppError } from '../AppError';
import type { Completion } from '../ports/ChatProvider';

const CUT_OFF_PATTERN = /^(length|max_tokens)$/i;
const BLOCKED_PATTERN = /content_filter|recitation|safety/i;
const REASONING_BLOCK_PATTERN = /<(think|thinking|thought)>[\s\S]*?(<\/\1>|$)/gi;
/** Some chat templates put the opening tag in the prompt, so the reply has only the closing one. */
const LEADING_REASONING_PATTERN = /^[\s\S]*<\/(think|thinking|thought)>/i;

const contentPartSchema = z.object({ type: z.string(), text: z.string().optional() });
const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z
    .object({
      content: z.union([z.string(), z.array(contentPartSchema)]).nullish(),
      refusal: z.string().nullish(),
    })
    .nullish(),
});
const completionSchema = z.object({
  choices: z.array(choiceSchema),
  usage: z.object({ prompt_tokens: z.number() }).optional().catch(undefined),
});

/** Reads the body of a successful chat-completions response. */
export function parseCompletion(body: unknown): Completion {
  const completion = completionSchema.safeParse(body).data;
  if (!completion) {
    throw new AppError('providerIncompatible', 'body is not a chat completion');
  }
  const choice = completion.choices.at(0);
  const finishReason = choice?.finish_reason ?? '';
  if (choice?.message?.refusal || BLOCKED_PATTERN.test(finishReason)) {
    throw new AppError('replyBlocked', 'the completion is a refusal or was filtered');
  }
  if (finishReason === 'error') {
    throw new AppError('replyInterrupted', 'finish_reason is error');
  }

  const text = removeReasoning(joinTextParts(choice?.message?.content ?? ''));
  const isCutOff = CUT_OFF_PATTERN.test(finishReason);
  if (text === '' && !isCutOff) {
    throw new AppError('replyEmpty', 'the completion has no text');
  }
  return { text, isCutOff, promptTokenCount: completion.usage?.prompt_tokens };
}

function joinTextParts(content: string | z.infer<typeof contentPartSchema>[]): string {
  if (typeof content === 'string') {
    return content;
  }
  return content
    .filter((part) => part.type === 'text')
    .map((part) => part.text)
    .join('');
}

function removeReasoning(text: string): string {
  return text.replace(REASONING_BLOCK_PATTERN, '').replace(LEADING_REASONING_PATTERN, '').trim();
}
