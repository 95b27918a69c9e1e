import { chunk, clamp, escape } from 'es-toolkit';

import type { Point, Rect } from '../../../../src/core/geometry/shapes';
import type { ReadChartCells } from '../drawing/charts/normalizeChart';
import { createTextShape } from '../drawing/createTextShape';
import { drawShape } from '../drawing/drawShape';
import { RELATIONSHIPS_NAMESPACE } from '../drawing/relationships';
import { EMU_PER_PX } from '../package/units';
import { readVmlShapes, readVmlStyle, type VmlShape } from '../package/vml';
import {
  createXmlElement,
  getBoolean,
  getChild,
  getDescendants,
  getNumber,
  getString,
  parseNumber,
} from '../package/xml';
import type { Axis } from './Axis';
import { MAX_COLUMN_INDEX, MAX_ROW_INDEX, type CellRange } from './cellRanges';
import { readSeriesCells } from './readSeriesCells';
import type { Sheet } from './Sheet';
import type { Workbook } from './Workbook';

/** A drawn picture, chart or shape. */
export interface SheetObject {
  element: Element;
  rect: Rect;
  /** The cells that it covers. */
  range: CellRange;
}

interface AnchoredShape {
  anchor: Element;
  shape: Element;
  partPath: string;
}

/** The unchecked and checked marks of the form controls that are printed as their caption. */
const CONTROL_MARKS: Partial<Record<string, string>> = {
  Checkbox: '☐☒',
  Radio: '○●',
  Button: '',
  Label: '',
};
const CONTROL_TEXT_SIZE_PT = 8;

function readMarker(marker: Element, { rows, columns }: Sheet): Point {
  const readCoordinate = (axis: Axis, localName: string, maxIndex: number): number => {
    const [index, offsetEmu] = [localName, `${localName}Off`].map((name) =>
      Math.round(parseNumber(getChild(marker, name)?.textContent) ?? 0),
    );
    return (
      axis.getOffset(clamp(index, 0, maxIndex)) +
      Math.min(offsetEmu / EMU_PER_PX, axis.getSize(index))
    );
  };
  return {
    x: readCoordinate(columns, 'col', MAX_COLUMN_INDEX),
    y: readCoordinate(rows, 'row', MAX_ROW_INDEX),
  };
}

function readAnchorRect(anchor: Element, sheet: Sheet): Rect {
  const readLength = (localName: string, name: string): number =>
    (getNumber(getChild(anchor, localName), name) ?? 0) / EMU_PER_PX;
  const [from, to] = ['from', 'to'].map((localName) => getChild(anchor, localName));
  const start = from
    ? readMarker(from, sheet)
    : { x: readLength('pos', 'x'), y: readLength('pos', 'y') };
  const end = to
    ? readMarker(to, sheet)
    : { x: start.x + readLength('ext', 'cx'), y: start.y + readLength('ext', 'cy') };
  return { ...start, width: Math.max(0, end.x - start.x), height: Math.max(0, end.y - start.y) };
}

function findDrawingShapes(sheet: Sheet, { officePackage }: Workbook): AnchoredShape[] {
  return officePackage.findRelatedPaths(sheet.partPath, 'drawing').flatMap((partPath) => {
    const anchors = getDescendants(
      officePackage.readXml(partPath),
      ':not(Fallback) > :is(twoCellAnchor, oneCellAnchor, absoluteAnchor)',
    );
    return anchors.flatMap((anchor) => {
      const shape = anchor.querySelector('sp, cxnSp, pic, grpSp, graphicFrame, contentPart');
      const isPrinted =
        getBoolean(getChild(anchor, 'clientData'), 'fPrintsWithSheet') !== false &&
        !getBoolean(anchor.querySelector('cNvPr'), 'hidden');
      return shape && isPrinted ? [{ anchor, shape, partPath }] : [];
    });
  });
}

function createControlShape({ element, pictureId }: VmlShape): Element {
  if (pictureId) {
    return createXmlElement(
      `<pic xmlns:r="${RELATIONSHIPS_NAMESPACE}"><blipFill><blip r:embed="${escape(pictureId)}"/><stretch/></blipFill><spPr/></pic>`,
    );
  }
  const marks = CONTROL_MARKS[getString(getChild(element, 'ClientData'), 'ObjectType') ?? ''];
  const isChecked = getChild(element, 'ClientData', 'Checked')?.textContent === '1';
  const caption = getChild(element, 'textbox')?.textContent.replace(/\s+/g, ' ') ?? '';
  // A frame without content is reported as an omission.
  return marks === undefined
    ? createXmlElement('<graphicFrame/>')
    : createTextShape(
        [`${marks.charAt(Number(isChecked))} ${caption.trim()}`],
        CONTROL_TEXT_SIZE_PT,
      );
}

/** Finds form controls and embedded objects. */
function findLegacyShapes(sheet: Sheet, { officePackage }: Workbook): AnchoredShape[] {
  return readVmlShapes(officePackage, sheet.partPath).flatMap((vmlShape) => {
    const data = getChild(vmlShape.element, 'ClientData');
    // The column, its offset in pixels, the row and its offset, for two corners.
    const numbers = getChild(data, 'Anchor')?.textContent.split(',').map(Number);
    const isHidden =
      readVmlStyle(vmlShape.element).visibility === 'hidden' ||
      getChild(data, 'PrintObject')?.textContent === 'False';
    if (!numbers || isHidden || getString(data, 'ObjectType') === 'Note') {
      return [];
    }
    const [from, to] = chunk(numbers, 4).map(
      ([column, x, row, y]) =>
        `<col>${column}</col><colOff>${x * EMU_PER_PX}</colOff><row>${row}</row><rowOff>${y * EMU_PER_PX}</rowOff>`,
    );
    const anchor = createXmlElement(`<anchor><from>${from}</from><to>${to}</to></anchor>`);
    return [{ anchor, shape: createControlShape(vmlShape), partPath: vmlShape.partPath }];
  });
}

export async function drawSheetObjects(sheet: Sheet, workbook: Workbook): Promise<SheetObject[]> {
  const readChartCells: ReadChartCells = (formula) => readSeriesCells(formula, workbook);
  const { rows, columns } = sheet;
  const objects = [];
  for (const { anchor, shape, partPath } of [
    ...findDrawingShapes(sheet, workbook),
    ...findLegacyShapes(sheet, workbook),
  ]) {
    const rect = readAnchorRect(anchor, sheet);
    // An object collapses with the hidden rows or columns under it. A straight line is flat anyway.
    if (rect.width * rect.height === 0 && !shape.matches('cxnSp, sp')) {
      continue;
    }
    const element = await drawShape(
      { shape, size: rect, partPath, theme: workbook.theme, readChartCells },
      workbook,
    );
    const firstRow = rows.findIndex(rect.y);
    const firstColumn = columns.findIndex(rect.x);
    const lastRow = rows.findIndex(rect.y + rect.height - 1, firstRow);
    const lastColumn = columns.findIndex(rect.x + rect.width - 1, firstColumn);
    objects.push({ element, rect, range: { firstRow, firstColumn, lastRow, lastColumn } });
  }
  return objects;
}
