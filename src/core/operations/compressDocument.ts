import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';
import { imageQualitySchema } from '../images/compressionLevels';

/** Writes a smaller copy of one PDF, or no file when the copy would not be smaller. */
export const compressDocument = defineOperation({
  name: 'compressDocument',
  thread: 'job',
  optionsSchema: z.object({ imageQuality: imageQualitySchema }),
  resultSchema: z.object({
    originalSizeBytes: z.int(),
    /** Equals `originalSizeBytes` when there is no output file. */
    compressedSizeBytes: z.int(),
  }),
});

export type CompressionSizes = z.infer<typeof compressDocument.resultSchema>;
