import { previewExport } from '../../../src/core/operations/previewExport';
import { implementOperation } from '../../runtime/implementOperation';
import { readCsvTables } from './readCsvTables';
import { readDocumentText } from './readDocumentText';

// Enough to tell running headers and heading levels.
const MAX_PAGE_COUNT = 8;
const MAX_EXCERPT_LENGTH = 1200;
const MAX_TABLE_COUNT = 5;
const MAX_ROW_COUNT = 6;
const MAX_COLUMN_COUNT = 20;

export const previewExportHandler = implementOperation(previewExport, async (options, context) => {
  if (options.format !== 'csv') {
    const { text, hasText } = await readDocumentText(options, context, MAX_PAGE_COUNT);
    return { hasText, excerpt: createExcerpt(text), tables: [], tableCount: 0 };
  }
  const { tables, hasText } = await readCsvTables(options, context);
  return {
    hasText,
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

/** Ends with a whole line, because a cut inside one would break its Markdown. */
function createExcerpt(text: string): string {
  const endIndex = text.indexOf('\n', MAX_EXCERPT_LENGTH);
  return endIndex === -1 ? text.trimEnd() : text.slice(0, endIndex).trimEnd();
}
