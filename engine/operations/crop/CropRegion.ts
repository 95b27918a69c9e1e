import type { PDFRef, PDFStream } from '@cantoo/pdf-lib';

import { hasErrorCode } from '../../../src/core/AppError';
import type { Rect } from '../../../src/core/geometry/shapes';
import type { RemovalLog } from '../../pdf/removal/RemovalLog';
import type { OperationContext } from '../../runtime/OperationContext';

export interface CroppedStream {
  /** The replacement, or `undefined` when the stream has nothing outside the box. */
  ref: PDFRef | undefined;
  /** The bounds of the removed glyphs that reach into the box. */
  cutGlyphRects: Rect[];
}

/** The part of one page that stays. Rectangles are in PDF space. */
export interface CropRegion {
  box: Rect;
  /** Where PDFium finds words, for fonts whose widths are not in the file. */
  getWordRects: () => Rect[];
  /** By stream and placement. All pages share it, so that a letterhead is still stored once. */
  cache: Map<PDFStream, Map<string, CroppedStream>>;
  log: RemovalLog;
  context: OperationContext;
}

/** The edge cuts through content that cannot be split. */
export class UnsplittableContentError extends Error {}

export function isUnsplittable(error: unknown): boolean {
  return (
    error instanceof UnsplittableContentError ||
    hasErrorCode(error, 'damagedPdf', 'damagedImage', 'embeddedImageTooLarge')
  );
}
