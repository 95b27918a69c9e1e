import { renderPages } from '../../../src/core/operations/renderPages';
import { resolvePageIndexes } from '../../../src/core/pageRanges';
import { openWithPdfium } from '../../pdf/pdfium/openWithPdfium';
import { renderPage } from '../../pdf/pdfium/renderPage';
import { implementOperation } from '../../runtime/implementOperation';

const JPEG_QUALITY = 0.85;
const EXTENSION_BY_FORMAT = { jpeg: 'jpg', png: 'png' };

export const renderPagesHandler = implementOperation(renderPages, async (options, context) => {
  const { format } = options;
  const document = await openWithPdfium(context.getInputFile(), context);
  const pageIndexes = resolvePageIndexes(options.pageIndexes, document.pageCount);
  const pages = [];
  for (const pageIndex of pageIndexes) {
    const image = await renderPage(document, pageIndex, options, context);
    const bytes = await context.imageCodec.encodePixels(image, { format, quality: JPEG_QUALITY });
    await context.writeFile(`page-${pageIndex + 1}.${EXTENSION_BY_FORMAT[format]}`, bytes);
    pages.push({ pageIndex, widthPx: image.width, heightPx: image.height });
    context.reportProgress(pages.length / pageIndexes.length);
  }
  return { pages };
});
