import { splitFileName } from '../../core/files/fileNames';
import { splitDocument } from '../../core/operations/splitDocument';
import type { Tool } from './Tool';

/** Without `pageRanges`, each page becomes a document. Several parts get a folder of their own. */
export const splitTool: Tool<{ pageRanges?: string }> = {
  id: 'split',
  async execute({ documents: [document], options, runOperation }) {
    const { outputFiles } = await runOperation(splitDocument, options);
    return {
      outputs: outputFiles.map((file) => ({
        kind: 'newDocument',
        file,
        title: splitFileName(file.name).stem,
        source: 'split',
      })),
      outputFolderName: outputFiles.length > 1 ? document.title : undefined,
      details: undefined,
    };
  },
};
