import { mergeDocuments } from '../../core/operations/mergeDocuments';
import type { Tool } from './Tool';

export const mergeTool: Tool<{ title: string }> = {
  id: 'merge',
  async execute({ options: { title }, runOperation }) {
    const { outputFiles } = await runOperation(mergeDocuments, {});
    return {
      outputs: [{ kind: 'newDocument', file: outputFiles[0], title, source: 'merge' }],
      details: undefined,
    };
  },
};
