import {
  exportDocument,
  type TextExportOptions,
} from '../../../src/core/operations/exportDocument';
import { createFileError } from '../../runtime/createFileError';
import { implementOperation } from '../../runtime/implementOperation';
import type { OperationContext } from '../../runtime/OperationContext';
import { formatFileNumber, getOutputStem } from '../../runtime/outputNames';
import { readCsvTables } from './readCsvTables';
import { readDocumentText } from './readDocumentText';
import { writeCsv } from './write/writeCsv';

interface Export {
  files: { suffix: string; text: string }[];
  hasText: boolean;
  pageIndexesWithoutText: number[];
}

export const exportDocumentHandler = implementOperation(
  exportDocument,
  async (options, context) => {
    const inputFile = context.getInputFile();
    const { files, hasText, pageIndexesWithoutText } = await createExport(options, context);
    if (!hasText) {
      throw createFileError('noTextToExport', inputFile, 'no page of pageIndexes holds text');
    }
    if (files.length === 0) {
      throw createFileError('noTableFound', inputFile, 'no page of pageIndexes holds a table');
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

async function createExport(
  options: TextExportOptions,
  context: OperationContext,
): Promise<Export> {
  if (options.format !== 'csv') {
    const { text, ...summary } = await readDocumentText(options, context);
    return { ...summary, files: [{ suffix: `.${options.format}`, text }] };
  }
  const { tables, ...summary } = await readCsvTables(options, context);
  const files = tables.map(({ pageIndex, rows }, index) => ({
    suffix:
      tables.length === 1
        ? '.csv'
        : `-${formatFileNumber(index, tables.length)}-p${pageIndex + 1}.csv`,
    text: writeCsv(rows),
  }));
  return { ...summary, files };
}
