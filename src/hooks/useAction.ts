import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showToast } from '../components/Toasts';
import { hasErrorCode } from '../core/AppError';
import { useErrorMessage } from '../i18n/useErrorMessage';
import type { Runtime } from '../use-cases/Runtime';
import { useRuntime } from './useRuntime';

/** A mutation that runs a use case and explains a failure in a toast. */
export function useAction<Result, Variables = void>(
  runAction: (runtime: Runtime, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const runtime = useRuntime();
  const getErrorMessage = useErrorMessage();
  return useMutation({
    mutationFn: (variables: Variables) => runAction(runtime, variables),
    onError: (error) => {
      if (!hasErrorCode(error, 'cancelled')) {
        showToast(getErrorMessage(error), 'error');
      }
    },
  });
}
