import { clamp, maxBy, omitBy, range, sum } from 'es-toolkit';

import { toPx, type Style } from '../../html/elements';
import { getChild, getChildren, getString, parseNumber } from '../../package/xml';
import { BORDER_SIDES } from './paragraphFormat';
import {
  isEnabled,
  mergeProperties,
  parseLengthPx,
  readProperties,
  writeBorder,
  type Properties,
} from './properties';
import { getAutomaticTextColor, getShadingColor } from './shading';
import type { StoryContext } from './StoryContext';
import {
  DEFAULT_CELL_MARGINS,
  getStyleRegions,
  getTableStyle,
  toCellBorders,
  type CellPosition,
} from './tableFormat';

type WriteBlocks = (blocks: Element[], context: StoryContext) => string[];

interface Cell {
  element: Element;
  properties: Properties;
  columnStart: number;
  columnEnd: number;
  /** 0 for a cell that continues the merged cell above it. */
  rowSpan: number;
}

interface Row {
  element: Element;
  properties: Properties;
  cells: Cell[];
}

// Word's own limit.
const MAX_COLUMN_COUNT = 63;
// Some generators write a nominal grid and leave the real widths to Word's autofit.
const MAX_NOMINAL_COLUMN_WIDTH_PX = 10;
const VERTICAL_ALIGNMENTS: Partial<Record<string, string>> = { center: 'middle', bottom: 'bottom' };
const MIRRORED_SIDES = { top: 'top', bottom: 'bottom', left: 'right', right: 'left' };

function parseColumnCount(text: string | undefined, minCount: number): number {
  return clamp(Math.round(parseNumber(text) ?? 0), minCount, MAX_COLUMN_COUNT);
}

function readRows(table: Element): Row[] {
  let mergeStartsByColumn = new Map<number, Cell>();
  return getChildren(table, 'tr').map((rowElement) => {
    const rowProperties = readProperties(getChild(rowElement, 'trPr'));
    const mergeStartsAbove = mergeStartsByColumn;
    mergeStartsByColumn = new Map();
    let columnEnd = parseColumnCount(rowProperties.gridBefore?.val, 0);
    const cells = getChildren(rowElement, 'tc').map((element) => {
      const properties = readProperties(getChild(element, 'tcPr'));
      const columnStart = columnEnd;
      columnEnd += parseColumnCount(properties.gridSpan?.val, 1);
      const mergeStart =
        properties.vMerge && properties.vMerge.val !== 'restart'
          ? mergeStartsAbove.get(columnStart)
          : undefined;
      const cell = { element, properties, columnStart, columnEnd, rowSpan: 0 };
      (mergeStart ?? cell).rowSpan += 1;
      mergeStartsByColumn.set(columnStart, mergeStart ?? cell);
      return cell;
    });
    return { element: rowElement, properties: rowProperties, cells };
  });
}

/** Returns 0 for a column whose width the file does not state. */
function readColumnWidths(table: Element, rows: Row[]): number[] {
  const cells = rows.flatMap((row) => row.cells);
  const gridWidths = getChildren(getChild(table, 'tblGrid'), 'gridCol').map(
    (column) => parseLengthPx(getString(column, 'w')) ?? 0,
  );
  const isGridNominal = gridWidths.every((width) => width <= MAX_NOMINAL_COLUMN_WIDTH_PX);
  const columnCount = maxBy(cells, (cell) => cell.columnEnd)?.columnEnd ?? 1;
  return range(columnCount).map((columnIndex) => {
    if (!isGridNominal && gridWidths.at(columnIndex)) {
      return gridWidths[columnIndex];
    }
    const { tcW: cellWidth } =
      cells.find((cell) => cell.columnStart === columnIndex && cell.columnEnd === columnIndex + 1)
        ?.properties ?? {};
    return parseLengthPx(cellWidth?.w) ?? 0;
  });
}

function getCellStyle(cell: Properties, table: Properties): Style {
  const fill = getShadingColor(cell.shd ?? table.shd);
  const paddings = BORDER_SIDES.map(
    (side) => parseLengthPx((cell[`tcMar/${side}`] ?? table[`tblCellMar/${side}`])?.w) ?? 0,
  );
  return {
    padding: paddings.map(toPx).join(' '),
    verticalAlign: VERTICAL_ALIGNMENTS[cell.vAlign?.val ?? ''] ?? 'top',
    ...(fill && { background: `#${fill}`, color: getAutomaticTextColor(fill) }),
  };
}

