import type { PDFDict, PDFDocument } from '@cantoo/pdf-lib';

import type { FieldLocation } from '../../../src/core/entities/FormField';
import { transformRect } from '../../../src/core/geometry/matrix';
import { getPdfToViewMatrix, getViewSize } from '../../../src/core/geometry/pageGeometry';
import { isShownOnScreen } from '../../pdf/annotations/annotationLookups';
import { getPageGeometry, lookupRect } from '../../pdf/getPageGeometry';
import { lookupWidgets } from './readFields';

/** Returns the location of each widget that readers show. */
export function locateWidgets(document: PDFDocument): Map<PDFDict, FieldLocation> {
  const locations = new Map<PDFDict, FieldLocation>();
  for (const [pageIndex, page] of document.getPages().entries()) {
    const geometry = getPageGeometry(page);
    const pageSize = getViewSize(geometry);
    const pdfToView = getPdfToViewMatrix(geometry);
    for (const widget of lookupWidgets(page.node)) {
      const rect = lookupRect(widget, 'Rect');
      if (rect && isShownOnScreen(widget)) {
        locations.set(widget, { pageIndex, pageSize, rect: transformRect(pdfToView, rect) });
      }
    }
  }
  return locations;
}
