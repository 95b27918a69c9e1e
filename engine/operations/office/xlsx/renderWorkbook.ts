import { memoize, range as createIndexRange, sumBy } from 'es-toolkit';

import type { ChartCell, ReadChartCells } from '../drawing/normalizeChart';
import { StyleClasses } from '../html/StyleClasses';
import { readTheme } from '../package/readTheme';
import {
  getBoolean,
  getChild,
  getChildren,
  getRelationshipId,
  getString,
  resolveAlternateContent,
} from '../package/xml';
import type { RenderContext } from '../RenderContext';
import { parseQualifiedRanges, type CellRange } from './cellRanges';
import { drawSheetObjects } from './drawSheetObjects';
import { CELL_CSS } from './pages/drawCellText';
import { drawHeaderPictures } from './pages/drawHeaderPictures';
import { drawSheetPage } from './pages/drawSheetPage';
import { planPages } from './pages/planPages';
import type { PrintedSheet } from './pages/PrintedSheet';
import { readPageSetup } from './pages/readPageSetup';
import { readTextRuns } from './readCell';
import { readLargePart } from './readLargePart';
import { readSheet } from './readSheet';
import { getCell, type Sheet } from './Sheet';
import { Palette } from './styles/Palette';
import { readConditionalLayers } from './styles/readConditionalLayers';
import { readStyles } from './styles/readStyles';
import { readTableLayers } from './styles/readTableLayers';
import type { TextRun, Workbook } from './Workbook';

function readWorkbook(root: Element, context: RenderContext): Workbook {
  const { officePackage, mainPartPath } = context;
  const styleSheet = officePackage.readRelatedXml(mainPartPath, 'styles');
  if (styleSheet) {
    resolveAlternateContent(styleSheet, () => false);
  }
  const theme = readTheme(context);
  const palette = new Palette(styleSheet, theme);
  const sharedStrings: TextRun[][] = [];
  for (const partPath of officePackage.findRelatedPaths(mainPartPath, 'sharedStrings')) {
    readLargePart(officePackage, partPath, 'si', (item) =>
      sharedStrings.push(readTextRuns(item, palette)),
    );
  }
  const usesEpoch1904 = getBoolean(getChild(root, 'workbookPr'), 'date1904') ?? false;
  return {
    ...context,
    ...readStyles(styleSheet, palette),
    root,
    styleSheet,
    theme,
    palette,
    sharedStrings,
    usesEpoch1904,
    styleClasses: new StyleClasses(context.pageWriter),
  };
}

/** A chart series is one row or one column. */
function getSeriesCells(
  sheet: Sheet,
  { firstRow, lastRow, firstColumn, lastColumn }: CellRange,
): ChartCell[] {
  const cells =
    firstRow === lastRow
      ? createIndexRange(firstColumn, lastColumn + 1).map((columnIndex) =>
          getCell(sheet, firstRow, columnIndex),
        )
      : createIndexRange(firstRow, Math.min(lastRow, sheet.lastRowIndex) + 1).map((rowIndex) =>
          getCell(sheet, rowIndex, lastColumn),
        );
  return cells.map((cell) => cell ?? { value: undefined, text: '' });
}

async function prepareSheet(
  sheet: Sheet,
  workbook: Workbook,
  readChartCells: ReadChartCells,
): Promise<PrintedSheet> {
  return {
    ...sheet,
    styleClasses: workbook.styleClasses,
    setup: readPageSetup(sheet, workbook),
    objects: await drawSheetObjects(sheet, workbook, readChartCells),
    headerPictures: await drawHeaderPictures(sheet.partPath, workbook),
    tableLayers: readTableLayers(sheet.partPath, workbook),
    conditionalLayers: readConditionalLayers(sheet, workbook),
    isRightToLeft:
      getBoolean(getChild(sheet.root, 'sheetViews', 'sheetView'), 'rightToLeft') ?? false,
  };
}

/** Writes the pages of every visible sheet, following each sheet's page setup. */
export async function renderWorkbook(root: Element, context: RenderContext): Promise<void> {
  const { officePackage, mainPartPath, pageWriter } = context;
  const workbook = readWorkbook(root, context);
  const entries = getChildren(getChild(root, 'sheets'));
  const getSheet = memoize((entry: Element) => {
    const partPath = officePackage
      .getRelationships(mainPartPath)
      .get(getRelationshipId(entry) ?? '')?.target;
    return readSheet(getString(entry, 'name') ?? '', partPath ?? '', workbook);
  });
  const readChartCells: ReadChartCells = (formula) =>
    parseQualifiedRanges(formula).flatMap(({ sheetName, range }) => {
      const entry = entries.find((candidate) => getString(candidate, 'name') === sheetName);
      return entry ? getSeriesCells(getSheet(entry), range) : [];
    });

  const plannedSheets = [];
  for (const entry of entries.filter(
    (candidate) => (getString(candidate, 'state') ?? 'visible') === 'visible',
  )) {
    const sheet = await prepareSheet(getSheet(entry), workbook, readChartCells);
    plannedSheets.push({ sheet, plans: planPages(sheet, sheet.setup, sheet.objects) });
  }
  const pageCount = sumBy(plannedSheets, ({ plans }) => plans.length);
  pageWriter.assertPageCountWithinLimit(pageCount);
  pageWriter.addCss(`${CELL_CSS}.text{color:${workbook.defaultTextColor}}`);
  let pageNumber = 0;
  for (const { sheet, plans } of plannedSheets) {
    for (const plan of plans) {
      pageNumber += 1;
      await pageWriter.writePage(
        drawSheetPage(sheet, plan, {
          fileName: context.fileName,
          pageNumber,
          pageCount,
          isFirstOfSheet: plan === plans[0],
        }),
        plan.pageSize,
      );
      context.reportProgress(pageNumber / pageCount);
    }
  }
}
