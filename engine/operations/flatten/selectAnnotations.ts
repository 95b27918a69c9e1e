import type { PDFDict } from '@cantoo/pdf-lib';

import { getOverlap } from '../../../src/core/geometry/rectOverlap';
import {
  hasBackground,
  isShownOnScreen,
  isWidget,
  lookupOwnKind,
} from '../../pdf/annotations/annotationLookups';
import { lookupRect } from '../../pdf/getPageGeometry';
import { lookupName } from '../../pdf/lookups';
import { findAppearanceRef } from './drawAppearance';

// The appearance of any other subtype, such as a link, a note or an attachment, is not its content.
const DRAWN_SUBTYPES = new Set<string | undefined>([
  'Caret',
  'Circle',
  'FreeText',
  'Highlight',
  'Ink',
  'Line',
  'Polygon',
  'PolyLine',
  'Square',
  'Squiggly',
  'Stamp',
  'StrikeOut',
  'Underline',
  'Watermark',
]);

/** Whether page content can take the annotation's place without losing what a reader shows. */
export function canFlatten(annotation: PDFDict): boolean {
  if (isWidget(annotation)) {
    return true;
  }
  return (
    DRAWN_SUBTYPES.has(lookupName(annotation, 'Subtype')) &&
    findAppearanceRef(annotation) !== undefined &&
    isShownOnScreen(annotation)
  );
}

/**
 * Returns a page's signatures in painting order, with the annotations beneath them, which would
 * cover a signature that has become page content.
 */
export function selectSignatures(annotations: PDFDict[]): PDFDict[] {
  const selection: PDFDict[] = [];
  for (const annotation of [...annotations].reverse()) {
    const isSignature = lookupOwnKind(annotation) === 'signature';
    const isBeneath = selection.some((selected) => areOverlapping(selected, annotation));
    if (canFlatten(annotation) && (isSignature || (isBeneath && canCover(annotation)))) {
      selection.unshift(annotation);
    }
  }
  return selection;
}

function canCover(annotation: PDFDict): boolean {
  return !isWidget(annotation) || hasBackground(annotation);
}

function areOverlapping(firstAnnotation: PDFDict, secondAnnotation: PDFDict): boolean {
  const first = lookupRect(firstAnnotation, 'Rect');
  const second = lookupRect(secondAnnotation, 'Rect');
  return first !== undefined && second !== undefined && getOverlap(first, second) !== 'outside';
}
