import { hasErrorCode } from '../AppError';

/** Whether `error` means that the engine did not start, and so says nothing about the input. */
export function isEngineUnavailable(error: unknown): boolean {
  return hasErrorCode(error, 'engineOutdated', 'engineStartFailed', 'engineWithoutWebAssembly');
}
