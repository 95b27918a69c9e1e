import {
  multiplyMatrices,
  transformPoint,
  type Matrix,
} from '../../../../src/core/geometry/matrix';
import type { Point } from '../../../../src/core/geometry/shapes';
import { decodeMatrix, MATRIX_STRUCT_BYTES } from '../../../pdf/pdfium/decodeMatrix';
import type { Pdfium } from '../../../pdf/pdfium/loadPdfium';
import { withBuffer } from '../../../pdf/pdfium/memory';
import type { PdfiumPage } from '../../../pdf/pdfium/PdfiumDocument';
import { getCenter, getHeight, getWidth, uniteBoxes, type Box } from '../Box';
import { splitBetween } from '../splitBetween';

// Constants of fpdf_edit.h.
const PATH_OBJECT = 2;
const FORM_OBJECT = 5;
const LINE_SEGMENT = 0;
const MOVE_SEGMENT = 2;

const MAX_RULING_THICKNESS = 3.5;
const MIN_RULING_LENGTH = 5;
const MIN_DOT_SIZE = 2;
const MAX_DOT_SIZE = 8;

interface Vertex extends Point {
  segmentType: number;
}

interface Shapes {
  rulings: Box[];
  /** Small discs and squares. Browsers draw bullets that way. */
  dots: Box[];
}

/** Returns the paths of a page that can structure its text. */
export function readShapes({ pdfium, handle }: PdfiumPage, pdfToLayout: Matrix): Shapes {
  const shapes: Shapes = { rulings: [], dots: [] };
  withBuffer(pdfium, MATRIX_STRUCT_BYTES, (pointer) => {
    function visitObject(object: number, parentMatrix: Matrix): void {
      const type = pdfium.FPDFPageObj_GetType(object);
      if (type !== PATH_OBJECT && type !== FORM_OBJECT) {
        return;
      }
      pdfium.FPDFPageObj_GetMatrix(object, pointer);
      const matrix = multiplyMatrices(decodeMatrix(pdfium, pointer), parentMatrix);
      if (type === FORM_OBJECT) {
        const childCount = pdfium.FPDFFormObj_CountObjects(object);
        for (let index = 0; index < childCount; index += 1) {
          visitObject(pdfium.FPDFFormObj_GetObject(object, index), matrix);
        }
        return;
      }
      pdfium.FPDFPath_GetDrawMode(object, pointer, pointer + 4);
      const isStroked = pdfium.pdfium.HEAPU32[pointer / 4 + 1] !== 0;
      for (const subpath of readSubpaths(pdfium, object, matrix, pointer)) {
        addSubpath(shapes, subpath, isStroked);
      }
    }

    const objectCount = pdfium.FPDFPage_CountObjects(handle);
    for (let index = 0; index < objectCount; index += 1) {
      visitObject(pdfium.FPDFPage_GetObject(handle, index), pdfToLayout);
    }
  });
  return shapes;
}

function readSubpaths(pdfium: Pdfium, path: number, matrix: Matrix, pointer: number): Vertex[][] {
  const vertices: Vertex[] = [];
  const segmentCount = pdfium.FPDFPath_CountSegments(path);
  for (let index = 0; index < segmentCount; index += 1) {
    const segment = pdfium.FPDFPath_GetPathSegment(path, index);
    pdfium.FPDFPathSegment_GetPoint(segment, pointer, pointer + 4);
    const floats = pdfium.pdfium.HEAPF32;
    const { x, y } = transformPoint(matrix, { x: floats[pointer / 4], y: floats[pointer / 4 + 1] });
    vertices.push({ x, y, segmentType: pdfium.FPDFPathSegment_GetType(segment) });
  }
  return splitBetween(vertices, (_previous, next) => next.segmentType === MOVE_SEGMENT);
}

function addSubpath({ rulings, dots }: Shapes, vertices: Vertex[], isStroked: boolean): void {
  const bounds = getBounds(vertices);
  const size = getWidth(bounds);
  if (size >= MIN_DOT_SIZE && size <= MAX_DOT_SIZE && Math.abs(size - getHeight(bounds)) < 1) {
    dots.push(bounds);
    return;
  }
  for (const box of isStroked ? listStraightEdges(vertices) : [bounds]) {
    const { x, y } = getCenter(box);
    if (getHeight(box) <= MAX_RULING_THICKNESS && getWidth(box) >= MIN_RULING_LENGTH) {
      rulings.push({ left: box.left, top: y, right: box.right, bottom: y });
    } else if (getWidth(box) <= MAX_RULING_THICKNESS && getHeight(box) >= MIN_RULING_LENGTH) {
      rulings.push({ left: x, top: box.top, right: x, bottom: box.bottom });
    }
  }
}

function listStraightEdges(vertices: Vertex[]): Box[] {
  return vertices
    .slice(1)
    .flatMap((end, index) =>
      end.segmentType === LINE_SEGMENT ? [getBounds([vertices[index], end])] : [],
    );
}

function getBounds(points: Point[]): Box {
  return uniteBoxes(points.map(({ x, y }) => ({ left: x, top: y, right: x, bottom: y })));
}
