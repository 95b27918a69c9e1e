import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import FileInput from 'lucide-react-native/icons/file-input';
import FilePlus from 'lucide-react-native/icons/file-plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useDocumentMessages } from '../../../components/documents/useDocumentMessages';
import type { Editor } from '../../../components/editor/useEditor';
import { useDialogs } from '../../../components/sheets/useDialogs';
import { showToast } from '../../../components/Toasts';
import { Toolbar, ToolbarButton } from '../../../components/Toolbar';
import {
  deletePages,
  getInsertionIndex,
  insertPages,
  insertBlankPage,
  movePages,
  rotatePages,
  type ArrangedPage,
} from '../../../core/pages/pageArrangement';
import { parsePageNumber } from '../../../core/pages/parsePageNumber';
import { useRuntime } from '../../../hooks/useRuntime';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import type { PageSelection } from '../data/usePageSelection';
import { usePickPages } from '../data/usePickPages';
import { useOrganizeMessages } from '../useOrganizeMessages';
import { SelectionSummary } from './SelectionSummary';

interface OrganizeToolbarProps {
  editor: Editor<ArrangedPage[]>;
  selection: PageSelection;
  onScrollToIndex: (index: number) => void;
}

export function OrganizeToolbar({
  editor,
  selection,
  onScrollToIndex,
}: OrganizeToolbarProps): ReactElement {
  const t = useOrganizeMessages();
  const common = useCommonMessages();
  const documentMessages = useDocumentMessages();
  const dialogs = useDialogs();
  const { services } = useRuntime();
  const pickPages = usePickPages(editor.document);
  const { state: pages, updateState } = editor;
  const { selectedIds, selectPages } = selection;
  const hasSelection = selectedIds.size > 0;
  const insertionIndex = getInsertionIndex(pages, selectedIds);

  async function moveSelection(): Promise<void> {
    const lastPosition = pages.length - selectedIds.size + 1;
    const positionText = await dialogs.promptText({
      title: t('moveTitle', { count: selectedIds.size }),
      label: t('position', { lastPosition }),
      submitLabel: t('move'),
      inputMode: 'numeric',
      findError: (text) =>
        parsePageNumber(text, lastPosition) === undefined
          ? documentMessages('invalidPage', { pageCount: lastPosition })
          : undefined,
    });
    const targetIndex = parsePageNumber(positionText, lastPosition);
    if (targetIndex !== undefined) {
      updateState((current) => movePages(current, selectedIds, targetIndex));
      onScrollToIndex(targetIndex);
    }
  }

  function addBlankPage(): void {
    const id = services.createId();
    updateState((current) => insertBlankPage(current, insertionIndex, id));
    selectPages([{ id }]);
    onScrollToIndex(insertionIndex);
  }

  async function addPagesFromPdf(): Promise<void> {
    const newPages = await pickPages();
    if (newPages) {
      updateState((current) => insertPages(current, insertionIndex, newPages));
      selectPages(newPages);
      onScrollToIndex(insertionIndex);
    }
  }

  function deleteSelection(): void {
    if (selectedIds.size === pages.length) {
      showToast(t('keepOnePage'), 'info');
      return;
    }
    updateState((current) => deletePages(current, selectedIds));
    selectPages([]);
  }

  return (
    <Toolbar accessory={<SelectionSummary pages={pages} selection={selection} hint={t('hint')} />}>
      <ToolbarButton
        icon={RotateCw}
        label={t('rotate')}
        isDisabled={!hasSelection}
        onPress={() => updateState((current) => rotatePages(current, selectedIds))}
      />
      <ToolbarButton
        icon={ArrowRightLeft}
        label={t('move')}
        isDisabled={!hasSelection}
        onPress={() => void moveSelection()}
      />
      <ToolbarButton icon={FilePlus} label={t('blankPage')} onPress={addBlankPage} />
      <ToolbarButton
        icon={FileInput}
        label={t('insertFromPdf')}
        onPress={() => void addPagesFromPdf()}
      />
      <ToolbarButton
        icon={Trash}
        label={common('delete')}
        color="danger"
        isDisabled={!hasSelection}
        onPress={deleteSelection}
      />
    </Toolbar>
  );
}
