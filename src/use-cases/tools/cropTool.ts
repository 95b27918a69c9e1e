import type { CropArea } from '../../core/geometry/cropArea';
import { cropPages } from '../../core/operations/cropPages';
import { createCopyOrRevision, type CopyOptions } from './createCopyOrRevision';
import type { Tool } from './Tool';

interface CropOptions extends CropArea, CopyOptions {
  /** Defaults to every page. */
  pageIndexes?: number[];
}

export const cropTool: Tool<CropOptions, { rasterizedPageCount: number }> = {
  id: 'crop',
  async execute({ documents: [document], options, runOperation }) {
    const { result, outputFiles } = await runOperation(cropPages, options);
    return { outputs: [createCopyOrRevision(document, outputFiles[0], options)], details: result };
  },
};
