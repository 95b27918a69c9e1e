import { renderPages } from '../../../src/core/operations/renderPages';
import { resolvePageIndexes } from '../../../src/core/pages/pageRanges';
import { openWithPdfium } from '../../pdf/pdfium/openWithPdfium';
import { renderPageFiles } from '../../pdf/pdfium/renderPageFiles';
import { implementOperation } from '../../runtime/implementOperation';

const JPEG_QUALITY = 0.85;
const EXTENSION_BY_FORMAT = { jpeg: 'jpg', png: 'png' };

export const renderPagesHandler = implementOperation(
  renderPages,
  async ({ format, pageIndexes, ...renderOptions }, context) => {
    const { pageCount } = await openWithPdfium(context.getInputFile(), context);
    const requests = resolvePageIndexes(pageIndexes, pageCount).map((pageIndex) => ({
      ...renderOptions,
      pageIndex,
      encoding: { format, quality: JPEG_QUALITY },
    }));
    const pages = [];
    for await (const { pageIndex, width, height, bytes } of renderPageFiles(requests, context)) {
      await context.writeFile(`page-${pageIndex + 1}.${EXTENSION_BY_FORMAT[format]}`, bytes);
      pages.push({ pageIndex, widthPx: width, heightPx: height });
      context.reportProgress(pages.length / requests.length);
    }
    return { pages };
  },
);
