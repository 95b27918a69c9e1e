import type { PDFDict, PDFPage } from '@cantoo/pdf-lib';

import { normalizeRotation, type PageGeometry } from '../../src/core/geometry/pageGeometry';
import type { Rect } from '../../src/core/geometry/shapes';
import { lookupNumber, lookupNumbers } from './lookups';

/** What readers assume for a page without a valid MediaBox: US Letter. */
export const DEFAULT_MEDIA_BOX: Rect = { x: 0, y: 0, width: 612, height: 792 };

/** Expects inherited attributes on the page itself, where `loadPdf` puts them. */
export function getPageGeometry({ node }: PDFPage): PageGeometry {
  const mediaBox = lookupRect(node, 'MediaBox') ?? DEFAULT_MEDIA_BOX;
  const cropBox = lookupRect(node, 'CropBox') ?? mediaBox;
  const x = Math.max(mediaBox.x, cropBox.x);
  const y = Math.max(mediaBox.y, cropBox.y);
  const width = Math.min(mediaBox.x + mediaBox.width, cropBox.x + cropBox.width) - x;
  const height = Math.min(mediaBox.y + mediaBox.height, cropBox.y + cropBox.height) - y;
  const userUnit = lookupNumber(node, 'UserUnit') ?? 1;
  return {
    visibleBox: width > 0 && height > 0 ? { x, y, width, height } : mediaBox,
    rotation: normalizeRotation(lookupNumber(node, 'Rotate') ?? 0),
    userUnit: userUnit > 0 ? userUnit : 1,
  };
}

/** Reads a rectangle given by any two opposite corners. An empty one gives `undefined`. */
export function lookupRect(dict: PDFDict | undefined, key: string): Rect | undefined {
  const coordinates = lookupNumbers(dict, key);
  const [x1, y1, x2, y2] = coordinates;
  if (coordinates.length < 4 || x1 === x2 || y1 === y2) {
    return undefined;
  }
  return {
    x: Math.min(x1, x2),
    y: Math.min(y1, y2),
    width: Math.abs(x2 - x1),
    height: Math.abs(y2 - y1),
  };
}
