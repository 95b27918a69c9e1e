import { z } from 'zod';

import { defineOperation } from '../engine/defineOperation';
import { idFormatSchema, pageSizeSchema } from '../scan/pageLayout';

/** Builds one PDF from JPEG, PNG and WebP files, upright and without their metadata. */
export const createPdfFromImages = defineOperation({
  name: 'createPdfFromImages',
  thread: 'job',
  optionsSchema: z.object({
    pageSize: pageSizeSchema.default('a4'),
    /** Prints the images at the true size of this kind of ID instead of filling the page. */
    idFormat: idFormatSchema.optional(),
  }),
  resultSchema: z.object({ pageCount: z.int() }),
});
