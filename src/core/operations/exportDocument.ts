import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';

/**
 * Writes the text of one PDF as one text or Markdown file, or as one CSV file per table. Throws
 * `noTextToExport` or `noTableFound` instead of writing an empty file.
 */
export const exportDocument = defineOperation({
  name: 'exportDocument',
  thread: 'job',
  optionsSchema: z.object({
    format: z.enum(['txt', 'md', 'csv']),
    /** Defaults to every page. */
    pageIndexes: z.array(z.int().nonnegative()).optional(),
    /** For CSV: writes one file with a row per printed line, instead of the tables. */
    usesLinesAsRows: z.boolean().default(false),
  }),
  resultSchema: z.object({ pageIndexesWithoutText: z.array(z.int()) }),
});

export type TextExportOptions = z.input<typeof exportDocument.optionsSchema>;
