import { convertOfficeDocument } from '../../../src/core/operations/convertOfficeDocument';
import { implementOperation } from '../../runtime/implementOperation';

export const convertOfficeDocumentHandler = implementOperation(
  convertOfficeDocument,
  async (options, context) => {
    // A dynamic import keeps the renderers from being evaluated when the engine starts.
    const { renderOfficeDocument } = await import('./renderOfficeDocument');
    return renderOfficeDocument(options, context);
  },
);
