import { splitFileName, toSafeFileName } from '../../src/core/files/fileNames';
import { truncateUtf8 } from '../../src/core/text/truncateUtf8';

// Leaves room for a suffix within the length limit of a file name.
const MAX_STEM_BYTES = 100;

export function getOutputStem(inputFileName: string): string {
  return truncateUtf8(splitFileName(toSafeFileName(inputFileName)).stem, MAX_STEM_BYTES);
}

/** Counts from 1 and pads with zeros, so that sorting files by name keeps their order. */
export function formatFileNumber(index: number, count: number): string {
  return String(index + 1).padStart(String(count).length, '0');
}
