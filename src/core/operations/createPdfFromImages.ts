import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';
import { idFormatSchema, pageSizeSchema } from '../scan/pageLayout';

/** Builds one PDF from JPEG, PNG and WebP files, upright and without their metadata. */
export const createPdfFromImages = defineOperation({
  name: 'createPdfFromImages',
  thread: 'job',
  optionsSchema: z.object({
    pageSize: pageSizeSchema.default('a4'),
    /** For each input file, the kind of ID at whose true size to print it. */
    idFormats: z.array(idFormatSchema.nullable()).default([]),
  }),
  resultSchema: z.object({ pageCount: z.int() }),
});
