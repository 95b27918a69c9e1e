import * as z from 'zod';

import { sizeSchema } from '../geometry/shapes';
import { scanFilterSchema } from '../operations/rectifyImage';
import { cornersSchema } from '../scan/corners';
import { idFormatSchema, pageSizeSchema } from '../scan/pageLayout';

const scanPageSchema = z.object({
  /** Also names the photo's file. */
  id: z.string(),
  photoSize: sizeSchema,
  photoSizeBytes: z.int(),
  /** Null stands for the whole photo. */
  corners: cornersSchema.nullable(),
  /** Null when the photo shows no document. */
  detectedCorners: cornersSchema.nullable(),
  quarterTurns: z.int(),
  filter: scanFilterSchema,
  /** Null for a page that is not an ID. */
  idFormat: idFormatSchema.nullable(),
});

/** The scan that has been neither saved nor discarded. Null stands for a field's default. */
export const scanDraftSchema = z.object({
  pages: z.array(scanPageSchema),
  pageSize: pageSizeSchema.nullable(),
  title: z.string().nullable(),
  folderId: z.string().nullable(),
});

export type ScanPage = z.infer<typeof scanPageSchema>;
export type ScanDraft = z.infer<typeof scanDraftSchema>;

export const EMPTY_SCAN_DRAFT: ScanDraft = {
  pages: [],
  pageSize: null,
  title: null,
  folderId: null,
};
