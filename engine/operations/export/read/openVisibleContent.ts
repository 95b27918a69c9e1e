import { noop } from 'es-toolkit';

import { loadPdf } from '../../../pdf/loadPdf';
import { lookupDict } from '../../../pdf/lookups';
import { openWithPdfium } from '../../../pdf/pdfium/openWithPdfium';
import type { PdfiumDocument } from '../../../pdf/pdfium/PdfiumDocument';
import { serializePdf } from '../../../pdf/savePdf';
import type { OperationContext } from '../../../runtime/OperationContext';
import { removeHiddenData } from '../../sanitize/removeHiddenData';

/**
 * Opens the input file without its hidden layers, whose text PDFium would report. Throws
 * `ownerPasswordRequired` when the file withholds the permission to copy.
 */
export async function openVisibleContent(context: OperationContext): Promise<PdfiumDocument> {
  const file = context.getInputFile();
  const { document } = await loadPdf(file, 'copy');
  if (!lookupDict(document.catalog, 'OCProperties')) {
    return openWithPdfium(file, context);
  }
  await removeHiddenData(document, ['hiddenLayers'], { ...context, reportProgress: noop });
  const bytes = await serializePdf({ document, encryption: undefined });
  return openWithPdfium({ ...file, password: undefined, readBytes: async () => bytes }, context);
}
