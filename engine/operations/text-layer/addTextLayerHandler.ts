import { sumBy } from 'es-toolkit';

import { addTextLayer } from '../../../src/core/operations/addTextLayer';
import { resolvePageIndexes } from '../../../src/core/pages/pageRanges';
import { getPageGeometry } from '../../pdf/getPageGeometry';
import { loadPdf } from '../../pdf/loadPdf';
import { openWithPdfium } from '../../pdf/pdfium/openWithPdfium';
import { savePdf } from '../../pdf/savePdf';
import { TextLayerWriter } from '../../pdf/text-layer/TextLayerWriter';
import { implementOperation } from '../../runtime/implementOperation';
import { omitExistingWords } from './omitExistingWords';

export const addTextLayerHandler = implementOperation(addTextLayer, async ({ pages }, context) => {
  const file = context.getInputFile();
  const pdf = await loadPdf(file, 'modify');
  const reader = await openWithPdfium(file, context);
  const pageIndexes = resolvePageIndexes(
    pages.map((page) => page.pageIndex),
    pdf.document.getPageCount(),
  );

  const writer = new TextLayerWriter(pdf.document);
  let addedWordCount = 0;
  for (const [index, pageIndex] of pageIndexes.entries()) {
    const page = pdf.document.getPage(pageIndex);
    const lines =
      reader.withPage(pageIndex, (readerPage) =>
        omitExistingWords(pages[index].lines, readerPage, getPageGeometry(page)),
      ) ?? [];
    writer.addLines(page, lines);
    addedWordCount += sumBy(lines, (line) => line.words.length);
    context.reportProgress((index + 1) / pages.length);
  }
  writer.embedFont();
  await savePdf(pdf, file.name, context);
  return { addedWordCount };
});
