import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';
import { embeddedImageSchema, resourceErrorSchema } from './listEmbeddedResources';

/** Indexes into a list of `listEmbeddedResources`. Defaults to the whole list. */
const indexesSchema = z.array(z.int().nonnegative()).optional();

/** Writes one file per image, then one per attachment. An item that fails stops no other. */
export const extractEmbeddedResources = defineOperation({
  name: 'extractEmbeddedResources',
  thread: 'job',
  optionsSchema: z.object({ imageIndexes: indexesSchema, attachmentIndexes: indexesSchema }),
  resultSchema: z.object({
    images: z.array(
      embeddedImageSchema.pick({ fileName: true, width: true, height: true, pageIndexes: true }),
    ),
    attachments: z.array(z.object({ fileName: z.string() })),
    failures: z.array(z.object({ fileName: z.string(), error: resourceErrorSchema })),
  }),
});

export type ExtractionFailure = z.infer<
  typeof extractEmbeddedResources.resultSchema
>['failures'][number];
