import { maxBy, range } from 'es-toolkit';

import type { TextExportOptions } from '../../../src/core/operations/exportDocument';
import type { OperationContext } from '../../runtime/OperationContext';
import { analyzeDocument } from './layout/analyzeDocument';
import { getPlainText, type PageLayout } from './layout/Block';
import { analyzePageTask, listLineRowsTask } from './pageTasks';
import { readPages } from './readPages';

interface CsvTable {
  /** Of the page where the table starts. */
  pageIndex: number;
  /** At least one. */
  rows: string[][];
}

/** Returns the content of each CSV file. The rows of a table have one length. */
export async function readCsvTables(
  options: TextExportOptions,
  context: OperationContext,
): Promise<{ tables: CsvTable[]; hasText: boolean; pageIndexesWithoutText: number[] }> {
  if (options.usesLinesAsRows) {
    const { pages, pageIndexesWithoutText } = await readPages(listLineRowsTask, options, context);
    const hasText = pages.length > 0;
    return { tables: hasText ? [concatenateTables(pages)] : [], hasText, pageIndexesWithoutText };
  }
  const { pages, pageIndexesWithoutText } = await readPages(analyzePageTask, options, context);
  analyzeDocument(pages);
  return { tables: pages.flatMap(listTables), hasText: pages.length > 0, pageIndexesWithoutText };
}

function listTables({ pageIndex, blocks }: PageLayout): CsvTable[] {
  return blocks
    .filter((block) => block.kind === 'table')
    .map(({ rows }) => ({ pageIndex, rows: rows.map((row) => row.map(getPlainText)) }));
}

function concatenateTables(tables: CsvTable[]): CsvTable {
  const rows = tables.flatMap((table) => table.rows);
  const columnIndexes = range(maxBy(rows, (row) => row.length)?.length ?? 0);
  return {
    pageIndex: tables[0].pageIndex,
    rows: rows.map((row) => columnIndexes.map((index) => row.at(index) ?? '')),
  };
}
