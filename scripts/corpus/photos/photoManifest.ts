import path from 'node:path';

import * as z from 'zod';

import { cornersSchema } from '../../../src/core/scan/corners';
import { readJsonFile } from '../../readJsonFile';

const entrySchema = z.object({
  file: z.string(),
  /** Null for a photo without a document. */
  corners: cornersSchema.nullable(),
  printedWords: z.array(z.string()).default([]),
});

type PhotoManifestEntry = z.infer<typeof entrySchema>;

export function readPhotoManifest(directory: string): PhotoManifestEntry[] {
  return readJsonFile(path.join(directory, 'manifest.json'), z.array(entrySchema));
}
