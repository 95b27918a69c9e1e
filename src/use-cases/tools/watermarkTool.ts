import {
  addWatermark,
  type WatermarkContent,
  type WatermarkStyle,
} from '../../core/operations/addWatermark';
import type { LocalFile } from '../../core/ports/FileStore';
import { createCopyOrRevision, type CopyOptions } from './createCopyOrRevision';
import type { Tool } from './Tool';

/** Has either a text or an image file. */
export interface WatermarkSource extends WatermarkContent {
  imageFile?: LocalFile;
}

export interface WatermarkOptions extends WatermarkSource, WatermarkStyle, CopyOptions {
  /** Defaults to every page. */
  pageIndexes?: number[];
}

export const watermarkTool: Tool<WatermarkOptions> = {
  id: 'watermark',
  async execute({ documents: [document], options, runOperation }) {
    const { imageFile, pageIndexes } = options;
    // In a batch, a document can be shorter than the range. One with no page in it still fails.
    const existingIndexes = pageIndexes?.filter((pageIndex) => pageIndex < document.pageCount);
    const { outputFiles } = await runOperation(
      addWatermark,
      { ...options, pageIndexes: existingIndexes?.length === 0 ? pageIndexes : existingIndexes },
      { extraFiles: imageFile ? [imageFile] : [] },
    );
    return {
      outputs: [createCopyOrRevision(document, outputFiles[0], options)],
      details: undefined,
    };
  },
};
