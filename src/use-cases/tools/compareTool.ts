import type { Document } from '../../core/entities/Document';
import { compareDocuments, type PageComparison } from '../../core/operations/compareDocuments';
import type { Tool } from './Tool';

export interface Comparison {
  original: Document;
  revised: Document;
  pages: PageComparison[];
}

export const compareTool: Tool<object, Comparison> = {
  id: 'compare',
  async execute({ documents: [original, revised], runOperation }) {
    const { result } = await runOperation(compareDocuments, {});
    return { outputs: [], details: { original, revised, pages: result.pages } };
  },
};
