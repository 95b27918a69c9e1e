import { getBoolean, getChild, getChildren, getNumber, getString } from '../../package/xml';
import { parseRange } from '../cellRanges';
import type { StyleLayer, Workbook } from '../Workbook';
import { getBuiltInTableStyle, type TableStyle } from './builtInTableStyles';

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

/** Returns the formatting that the sheet's tables give to their cells. */
export function readTableLayers(sheetPath: string, workbook: Workbook): StyleLayer[] {
  const { officePackage } = workbook;
  return officePackage.findRelatedPaths(sheetPath, 'table').flatMap((tablePath) => {
    const table = officePackage.readXml(tablePath);
    const range = parseRange(getString(table, 'ref'));
    const options = getChild(table, 'tableStyleInfo');
    if (!range || !options) {
      return [];
    }
    const style = findTableStyle(getString(options, 'name') ?? '', workbook);
    const firstDataRow = range.firstRow + (getNumber(table, 'headerRowCount') ?? 1);
    const lastDataRow = range.lastRow - (getNumber(table, 'totalsRowCount') ?? 0);
    const [hasStripes, hasFirstColumn, hasLastColumn] = [
      'showRowStripes',
      'showFirstColumn',
      'showLastColumn',
    ].map((name) => getBoolean(options, name));
    const getStyles: StyleLayer['getStyles'] = (rowIndex, columnIndex) => {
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
    return [{ ranges: [range], getStyles }];
  });
}
