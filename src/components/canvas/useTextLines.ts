import { listTextLines, type TextLine } from '../../core/operations/listTextLines';
import { useDocumentQuery } from '../../hooks/useDocumentQuery';
import type { CanvasEditor } from './useCanvasEditor';

/** Returns the printed lines of the open page, or none while they are loading. */
export function useTextLines({ document, pageIndex, pageSize }: CanvasEditor): TextLine[] {
  const options = { pageIndex, pageWidth: pageSize.width };
  const { data, isPlaceholderData } = useDocumentQuery(listTextLines, document, options);
  return data && !isPlaceholderData ? data.result.lines : [];
}
