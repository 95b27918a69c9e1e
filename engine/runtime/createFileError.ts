import { AppError, type ErrorDetails } from '../../src/core/AppError';
import type { ErrorCode } from '../../src/core/errorCodes';
import type { InputFile } from './OperationContext';

/** Returns an error that tells the app which input file it concerns. */
export function createFileError(
  code: ErrorCode,
  file: InputFile,
  message: string,
  details: ErrorDetails = {},
): AppError {
  return new AppError(code, `inputFiles[${file.index}]: ${message}`, {
    ...details,
    fileName: file.name,
    inputIndex: file.index,
  });
}
