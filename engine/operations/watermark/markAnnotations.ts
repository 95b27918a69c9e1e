import { PDFDict, PDFName, PDFRef, PDFStream, type PDFPage } from '@cantoo/pdf-lib';

import { invertMatrix, multiplyMatrices, transformRect } from '../../../src/core/geometry/matrix';
import { getOverlap } from '../../../src/core/geometry/rectOverlap';
import type { Rect } from '../../../src/core/geometry/shapes';
import { addResource } from '../../pdf/addResource';
import { completeAppearance, getUprightMatrix } from '../../pdf/annotations/appearanceForms';
import { createForm, toPdfRect } from '../../pdf/annotations/createForm';
import { getAppearanceMatrix } from '../../pdf/annotations/getAppearanceMatrix';
import { PAINTING_OPERATORS } from '../../pdf/content/operators';
import { listOperators } from '../../pdf/content/parseContent';
import { decodeStreamIfIntact } from '../../pdf/decodeStream';
import { formatNumbers } from '../../pdf/formatNumbers';
import { lookupRect } from '../../pdf/getPageGeometry';
import { lookupDict, lookupDicts, lookupName, lookupValues } from '../../pdf/lookups';
import { drawWatermark, type Watermark } from './Watermark';

/**
 * Readers paint annotations after the page and form fields after all other annotations, so each
 * covers a watermark in the page. This repeats the covered part inside its appearance, and leaves
 * the annotation editable.
 */
export function markAnnotations(page: PDFPage, watermark: Watermark): void {
  for (const annotation of lookupDicts(page.node, 'Annots')) {
    const appearances = lookupDict(annotation, 'AP');
    const rect = appearances && lookupRect(annotation, 'Rect');
    if (!rect) {
      continue;
    }
    const coveredCopies = findCoveredCopies(page, annotation, rect, watermark);
    if (coveredCopies.matrices.length === 0) {
      continue;
    }
    const markAppearance = (owner: PDFDict, key: PDFName): void => {
      const [ref, form] = [owner.get(key), owner.lookup(key)];
      if (ref instanceof PDFRef && form instanceof PDFStream && canCoverPage(annotation, form)) {
        completeAppearance(page, form);
        owner.set(key, createMarkedAppearance(ref, form, rect, coveredCopies));
      }
    };
    // Other annotations can share these dictionaries and their streams.
    const markedAppearances = appearances.clone();
    const states = lookupDict(appearances, 'N')?.clone();
    if (states) {
      states.keys().forEach((state) => markAppearance(states, state));
      markedAppearances.set(PDFName.of('N'), states);
    } else {
      markAppearance(markedAppearances, PDFName.of('N'));
    }
    annotation.set(PDFName.of('AP'), markedAppearances);
  }
}

/** Returns the copies that reach into `rect`, placed in the annotation's own space. */
function findCoveredCopies(
  page: PDFPage,
  annotation: PDFDict,
  rect: Rect,
  watermark: Watermark,
): Watermark {
  const pageToAnnotation = invertMatrix(getUprightMatrix(page, annotation, rect));
  const markBox = { x: 0, y: 0, width: watermark.mark.width, height: watermark.mark.height };
  const matrices = watermark.matrices
    .map((matrix) => multiplyMatrices(matrix, pageToAnnotation))
    // Two rotated rectangles meet only if each meets the bounding box of the other.
    .filter((matrix) => getOverlap(transformRect(matrix, markBox), rect) !== 'outside')
    .filter(
      (matrix) => getOverlap(transformRect(invertMatrix(matrix), rect), markBox) !== 'outside',
    );
  return { ...watermark, matrices };
}

/** False for an empty appearance, and for a highlighter's, through which the page shows. */
function canCoverPage(annotation: PDFDict, form: PDFStream): boolean {
  const resources = lookupDict(form.dict, 'Resources');
  const isMultiplied =
    lookupName(annotation, 'Subtype') === 'Highlight' ||
    lookupValues(lookupDict(resources, 'ExtGState')).some(
      (state) => state instanceof PDFDict && lookupName(state, 'BM') === 'Multiply',
    );
  const bytes = decodeStreamIfIntact(form);
  if (isMultiplied || !bytes || !lookupRect(form.dict, 'BBox')) {
    return false;
  }
  const operators = listOperators(bytes, form.dict.context, resources);
  return operators.some((operator) => PAINTING_OPERATORS.has(operator));
}

/** The appearance masks the mark, which already shows wherever the appearance is transparent. */
function createMarkedAppearance(
  ref: PDFRef,
  form: PDFStream,
  rect: Rect,
  watermark: Watermark,
): PDFRef {
  const { context } = form.dict;
  const matrix = getAppearanceMatrix(form, rect);
  if (!matrix.every(Number.isFinite)) {
    return ref;
  }
  const appearanceOperators = `q ${formatNumbers(...matrix)} cm /Appearance Do Q`;
  const mask = createGroup(
    appearanceOperators,
    rect,
    context.obj({ XObject: { Appearance: ref } }),
  );
  const markResources = context.obj({});
  const markOperators = drawWatermark(watermark, (category, resourceRef) =>
    addResource(markResources, category, resourceRef),
  );
  const resources = context.obj({
    ExtGState: { Mask: { SMask: { Type: 'Mask', S: 'Alpha', G: mask } } },
    // ISO 32000-2, 11.6.4.3: outside a group, an image's own soft mask would override this one.
    XObject: { Appearance: ref, Mark: createGroup(markOperators, rect, markResources) },
  });
  // A reader that edits a text field replaces only the content marked /Tx.
  const operators = `/Tx BMC ${appearanceOperators} q /Mask gs /Mark Do Q EMC`;
  return createForm(context, operators, rect, resources);
}

function createGroup(operators: string, box: Rect, resources: PDFDict): PDFRef {
  const { context } = resources;
  const group = context.stream(operators, {
    Type: 'XObject',
    Subtype: 'Form',
    BBox: toPdfRect(box),
    Group: { S: 'Transparency' },
    Resources: resources,
  });
  return context.register(group);
}
