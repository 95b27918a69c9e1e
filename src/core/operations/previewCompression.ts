import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';
import { compressDocument } from './compressDocument';

/** Gives the sizes of `compressDocument`, and writes one page as a JPEG before and after. */
export const previewCompression = defineOperation({
  name: 'previewCompression',
  thread: 'job',
  optionsSchema: compressDocument.optionsSchema.extend({
    /** Without it, no page is written. */
    pageIndex: z.int().nonnegative().optional(),
    widthPx: z.int().positive().default(1400),
  }),
  resultSchema: compressDocument.resultSchema,
});
