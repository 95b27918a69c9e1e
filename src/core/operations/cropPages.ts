import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';
import { cropAreaSchema } from '../geometry/cropArea';

/** Crops pages of one PDF, and removes from the file what lies outside. */
export const cropPages = defineOperation({
  name: 'cropPages',
  thread: 'job',
  optionsSchema: cropAreaSchema.extend({
    /** Defaults to every page. */
    pageIndexes: z.array(z.int().nonnegative()).optional(),
  }),
  resultSchema: z.object({
    /** The pages that became an image, because their content could not be split at the edge. */
    rasterizedPageCount: z.int(),
  }),
});
