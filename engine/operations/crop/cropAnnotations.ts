import { PDFName, type PDFDict, type PDFPage, type PDFRef, type PDFStream } from '@cantoo/pdf-lib';

import { containsPoint, getOverlap, getRectCenter } from '../../../src/core/geometry/rectOverlap';
import type { Rect } from '../../../src/core/geometry/shapes';
import { isPopup, lookupAppearance } from '../../pdf/annotations/annotationLookups';
import { getAppearanceMatrix } from '../../pdf/annotations/getAppearanceMatrix';
import { INITIAL_GRAPHICS_STATE } from '../../pdf/content/GraphicsTracker';
import { lookupRect } from '../../pdf/getPageGeometry';
import { lookupDicts, lookupName } from '../../pdf/lookups';
import { convertToStamp, removeAnnotations } from '../../pdf/removal/removeAnnotations';
import { ContentCropper, getFormMatrix } from './ContentCropper';
import { isUnsplittable, type CropRegion } from './CropRegion';

/** An icon or a mark over text stays or goes as a whole: its picture gives nothing away. */
const INDIVISIBLE_SUBTYPES = new Set<string | undefined>([
  'Text',
  'FileAttachment',
  'Sound',
  'Link',
  'Highlight',
  'Underline',
  'Squiggly',
  'StrikeOut',
]);

/** Removes the annotations outside a region, and the outside parts of those that its edge cuts. */
export async function cropAnnotations(page: PDFPage, region: CropRegion): Promise<void> {
  const removedAnnotations = new Set<PDFDict>();
  for (const annotation of lookupDicts(page.node, 'Annots')) {
    if (!isPopup(annotation) && !(await cropAnnotation(annotation, region))) {
      removedAnnotations.add(annotation);
    }
  }
  removeAnnotations(page, (annotation) => removedAnnotations.has(annotation), region.log);
}

/** Returns whether the annotation stays. */
async function cropAnnotation(annotation: PDFDict, region: CropRegion): Promise<boolean> {
  // An invisible signature or field has an empty rectangle, and is nowhere on the page.
  const rect = lookupRect(annotation, 'Rect') ?? region.box;
  const overlap = getOverlap(rect, region.box);
  if (overlap !== 'crossing') {
    return overlap === 'inside';
  }
  const isMostlyInside = containsPoint(region.box, getRectCenter(rect));
  const appearance = lookupAppearance(annotation);
  if (!appearance || INDIVISIBLE_SUBTYPES.has(lookupName(annotation, 'Subtype'))) {
    return isMostlyInside;
  }
  try {
    const croppedAppearance = await cropAppearance(appearance, rect, region);
    if (croppedAppearance) {
      annotation.set(PDFName.of('AP'), annotation.context.obj({ N: croppedAppearance }));
    }
    if (croppedAppearance || !isMostlyInside) {
      // Its value, text, points or tag would still hold what was cut off.
      convertToStamp(annotation, region.log);
    }
    return true;
  } catch (error) {
    if (isUnsplittable(error)) {
      return false;
    }
    throw error;
  }
}

async function cropAppearance(
  appearance: PDFStream,
  rect: Rect,
  region: CropRegion,
): Promise<PDFRef | undefined> {
  const ctm = getFormMatrix(appearance, getAppearanceMatrix(appearance, rect));
  const state = { ...INITIAL_GRAPHICS_STATE, ctm };
  // PDFium finds words only in the page's own content.
  const cropper = new ContentCropper({ ...region, getWordRects: () => [] });
  return (await cropper.cropForm(appearance, state)).ref;
}
