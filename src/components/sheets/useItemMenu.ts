import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { useCommonMessages } from '../../i18n/useCommonMessages';
import { useDialogs } from './useDialogs';

/** Returns the function that shows Rename and Delete for a named item. */
export function useItemMenu<Item extends { name: string }>(handlers: {
  onRename: (item: Item) => void;
  onDelete: (item: Item) => void;
}): (item: Item) => void {
  const t = useCommonMessages();
  const dialogs = useDialogs();
  const { onRename, onDelete } = handlers;
  return (item) =>
    dialogs.showMenu({
      title: item.name,
      groups: [
        [
          { icon: Pencil, label: t('rename'), onPress: () => onRename(item) },
          { icon: Trash, label: t('delete'), isDestructive: true, onPress: () => onDelete(item) },
        ],
      ],
    });
}
