import type { z } from 'zod';

import { hasErrorCode } from '../../../src/core/AppError';
import type { Operation } from '../../../src/core/engine/defineOperation';
import type { TestFile } from '../../../test/engine/EngineHarness';
import type { PdfCheckInput } from './PdfCheck';
import type { PdfManifestEntry } from './pdfManifest';
import { writeToDisk, type PdfOnDisk } from './PdfOnDisk';
import { findProtectionProblems, findQpdfProblems } from './qpdf';

interface EditedFile<Result> {
  source: PdfOnDisk;
  output: PdfOnDisk;
  outputFile: TestFile;
  result: Result;
}

/** A refusal is the right result where the owner password is not known. */
export function isExpectedRefusal(error: unknown, entry: PdfManifestEntry): boolean {
  return hasErrorCode(error, 'ownerPasswordRequired') && entry.passwords?.owner === null;
}

/**
 * Runs an editing operation on a corpus file, and checks the output's syntax and protection besides
 * `findProblems`.
 */
export async function checkEditedFile<
  OptionsSchema extends z.ZodType,
  ResultSchema extends z.ZodType,
>(
  { engine, entry, file, source, tempDirectory }: PdfCheckInput,
  operation: Operation<OptionsSchema, ResultSchema>,
  options: z.input<OptionsSchema>,
  findProblems: (editedFile: EditedFile<z.output<ResultSchema>>) => Promise<string[]>,
): Promise<string[]> {
  const { password } = file;
  try {
    const { outputFiles, result } = await engine.run(operation, [file], options);
    const outputFile = { ...outputFiles[0], password };
    const output = writeToDisk(outputFile, tempDirectory, password);
    return [
      ...findQpdfProblems(output, entry.expected.qpdfCheckExitStatus),
      ...(entry.passwords ? findProtectionProblems(source, output) : []),
      ...(await findProblems({ source, output, outputFile, result })),
    ];
  } catch (error) {
    if (isExpectedRefusal(error, entry)) {
      return [];
    }
    throw error;
  }
}
