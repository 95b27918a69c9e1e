import type { ImageQuality } from '../../core/images/compressionLevels';
import { compressDocument, type CompressionSizes } from '../../core/operations/compressDocument';
import { createCopyOrRevision, type CopyOptions } from './createCopyOrRevision';
import type { Tool } from './Tool';

export interface CompressOptions extends CopyOptions {
  imageQuality: ImageQuality;
}

/** Has no output for a document that is already optimized. */
export const compressTool: Tool<CompressOptions, CompressionSizes> = {
  id: 'compress',
  async execute({ documents: [document], options, runOperation }) {
    const { result, outputFiles } = await runOperation(compressDocument, options);
    return {
      outputs: outputFiles.map((file) => createCopyOrRevision(document, file, options)),
      details: result,
    };
  },
};
