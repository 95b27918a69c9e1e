import { findHiddenData } from '../../../src/core/operations/findHiddenData';
import { sanitizeDocument } from '../../../src/core/operations/sanitizeDocument';
import { hiddenDataKindSchema } from '../../../src/core/tools/hiddenData';
import { loadPdf } from '../../pdf/loadPdf';
import { savePdf } from '../../pdf/savePdf';
import { implementOperation } from '../../runtime/implementOperation';
import { removeHiddenData } from './removeHiddenData';

/** A dry run, so that the list cannot differ from what is removed. */
export const findHiddenDataHandler = implementOperation(
  findHiddenData,
  async (_options, context) => {
    const { document } = await loadPdf(context.getInputFile(), 'read');
    return { findings: await removeHiddenData(document, hiddenDataKindSchema.options, context) };
  },
);

export const sanitizeDocumentHandler = implementOperation(
  sanitizeDocument,
  async ({ kinds }, context) => {
    const file = context.getInputFile();
    const pdf = await loadPdf(file, 'modify');
    const findings = await removeHiddenData(pdf.document, kinds, context);
    await savePdf(pdf, file.name, context);
    return { findings };
  },
);
