import { previewCompression } from '../../../src/core/operations/previewCompression';
import { assertPageIndex } from '../../../src/core/pages/pageRanges';
import { openWithPdfium } from '../../pdf/pdfium/openWithPdfium';
import { renderPage } from '../../pdf/pdfium/renderPage';
import { implementOperation } from '../../runtime/implementOperation';
import { compressPdf } from './compressPdf';

// High enough that the preview adds no visible loss of its own.
const PREVIEW_ENCODING = { format: 'jpeg', quality: 0.92 } as const;

export const previewCompressionHandler = implementOperation(
  previewCompression,
  async ({ imageQuality, pageIndex, widthPx }, context) => {
    const { sizes, output } = await compressPdf(imageQuality, context);
    if (pageIndex === undefined) {
      return sizes;
    }
    const before = context.getInputFile();
    const after = output
      ? { ...before, sizeBytes: output.bytes.length, readBytes: async () => output.bytes }
      : before;
    for (const [stem, file] of Object.entries({ before, after })) {
      const document = await openWithPdfium(file, context);
      assertPageIndex(pageIndex, document.pageCount);
      const pixels = await renderPage(document, pageIndex, { widthPx }, context);
      const jpeg = await context.imageCodec.encodePixels(pixels, PREVIEW_ENCODING);
      await context.writeFile(`${stem}.jpg`, jpeg);
    }
    return sizes;
  },
);
