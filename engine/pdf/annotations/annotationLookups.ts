import type { PDFDict, PDFStream } from '@cantoo/pdf-lib';

import { lookupDict, lookupName, lookupNumber, lookupNumbers, lookupStream } from '../lookups';
import { ANNOTATION_FLAGS } from './annotationFlags';
import { PRIVATE_DATA_KEY } from './pageAnnotations';

export function isWidget(annotation: PDFDict): boolean {
  return lookupName(annotation, 'Subtype') === 'Widget';
}

export function hasBackground(widget: PDFDict): boolean {
  return lookupNumbers(lookupDict(widget, 'MK'), 'BG').length > 0;
}

export function isPopup(annotation: PDFDict): boolean {
  return lookupName(annotation, 'Subtype') === 'Popup';
}

export function hasAnnotationFlag(
  annotation: PDFDict,
  flag: keyof typeof ANNOTATION_FLAGS,
): boolean {
  return ((lookupNumber(annotation, 'F') ?? 0) & ANNOTATION_FLAGS[flag]) !== 0;
}

export function isShownOnScreen(annotation: PDFDict): boolean {
  return !hasAnnotationFlag(annotation, 'hidden') && !hasAnnotationFlag(annotation, 'noView');
}

/** Returns the normal appearance for the annotation's current state. */
export function lookupAppearance(annotation: PDFDict): PDFStream | undefined {
  const appearances = lookupDict(annotation, 'AP');
  const stateName = lookupName(annotation, 'AS') ?? 'Off';
  return lookupStream(appearances, 'N') ?? lookupStream(lookupDict(appearances, 'N'), stateName);
}

/** Returns `undefined` for an annotation of another program. */
export function lookupOwnKind(annotation: PDFDict): string | undefined {
  return lookupName(lookupDict(annotation, PRIVATE_DATA_KEY), 'Kind');
}
