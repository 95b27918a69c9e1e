import type { FillState } from '../../core/forms/fillState';
import { fillForm } from '../../core/operations/fillForm';
import type { Tool } from './Tool';

export const fillTool: Tool<FillState> = {
  id: 'fill',
  async execute({ documents, options, runOperation }) {
    const { outputFiles } = await runOperation(fillForm, { values: options.changes });
    return {
      outputs: [{ kind: 'revision', file: outputFiles[0], document: documents[0] }],
      details: undefined,
    };
  },
};
