import { sanitizeDocument } from '../../core/operations/sanitizeDocument';
import type { Finding, HiddenDataKind } from '../../core/tools/hiddenData';
import { createCopyOrRevision, type CopyOptions } from './createCopyOrRevision';
import type { Tool } from './Tool';

export interface SanitizeOptions extends CopyOptions {
  kinds: HiddenDataKind[];
}

export const sanitizeTool: Tool<SanitizeOptions, Finding[]> = {
  id: 'sanitize',
  async execute({ documents: [document], options, runOperation }) {
    const { result, outputFiles } = await runOperation(sanitizeDocument, options);
    return {
      // The earlier versions hold what was removed.
      outputs: [createCopyOrRevision(document, outputFiles[0], options, 'purge')],
      details: result.findings,
    };
  },
};
