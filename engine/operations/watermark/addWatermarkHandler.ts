import type { PDFDocument, PDFPage } from '@cantoo/pdf-lib';
import { uniq } from 'es-toolkit';

import { addWatermark } from '../../../src/core/operations/addWatermark';
import { resolvePageIndexes } from '../../../src/core/pages/pageRanges';
import { addPageResource } from '../../pdf/addResource';
import { hasBackground } from '../../pdf/annotations/annotationLookups';
import { loadPdf } from '../../pdf/loadPdf';
import { appendPageContent } from '../../pdf/pageContent';
import { savePdf } from '../../pdf/savePdf';
import { implementOperation } from '../../runtime/implementOperation';
import type { OperationContext } from '../../runtime/OperationContext';
import { drawStaleFields } from '../forms/appearance/drawStaleFields';
import { lookupWidgets } from '../forms/readFields';
import { embedMark } from './embedMark';
import { markAnnotations } from './markAnnotations';
import { drawWatermark, getMarkMatrices } from './Watermark';

export const addWatermarkHandler = implementOperation(addWatermark, async (options, context) => {
  const file = context.getInputFile();
  const pdf = await loadPdf(file, 'modify');
  const { document } = pdf;
  const pageIndexes = uniq(resolvePageIndexes(options.pageIndexes, document.getPageCount()));
  const pages = pageIndexes.map((pageIndex) => document.getPage(pageIndex));
  const mark = await embedMark(document, options, context.inputFiles.at(1), context);
  const opacityRef = document.context.register(
    document.context.obj({ Type: 'ExtGState', ca: options.opacity }),
  );
  await drawOpaqueFields(document, pages, context);

  for (const [index, page] of pages.entries()) {
    const watermark = { mark, opacityRef, matrices: getMarkMatrices(page, mark, options) };
    appendPageContent(
      page,
      drawWatermark(watermark, (category, ref) => addPageResource(page, category, ref)),
    );
    markAnnotations(page, watermark);
    context.reportProgress((index + 1) / pages.length);
  }
  await savePdf(pdf, file.name, context);
  return { markedPageCount: pages.length };
});

/** A reader that is left to draw a field would paint its background over the mark. */
function drawOpaqueFields(
  document: PDFDocument,
  pages: PDFPage[],
  context: OperationContext,
): Promise<void> {
  const widgets = pages.flatMap(({ node }) => lookupWidgets(node));
  return drawStaleFields(document, widgets.filter(hasBackground), context);
}
