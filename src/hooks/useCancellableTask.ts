import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { hasErrorCode } from '../core/AppError';

export const TASK_MUTATION_KEY = ['task'];

export interface TaskControls {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export interface CancellableTask<Variables, Result> extends Pick<
  UseMutationResult<Result>,
  'data' | 'isPending' | 'reset'
> {
  /** Null after a cancellation, which is not a failure. */
  error: Error | null;
  /** Between 0 and 1. */
  progress: number;
  /** Does nothing while the task runs, so a double tap starts it once. */
  start: (variables: Variables) => void;
  cancel: () => void;
}

/** A mutation with progress and Cancel. Leaving the screen cancels it. */
export function useCancellableTask<Variables, Result>(
  runTask: (variables: Variables, controls: TaskControls) => Promise<Result>,
): CancellableTask<Variables, Result> {
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController | null>(null);
  const { data, error, isPending, mutate, reset } = useMutation({
    mutationKey: TASK_MUTATION_KEY,
    mutationFn: ({ variables, signal }: { variables: Variables; signal: AbortSignal }) =>
      runTask(variables, { signal, onProgress: setProgress }),
    onSettled: () => {
      controllerRef.current = null;
    },
  });
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    data,
    error: hasErrorCode(error, 'cancelled') ? null : error,
    isPending,
    progress,
    reset,
    start: (variables) => {
      if (!controllerRef.current) {
        controllerRef.current = new AbortController();
        setProgress(0);
        mutate({ variables, signal: controllerRef.current.signal });
      }
    },
    cancel: () => controllerRef.current?.abort(),
  };
}
