import { difference, isEqual } from 'es-toolkit';

import type { Annotation } from '../../core/entities/Annotation';
import { writeAnnotations } from '../../core/operations/writeAnnotations';
import { listFontFiles } from '../fonts';
import type { Tool } from './Tool';

/** Returns the tool that writes how its options differ from `savedAnnotations`. */
export function createAnnotationTool(
  id: 'annotate' | 'sign',
  savedAnnotations: Annotation[],
): Tool<Annotation[]> {
  const savedById = new Map(savedAnnotations.map((annotation) => [annotation.id, annotation]));
  return {
    id,
    async execute({ runtime, documents, options, runOperation }) {
      const annotations = options.filter((item) => !isEqual(item, savedById.get(item.id)));
      const removedIds = difference(
        [...savedById.keys()],
        options.map((item) => item.id),
      );
      const fontIds = annotations.filter((item) => item.kind === 'text').map((item) => item.fontId);
      const { outputFiles } = await runOperation(
        writeAnnotations,
        { annotations, removedIds },
        { extraFiles: listFontFiles(runtime, fontIds) },
      );
      return {
        outputs: [{ kind: 'revision', file: outputFiles[0], document: documents[0] }],
        details: undefined,
      };
    },
  };
}
