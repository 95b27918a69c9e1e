import { spawnSync, type SpawnSyncReturns } from 'node:child_process';

const MAX_OUTPUT_BYTES = 1_000_000_000;

const DEBIAN_PACKAGES_BY_PROGRAM = {
  bash: 'bash',
  gs: 'ghostscript',
  mutool: 'mupdf-tools',
  pdffonts: 'poppler-utils',
  pdfimages: 'poppler-utils',
  pdfinfo: 'poppler-utils',
  pdftoppm: 'poppler-utils',
  pdftotext: 'poppler-utils',
  qpdf: 'qpdf',
  soffice: 'libreoffice',
};

export type Program = keyof typeof DEBIAN_PACKAGES_BY_PROGRAM;

/** Runs a program to its end. Throws when it is not installed, but not on a non-zero status. */
export function runProgram(
  program: Program,
  programArguments: string[],
  workingDirectory?: string,
): SpawnSyncReturns<Buffer> {
  const options = { cwd: workingDirectory, maxBuffer: MAX_OUTPUT_BYTES };
  const result = spawnSync(program, programArguments, options);
  if (result.error) {
    const packageName = DEBIAN_PACKAGES_BY_PROGRAM[program];
    throw new Error(
      `cannot run ${program} (${result.error.message}). Debian's package ${packageName} has it.`,
    );
  }
  return result;
}
