import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';

const organizedPageSchema = z.object({
  /** Input 0 is the document that is edited. The others provide inserted pages. */
  inputIndex: z.int().nonnegative().default(0),
  pageIndex: z.int().nonnegative().default(0),
  /** Clockwise degrees, added to the page's own rotation. */
  rotation: z.int().multipleOf(90).default(0),
  /** Stands for an empty page with the size of the page that the other properties describe. */
  isBlank: z.boolean().default(false),
});

/** Rewrites the first input with the given pages. A page that is not listed is deleted. */
export const organizePages = defineOperation({
  name: 'organizePages',
  thread: 'job',
  optionsSchema: z.object({
    /** Defaults to every page of the first input. */
    pages: z.array(organizedPageSchema).min(1).optional(),
  }),
  resultSchema: z.object({ pageCount: z.int() }),
});
