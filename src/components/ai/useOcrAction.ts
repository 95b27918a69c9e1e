import { router } from 'expo-router';

import { hasErrorCode } from '../../core/AppError';
import type { Document } from '../../core/entities/Document';
import { useCancellableTask } from '../../hooks/useCancellableTask';
import { useOcrProgress } from '../../hooks/useOcrProgress';
import { useRuntime } from '../../hooks/useRuntime';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { ocrTool } from '../../use-cases/tools/ocrTool';
import { runToolJob } from '../../use-cases/tools/runToolJob';
import { showToast } from '../Toasts';
import { useToolMessages } from '../tools/useToolMessages';
import { useAiMessages } from './useAiMessages';

interface OcrAction {
  /** Shows the progress while OCR runs. */
  label: string;
  isBusy: boolean;
  onPress: () => void;
}

/** Returns the props of a button that runs OCR on `document` without leaving the screen. */
export function useOcrAction(document: Document): OcrAction {
  const t = useAiMessages();
  const tools = useToolMessages();
  const getErrorMessage = useErrorMessage();
  const runtime = useRuntime();
  const backgroundProgress = useOcrProgress(document.id);

  const job = useCancellableTask(async (inputIds: string[], controls) => {
    try {
      const result = await runToolJob(runtime, ocrTool, { inputIds, options: {}, ...controls });
      if (result.details.addedWordCount === 0) {
        showToast(t('ocrFoundNothing'), 'info');
      } else if (result.isSignedCopy) {
        showToast(tools('signedCopy'), 'info');
        router.replace(`/documents/${result.documents[0].id}`);
      }
    } catch (error) {
      if (!hasErrorCode(error, 'cancelled')) {
        showToast(getErrorMessage(error), 'error');
      }
    }
  });

  const isBusy = job.isPending || document.ocrStatus === 'pending';
  const percent = Math.round((backgroundProgress ?? job.progress) * 100);
  return {
    label: isBusy ? t('recognizingText', { percent }) : t('runOcr'),
    isBusy,
    onPress: () => job.start([document.id]),
  };
}
