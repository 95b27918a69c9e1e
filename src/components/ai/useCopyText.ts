import * as Clipboard from 'expo-clipboard';

import { useAction } from '../../hooks/useAction';
import { showToast } from '../Toasts';
import { useAiMessages } from './useAiMessages';

export function useCopyText(): (text: string) => void {
  const t = useAiMessages();
  return useAction(async (_runtime, text: string) => {
    await Clipboard.setStringAsync(text);
    showToast(t('copied'));
  }).mutate;
}
