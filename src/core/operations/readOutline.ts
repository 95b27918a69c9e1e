import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';

const outlineItemSchema = z.object({
  title: z.string(),
  depth: z.int().nonnegative(),
  /** Null when the item points to no page of this document. */
  pageIndex: z.int().nonnegative().nullable(),
});

/** Lists one PDF's table of contents in reading order. */
export const readOutline = defineOperation({
  name: 'readOutline',
  thread: 'render',
  optionsSchema: z.object({}),
  resultSchema: z.object({ items: z.array(outlineItemSchema) }),
});

export type OutlineItem = z.infer<typeof outlineItemSchema>;
