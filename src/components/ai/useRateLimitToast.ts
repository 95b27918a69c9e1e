import { showToast } from '../Toasts';
import { useAiMessages } from './useAiMessages';

/** Returns the `onRateLimit` of a task with many requests. */
export function useRateLimitToast(): (delayMs: number) => void {
  const t = useAiMessages();
  return (delayMs) => showToast(t('rateLimit', { seconds: Math.ceil(delayMs / 1000) }), 'info');
}
