import { uniq } from 'es-toolkit';

import { organizePages } from '../../core/operations/organizePages';
import type { ArrangedPage } from '../../core/pages/pageArrangement';
import type { Tool } from './Tool';

export const organizeTool: Tool<ArrangedPage[]> = {
  id: 'organize',
  async execute({ runtime, documents: [document], options: arrangedPages, runOperation }) {
    const inputIds = uniq([document.id, ...arrangedPages.map((page) => page.documentId)]);
    const documents = inputIds.map((inputId) => runtime.storage.documents.getDocument(inputId));
    const pages = arrangedPages.map(({ documentId, pageIndex, rotation, isBlank }) => ({
      inputIndex: inputIds.indexOf(documentId),
      pageIndex,
      rotation,
      isBlank,
    }));
    const { outputFiles } = await runOperation(organizePages, { pages }, { documents });
    return { outputs: [{ kind: 'revision', file: outputFiles[0], document }], details: undefined };
  },
};