function writeCell(
  cell: Cell,
  position: CellPosition,
  table: Properties,
  context: StoryContext,
  writeBlocks: WriteBlocks,
): string {
  const regions = ['', ...getStyleRegions(table, position)];
  const getRegionProperties = (group: 'pPr' | 'rPr' | 'tcPr'): Properties[] =>
    regions.map((region) => context.styleSheet.getProperties(table.tblStyle?.val, group, region));
  const styleLayers = getRegionProperties('tcPr').map((layer, index) => ({
    ...omitBy(layer, (_, key) => key.startsWith('tcBorders/')),
    ...toCellBorders(layer, 'tcBorders', regions[index], position),
  }));
  const properties = mergeProperties(
    toCellBorders(table, 'tblBorders', '', position),
    ...styleLayers,
    cell.properties,
  );
  context.simplifiedDocument.addPatch({
    style: getCellStyle(properties, table),
    attributes: {
      colspan: cell.columnEnd - cell.columnStart,
      rowspan: cell.rowSpan > 1 && cell.rowSpan,
      hidden: cell.rowSpan === 0,
      'data-column': cell.columnStart,
      'data-text-direction': properties.textDirection?.val,
    },
  });
  const borders = BORDER_SIDES.map((side) =>
    writeBorder(
      isEnabled(table.bidiVisual) ? MIRRORED_SIDES[side] : side,
      properties[`tcBorders/${side}`],
    ),
  );
  const cellStyle = {
    pPr: mergeProperties(...getRegionProperties('pPr')),
    rPr: mergeProperties(...getRegionProperties('rPr')),
  };
  const blocks =
    cell.rowSpan === 0
      ? []
      : writeBlocks(getChildren(cell.element), { ...context, cellStyle, gridPitchPx: undefined });
  return `<w:tc><w:tcPr><w:tcBorders>${borders.join('')}</w:tcBorders></w:tcPr>${blocks.join('')}</w:tc>`;
}

export function writeTable(
  table: Element,
  context: StoryContext,
  writeBlocks: WriteBlocks,
): string {
  const { styleSheet, simplifiedDocument } = context;
  const direct = readProperties(getChild(table, 'tblPr'));
  const styleId = styleSheet.resolveStyleId('table', direct.tblStyle?.val);
  const properties = mergeProperties(
    DEFAULT_CELL_MARGINS,
    styleSheet.getProperties(styleId, 'tblPr'),
    direct,
    { tblStyle: { val: styleId } },
  );
  const rows = readRows(table);
  const columnWidths = readColumnWidths(table, rows);
  simplifiedDocument.addPatch({
    style: getTableStyle(
      properties,
      columnWidths,
      context.isTableTextAligned && !context.cellStyle,
    ),
  });

  const rowMarkups = rows.map(
    ({ element, cells, properties: { trHeight, tblHeader, cantSplit } }, rowIndex) => {
      simplifiedDocument.addPatch({
        style: { height: toPx(parseLengthPx(trHeight?.val) ?? 0) },
        attributes: {
          'data-header': isEnabled(tblHeader),
          'data-keep-together': isEnabled(cantSplit) || trHeight?.hRule === 'exact',
          'data-exact-height': trHeight?.hRule === 'exact',
        },
      });
      let markup = '';
      const skippedColumnCount = cells.at(0)?.columnStart;
      if (skippedColumnCount) {
        simplifiedDocument.addPatch({ attributes: { colspan: skippedColumnCount } });
        markup += '<w:tc/>';
      }
      const tableProperties = mergeProperties(
        properties,
        readProperties(getChild(element, 'tblPrEx')),
      );
      for (const cell of cells) {
        const position = {
          ...cell,
          rowStart: rowIndex,
          rowEnd: rowIndex + (cell.rowSpan || 1),
          rowCount: rows.length,
          columnCount: columnWidths.length,
        };
        markup += writeCell(cell, position, tableProperties, context, writeBlocks);
      }
      return `<w:tr>${markup}</w:tr>`;
    },
  );
  return `<w:tbl>${writeGrid(columnWidths)}${rowMarkups.join('')}</w:tbl>`;
}

/** Percentages let the columns follow a table whose width is relative or capped. */
function writeGrid(columnWidths: number[]): string {
  const totalWidth = sum(columnWidths);
  const columns = columnWidths.map((width) => {
    const length = columnWidths.includes(0)
      ? toPx(width)
      : `${((100 * width) / totalWidth).toFixed(3)}%`;
    return width === 0 ? '<w:gridCol/>' : `<w:gridCol w:w="${length}"/>`;
  });
  return `<w:tblGrid>${columns.join('')}</w:tblGrid>`;
}
