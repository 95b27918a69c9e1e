import type { ReactElement } from 'react';

import type { AiResult } from '../../core/ai/resultFiles';
import { useAction } from '../../hooks/useAction';
import { saveResultAsPdf, shareResultAsText } from '../../use-cases/ai/saveResult';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { playSuccessHaptic } from '../haptics';
import { openDocument } from '../navigation';
import { showToast } from '../Toasts';
import { useAiMessages } from './useAiMessages';

interface SaveResultButtonsProps {
  sourceDocumentId: string;
  result: AiResult;
  /** Set when another button is the screen's main one. */
  isSecondary?: boolean;
}

export function SaveResultButtons({
  sourceDocumentId,
  result,
  isSecondary,
}: SaveResultButtonsProps): ReactElement {
  const t = useAiMessages();
  const saveText = useAction((runtime) => shareResultAsText(runtime, sourceDocumentId, result));
  const savePdf = useAction(async (runtime) => {
    const document = await saveResultAsPdf(runtime, sourceDocumentId, result);
    playSuccessHaptic();
    showToast(t(document.encrypted ? 'savedWithPassword' : 'savedToLibrary'));
    openDocument(document.id);
  });
  return (
    <ButtonRow>
      <Button
        variant="outlined"
        label={t('saveAsText')}
        isBusy={saveText.isPending}
        onPress={saveText.mutate}
      />
      <Button
        variant={isSecondary ? 'outlined' : 'filled'}
        label={t('saveAsPdf')}
        isBusy={savePdf.isPending}
        onPress={savePdf.mutate}
      />
    </ButtonRow>
  );
}
