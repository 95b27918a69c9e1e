import { useIsMutating } from '@tanstack/react-query';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactElement } from 'react';
import { AppState } from 'react-native';

import { setAppInBackground } from '../core/async/foregroundTimer';
import { TASK_MUTATION_KEY } from '../hooks/useCancellableTask';
import { useObservable } from '../hooks/useObservable';
import { useRuntime } from '../hooks/useRuntime';

/**
 * The system suspends the app when the screen locks or another app opens. This keeps the screen
 * awake during a job, and pauses timeouts in the background.
 */
export function InterruptionGuard(): ReactElement | null {
  const { ocrQueue, passwords } = useRuntime();
  const taskCount = useIsMutating({ mutationKey: TASK_MUTATION_KEY });
  const ocrProgress = useObservable(ocrQueue.progress);
  const passwordRequest = useObservable(passwords.pendingRequest);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setAppInBackground(state === 'background'),
    );
    return () => subscription.remove();
  }, []);

  // A job can wait for a password indefinitely, and an unattended phone has to lock.
  const isJobRunning = (taskCount > 0 || ocrProgress !== null) && !passwordRequest;
  return isJobRunning ? <WakeLock /> : null;
}

function WakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
