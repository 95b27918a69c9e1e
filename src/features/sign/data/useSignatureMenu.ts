import { useDialogs } from '../../../components/sheets/useDialogs';
import { useItemMenu } from '../../../components/sheets/useItemMenu';
import { MAX_SIGNATURE_NAME_LENGTH, type Signature } from '../../../core/entities/Signature';
import { useAction } from '../../../hooks/useAction';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { saveSignature } from '../../../use-cases/saveSignature';
import { useSignMessages } from '../useSignMessages';

/** Returns the function that shows Rename and Delete for a saved signature. */
export function useSignatureMenu(): (signature: Signature) => void {
  const t = useSignMessages();
  const common = useCommonMessages();
  const dialogs = useDialogs();

  const renameSignature = useAction(async (runtime, signature: Signature) => {
    const name = await dialogs.promptText({
      title: common('rename'),
      label: t('name'),
      submitLabel: common('save'),
      initialValue: signature.name,
      maxLength: MAX_SIGNATURE_NAME_LENGTH,
    });
    if (name !== undefined) {
      await saveSignature(runtime, { ...signature, name });
    }
  });

  const deleteSignature = useAction(async ({ storage }, { id, name }: Signature) => {
    const isConfirmed = await dialogs.confirmDeletion({
      title: t('deleteTitle', { name }),
      description: t('deleteDescription'),
    });
    if (isConfirmed) {
      await storage.signatures.deleteRecord(id);
    }
  });

  return useItemMenu({ onRename: renameSignature.mutate, onDelete: deleteSignature.mutate });
}
