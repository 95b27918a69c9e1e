import FolderInput from 'lucide-react-native/icons/folder-input';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ScanText from 'lucide-react-native/icons/scan-text';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { MAX_TITLE_LENGTH, toTitle, type Document } from '../../core/entities/Document';
import { useAction } from '../../hooks/useAction';
import { useCommonMessages } from '../../i18n/useCommonMessages';
import { useDialogs, type MenuItem } from '../sheets/useDialogs';
import { showToast } from '../Toasts';
import { openTool, useToolMenu } from '../tools/useToolMenu';
import { useToolNames } from '../tools/useToolNames';
import { TagEditor } from './TagEditor';
import { useDeleteDocuments } from './useDeleteDocuments';
import { useDocumentMessages } from './useDocumentMessages';
import { useMoveDocuments } from './useMoveDocuments';
import { useShareDocuments } from './useShareDocuments';

const REVISION_ACTIONS = [
  {
    key: 'previousRevision',
    icon: Undo2,
    label: 'revertLastSave',
    description: 'revertDescription',
  },
  {
    key: 'originalRevision',
    icon: RotateCcw,
    label: 'restoreOriginal',
    description: 'restoreDescription',
  },
] as const;

interface RestoreRequest {
  document: Document;
  action: (typeof REVISION_ACTIONS)[number];
}

/** Returns the function that shows a document's menu, with the screen's own items first. */
export function useDocumentMenu(
  onDelete?: () => void,
): (document: Document, screenItems: MenuItem[]) => void {
  const t = useDocumentMessages();
  const common = useCommonMessages();
  const toolNames = useToolNames();
  const dialogs = useDialogs();
  const showToolMenu = useToolMenu();
  const moveDocuments = useMoveDocuments();
  const shareFlattened = useShareDocuments('all');
  const deleteDocuments = useDeleteDocuments(onDelete);

  const renameDocument = useAction(async ({ storage }, document: Document) => {
    const title = await dialogs.promptText({
      title: common('rename'),
      label: t('title'),
      submitLabel: common('save'),
      initialValue: document.title,
      maxLength: MAX_TITLE_LENGTH,
    });
    if (title !== undefined) {
      await storage.documents.updateDocument(document.id, { title: toTitle(title) });
    }
  });

  const editTags = useAction(async ({ storage }, document: Document) => {
    const tags = await dialogs.openSheet<string[]>({
      title: t('editTags'),
      render: (close) => <TagEditor initialTags={document.tags} onSave={close} />,
    });
    if (tags) {
      await storage.documents.updateDocument(document.id, { tags });
    }
  });

  const restoreRevision = useAction(async ({ storage }, { document, action }: RestoreRequest) => {
    const title = t(action.label);
    if (await dialogs.confirm({ title, description: t(action.description), confirmLabel: title })) {
      await storage.documents.restoreRevision(document.id, action.key);
      showToast(t('restored'));
    }
  });

  return (document, screenItems) =>
    dialogs.showMenu({
      title: document.title,
      groups: [
        [
          ...screenItems,
          {
            icon: Layers,
            label: t('shareFlattened'),
            description: t('shareFlattenedDescription'),
            onPress: () => shareFlattened.mutate([document]),
          },
          {
            icon: ScanText,
            label: toolNames('ocr'),
            onPress: () => openTool('/tools/ocr', [document.id]),
          },
          { icon: LayoutGrid, label: t('tools'), onPress: () => showToolMenu([document.id]) },
        ],
        [
          { icon: Pencil, label: common('rename'), onPress: () => renameDocument.mutate(document) },
          {
            icon: FolderInput,
            label: t('moveTo'),
            onPress: () => moveDocuments.mutate([document]),
          },
          { icon: Tag, label: t('editTags'), onPress: () => editTags.mutate(document) },
        ],
        [
          ...REVISION_ACTIONS.map((action) => ({
            icon: action.icon,
            label: t(action.label),
            isHidden: document[action.key] === null,
            onPress: () => restoreRevision.mutate({ document, action }),
          })),
          {
            icon: Trash,
            label: common('delete'),
            isDestructive: true,
            onPress: () => deleteDocuments.mutate([document]),
          },
        ],
      ],
    });
}
