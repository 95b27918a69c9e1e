import { PDFArray, PDFNumber, type PDFDict, type PDFDocument } from '@cantoo/pdf-lib';
import { chunk, round } from 'es-toolkit';

import { formatHexColor } from '../../../src/core/colors';
import { annotationSchema, type Annotation } from '../../../src/core/entities/Annotation';
import { transformPoint, transformRect } from '../../../src/core/geometry/matrix';
import { getPdfToViewMatrix, type PageGeometry } from '../../../src/core/geometry/pageGeometry';
import { getDistance, interpolatePoints } from '../../../src/core/geometry/quadrilateral';
import { getRectCenter } from '../../../src/core/geometry/rectOverlap';
import {
  getBoundingRect,
  normalizeDegrees,
  placeBox,
  type RotatedBox,
} from '../../../src/core/geometry/rotatedBox';
import type { Point } from '../../../src/core/geometry/shapes';
import { decodeStreamIfIntact } from '../decodeStream';
import { findUnusedName } from '../findUnusedName';
import { getPageGeometry, lookupRect } from '../getPageGeometry';
import {
  lookupDict,
  lookupItems,
  lookupName,
  lookupNumber,
  lookupNumbers,
  lookupStream,
  lookupText,
} from '../lookups';
import { listAnnotationEntries, PRIVATE_DATA_KEY, type AnnotationEntry } from './pageAnnotations';

const DECIMAL_PLACES = 3;

export interface OwnAnnotation extends AnnotationEntry {
  annotation: Annotation;
}

/**
 * Returns Ownleaf's annotations by id. Positions come from the standard entries, which another
 * reader updates when it moves an annotation. One that it changed in other ways is left out.
 */
export function readOwnAnnotations(document: PDFDocument): Map<string, OwnAnnotation> {
  const annotationsById = new Map<string, OwnAnnotation>();
  for (const [pageIndex, page] of document.getPages().entries()) {
    const entries = listAnnotationEntries(page);
    for (const entry of entries.filter(({ dict }) => lookupDict(dict, PRIVATE_DATA_KEY))) {
      // Another program can copy a page without renewing the ids on it.
      const id = findUnusedName(lookupText(entry.dict, 'NM') ?? '', (candidate) =>
        annotationsById.has(candidate),
      );
      const fields = readFields(entry.dict, getPageGeometry(page));
      const { data } = annotationSchema.safeParse({ ...fields, id, pageIndex });
      if (data) {
        annotationsById.set(id, { ...entry, annotation: data });
      }
    }
  }
  return annotationsById;
}

function readFields(dict: PDFDict, geometry: PageGeometry): object {
  const privateData = lookupDict(dict, PRIVATE_DATA_KEY);
  const kind = lookupName(privateData, 'Kind');
  if (kind === 'ink' || kind === 'highlight') {
    const isTextMarkup = lookupName(dict, 'Subtype') === 'Highlight';
    const line = isTextMarkup ? readQuadrilateral(dict, geometry) : readInkList(dict, geometry);
    return { ...line, kind, color: formatHexColor(lookupNumbers(dict, 'C')) };
  }
  const box = readBox(dict, geometry);
  const text = lookupText(privateData, 'Text');
  return {
    ...box,
    kind,
    color: formatHexColor(lookupNumbers(privateData, 'Color')),
    text: text === lookupText(dict, 'Contents') ? text : undefined,
    fontId: lookupText(privateData, 'FontId'),
    fontSize: box && box.width / (lookupNumber(privateData, 'WidthEm') ?? 0),
    signatureId: lookupText(privateData, 'SignatureId'),
    svgPath: readSvgPath(privateData),
  };
}

function readPoints(coordinates: number[], geometry: PageGeometry): Point[] {
  const pdfToView = getPdfToViewMatrix(geometry);
  return chunk(coordinates, 2).map(([x, y]) => transformPoint(pdfToView, { x, y }));
}

function createLine(points: Point[], width: number): object {
  return {
    points: points.map(({ x, y }) => [round(x, DECIMAL_PLACES), round(y, DECIMAL_PLACES)]),
    width: round(width, DECIMAL_PLACES),
  };
}

function readInkList(dict: PDFDict, geometry: PageGeometry): object | undefined {
  const [path, ...otherPaths] = lookupItems(dict, 'InkList');
  if (!(path instanceof PDFArray) || otherPaths.length > 0) {
    return undefined;
  }
  const coordinates = path
    .asArray()
    .filter((item) => item instanceof PDFNumber)
    .map((item) => item.asNumber());
  const width = (lookupNumber(lookupDict(dict, 'BS'), 'W') ?? 1) * geometry.userUnit;
  return createLine(readPoints(coordinates, geometry), width);
}

function readQuadrilateral(dict: PDFDict, geometry: PageGeometry): object | undefined {
  const corners = readPoints(lookupNumbers(dict, 'QuadPoints'), geometry);
  if (corners.length !== 4) {
    return undefined;
  }
  const [topStart, topEnd, bottomStart, bottomEnd] = corners;
  const start = interpolatePoints(topStart, bottomStart, 1 / 2);
  const end = interpolatePoints(topEnd, bottomEnd, 1 / 2);
  return createLine([start, end], getDistance(topStart, bottomStart));
}

/** Fits the rotated content into /Rect, as a reader does with the appearance. */
function readBox(dict: PDFDict, geometry: PageGeometry): RotatedBox | undefined {
  const privateData = lookupDict(dict, PRIVATE_DATA_KEY);
  const contentBox = lookupRect(lookupStream(privateData, 'Content')?.dict, 'BBox');
  const rect = lookupRect(dict, 'Rect');
  if (!contentBox || !rect) {
    return undefined;
  }
  const angle = (lookupNumber(privateData, 'RotationDeg') ?? 0) + geometry.rotation;
  const box = { ...contentBox, rotationDeg: round(normalizeDegrees(angle), DECIMAL_PLACES) };
  const viewRect = transformRect(getPdfToViewMatrix(geometry), rect);
  return placeBox(box, getRectCenter(viewRect), viewRect.width / getBoundingRect(box).width);
}

function readSvgPath(privateData: PDFDict | undefined): string {
  const stream = lookupStream(privateData, 'SvgPath');
  return new TextDecoder().decode(stream && decodeStreamIfIntact(stream));
}
