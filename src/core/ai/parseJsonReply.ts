import { attempt } from 'es-toolkit';
import type { z } from 'zod';

import { AppError } from '../AppError';

const CODE_FENCE_PATTERN = /```(?:json)?([\s\S]*?)```/gi;

/**
 * Reads the JSON in a model's reply: bare, in a code fence or between sentences. Throws
 * `replyNotJson` when the reply has none that `schema` accepts.
 */
export function parseJsonReply<Value>(reply: string, schema: z.ZodType<Value>): Value {
  const candidates = [
    reply,
    ...Array.from(reply.matchAll(CODE_FENCE_PATTERN), (match) => match[1]),
    reply.slice(reply.indexOf('{'), reply.lastIndexOf('}') + 1),
    reply.slice(reply.indexOf('['), reply.lastIndexOf(']') + 1),
  ];
  for (const candidate of candidates) {
    const [syntaxError, json] = attempt((): unknown => JSON.parse(candidate));
    const result = schema.safeParse(json);
    if (!syntaxError && result.success) {
      return result.data;
    }
  }
  throw new AppError('replyNotJson', 'reply holds no JSON that matches schema');
}
