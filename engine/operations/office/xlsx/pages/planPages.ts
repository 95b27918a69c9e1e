import type { Rect, Size } from '../../../../../src/core/geometry/shapes';
import {
  doRangesOverlap,
  MAX_COLUMN_INDEX,
  MAX_ROW_INDEX,
  toCellRange,
  uniteRanges,
  type CellRange,
} from '../cellRanges';
import { measureTextWidth } from '../measureText';
import { getCell, getCellsInRange, type Cell, type Sheet } from '../Sheet';
import type { PrintedSheet } from './PrintedSheet';
import type { PageSetup } from './readPageSetup';
import { splitIntoBands, type Band, type Interval } from './splitIntoBands';

export interface PagePlan {
  pageSize: Size;
  /** The part of the page inside its margins. */
  printableRect: Rect;
  scale: number;
  rows: Band;
  columns: Band;
}

const WHOLE_SHEET = {
  firstRow: 0,
  firstColumn: 0,
  lastRow: MAX_ROW_INDEX,
  lastColumn: MAX_COLUMN_INDEX,
};
// A sheet shrinks this far to fit the page's width. A wider one is split by columns.
const MIN_AUTOMATIC_SCALE = 0.6;
const MIN_PORTRAIT_SCALE = 0.8;
// A sheet shrinks a little more where that keeps its last rows off a second page.
const MIN_SINGLE_PAGE_RATIO = 0.9;
// Excel's own minimum.
const MIN_FITTED_SCALE = 0.1;
// A column of small objects, such as check boxes, would otherwise leave no row to break at.
const MIN_UNBREAKABLE_SIZE_PX = 60;
// Empty cells with borders or fills are printed only this far beyond the last value.
const MAX_EMPTY_ROW_COUNT = 100;
const MAX_EMPTY_COLUMN_COUNT = 35;

export function toRange(rows: Interval, columns: Interval): CellRange {
  return {
    firstRow: rows.first,
    lastRow: rows.last,
    firstColumn: columns.first,
    lastColumn: columns.last,
  };
}

function toRowInterval(range: CellRange): Interval {
  return { first: range.firstRow, last: range.lastRow };
}

function toColumnInterval(range: CellRange): Interval {
  return { first: range.firstColumn, last: range.lastColumn };
}

function hasBorder({ format: { box = {} } }: Cell): boolean {
  return Object.keys(box).some((property) => property.startsWith('border'));
}

/** Returns the last column that a cell's text runs into. */
function getLastTextColumn(
  { text, value, format, rowIndex, columnIndex }: Cell,
  sheet: Sheet,
): number {
  const runsOn =
    value === undefined &&
    !format.isWrapped &&
    !format.shrinksToFit &&
    ['general', 'left'].includes(format.horizontalAlignment);
  if (!runsOn || getCell(sheet, rowIndex, columnIndex + 1)?.text) {
    return columnIndex;
  }
  return sheet.columns.findIndex(
    sheet.columns.getOffset(columnIndex) + measureTextWidth(text.trimEnd(), format),
    columnIndex,
  );
}

/** Returns the range from A1 to the last thing that prints, or undefined for an empty sheet. */
function findUsedRange(sheet: PrintedSheet): CellRange | undefined {
  const cells = getCellsInRange(sheet, WHOLE_SHEET).filter(
    ({ rowIndex, columnIndex }) =>
      sheet.rows.getSize(rowIndex) * sheet.columns.getSize(columnIndex) > 0,
  );
  const textRanges = cells
    .filter(({ text }) => text.trim())
    .map((cell) => toCellRange(cell.rowIndex, getLastTextColumn(cell, sheet)));
  const contentRange = uniteRanges([...textRanges, ...sheet.objects.map(({ range }) => range)]);

  const maxRow = contentRange.lastRow + MAX_EMPTY_ROW_COUNT;
  const maxColumn = contentRange.lastColumn + MAX_EMPTY_COLUMN_COUNT;
  const formattedRanges = [
    ...sheet.merges.filter((merge) => getCell(sheet, merge.firstRow, merge.firstColumn)?.text),
    ...cells.filter(hasBorder).map((cell) => toCellRange(cell.rowIndex, cell.columnIndex)),
  ].filter((range) => range.lastRow <= maxRow && range.lastColumn <= maxColumn);
  const { lastRow, lastColumn } = uniteRanges([contentRange, ...formattedRanges]);
  return lastRow === -1 ? undefined : { firstRow: 0, firstColumn: 0, lastRow, lastColumn };
}

