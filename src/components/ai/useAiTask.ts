import { isEqual } from 'es-toolkit';
import { useState } from 'react';

import type { AIProvider } from '../../core/entities/AIProvider';
import {
  useCancellableTask,
  type CancellableTask,
  type TaskControls,
} from '../../hooks/useCancellableTask';
import { useAiConsent } from './useAiConsent';

/**
 * A cancellable task that starts only with the user's consent to send text to `provider`. Its
 * error is hidden once the provider, its address or its model changes.
 */
export function useAiTask<Result, Variables = void>(
  provider: AIProvider,
  runTask: (
    options: TaskControls & { providerId: string },
    variables: Variables,
  ) => Promise<Result>,
): CancellableTask<Variables, Result> {
  const confirmConsent = useAiConsent();
  const endpoint = [provider.id, provider.baseUrl, provider.model];
  const [requestedEndpoint, setRequestedEndpoint] = useState(endpoint);
  const task = useCancellableTask((variables: Variables, controls) =>
    runTask({ ...controls, providerId: provider.id }, variables),
  );

  async function startWithConsent(variables: Variables): Promise<void> {
    if (await confirmConsent(provider)) {
      setRequestedEndpoint(endpoint);
      task.start(variables);
    }
  }

  return {
    ...task,
    error: isEqual(endpoint, requestedEndpoint) ? task.error : null,
    start: (variables) => void startWithConsent(variables),
  };
}
