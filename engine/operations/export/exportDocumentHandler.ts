import {
  exportDocument,
  type TextExportOptions,
} from '../../../src/core/operations/exportDocument';
import { createFileError } from '../../runtime/createFileError';
import { implementOperation } from '../../runtime/implementOperation';
import { formatFileNumber, getOutputStem } from '../../runtime/outputNames';
import { analyzeDocument } from './layout/analyzeDocument';
import { listCsvTables } from './listCsvTables';
import { readPages, type IndexedPage } from './read/readPages';
import { writeCsv } from './write/writeCsv';
import { writeMarkdown } from './write/writeMarkdown';
import { writeText } from './write/writeText';

export const exportDocumentHandler = implementOperation(
  exportDocument,
  async (options, context) => {
    const inputFile = context.getInputFile();
    const { pageCount, pages, pageIndexesWithoutText } = await readPages(
      options.pageIndexes,
      context,
    );
    const files = createFiles(pages, options);
    if (pageIndexesWithoutText.length === pageCount) {
      throw createFileError('noTextToExport', inputFile, `pageCount ${pageCount} holds no text`);
    }
    if (files.length === 0) {
      throw createFileError('noTableFound', inputFile, `pageCount ${pageCount} holds no table`);
    }
    for (const { suffix, text } of files) {
      await context.writeFile(
        getOutputStem(inputFile.name) + suffix,
        new TextEncoder().encode(text),
      );
    }
    return { pageIndexesWithoutText };
  },
);

function createFiles(
  pages: Iterable<IndexedPage>,
  { format, usesLinesAsRows = false }: TextExportOptions,
): { suffix: string; text: string }[] {
  if (format !== 'csv') {
    const writeDocument = format === 'md' ? writeMarkdown : writeText;
    return [{ suffix: `.${format}`, text: writeDocument(analyzeDocument(pages)) }];
  }
  const tables = listCsvTables(pages, usesLinesAsRows);
  return tables.map(({ pageIndex, rows }, index) => ({
    suffix:
      tables.length === 1
        ? '.csv'
        : `-${formatFileNumber(index, tables.length)}-p${pageIndex + 1}.csv`,
    text: writeCsv(rows),
  }));
}
