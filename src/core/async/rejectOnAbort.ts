import { AppError } from '../AppError';

/** Settles like `promise`, or rejects with `cancelled` as soon as `signal` aborts. */
export function rejectOnAbort<Value>(
  promise: Promise<Value>,
  signal: AbortSignal | undefined,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = (): void => reject(new AppError('cancelled', 'signal is aborted'));
    if (signal?.aborted) {
      rejectAsCancelled();
    }
    signal?.addEventListener('abort', rejectAsCancelled);
    void promise
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', rejectAsCancelled));
  });
}
