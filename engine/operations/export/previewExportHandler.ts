import { previewExport } from '../../../src/core/operations/previewExport';
import { implementOperation } from '../../runtime/implementOperation';
import { analyzeDocument } from './layout/analyzeDocument';
import { listCsvTables } from './listCsvTables';
import { readPages } from './read/readPages';
import { writeMarkdown } from './write/writeMarkdown';
import { writeText } from './write/writeText';

// Enough to tell running headers and heading levels.
const MAX_PAGE_COUNT = 8;
const MAX_EXCERPT_LENGTH = 1200;
const MAX_TABLE_COUNT = 5;
const MAX_ROW_COUNT = 6;
const MAX_COLUMN_COUNT = 20;

export const previewExportHandler = implementOperation(previewExport, async (options, context) => {
  const { pageCount, pages, pageIndexesWithoutText } = await readPages(
    options.pageIndexes,
    context,
  );
  if (options.format !== 'csv') {
    const writeDocument = options.format === 'md' ? writeMarkdown : writeText;
    const text = writeDocument(analyzeDocument(takeItems(pages, MAX_PAGE_COUNT)));
    return { hasText: text !== '', excerpt: createExcerpt(text), tables: [], tableCount: 0 };
  }
  const tables = listCsvTables(pages, options.usesLinesAsRows);
  return {
    hasText: pageIndexesWithoutText.length < pageCount,
    excerpt: '',
    tableCount: tables.length,
    tables: tables.slice(0, MAX_TABLE_COUNT).map(({ pageIndex, rows }) => ({
      pageIndex,
      rowCount: rows.length,
      columnCount: rows[0].length,
      rows: rows.slice(0, MAX_ROW_COUNT).map((row) => row.slice(0, MAX_COLUMN_COUNT)),
    })),
  };
});

function takeItems<Item>(items: Iterable<Item>, maxCount: number): Item[] {
  const takenItems: Item[] = [];
  for (const item of items) {
    takenItems.push(item);
    if (takenItems.length === maxCount) {
      break;
    }
  }
  return takenItems;
}

/** Ends with a whole line, because a cut inside one would break its Markdown. */
function createExcerpt(text: string): string {
  const endIndex = text.indexOf('\n', MAX_EXCERPT_LENGTH);
  return endIndex === -1 ? text.trimEnd() : text.slice(0, endIndex).trimEnd();
}
