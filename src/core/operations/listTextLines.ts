import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';
import { rectSchema } from '../geometry/shapes';

const textLineSchema = z.array(z.object({ text: z.string(), box: rectSchema }));

export type TextLine = z.infer<typeof textLineSchema>;

/** Returns the words in each line of one page, with their boxes in view space. */
export const listTextLines = defineOperation({
  name: 'listTextLines',
  thread: 'render',
  optionsSchema: z.object({
    pageIndex: z.int().nonnegative().default(0),
    /** The page's width in view space. Without it, a page with /UserUnit is not scaled. */
    pageWidth: z.number().positive().optional(),
  }),
  resultSchema: z.object({ lines: z.array(textLineSchema) }),
});
