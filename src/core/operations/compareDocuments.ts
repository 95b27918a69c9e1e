import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';
import { rectSchema } from '../geometry/shapes';

const changedTextSchema = z.object({
  text: z.string(),
  /** One per line, in fractions of the displayed page's width and height. */
  boxes: z.array(rectSchema),
});

/** One run of deleted words, inserted words or both, between unchanged words. */
const changeSchema = z.object({
  textBefore: z.string(),
  deleted: changedTextSchema,
  inserted: changedTextSchema,
  textAfter: z.string(),
});

const pageComparisonSchema = z.object({
  pageIndex: z.int(),
  insertions: z.int(),
  deletions: z.int(),
  unchanged: z.int(),
  changeCount: z.int(),
  /** Empty unless `includesChanges` is set. */
  changes: z.array(changeSchema),
});

/** Compares the words of an original and a revised PDF, with pages paired by index. */
export const compareDocuments = defineOperation({
  name: 'compareDocuments',
  thread: 'job',
  optionsSchema: z.object({
    /** Defaults to every page of the longer document. */
    pageIndexes: z.array(z.int().nonnegative()).optional(),
    includesChanges: z.boolean().default(false),
  }),
  resultSchema: z.object({ pages: z.array(pageComparisonSchema) }),
});

export type Change = z.infer<typeof changeSchema>;
export type PageComparison = z.infer<typeof pageComparisonSchema>;
