import path from 'node:path';

import * as z from 'zod';

import { readJsonFile } from '../../readJsonFile';
const entrySchema = z.object({
  file: z.string(),
  categories: z.array(z.string()),
  passwords: z.object({ user: z.string(), owner: z.string().nullable() }).optional(),
  expectedCsv: z.object({ file: z.string(), pageIndex: z.int() }).optional(),
  expected: z.object({
    pageCount: z.int(),
    pages: z.array(
      z.object({ width: z.number(), height: z.number(), rotation: z.int(), userUnit: z.number() }),
    ),
    wordCount: z.int(),
    sampleWords: z.array(z.object({ word: z.string(), pageIndex: z.int() })),
    uniqueImageCount: z.int(),
    inlineImageCount: z.int(),
    images: z.array(z.looseObject({ width: z.int(), height: z.int() })),
    attachments: z.array(z.object({ name: z.string(), size: z.int(), sha256: z.string() })),
    fieldCount: z.int(),
    outlineItemCount: z.int(),
    linkCount: z.int(),
    annotationCount: z.int(),
    encryptionRevision: z.int().nullable(),
    qpdfCheckExitStatus: z.int(),
  }),
});

export type PdfManifestEntry = z.infer<typeof entrySchema>;

export function readPdfManifest(directory: string): PdfManifestEntry[] {
  return readJsonFile(path.join(directory, 'manifest.json'), z.array(entrySchema));
}
