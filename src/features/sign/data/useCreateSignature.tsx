import type { UseMutationResult } from '@tanstack/react-query';

import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import type { Signature } from '../../../core/entities/Signature';
import { appendCopyNumber } from '../../../core/files/fileNames';
import { useAction } from '../../../hooks/useAction';
import { saveSignature, type SignatureFields } from '../../../use-cases/saveSignature';
import { SignatureForm } from '../components/SignatureForm';
import { useSignMessages } from '../useSignMessages';

/** Opens the pad and saves what is drawn on it. The result is undefined if it is dismissed. */
export function useCreateSignature(): UseMutationResult<Signature | undefined, Error, void> {
  const t = useSignMessages();
  const openSheet = useOpenSheet();
  return useAction(async (runtime) => {
    const usedNames = runtime.storage.signatures.listRecords().map(({ name }) => name);
    const defaultName = appendCopyNumber(t('defaultName'), (name) => usedNames.includes(name));
    const fields = await openSheet<SignatureFields>({
      title: t('newSignature'),
      render: (close) => <SignatureForm defaultName={defaultName} onSave={close} />,
    });
    return fields && saveSignature(runtime, fields);
  });
}
