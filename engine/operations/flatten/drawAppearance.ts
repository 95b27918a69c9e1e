import { PDFDict, PDFName, PDFRef, PDFStream, type PDFObject, type PDFPage } from '@cantoo/pdf-lib';

import { multiplyMatrices } from '../../../src/core/geometry/matrix';
import { addPageResource } from '../../pdf/addResource';
import { isShownOnScreen } from '../../pdf/annotations/annotationLookups';
import { completeAppearance, getUprightMatrix } from '../../pdf/annotations/appearanceForms';
import { getAppearanceMatrix } from '../../pdf/annotations/getAppearanceMatrix';
import { formatNumbers } from '../../pdf/formatNumbers';
import { lookupRect } from '../../pdf/getPageGeometry';
import { lookupDict, lookupName, lookupValue } from '../../pdf/lookups';

/** Returns the reference to the normal appearance of an annotation's current state. */
export function findAppearanceRef(annotation: PDFDict): PDFObject | undefined {
  const appearances = lookupDict(annotation, 'AP');
  const states = lookupValue(appearances, 'N');
  if (states instanceof PDFDict) {
    const state = lookupValue(annotation, 'AS');
    return state instanceof PDFName ? states.get(state) : undefined;
  }
  return states && appearances?.get(PDFName.of('N'));
}

/** Returns the operators that paint an annotation as a reader does (ISO 32000-2, 12.5.5). */
export function drawAppearance(page: PDFPage, annotation: PDFDict): string {
  const { context } = annotation;
  const ref = findAppearanceRef(annotation);
  const form = context.lookup(ref);
  if (!isShownOnScreen(annotation) || !(ref instanceof PDFRef) || !(form instanceof PDFStream)) {
    return '';
  }
  const rect = lookupRect(annotation, 'Rect');
  if (!rect || !lookupRect(form.dict, 'BBox')) {
    return '';
  }
  const matrix = multiplyMatrices(
    getAppearanceMatrix(form, rect),
    getUprightMatrix(page, annotation, rect),
  );
  if (!matrix.every(Number.isFinite)) {
    return '';
  }
  completeAppearance(page, form);

  let operators = `${formatNumbers(...matrix)} cm ${addPageResource(page, 'XObject', ref)} Do`;
  // Readers multiply a highlight even if its appearance does not say so.
  if (lookupName(annotation, 'Subtype') === 'Highlight') {
    const state = context.register(context.obj({ BM: 'Multiply' }));
    operators = `${addPageResource(page, 'ExtGState', state)} gs ${operators}`;
  }
  const layer = annotation.get(PDFName.of('OC'));
  if (layer) {
    const layerRef = layer instanceof PDFRef ? layer : context.register(layer);
    operators = `/OC ${addPageResource(page, 'Properties', layerRef)} BDC ${operators} EMC`;
  }
  return `q ${operators} Q\n`;
}
