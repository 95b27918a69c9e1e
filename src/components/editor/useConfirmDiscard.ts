import { useCommonMessages } from '../../i18n/useCommonMessages';
import { useDialogs } from '../sheets/useDialogs';
import { useEditorMessages } from './useEditorMessages';

/** Returns the function that asks whether to discard unsaved changes. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const t = useEditorMessages();
  const common = useCommonMessages();
  const dialogs = useDialogs();
  return () =>
    dialogs.confirm({
      title: t('discardTitle'),
      description: t('discardDescription'),
      confirmLabel: common('discard'),
      cancelLabel: t('keepEditing'),
      isDestructive: true,
    });
}
