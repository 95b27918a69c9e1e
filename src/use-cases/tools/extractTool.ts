import { AppError } from '../../core/AppError';
import {
  extractEmbeddedResources,
  type ExtractionFailure,
} from '../../core/operations/extractEmbeddedResources';
import type { Tool } from './Tool';

/** Indexes into the lists of `listEmbeddedResources`. */
export interface ResourceSelection {
  imageIndexes: number[];
  attachmentIndexes: number[];
}

export const NO_RESOURCES: ResourceSelection = { imageIndexes: [], attachmentIndexes: [] };

/** Fails only when no item could be extracted. */
export const extractTool: Tool<ResourceSelection, ExtractionFailure[]> = {
  id: 'extract',
  async execute({ options, runOperation }) {
    const { result, outputFiles } = await runOperation(extractEmbeddedResources, options);
    const failure = result.failures.at(0);
    if (failure && outputFiles.length === 0) {
      throw new AppError(failure.error.code, 'every selected item failed', failure.error.details);
    }
    return {
      outputs: outputFiles.map((file) => ({ kind: 'export', file })),
      details: result.failures,
    };
  },
};
