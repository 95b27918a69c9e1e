import type { OperationContext } from '../runtime/OperationContext';
import { addPageResource } from './addResource';
import type { ContentForm } from './annotations/createForm';
import type { EditablePdf } from './EditablePdf';
import { appendPageContent } from './pageContent';
import { loadPdfium } from './pdfium/loadPdfium';
import { PdfiumDocument } from './pdfium/PdfiumDocument';
import { renderPage } from './pdfium/renderPage';
import { serializePdf } from './savePdf';

/** Returns a PNG of `form` on a transparent background. `pdf` holds the form and no page. */
export async function renderForm(
  pdf: EditablePdf,
  { ref, width, height }: ContentForm,
  widthPx: number,
  context: OperationContext,
): Promise<Uint8Array> {
  const page = pdf.document.addPage([width, height]);
  appendPageContent(page, `${addPageResource(page, 'XObject', ref)} Do`);
  const document = new PdfiumDocument(await loadPdfium(context), await serializePdf(pdf));
  try {
    const image = await renderPage(document, 0, { widthPx, isTransparent: true }, context);
    return await context.imageCodec.encodePixels(image, { format: 'png' });
  } finally {
    document.close();
  }
}
