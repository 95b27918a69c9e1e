import { range, xor } from 'es-toolkit';
import { useState } from 'react';

import { isDecoration } from '../../../core/images/isDecoration';
import type { EmbeddedResources } from '../../../core/operations/listEmbeddedResources';
import { NO_RESOURCES, type ResourceSelection } from '../../../use-cases/tools/extractTool';

export type ListKey = keyof ResourceSelection;

export interface ResourceSelectionState {
  /** The list on screen. */
  listKey: ListKey;
  setListKey: (listKey: ListKey) => void;
  hidesDecorations: boolean;
  setHidesDecorations: (hidesDecorations: boolean) => void;
  /** The items of the list on screen. */
  visibleIndexes: number[];
  /** Spans both lists, and holds no hidden image. */
  selection: ResourceSelection;
  selectedCount: number;
  toggleItem: (index: number) => void;
  selectVisibleItems: () => void;
  clearSelection: () => void;
}

export function useResourceSelection({
  images,
  attachments,
}: EmbeddedResources): ResourceSelectionState {
  const hasOnlyAttachments = images.length === 0 && attachments.length > 0;
  const [listKey, setListKey] = useState<ListKey>(
    hasOnlyAttachments ? 'attachmentIndexes' : 'imageIndexes',
  );
  const [hidesDecorations, setHidesDecorations] = useState(false);
  const [checkedItems, setCheckedItems] = useState(NO_RESOURCES);

  const isImageVisible = (index: number): boolean =>
    index < images.length && !(hidesDecorations && isDecoration(images[index]));
  const selection = {
    ...checkedItems,
    imageIndexes: checkedItems.imageIndexes.filter(isImageVisible),
  };
  const visibleIndexes =
    listKey === 'imageIndexes'
      ? range(images.length).filter(isImageVisible)
      : range(attachments.length);

  return {
    listKey,
    setListKey,
    hidesDecorations,
    setHidesDecorations,
    visibleIndexes,
    selection,
    selectedCount: selection.imageIndexes.length + selection.attachmentIndexes.length,
    toggleItem: (index) =>
      setCheckedItems({ ...selection, [listKey]: xor(selection[listKey], [index]) }),
    selectVisibleItems: () => setCheckedItems({ ...selection, [listKey]: visibleIndexes }),
    clearSelection: () => setCheckedItems(NO_RESOURCES),
  };
}
