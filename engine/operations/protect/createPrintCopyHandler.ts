import { createPrintCopy } from '../../../src/core/operations/createPrintCopy';
import { loadPdf } from '../../pdf/loadPdf';
import { savePdf } from '../../pdf/savePdf';
import { implementOperation } from '../../runtime/implementOperation';

export const createPrintCopyHandler = implementOperation(
  createPrintCopy,
  async (_options, context) => {
    const file = context.getInputFile();
    const { document } = await loadPdf(file, 'print');
    await savePdf({ document }, file.name, context);
    return {};
  },
);
