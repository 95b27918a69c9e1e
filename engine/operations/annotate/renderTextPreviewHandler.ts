import { PDFObjectCopier, type PDFDocument } from '@cantoo/pdf-lib';

import type { TextContent } from '../../../src/core/annotations/textContent';
import { renderTextPreview } from '../../../src/core/operations/renderTextPreview';
import type { ContentForm } from '../../pdf/annotations/createForm';
import {
  createTextForm,
  findFontSource,
  findSavedTextForm,
  TEXT_FORM_FONT_SIZE,
} from '../../pdf/annotations/createTextForm';
import { readOwnAnnotations } from '../../pdf/annotations/readOwnAnnotations';
import { createPdf } from '../../pdf/createPdf';
import { loadPdf } from '../../pdf/loadPdf';
import { renderForm } from '../../pdf/renderForm';
import { FontEmbedder } from '../../pdf/text/FontEmbedder';
import { implementOperation } from '../../runtime/implementOperation';
import type { OperationContext } from '../../runtime/OperationContext';

const PIXELS_PER_EM = 144;
const MAX_PIXEL_COUNT = 3_000_000;
// The largest texture that every phone can draw.
const MAX_EDGE_PX = 4096;

export const renderTextPreviewHandler = implementOperation(
  renderTextPreview,
  async ({ annotationId, content }, context) => {
    const pdf = await createPdf();
    const form = await addTextForm(pdf.document, annotationId, content, context);
    const { width, height } = form;
    const scale = Math.min(
      PIXELS_PER_EM / TEXT_FORM_FONT_SIZE,
      Math.sqrt(MAX_PIXEL_COUNT / (width * height)),
      MAX_EDGE_PX / Math.max(width, height),
    );
    const png = await renderForm(pdf, form, Math.ceil(width * scale), context);
    await context.writeFile('text.png', png);
    return { widthEm: width / TEXT_FORM_FONT_SIZE, heightEm: height / TEXT_FORM_FONT_SIZE };
  },
);

async function addTextForm(
  target: PDFDocument,
  annotationId: string,
  content: TextContent,
  context: OperationContext,
): Promise<ContentForm> {
  const fontSource = await findFontSource(content.fontId, context);
  if (!fontSource) {
    const { document } = await loadPdf(context.getInputFile(), 'read');
    const form = findSavedTextForm(readOwnAnnotations(document).get(annotationId), content);
    if (form) {
      return { ...form, ref: PDFObjectCopier.for(document.context, target.context).copy(form.ref) };
    }
  }
  const typeface = await new FontEmbedder(target, context).loadTypeface(content.text, fontSource);
  return createTextForm(target.context, typeface, content);
}
