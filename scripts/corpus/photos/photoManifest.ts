import { readFile } from 'node:fs/promises';
import path from 'node:path';

import * as z from 'zod';

import { cornersSchema } from '../../../src/core/scan/corners';

const entrySchema = z.object({
  file: z.string(),
  /** Null for a photo without a document. */
  corners: cornersSchema.nullable(),
  printedWords: z.array(z.string()).default([]),
});

type PhotoManifestEntry = z.infer<typeof entrySchema>;

export async function readPhotoManifest(directory: string): Promise<PhotoManifestEntry[]> {
  const text = await readFile(path.join(directory, 'manifest.json'), 'utf8');
  return z.array(entrySchema).parse(JSON.parse(text));
}
