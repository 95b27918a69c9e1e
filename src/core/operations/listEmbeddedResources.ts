import * as z from 'zod';

import { errorDetailsSchema } from '../AppError';
import { defineOperation } from '../engine/defineOperation';
import { errorCodeSchema } from '../errorCodes';

/** Why one image or attachment cannot be extracted. */
export const resourceErrorSchema = z.object({
  code: errorCodeSchema,
  details: errorDetailsSchema,
});

export const embeddedImageSchema = z.object({
  fileName: z.string(),
  /** Of the extracted file: the size of the image, or of its mask if that is larger. */
  width: z.number(),
  height: z.number(),
  pageIndexes: z.array(z.int()),
  format: z.enum(['jpeg', 'png']),
  hasTransparency: z.boolean(),
  /** What the image and its mask take in the PDF. */
  sizeBytes: z.int(),
  /** Set when the image's dictionary alone shows that it cannot be decoded. */
  error: resourceErrorSchema.optional(),
});

const attachmentSchema = z.object({
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
  modifiedAt: z.string().optional(),
  description: z.string().optional(),
  /** The pages whose annotations hold the file. */
  pageIndexes: z.array(z.int()),
});

/** Lists the images and attachments of one PDF without decoding any. */
export const listEmbeddedResources = defineOperation({
  name: 'listEmbeddedResources',
  thread: 'render',
  optionsSchema: z.object({}),
  resultSchema: z.object({
    images: z.array(embeddedImageSchema),
    attachments: z.array(attachmentSchema),
  }),
});

export type EmbeddedImage = z.infer<typeof embeddedImageSchema>;
export type Attachment = z.infer<typeof attachmentSchema>;
export type EmbeddedResources = z.infer<typeof listEmbeddedResources.resultSchema>;
