import { PDFDict, PDFName, PDFRef, PDFStream, type PDFObject, type PDFPage } from '@cantoo/pdf-lib';

import { multiplyMatrices, transformRect, type Matrix } from '../../../src/core/geometry/matrix';
import { rotatePoint } from '../../../src/core/geometry/rotatedBox';
import type { Rect } from '../../../src/core/geometry/shapes';
import { ANNOTATION_FLAGS } from '../../pdf/annotations/pageAnnotations';
import { addPageResource } from '../../pdf/appendPageContent';
import { formatNumbers } from '../../pdf/formatNumbers';
import { getPageGeometry, lookupRect } from '../../pdf/getPageGeometry';
import {
  lookupDict,
  lookupName,
  lookupNumber,
  lookupNumbers,
  lookupValue,
} from '../../pdf/lookups';

/** Returns the reference to the normal appearance of an annotation's current state. */
export function findAppearance(annotation: PDFDict): PDFObject | undefined {
  const appearances = lookupDict(annotation, 'AP');
  const states = lookupValue(appearances, 'N');
  if (states instanceof PDFDict) {
    const state = lookupValue(annotation, 'AS');
    return state instanceof PDFName ? states.get(state) : undefined;
  }
  return states && appearances?.get(PDFName.of('N'));
}

export function hasFlag(annotation: PDFDict, flags: number): boolean {
  return ((lookupNumber(annotation, 'F') ?? 0) & flags) !== 0;
}

/** Returns the operators that paint an annotation as a reader does (ISO 32000-2, 12.5.5). */
export function drawAppearance(page: PDFPage, annotation: PDFDict): string {
  const { context } = annotation;
  const ref = findAppearance(annotation);
  const form = context.lookup(ref);
  const isHidden = hasFlag(annotation, ANNOTATION_FLAGS.hidden | ANNOTATION_FLAGS.noView);
  if (isHidden || !(ref instanceof PDFRef) || !(form instanceof PDFStream)) {
    return '';
  }
  const rect = lookupRect(annotation, 'Rect');
  const bounds = getTransformedBox(form.dict);
  if (!rect || !bounds) {
    return '';
  }
  completeForm(page, form.dict);

  const [scaleX, scaleY] = [rect.width / bounds.width, rect.height / bounds.height];
  const top = bounds.y + bounds.height;
  const fromTopLeft: Matrix = [scaleX, 0, 0, scaleY, -bounds.x * scaleX, -top * scaleY];
  const staysUpright = hasFlag(annotation, ANNOTATION_FLAGS.noRotate);
  const axis = rotatePoint({ x: 1, y: 0 }, staysUpright ? getPageGeometry(page).rotation : 0);
  const toPage: Matrix = [axis.x, axis.y, -axis.y, axis.x, rect.x, rect.y + rect.height];
  const matrix = multiplyMatrices(fromTopLeft, toPage);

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

function getTransformedBox(form: PDFDict): Rect | undefined {
  const box = lookupRect(form, 'BBox');
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = lookupNumbers(form, 'Matrix');
  const bounds = box && transformRect([a, b, c, d, e, f], box);
  return bounds && bounds.width > 0 && bounds.height > 0 ? bounds : undefined;
}

/** Adds what readers assume of an appearance but require of an XObject. */
function completeForm(page: PDFPage, form: PDFDict): void {
  form.set(PDFName.of('Subtype'), PDFName.of('Form'));
  const defaultResources = lookupDict(page.doc.catalog, 'AcroForm')?.get(PDFName.of('DR'));
  if (defaultResources && !lookupDict(form, 'Resources')) {
    form.set(PDFName.Resources, defaultResources);
  }
}
