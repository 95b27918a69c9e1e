import { copyProtection } from '../../../src/core/operations/copyProtection';
import { loadPdf } from '../../pdf/loadPdf';
import { savePdf } from '../../pdf/savePdf';
import { implementOperation } from '../../runtime/implementOperation';

export const copyProtectionHandler = implementOperation(
  copyProtection,
  async (_options, context) => {
    const targetFile = context.getInputFile(1);
    const { encryption } = await loadPdf(context.getInputFile(0), 'copy');
    const { document } = await loadPdf(targetFile, 'modify');
    await savePdf({ document, encryption }, targetFile.name, context);
    return {};
  },
);
