import { sumBy } from 'es-toolkit';

import { getBoolean, getChild, getChildren, getString } from '../package/xml';
import type { RenderContext } from '../RenderContext';
import { readConditionalRules } from './conditional/readConditionalRules';
import { drawSheetObjects } from './drawSheetObjects';
import { drawSparklines } from './drawSparklines';
import { CELL_CSS } from './pages/drawCellText';
import { drawHeaderPictures } from './pages/drawHeaderPictures';
import { drawSheetPage } from './pages/drawSheetPage';
import { planPages } from './pages/planPages';
import type { PrintedSheet } from './pages/PrintedSheet';
import { readPageSetup } from './pages/readPageSetup';
import { readWorkbook } from './readWorkbook';
import type { Sheet } from './Sheet';
import { readTables } from './styles/readTables';
import type { Workbook } from './Workbook';

function readVisibleSheets(workbook: Workbook): Sheet[] {
  return getChildren(getChild(workbook.root, 'sheets'))
    .filter((entry) => (getString(entry, 'state') ?? 'visible') === 'visible')
    .flatMap((entry) => workbook.findSheet(getString(entry, 'name') ?? '') ?? []);
}

async function prepareSheet(sheet: Sheet, workbook: Workbook): Promise<PrintedSheet> {
  return {
    ...sheet,
    styleClasses: workbook.styleClasses,
    usesEpoch1904: workbook.usesEpoch1904,
    setup: readPageSetup(sheet, workbook),
    objects: [...drawSparklines(sheet, workbook), ...(await drawSheetObjects(sheet, workbook))],
    headerPictures: await drawHeaderPictures(sheet.partPath, workbook),
    tables: readTables(sheet.partPath, workbook),
    conditionalRules: readConditionalRules(sheet, workbook),
    isRightToLeft:
      getBoolean(getChild(sheet.root, 'sheetViews', 'sheetView'), 'rightToLeft') ?? false,
  };
}

/** Writes the pages of every visible sheet, following each sheet's page setup. */
export async function renderWorkbook(root: Element, context: RenderContext): Promise<void> {
  const { fileName, pageWriter } = context;
  const workbook = readWorkbook(root, context);
  const plannedSheets = [];
  for (const visibleSheet of readVisibleSheets(workbook)) {
    const sheet = await prepareSheet(visibleSheet, workbook);
    plannedSheets.push({ sheet, plans: planPages(sheet) });
  }
  const pageCount = sumBy(plannedSheets, ({ plans }) => plans.length);
  pageWriter.assertPageCountWithinLimit(pageCount);
  pageWriter.addCss(`${CELL_CSS}.text{color:${workbook.defaultTextColor}}`);
  let pageNumber = 0;
  for (const { sheet, plans } of plannedSheets) {
    for (const plan of plans) {
      pageNumber += 1;
      const position = { fileName, pageNumber, pageCount, isFirstOfSheet: plan === plans[0] };
      await pageWriter.writePage(drawSheetPage(sheet, plan, position), plan.pageSize);
      context.reportProgress(pageNumber / pageCount);
    }
  }
}
