import type { SpawnSyncReturns } from 'node:child_process';

import { runProgram } from '../../runProgram';
import { memoizeByPdf, type PdfOnDisk } from './PdfOnDisk';

// The exit statuses of `qpdf --check`: clean, warnings, errors.
const STATUSES_BY_SEVERITY = [0, 3, 2];

export function runQpdf(
  { filePath, password = '' }: PdfOnDisk,
  options: string[],
): SpawnSyncReturns<Buffer> {
  return runProgram('qpdf', [`--password=${password}`, filePath, ...options]);
}

/** Reports an output that `qpdf --check` rates worse than its source. */
export function findQpdfProblems(output: PdfOnDisk, sourceExitStatus: number): string[] {
  const { status, stderr } = runQpdf(output, ['--check']);
  const severity = STATUSES_BY_SEVERITY.indexOf(status ?? 2);
  return severity > STATUSES_BY_SEVERITY.indexOf(sourceExitStatus)
    ? [`qpdf --check exits with ${status}: ${stderr.toString().split('\n')[0]}`]
    : [];
}

/** Describes the cipher and the permissions, and tells which password `pdf` has. */
export const readEncryptionReport = memoizeByPdf((pdf) =>
  runQpdf(pdf, ['--show-encryption']).stdout.toString(),
);

/** Reports an output whose cipher, permissions or passwords differ from those of its source. */
export function findProtectionProblems(source: PdfOnDisk, output: PdfOnDisk): string[] {
  const report = readEncryptionReport(output);
  return report === readEncryptionReport(source) ? [] : [`encryption changed to: ${report}`];
}

/** Returns every object of the file, unreachable ones too, decrypted and decompressed. */
export function dumpWithQpdf(pdf: PdfOnDisk): Buffer {
  const options = ['--qdf', '--decrypt', '--preserve-unreferenced', '--object-streams=disable'];
  return runQpdf(pdf, [...options, '-']).stdout;
}
