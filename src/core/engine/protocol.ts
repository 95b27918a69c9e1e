import * as z from 'zod';

import { errorDetailsSchema } from '../AppError';
import { pdfSummarySchema } from '../entities/Document';
import { errorCodeSchema } from '../errorCodes';
import { assetNameSchema } from '../ports/AssetStore';

/** A multiple of 3, so that the base64 of consecutive chunks concatenates. 512 KiB encoded. */
export const CHUNK_SIZE_BYTES = 384 * 1024;

/** The bridge has no flow control, so the engine bounds its unacknowledged chunks. */
export const MAX_PENDING_CHUNK_COUNT = 8;

/**
 * `render` and `job` are Workers, so a long job never delays a visible page. `page` is the
 * WebView's main thread, for operations that need the DOM.
 */
const threadSchema = z.enum(['render', 'job', 'page']);

const fileReferenceSchema = z.object({ uri: z.string(), sizeBytes: z.int().nonnegative() });

/** The engine caches by `uri`, so the content at a URI must never change. */
const inputFileSchema = fileReferenceSchema.extend({
  name: z.string(),
  password: z.string().optional(),
});

const runMessageSchema = z.object({
  type: z.literal('run'),
  thread: threadSchema,
  requestId: z.int(),
  operationName: z.string(),
  inputFiles: z.array(inputFileSchema),
  options: z.unknown(),
});

/** Answers, and thereby acknowledges, the engine's call with the same `callId`. */
const replyMessageSchema = z.object({
  type: z.literal('reply'),
  thread: threadSchema,
  callId: z.int(),
  data: z.string(),
});

export const appMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('start') }),
  z.object({ type: z.literal('terminate'), thread: threadSchema }),
  runMessageSchema,
  replyMessageSchema,
]);

const fileCallSchema = z.discriminatedUnion('method', [
  z.object({
    method: z.literal('readInput'),
    inputIndex: z.int(),
    position: z.int(),
    length: z.int(),
  }),
  z.object({ method: z.literal('readAsset'), assetName: assetNameSchema, position: z.int() }),
  z.object({ method: z.literal('appendOutput'), outputIndex: z.int() }),
]);

const outputDescriptionSchema = z.object({
  name: z.string(),
  sizeBytes: z.int().nonnegative(),
  pdfSummary: pdfSummarySchema.optional(),
});

export const engineMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('unsupported'), missingFeature: z.string() }),
  z.object({ type: z.literal('crashed'), thread: threadSchema, message: z.string() }),
  z.object({
    type: z.literal('call'),
    requestId: z.int(),
    callId: z.int(),
    call: fileCallSchema,
    /** The base64 chunk of `appendOutput`. */
    data: z.string(),
  }),
  z.object({ type: z.literal('progress'), requestId: z.int(), fraction: z.number() }),
  z.object({
    type: z.literal('result'),
    requestId: z.int(),
    result: z.unknown(),
    outputs: z.array(outputDescriptionSchema),
    /** Time in the operation, without the time that it waited for file transfer. */
    durationMs: z.number(),
  }),
  z.object({
    type: z.literal('error'),
    requestId: z.int(),
    code: errorCodeSchema,
    message: z.string(),
    details: errorDetailsSchema,
  }),
]);

export type EngineThread = z.infer<typeof threadSchema>;
export type EngineInputFile = z.infer<typeof inputFileSchema>;
export type RunMessage = z.infer<typeof runMessageSchema>;
export type ReplyMessage = z.infer<typeof replyMessageSchema>;
export type AppMessage = z.infer<typeof appMessageSchema>;
export type FileCall = z.infer<typeof fileCallSchema>;
export type OutputDescription = z.infer<typeof outputDescriptionSchema>;
export type EngineMessage = z.infer<typeof engineMessageSchema>;
