import { sum } from 'es-toolkit';

import { toPx, type Style } from '../../html/elements';
import { parseBoolean, parseNumber } from '../../package/xml';
import { isEnabled, mergeProperties, parseLengthPx, type Properties } from './properties';

/** A cell's extent in the table's grid. The ends are exclusive. */
export interface CellPosition {
  rowStart: number;
  rowEnd: number;
  rowCount: number;
  columnStart: number;
  columnEnd: number;
  columnCount: number;
}

export const DEFAULT_CELL_MARGINS: Properties = {
  'tblCellMar/left': { w: '108' },
  'tblCellMar/right': { w: '108' },
};

// ECMA-376, 17.4.56.
const LOOK_MASKS = {
  firstRow: 0x20,
  lastRow: 0x40,
  firstColumn: 0x80,
  lastColumn: 0x100,
  noHBand: 0x200,
  noVBand: 0x400,
};
const DEFAULT_LOOK = '04A0';
const FIFTIETHS_PER_PERCENT = 50;

/** Returns the regions of the table style that format a cell, weakest first. */
export function getStyleRegions(table: Properties, position: CellPosition): string[] {
  const { tblLook: look = {} } = table;
  const hasLook = (name: keyof typeof LOOK_MASKS): boolean =>
    parseBoolean(look[name]) ??
    (Number.parseInt(look.val ?? DEFAULT_LOOK, 16) & LOOK_MASKS[name]) !== 0;
  const getBand = (index: number, bandSize: string | undefined): string =>
    `band${(Math.floor(index / (parseNumber(bandSize) || 1)) % 2) + 1}`;
  const bodyRowIndex = position.rowStart - Number(hasLook('firstRow'));
  const bodyColumnIndex = position.columnStart - Number(hasLook('firstColumn'));
  const isAppliedByRegion = {
    [`${getBand(bodyColumnIndex, table.tblStyleColBandSize?.val)}Vert`]:
      !hasLook('noVBand') && bodyColumnIndex >= 0,
    [`${getBand(bodyRowIndex, table.tblStyleRowBandSize?.val)}Horz`]:
      !hasLook('noHBand') && bodyRowIndex >= 0,
    firstCol: bodyColumnIndex < 0,
    lastCol: hasLook('lastColumn') && position.columnEnd === position.columnCount,
    firstRow: bodyRowIndex < 0,
    lastRow: hasLook('lastRow') && position.rowEnd === position.rowCount,
  };
  return Object.keys(isAppliedByRegion).filter((region) => isAppliedByRegion[region]);
}

/** Maps the outer and inside borders of a table, or of a region of its style, to a cell's sides. */
export function toCellBorders(
  properties: Properties,
  group: 'tblBorders' | 'tcBorders',
  region: string,
  position: CellPosition,
): Properties {
  const isRow = /Row|Horz/.test(region);
  const isColumn = /Col|Vert/.test(region);
  const sourceNamesBySide = {
    top: isRow || position.rowStart === 0 ? 'top' : 'insideH',
    bottom: isRow || position.rowEnd === position.rowCount ? 'bottom' : 'insideH',
    left: isColumn || position.columnStart === 0 ? 'left' : 'insideV',
    right: isColumn || position.columnEnd === position.columnCount ? 'right' : 'insideV',
  };
  const layers = Object.entries(sourceNamesBySide).map(([side, sourceName]) => {
    const border = properties[`${group}/${sourceName}`];
    return border && { [`tcBorders/${side}`]: border };
  });
  return mergeProperties(...layers);
}

function getWidth(
  { tblW: { w: width, type } = {} }: Properties,
  columnWidths: number[],
  outdentPx: number,
): string {
  const value = parseNumber(width);
  if (type === 'pct' && value) {
    const percent = width?.endsWith('%') ? value : value / FIFTIETHS_PER_PERCENT;
    return `calc(${percent}% + ${toPx((2 * outdentPx * percent) / 100)})`;
  }
  const widthPx = columnWidths.includes(0) ? parseLengthPx(width) : sum(columnWidths);
  return widthPx ? toPx(widthPx) : '100%';
}

/** A floating table stays in the flow, on its side of the page. */
export function getTableStyle(
  table: Properties,
  columnWidths: number[],
  isTextAligned: boolean,
): Style {
  const outdentPx = isTextAligned ? (parseLengthPx(table['tblCellMar/left']?.w) ?? 0) : 0;
  const alignment = table.tblpPr?.tblpXSpec ?? table.jc?.val ?? '';
  const indent = toPx((parseLengthPx(table.tblInd?.w) ?? 0) - outdentPx);
  // A table may reach into the margins, but not past the edge of the paper.
  const maxWidth =
    alignment === 'center'
      ? '100% + 2 * var(--page-margin)'
      : `100% + var(--page-margin) - ${indent}`;
  const width = `min(${getWidth(table, columnWidths, outdentPx)}, ${maxWidth})`;
  const marginsByAlignment: Partial<Record<string, string>> = {
    center: `calc((100% - ${width}) / 2)`,
    right: 'auto',
    end: 'auto',
  };
  return {
    width,
    direction: isEnabled(table.bidiVisual) ? 'rtl' : 'ltr',
    ...(isEnabled(table.bidiVisual) && { marginLeft: 'auto' }),
    marginInlineStart: marginsByAlignment[alignment] ?? indent,
  };
}
