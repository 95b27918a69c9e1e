import type { PDFDict, PDFDocument } from '@cantoo/pdf-lib';

import type { FieldLocation } from '../../../src/core/entities/FormField';
import { transformRect } from '../../../src/core/geometry/matrix';
import { getPdfToViewMatrix, getViewSize } from '../../../src/core/geometry/pageGeometry';
import { getPageGeometry, lookupRect } from '../../pdf/getPageGeometry';
import { lookupNumber } from '../../pdf/lookups';
import { lookupWidgets } from './readFields';

// Hidden and NoView in ISO 32000-2, table 167.
const INVISIBLE_ANNOTATION_FLAGS = (1 << 1) | (1 << 5);

/** Returns the location of each widget that readers show. */
export function locateWidgets(document: PDFDocument): Map<PDFDict, FieldLocation> {
  const locations = new Map<PDFDict, FieldLocation>();
  for (const [pageIndex, page] of document.getPages().entries()) {
    const geometry = getPageGeometry(page);
    const pageSize = getViewSize(geometry);
    const pdfToView = getPdfToViewMatrix(geometry);
    for (const widget of lookupWidgets(page.node)) {
      const rect = lookupRect(widget, 'Rect');
      if (rect && ((lookupNumber(widget, 'F') ?? 0) & INVISIBLE_ANNOTATION_FLAGS) === 0) {
        locations.set(widget, { pageIndex, pageSize, rect: transformRect(pdfToView, rect) });
      }
    }
  }
  return locations;
}
