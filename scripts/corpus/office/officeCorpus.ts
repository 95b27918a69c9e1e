import path from 'node:path';
import { pathToFileURL } from 'node:url';

import * as z from 'zod';

import { readJsonFile } from '../../readJsonFile';
const entrySchema = z.object({
  file: z.string(),
  /** Measured on LibreOffice's PDF. Null for an encrypted file. */
  reference: z.object({ pageCount: z.int(), sampleWords: z.array(z.string()) }).nullable(),
});

export type OfficeEntry = z.infer<typeof entrySchema>;

export function readOfficeManifest(directory: string): OfficeEntry[] {
  return readJsonFile(path.join(directory, 'manifest.json'), z.array(entrySchema));
}

export function isConvertible({ file, reference }: OfficeEntry): boolean {
  return reference !== null && /\.(docx|xlsx|pptx)$/.test(file);
}

/** Returns the command that writes LibreOffice's PDF, and its user profile, to `outputDirectory`. */
export function getLibreOfficeCommand(
  filePath: string,
  outputDirectory: string,
): ['soffice', ...string[]] {
  const profileUrl = pathToFileURL(path.join(outputDirectory, 'profile')).href;
  return [
    'soffice',
    `-env:UserInstallation=${profileUrl}`,
    '--headless',
    '--convert-to',
    'pdf',
    '--outdir',
    outputDirectory,
    filePath,
  ];
}
