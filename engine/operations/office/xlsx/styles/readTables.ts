import { getBoolean, getChild, getChildren, getNumber, getString } from '../../package/xml';
import type { CellPosition, CellRange } from '../cellRanges';
import { readTableParts } from '../readTableParts';
import type { Workbook } from '../Workbook';
import { getBuiltInTableStyle, type TableStyle } from './builtInTableStyles';
import type { CellStyle } from './readStyles';

export interface Table {
  range: CellRange;
  /** Returns the styles of the table's regions that hold `cell`, weakest first. */
  getStyles: (cell: CellPosition) => CellStyle[];
}

function findTableStyle(
  name: string,
  { styleSheet, differentialStyles, palette }: Workbook,
): TableStyle {
  const customStyle = getChildren(getChild(styleSheet, 'tableStyles')).find(
    (style) => getString(style, 'name') === name,
  );
  if (!customStyle) {
    return getBuiltInTableStyle(name, palette);
  }
  const style: TableStyle = {};
  for (const element of getChildren(customStyle)) {
    const region = getString(element, 'type') ?? '';
    const { text, box: { background, borderTop, borderBottom } = {} } =
      differentialStyles.at(getNumber(element, 'dxfId') ?? 0) ?? {};
    // A region's side borders, and all of the whole table's, outline the region and not each cell.
    const rowBorders = region === 'wholeTable' ? {} : { borderTop, borderBottom };
    style[region] = { text, box: { ...(background && { background }), ...rowBorders } };
  }
  return style;
}

/** Returns the sheet's tables that have a style. */
export function readTables(sheetPath: string, workbook: Workbook): Table[] {
  return readTableParts(sheetPath, workbook.officePackage).flatMap(({ root, range, dataRange }) => {
    const options = getChild(root, 'tableStyleInfo');
    if (!options) {
      return [];
    }
    const style = findTableStyle(getString(options, 'name') ?? '', workbook);
    const { firstRow: firstDataRow, lastRow: lastDataRow } = dataRange;
    const [hasStripes, hasFirstColumn, hasLastColumn] = [
      'showRowStripes',
      'showFirstColumn',
      'showLastColumn',
    ].map((name) => getBoolean(options, name));
    const getStyles: Table['getStyles'] = ({ rowIndex, columnIndex }) => {
      const isDataRow = rowIndex >= firstDataRow && rowIndex <= lastDataRow;
      const stripe =
        (rowIndex - firstDataRow) % 2 === 0 ? style.firstRowStripe : style.secondRowStripe;
      return [
        style.wholeTable,
        hasStripes && isDataRow && stripe,
        hasFirstColumn && columnIndex === range.firstColumn && style.firstColumn,
        hasLastColumn && columnIndex === range.lastColumn && style.lastColumn,
        rowIndex < firstDataRow && style.headerRow,
        rowIndex > lastDataRow && style.totalRow,
      ].flatMap((regionStyle) => regionStyle || []);
    };
    return [{ range, getStyles }];
  });
}
