import { parseStructRef } from '@borgar/fx';
import { memoize } from 'es-toolkit';

import { getChild, getChildren, getNumber, getString } from '../../package/xml';
import type { CellRange } from '../cellRanges';
import { readTableParts, type TablePart } from '../readTableParts';
import type { Sheet } from '../Sheet';
import type { Workbook } from '../Workbook';
import type { FormulaScope } from './FormulaEvaluator';
import type { FormulaValue } from './formulaValues';

/** Returns the values row by row, without the blank cells beyond the sheet's last row and column. */
function readValues(sheet: Sheet, range: CellRange): FormulaValue[] {
  const lastRow = Math.min(range.lastRow, sheet.lastRowIndex);
  const lastColumn = Math.min(range.lastColumn, sheet.lastColumnIndex);
  const values = [];
  for (let rowIndex = range.firstRow; rowIndex <= lastRow; rowIndex += 1) {
    const cells = sheet.cellsByRow.get(rowIndex);
    for (let columnIndex = range.firstColumn; columnIndex <= lastColumn; columnIndex += 1) {
      values.push(cells?.get(columnIndex)?.storedValue);
    }
  }
  return values;
}

/** Returns the formulas of the defined names that apply to `sheet`, by lowercase name. */
function readDefinitions(sheet: Sheet, { root }: Workbook): Map<string | undefined, string> {
  const sheetIndex = getChildren(getChild(root, 'sheets')).findIndex(
    (entry) => getString(entry, 'name') === sheet.name,
  );
  const definitions = getChildren(getChild(root, 'definedNames'));
  const filterByScope = (scopeIndex: number | undefined): Element[] =>
    definitions.filter((definition) => getNumber(definition, 'localSheetId') === scopeIndex);
  // The sheet's own names override the workbook's.
  return new Map(
    [...filterByScope(undefined), ...filterByScope(sheetIndex)].map((definition) => [
      getString(definition, 'name')?.toLowerCase(),
      definition.textContent,
    ]),
  );
}

function findTableColumn(referenceText: string, tables: TablePart[]): CellRange | undefined {
  const { table: tableName, columns = [], sections = [] } = parseStructRef(referenceText) ?? {};
  const table = tables.find(({ root }) => getString(root, 'displayName') === tableName);
  const columnOffset = getChildren(getChild(table?.root, 'tableColumns')).findIndex(
    (column) => getString(column, 'name') === columns[0],
  );
  if (!table || columnOffset === -1 || columns.length > 1 || sections.length > 0) {
    return undefined;
  }
  const columnIndex = table.range.firstColumn + columnOffset;
  return { ...table.dataRange, firstColumn: columnIndex, lastColumn: columnIndex };
}

export function createFormulaScope(sheet: Sheet, workbook: Workbook): FormulaScope {
  const definitionsByName = readDefinitions(sheet, workbook);
  return {
    usesEpoch1904: workbook.usesEpoch1904,
    now: new Date(),
    findDefinition: (name) => definitionsByName.get(name.toLowerCase()),
    findTableColumn: memoize((referenceText: string) =>
      findTableColumn(referenceText, readTableParts(sheet.partPath, workbook.officePackage)),
    ),
    readRange(range, sheetName) {
      const source = sheetName === undefined ? sheet : workbook.findSheet(sheetName);
      return source && readValues(source, range);
    },
  };
}
