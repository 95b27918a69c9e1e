import { chunk } from 'es-toolkit';

import { renderPages } from '../../../src/core/operations/renderPages';
import { resolvePageIndexes } from '../../../src/core/pages/pageRanges';
import { openWithPdfium } from '../../pdf/pdfium/openWithPdfium';
import { renderPage } from '../../pdf/pdfium/renderPage';
import { implementOperation } from '../../runtime/implementOperation';

const JPEG_QUALITY = 0.85;
const EXTENSION_BY_FORMAT = { jpeg: 'jpg', png: 'png' };
// Most of a thumbnail's encoding time is spent waiting for other threads, so a batch waits once.
const THUMBNAILS_PER_BATCH = 16;
const MAX_THUMBNAIL_WIDTH_PX = 400;

export const renderPagesHandler = implementOperation(renderPages, async (options, context) => {
  const { format } = options;
  const document = await openWithPdfium(context.getInputFile(), context);
  const pageIndexes = resolvePageIndexes(options.pageIndexes, document.pageCount);
  const pages = [];
  const batchSize = options.widthPx <= MAX_THUMBNAIL_WIDTH_PX ? THUMBNAILS_PER_BATCH : 1;
  for (const batch of chunk(pageIndexes, batchSize)) {
    const encodings = [];
    for (const pageIndex of batch) {
      const image = await renderPage(document, pageIndex, options, context);
      encodings.push(context.imageCodec.encodePixels(image, { format, quality: JPEG_QUALITY }));
      pages.push({ pageIndex, widthPx: image.width, heightPx: image.height });
    }
    for (const [index, bytes] of (await Promise.all(encodings)).entries()) {
      await context.writeFile(`page-${batch[index] + 1}.${EXTENSION_BY_FORMAT[format]}`, bytes);
    }
    context.reportProgress(pages.length / pageIndexes.length);
  }
  return { pages };
});
