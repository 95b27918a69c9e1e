import { exportDocument, type TextExportOptions } from '../../core/operations/exportDocument';
import { exportPageImages, type ImageExportOptions } from '../../core/operations/exportPageImages';
import type { Tool } from './Tool';

export type ExportOptions = TextExportOptions | ImageExportOptions;

export interface ExportDetails {
  pageIndexesWithoutText: number[];
  reducedPageIndexes: number[];
}

export const exportTool: Tool<ExportOptions, ExportDetails> = {
  id: 'export',
  async execute({ options, runOperation }) {
    const { result, outputFiles } = isImageExport(options)
      ? await runOperation(exportPageImages, options)
      : await runOperation(exportDocument, options);
    return {
      outputs: outputFiles.map((file) => ({ kind: 'export', file })),
      details: { pageIndexesWithoutText: [], reducedPageIndexes: [], ...result },
    };
  },
};

export function isImageExport(options: ExportOptions): options is ImageExportOptions {
  return options.format === 'png' || options.format === 'jpeg';
}
