import { z } from 'zod';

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
