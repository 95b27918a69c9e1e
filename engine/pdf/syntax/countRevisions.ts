import { PDFContext } from '@cantoo/pdf-lib';

import { hasErrorCode } from '../../../src/core/AppError';
import { ObjectParser } from './ObjectParser';
import { readCrossReference } from './readCrossReference';

// ISO 32000-2, F.3.3.
const LINEARIZATION_HEADER_BYTES = 1024;

/** Counts the saves that a file holds. A file with a broken cross-reference counts as one. */
export function countRevisions(bytes: Uint8Array): number {
  const parser = new ObjectParser(bytes, PDFContext.create());
  try {
    const sectionCount = readCrossReference(parser).trailers.length;
    parser.setRange(0, LINEARIZATION_HEADER_BYTES);
    // A linearized file has an extra section for its first page.
    const isLinearized = parser.findText('/Linearized', 0) !== -1;
    return Math.max(1, sectionCount - (isLinearized ? 1 : 0));
  } catch (error) {
    if (hasErrorCode(error, 'damagedPdf')) {
      return 1;
    }
    throw error;
  }
}
