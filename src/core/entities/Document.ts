import * as z from 'zod';

import { appendCopyNumber } from '../files/fileNames';
import { toSingleLine } from '../text/toSingleLine';

export const MAX_TITLE_LENGTH = 200;
export const MAX_TAG_LENGTH = 40;

/** What the app needs to know about a PDF without opening it. */
export const pdfSummarySchema = z.object({
  pageCount: z.int().nonnegative(),
  /** Whether opening needs a password. A file with only an owner password does not. */
  encrypted: z.boolean(),
  hasDigitalSignature: z.boolean(),
});

/** One immutable version of a document's file. */
export const revisionSchema = pdfSummarySchema.extend({
  revisionId: z.string(),
  /** Relative to the document directory, whose absolute path changes with every iOS update. */
  filePath: z.string(),
  sizeBytes: z.int().nonnegative(),
});

export const documentSchema = revisionSchema.extend({
  id: z.string(),
  folderId: z.string().nullable(),
  title: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  source: z.enum(['import', 'scan', 'idScan', 'convert', 'merge', 'split', 'tool']),
  tags: z.array(z.string()),
  ocrStatus: z.enum(['none', 'pending', 'done', 'failed']),
  lastPageIndex: z.int().nonnegative(),
  originalRevision: revisionSchema.nullable(),
  previousRevision: revisionSchema.nullable(),
  /** Set while earlier revisions and derived data still have to be erased. */
  isPurgePending: z.boolean(),
});

export type PdfSummary = z.infer<typeof pdfSummarySchema>;
export type Revision = z.infer<typeof revisionSchema>;
export type Document = z.infer<typeof documentSchema>;

/** The summary of a PDF that the engine has not opened yet. The indexer replaces it. */
export const UNINSPECTED_PDF: PdfSummary = {
  pageCount: 0,
  encrypted: false,
  hasDigitalSignature: false,
};

export function toTitle(text: string): string {
  return toSingleLine(text, MAX_TITLE_LENGTH);
}

/** Appends " (2)", " (3)", ... to a title that is in use. */
export function toUniqueTitle(title: string, usedTitles: ReadonlySet<string>): string {
  return appendCopyNumber(title, (candidate) => usedTitles.has(candidate));
}
