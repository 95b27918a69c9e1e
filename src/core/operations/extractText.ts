import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';

const pageTextSchema = z.object({
  pageIndex: z.int().nonnegative(),
  text: z.string(),
  fromOcr: z.boolean(),
});

/** Reads the text of one PDF's pages, with their field values and text annotations. */
export const extractText = defineOperation({
  name: 'extractText',
  thread: 'job',
  optionsSchema: z.object({
    /** Defaults to every page. */
    pageIndexes: z.array(z.int().nonnegative()).optional(),
  }),
  resultSchema: z.object({ pages: z.array(pageTextSchema) }),
});

export type PageText = z.infer<typeof pageTextSchema>;
