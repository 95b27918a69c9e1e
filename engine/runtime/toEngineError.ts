import { AppError, toAppError } from '../../src/core/AppError';

export function toEngineError(error: unknown): AppError {
  // PDFium's heap is corrupt after a trap, so the app has to replace the thread.
  return error instanceof WebAssembly.RuntimeError
    ? new AppError('engineCrashed', error.message)
    : toAppError(error);
}
