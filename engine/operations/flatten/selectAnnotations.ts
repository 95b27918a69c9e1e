import type { PDFDict } from '@cantoo/pdf-lib';

import { getOverlap } from '../../../src/core/geometry/rectOverlap';
import { ANNOTATION_FLAGS, PRIVATE_DATA_KEY } from '../../pdf/annotations/pageAnnotations';
import { lookupRect } from '../../pdf/getPageGeometry';
import { lookupDict, lookupName, lookupNumbers } from '../../pdf/lookups';
import { findAppearance, hasFlag } from './drawAppearance';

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
    findAppearance(annotation) !== undefined &&
    !hasFlag(annotation, ANNOTATION_FLAGS.hidden | ANNOTATION_FLAGS.noView)
  );
}

/**
 * Returns a page's signatures in painting order, with the annotations beneath them, which would
 * cover a signature that has become page content.
 */
export function selectSignatures(annotations: PDFDict[]): PDFDict[] {
  const selection: PDFDict[] = [];
  for (const annotation of [...annotations].reverse()) {
    const isSignature =
      lookupName(lookupDict(annotation, PRIVATE_DATA_KEY), 'Kind') === 'signature';
    const isBeneath = selection.some((selected) => overlaps(selected, annotation));
    if (canFlatten(annotation) && (isSignature || (isBeneath && canCover(annotation)))) {
      selection.unshift(annotation);
    }
  }
  return selection;
}

export function isWidget(annotation: PDFDict): boolean {
  return lookupName(annotation, 'Subtype') === 'Widget';
}

function canCover(annotation: PDFDict): boolean {
  return !isWidget(annotation) || lookupNumbers(lookupDict(annotation, 'MK'), 'BG').length > 0;
}

function overlaps(firstAnnotation: PDFDict, secondAnnotation: PDFDict): boolean {
  const first = lookupRect(firstAnnotation, 'Rect');
  const second = lookupRect(secondAnnotation, 'Rect');
  return first !== undefined && second !== undefined && getOverlap(first, second) !== 'outside';
}
