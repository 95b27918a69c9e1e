import { range } from 'es-toolkit';

import { inspectDocument } from '../../../src/core/operations/inspectDocument';
import { openWithPdfium } from '../../pdf/pdfium/openWithPdfium';
import { PdfiumDocument } from '../../pdf/pdfium/PdfiumDocument';
import { implementOperation } from '../../runtime/implementOperation';

export const inspectDocumentHandler = implementOperation(
  inspectDocument,
  async (_options, context) => {
    const file = context.getInputFile();
    const document = await openWithPdfium(file, context);
    const { pdfium, handle, pageCount } = document;
    const hasEncryption = pdfium.EPDF_IsEncrypted(handle);
    return {
      pageCount,
      hasEncryption,
      encrypted: hasEncryption && !opensWithoutPassword(document, await file.readBytes()),
      hasOwnerAccess: !hasEncryption || pdfium.EPDF_IsOwnerUnlocked(handle),
      hasDigitalSignature: hasSignedField(document),
      hasForm: pdfium.FPDF_GetFormType(handle) !== 0,
    };
  },
);

function opensWithoutPassword({ pdfium }: PdfiumDocument, bytes: Uint8Array): boolean {
  const document = new PdfiumDocument(pdfium, bytes);
  const isOpen = document.handle !== 0;
  document.close();
  return isOpen;
}

/** An empty signature field does not count, and usage rights (/UR3) are no field. */
function hasSignedField({ pdfium, handle }: PdfiumDocument): boolean {
  return range(Math.max(0, pdfium.FPDF_GetSignatureCount(handle))).some((index) => {
    const signature = pdfium.FPDF_GetSignatureObject(handle, index);
    return pdfium.FPDFSignatureObj_GetContents(signature, 0, 0) > 0;
  });
}