function getPageSize(setup: PageSetup, contentWidth: number): Size {
  const { paperSize, orientation, margins } = setup;
  const portraitScale = (paperSize.width - margins.left - margins.right) / contentWidth;
  // Excel also writes "portrait" for sheets that nobody has set up for printing.
  const isSetUp =
    setup.fitToPages !== undefined || setup.scale !== 1 || setup.columnBreaks.size > 0;
  const minPortraitScale = orientation === 'portrait' ? MIN_AUTOMATIC_SCALE : MIN_PORTRAIT_SCALE;
  const isLandscape = orientation === 'landscape' || (!isSetUp && portraitScale < minPortraitScale);
  return isLandscape ? { width: paperSize.height, height: paperSize.width } : paperSize;
}

function getWidthScale(
  { fitToPages, scale, columnBreaks }: PageSetup,
  onePageScale: number,
): number {
  if (fitToPages) {
    return Math.min(1, fitToPages.across * onePageScale || 1);
  }
  const fitsWhenShrunk = onePageScale >= MIN_AUTOMATIC_SCALE * Math.min(1, scale);
  return Math.min(
    scale,
    fitsWhenShrunk && columnBreaks.size === 0
      ? onePageScale
      : Math.max(MIN_AUTOMATIC_SCALE, onePageScale * (columnBreaks.size + 1)),
  );
}

function getScale(setup: PageSetup, content: Size, printable: Size): number {
  const scale = getWidthScale(setup, printable.width / content.width);
  const onePageScale = printable.height / content.height;
  const pageCountDown =
    setup.fitToPages?.down || (onePageScale >= scale * MIN_SINGLE_PAGE_RATIO ? 1 : Infinity);
  return Math.max(MIN_FITTED_SCALE, Math.min(scale, pageCountDown * onePageScale));
}

function planArea(area: CellRange, sheet: PrintedSheet): PagePlan[] {
  const { setup, objects } = sheet;
  const { margins, titleRows, titleColumns, fitToPages } = setup;
  const content = {
    width: sheet.columns.getExtent(area.firstColumn, area.lastColumn),
    height: sheet.rows.getExtent(area.firstRow, area.lastRow),
  };
  const pageSize = getPageSize(setup, content.width);
  const printableRect = {
    x: margins.left,
    y: margins.top,
    width: pageSize.width - margins.left - margins.right,
    height: pageSize.height - margins.top - margins.bottom,
  };
  const scale = getScale(setup, content, printableRect);
  const largeObjects = objects.filter(
    ({ rect }) => Math.min(rect.width, rect.height) >= MIN_UNBREAKABLE_SIZE_PX,
  );
  const rowBands = splitIntoBands(sheet.rows, toRowInterval(area), {
    pageExtent: printableRect.height / scale,
    manualBreaks: fitToPages?.down ? new Set() : setup.rowBreaks,
    titles: titleRows && toRowInterval(titleRows),
    unbreakableIntervals: largeObjects.map(({ range }) => toRowInterval(range)),
  });
  const columnBands = splitIntoBands(sheet.columns, toColumnInterval(area), {
    pageExtent: printableRect.width / scale,
    manualBreaks: fitToPages?.across ? new Set() : setup.columnBreaks,
    titles: titleColumns && toColumnInterval(titleColumns),
    unbreakableIntervals: largeObjects.map(({ range }) => toColumnInterval(range)),
  });

  // Only pages with something on them are printed, so one far-off cell adds one page.
  const plans = rowBands.flatMap((rows) => {
    const cells = getCellsInRange(sheet, toRange(rows.body, toColumnInterval(area))).filter(
      (cell) => cell.text.trim() || hasBorder(cell),
    );
    const ranges = [
      ...objects.map(({ range }) => range),
      ...cells.map((cell) =>
        toRange(rows.body, { first: cell.columnIndex, last: getLastTextColumn(cell, sheet) }),
      ),
    ];
    return (ranges.length > 0 ? columnBands : [])
      .filter((columns) =>
        ranges.some((range) => doRangesOverlap(range, toRange(rows.body, columns.body))),
      )
      .map((columns) => ({ pageSize, printableRect, scale, rows, columns }));
  });
  return setup.isOrderedAcross
    ? plans
    : plans.sort((first, second) => first.columns.body.first - second.columns.body.first);
}

export function planPages(sheet: PrintedSheet): PagePlan[] {
  const usedRange = findUsedRange(sheet);
  if (!usedRange) {
    return [];
  }
  const areas = sheet.setup.printAreas.map((area) => ({
    ...area,
    lastRow: area.lastRow === MAX_ROW_INDEX ? usedRange.lastRow : area.lastRow,
    lastColumn: area.lastColumn === MAX_COLUMN_INDEX ? usedRange.lastColumn : area.lastColumn,
  }));
  return (areas.length > 0 ? areas : [usedRange]).flatMap((area) => planArea(area, sheet));
}
