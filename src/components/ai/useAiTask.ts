import type { AIProvider } from '../../core/entities/AIProvider';
import {
  useCancellableTask,
  type CancellableTask,
  type TaskControls,
} from '../../hooks/useCancellableTask';
import { useAiConsent } from './useAiConsent';

/** A cancellable task that starts only with the user's consent to send text to `provider`. */
export function useAiTask<Result, Variables = void>(
  provider: AIProvider,
  runTask: (
    options: TaskControls & { providerId: string },
    variables: Variables,
  ) => Promise<Result>,
): CancellableTask<Variables, Result> {
  const confirmConsent = useAiConsent();
  const task = useCancellableTask((variables: Variables, controls) =>
    runTask({ ...controls, providerId: provider.id }, variables),
  );

  async function startWithConsent(variables: Variables): Promise<void> {
    if (await confirmConsent(provider)) {
      task.start(variables);
    }
  }

  return { ...task, start: (variables) => void startWithConsent(variables) };
}
