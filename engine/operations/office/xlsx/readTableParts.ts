import type { OfficePackage } from '../package/OfficePackage';
import { getNumber, getString } from '../package/xml';
import { parseRange, type CellRange } from './cellRanges';

export interface TablePart {
  root: Element;
  range: CellRange;
  /** Without the header and total rows. */
  dataRange: CellRange;
}

export function readTableParts(sheetPath: string, officePackage: OfficePackage): TablePart[] {
  return officePackage.findRelatedPaths(sheetPath, 'table').flatMap((tablePath) => {
    const root = officePackage.readXml(tablePath);
    const range = parseRange(getString(root, 'ref'));
    if (!range) {
      return [];
    }
    const firstRow = range.firstRow + (getNumber(root, 'headerRowCount') ?? 1);
    const lastRow = range.lastRow - (getNumber(root, 'totalsRowCount') ?? 0);
    return [{ root, range, dataRange: { ...range, firstRow, lastRow } }];
  });
}
