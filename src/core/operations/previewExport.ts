import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';
import { exportDocument } from './exportDocument';

const tableExcerptSchema = z.object({
  pageIndex: z.int(),
  rowCount: z.int(),
  columnCount: z.int(),
  /** The first rows and columns. */
  rows: z.array(z.array(z.string())),
});

/** Returns the start of what `exportDocument` writes for the same options. */
export const previewExport = defineOperation({
  name: 'previewExport',
  thread: 'job',
  optionsSchema: exportDocument.optionsSchema,
  resultSchema: z.object({
    hasText: z.boolean(),
    /** Empty for CSV. */
    excerpt: z.string(),
    /** Empty for text and Markdown. */
    tables: z.array(tableExcerptSchema),
    tableCount: z.int(),
  }),
});

export type TableExcerpt = z.infer<typeof tableExcerptSchema>;
