import { AppError } from '../../../src/core/AppError';
import { mergeDocuments } from '../../../src/core/operations/mergeDocuments';
import { getToolRules } from '../../../src/core/tools/tools';
import { copyPages } from '../../pdf/copier/copyPages';
import { SourceDocument } from '../../pdf/copier/SourceDocument';
import { createPdf } from '../../pdf/createPdf';
import { savePdf } from '../../pdf/savePdf';
import { implementOperation } from '../../runtime/implementOperation';
import { assertOutputPageCount, loadInputs } from './loadInputs';

export const mergeDocumentsHandler = implementOperation(
  mergeDocuments,
  async (_options, context) => {
    const { minInputCount } = getToolRules('merge');
    if (context.inputFiles.length < minInputCount) {
      const message = `inputFiles has ${context.inputFiles.length} files, expected ${minInputCount}`;
      throw new AppError('tooFewInputs', message, { limit: minInputCount });
    }
    const inputs = await loadInputs(context);
    const sources = inputs.map(({ document }) => new SourceDocument(document));
    const requests = sources.flatMap((source) =>
      source.pages.map((_page, pageIndex) => ({ source, pageIndex })),
    );
    assertOutputPageCount(requests.length);

    const output = await createPdf(inputs);
    copyPages(output.document, requests, new Map(sources.map((source) => [source, 'merged'])));
    await savePdf(output, 'merged.pdf', context);
    return { pageCount: requests.length };
  },
);
