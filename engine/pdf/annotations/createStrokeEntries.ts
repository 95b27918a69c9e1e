import type { PDFContext, PDFDict } from '@cantoo/pdf-lib';
import { round } from 'es-toolkit';

import { getPointBounds } from '../../../src/core/annotations/signaturePath';
import {
  createStrokePath,
  HIGHLIGHT_OPACITY,
  type StrokePoint,
} from '../../../src/core/annotations/strokePath';
import { parseHexColor } from '../../../src/core/colors';
import { getLineCap, type Stroke } from '../../../src/core/entities/Annotation';
import { transformPoint, transformRect, type Matrix } from '../../../src/core/geometry/matrix';
import { getViewToPdfMatrix, type PageGeometry } from '../../../src/core/geometry/pageGeometry';
import { formatNumbers } from '../formatNumbers';
import { createForm, strokeSvgPath, toPdfRect } from './createForm';
import { PRIVATE_DATA_KEY } from './pageAnnotations';

const DECIMAL_PLACES = 4;

/** A straight highlight becomes a Highlight annotation, and every other stroke an Ink one. */
export function createStrokeEntries(
  context: PDFContext,
  stroke: Stroke,
  geometry: PageGeometry,
): PDFDict {
  const { kind, points, color, width } = stroke;
  const viewToPdf = getViewToPdfMatrix(geometry);
  const rect = transformRect(viewToPdf, getPointBounds(points, width / 2 + 1));
  const lineCap = getLineCap(stroke);
  const opacity = kind === 'highlight' ? HIGHLIGHT_OPACITY : 1;
  const blendState = { BM: kind === 'highlight' ? 'Multiply' : 'Normal', CA: opacity };
  const path = strokeSvgPath(createStrokePath(points), color, width, lineCap);
  const operators = `/Blend gs ${formatNumbers(...viewToPdf)} cm\n${path}`;
  const resources = context.obj({ ExtGState: { Blend: blendState } });

  const shapeEntries =
    lineCap === 'butt'
      ? { Subtype: 'Highlight', QuadPoints: toCoordinates(getCorners(stroke), viewToPdf) }
      : {
          Subtype: 'Ink',
          InkList: [toCoordinates(points, viewToPdf)],
          BS: { W: width / geometry.userUnit },
        };
  return context.obj({
    ...shapeEntries,
    Rect: toPdfRect(rect),
    C: parseHexColor(color),
    CA: opacity,
    AP: { N: createForm(context, operators, rect, resources) },
    [PRIVATE_DATA_KEY]: { Kind: kind },
  });
}

function toCoordinates(points: StrokePoint[], viewToPdf: Matrix): number[] {
  return points
    .map(([x, y]) => transformPoint(viewToPdf, { x, y }))
    .flatMap(({ x, y }) => [round(x, DECIMAL_PLACES), round(y, DECIMAL_PLACES)]);
}

/** Readers expect the order top start, top end, bottom start, bottom end. */
function getCorners({ points, width }: Stroke): StrokePoint[] {
  const [[startX, startY], [endX, endY]] = points;
  const radians = Math.atan2(endY - startY, endX - startX);
  const offsetX = (Math.sin(radians) * width) / 2;
  const offsetY = (-Math.cos(radians) * width) / 2;
  return [1, -1].flatMap((side) =>
    points.map(([x, y]): StrokePoint => [x + side * offsetX, y + side * offsetY]),
  );
}
