import { fitSize } from '../../../src/core/geometry/shapes';
import { renderWatermark } from '../../../src/core/operations/renderWatermark';
import { addPageResource, appendPageContent } from '../../pdf/appendPageContent';
import { createPdf } from '../../pdf/createPdf';
import { loadPdfium } from '../../pdf/pdfium/loadPdfium';
import { PdfiumDocument } from '../../pdf/pdfium/PdfiumDocument';
import { renderPage } from '../../pdf/pdfium/renderPage';
import { serializePdf } from '../../pdf/savePdf';
import { implementOperation } from '../../runtime/implementOperation';
import { embedMark } from './embedMark';

const IMAGE_BOUNDS_PX = { width: 900, height: 900 };

export const renderWatermarkHandler = implementOperation(
  renderWatermark,
  async (options, context) => {
    const pdf = await createPdf();
    const mark = await embedMark(pdf.document, options, context.inputFiles.at(0), context);
    const page = pdf.document.addPage([mark.size.width, mark.size.height]);
    appendPageContent(page, `${addPageResource(page, 'XObject', mark.ref)} Do`);

    const document = new PdfiumDocument(await loadPdfium(context), await serializePdf(pdf));
    try {
      const widthPx = Math.ceil(fitSize(mark.size, IMAGE_BOUNDS_PX).width);
      const image = await renderPage(document, 0, { widthPx, isTransparent: true }, context);
      const png = await context.imageCodec.encodePixels(image, { format: 'png' });
      await context.writeFile('watermark.png', png);
      return mark.size;
    } finally {
      document.close();
    }
  },
);
