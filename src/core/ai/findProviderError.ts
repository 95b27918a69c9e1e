import * as z from 'zod';

import { AppError } from '../AppError';
import { toSingleLine } from '../text/toSingleLine';
import type { ProviderResponse } from './ProviderResponse';

const MAX_REASON_LENGTH = 300;
const REDACTED_KEY = '•••';
const PAYLOAD_TOO_LARGE = 413;
const TOO_MANY_REQUESTS = 429;

const OVERFLOW_PATTERN =
  /context[ _](length|size|window)|input token count.{0,40}exceeds|prompt is too long/i;
const DATA_POLICY_PATTERN = /matching your data policy/i;
/** OpenAI's spent credit and Gemini's daily quota, which no short wait restores. */
const EXHAUSTED_QUOTA_PATTERN = /insufficient_quota|PerDay/;

const optionalTextSchema = z.string().optional().catch(undefined);
const errorObjectSchema = z.object({
  message: optionalTextSchema,
  type: optionalTextSchema,
  code: z.union([z.number(), z.string()]).optional().catch(undefined),
  details: z.array(z.looseObject({ retryDelay: optionalTextSchema })).catch([]),
  // The rest of OpenRouter's metadata can quote the prompt, so it is not read.
  metadata: z.object({ error_type: optionalTextSchema }).optional().catch(undefined),
});
const errorSchema = z
  .preprocess(
    (error) => (typeof error === 'string' ? { message: error } : error),
    errorObjectSchema,
  )
  .optional()
  .catch(undefined);
const envelopeSchema = z.object({
  error: errorSchema,
  choices: z.array(z.object({ error: errorSchema })).catch([]),
});

type ErrorObject = z.infer<typeof errorObjectSchema>;

/** Returns the failure that a response reports. Providers also report failures inside HTTP 200. */
export function findProviderError(
  response: ProviderResponse,
  apiKey: string | null,
  nowMs: number,
): AppError | undefined {
  // A redirect that is not followed has status 0 in a browser.
  if (response.status === 0 || (response.status >= 300 && response.status < 400)) {
    return new AppError('providerRedirected', `status ${response.status} is a redirect`);
  }
  const error = readErrorObject(response);
  if (!error) {
    return undefined;
  }

  const status =
    response.status < 400 && typeof error.code === 'number' ? error.code : response.status;
  const fullReason = error.message ?? '';
  const reason = toSingleLine(
    apiKey ? fullReason.replaceAll(apiKey, REDACTED_KEY) : fullReason,
    MAX_REASON_LENGTH,
  );
  const message = `the provider responded with status ${status}`;
  const description = [fullReason, error.type, error.code, error.metadata?.error_type].join(' ');
  const isOverflow = status !== TOO_MANY_REQUESTS && OVERFLOW_PATTERN.test(description);
  if (isOverflow || status === PAYLOAD_TOO_LARGE) {
    return new AppError('contextOverflow', message);
  }
  if (DATA_POLICY_PATTERN.test(reason)) {
    return new AppError('providerDataPolicy', message, { status, reason });
  }
  const retryDelayMs = getRetryDelayMs(response, error, nowMs);
  return new AppError('providerRefused', message, {
    status,
    reason,
    ...(retryDelayMs !== undefined && { retryDelayMs }),
  });
}

function readErrorObject({ status, body }: ProviderResponse): ErrorObject | undefined {
  // Gemini wraps its errors in an array.
  const payload: unknown = Array.isArray(body) ? body[0] : body;
  const envelope = envelopeSchema.safeParse(payload).data;
  const error = envelope?.error ?? envelope?.choices.at(0)?.error;
  if (error || status < 400) {
    return error;
  }
  const isHtml = typeof payload === 'string' && payload.trimStart().startsWith('<');
  return errorSchema.parse(isHtml ? undefined : payload) ?? { details: [] };
}

/** Returns how long the provider asks the client to wait, unless waiting cannot help. */
function getRetryDelayMs(
  { status, headers }: ProviderResponse,
  error: ErrorObject,
  nowMs: number,
): number | undefined {
  if (EXHAUSTED_QUOTA_PATTERN.test(JSON.stringify(error))) {
    return undefined;
  }
  const geminiDelay = error.details.find((detail) => detail.retryDelay)?.retryDelay;
  const delaysMs = [
    Number(headers['retry-after-ms']),
    Number(headers['retry-after']) * 1000,
    Number.parseFloat(geminiDelay ?? '') * 1000,
    status === TOO_MANY_REQUESTS ? Number(headers['x-ratelimit-reset']) - nowMs : Number.NaN,
  ];
  return delaysMs.find((delayMs) => delayMs >= 0);
}
