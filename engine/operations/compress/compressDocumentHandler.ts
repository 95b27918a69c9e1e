import { compressDocument } from '../../../src/core/operations/compressDocument';
import { implementOperation } from '../../runtime/implementOperation';
import { compressPdf } from './compressPdf';

export const compressDocumentHandler = implementOperation(
  compressDocument,
  async ({ imageQuality }, context) => {
    const { sizes, output } = await compressPdf(imageQuality, context);
    if (output) {
      await context.writeFile(context.getInputFile().name, output.bytes, output.pdfSummary);
    }
    return sizes;
  },
);
