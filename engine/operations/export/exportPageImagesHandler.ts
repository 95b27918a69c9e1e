import { POINTS_PER_INCH } from '../../../src/core/geometry/lengthUnits';
import { getViewSize } from '../../../src/core/geometry/pageGeometry';
import { exportPageImages } from '../../../src/core/operations/exportPageImages';
import { resolvePageIndexes } from '../../../src/core/pages/pageRanges';
import { getPageGeometry } from '../../pdf/getPageGeometry';
import { loadPdf } from '../../pdf/loadPdf';
import { openWithPdfium } from '../../pdf/pdfium/openWithPdfium';
import { renderPage } from '../../pdf/pdfium/renderPage';
import { implementOperation } from '../../runtime/implementOperation';
import { formatFileNumber, getOutputStem } from '../../runtime/outputNames';
import { recordResolution } from './recordResolution';

const JPEG_QUALITY = 0.9;
const EXTENSIONS_BY_FORMAT = { jpeg: 'jpg', png: 'png' };

export const exportPageImagesHandler = implementOperation(
  exportPageImages,
  async ({ format, dpi, ...options }, context) => {
    const file = context.getInputFile();
    // PDFium ignores /UserUnit, so the sizes come from the object model.
    const pageWidths = (await loadPdf(file, 'copy')).document
      .getPages()
      .map((page) => getViewSize(getPageGeometry(page)).width);
    const document = await openWithPdfium(file, context);
    const pageIndexes = resolvePageIndexes(options.pageIndexes, pageWidths.length);
    const reducedPageIndexes: number[] = [];
    for (const [index, pageIndex] of pageIndexes.entries()) {
      const widthPx = Math.max(1, Math.round((pageWidths[pageIndex] / POINTS_PER_INCH) * dpi));
      const image = await renderPage(document, pageIndex, { widthPx }, context);
      if (image.width < widthPx) {
        reducedPageIndexes.push(pageIndex);
      }
      const bytes = await context.imageCodec.encodePixels(image, { format, quality: JPEG_QUALITY });
      const pageNumber = formatFileNumber(pageIndex, pageWidths.length);
      await context.writeFile(
        `${getOutputStem(file.name)}-p${pageNumber}.${EXTENSIONS_BY_FORMAT[format]}`,
        recordResolution(bytes, format, Math.ceil((dpi * image.width) / widthPx)),
      );
      context.reportProgress((index + 1) / pageIndexes.length);
    }
    return { reducedPageIndexes };
  },
);
