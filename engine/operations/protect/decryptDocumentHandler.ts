import { decryptDocument } from '../../../src/core/operations/decryptDocument';
import { savePdf } from '../../pdf/savePdf';
import { implementOperation } from '../../runtime/implementOperation';
import { loadForProtectionChange } from './loadForProtectionChange';

export const decryptDocumentHandler = implementOperation(
  decryptDocument,
  async (_options, context) => {
    const file = context.getInputFile();
    const { document } = await loadForProtectionChange(file);
    await savePdf({ document }, file.name, context);
    return {};
  },
);
