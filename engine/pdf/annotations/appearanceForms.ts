/** What it takes to paint an annotation's appearance as an XObject (ISO 32000-2, 12.5.5). */
import { PDFName, type PDFDict, type PDFPage, type PDFStream } from '@cantoo/pdf-lib';

import { multiplyMatrices, type Matrix } from '../../../src/core/geometry/matrix';
import { rotatePoint } from '../../../src/core/geometry/rotatedBox';
import type { Rect } from '../../../src/core/geometry/shapes';
import { lookupForm } from '../acroForm';
import { getPageGeometry } from '../getPageGeometry';
import { lookupDict } from '../lookups';
import { hasAnnotationFlag } from './annotationLookups';

/** Returns the rotation about the top-left corner of `rect` that the NoRotate flag asks for. */
export function getUprightMatrix(page: PDFPage, annotation: PDFDict, rect: Rect): Matrix {
  const staysUpright = hasAnnotationFlag(annotation, 'noRotate');
  const axis = rotatePoint({ x: 1, y: 0 }, staysUpright ? getPageGeometry(page).rotation : 0);
  const [left, top] = [rect.x, rect.y + rect.height];
  return multiplyMatrices([1, 0, 0, 1, -left, -top], [axis.x, axis.y, -axis.y, axis.x, left, top]);
}

/** Adds what readers assume of an appearance but require of an XObject. */
export function completeAppearance(page: PDFPage, { dict }: PDFStream): void {
  dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
  const defaultResources = lookupForm(page.doc)?.get(PDFName.of('DR'));
  if (defaultResources && !lookupDict(dict, 'Resources')) {
    dict.set(PDFName.Resources, defaultResources);
  }
}
