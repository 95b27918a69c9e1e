import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';

/** Writes one image per page of one PDF, as a reader displays the page. */
export const exportPageImages = defineOperation({
  name: 'exportPageImages',
  thread: 'job',
  optionsSchema: z.object({
    format: z.enum(['png', 'jpeg']),
    /** Defaults to every page. */
    pageIndexes: z.array(z.int().nonnegative()).optional(),
    dpi: z.int().min(1).max(1200).default(150),
  }),
  resultSchema: z.object({
    /** The pages whose resolution is below `dpi`, because they would exceed MAX_CANVAS_PIXELS. */
    reducedPageIndexes: z.array(z.int()),
  }),
});

export type ImageExportOptions = z.output<typeof exportPageImages.optionsSchema>;
