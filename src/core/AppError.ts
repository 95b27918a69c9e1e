import * as z from 'zod';

import type { ErrorCode } from './errorCodes';

/** Values that the user-facing message interpolates, such as `fileName` or `limit`. */
export const errorDetailsSchema = z.record(z.string(), z.union([z.string(), z.number()]));

export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

/** `message` is for developers. Screens show the text that belongs to `code`. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

// Neither expo-file-system, AsyncStorage nor expo-sqlite has an error code for a full disk. These
// are the messages of Android, iOS (NSFileWriteOutOfSpaceError is code 640) and SQLite.
const DISK_FULL_PATTERN = /ENOSPC|no space left|enough space|out of space|Code=640|disk is full/i;
const OUT_OF_MEMORY_PATTERN = /out of memory|allocation failed/i;

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  const message = String(error);
  if (DISK_FULL_PATTERN.test(message)) {
    return new AppError('diskFull', message);
  }
  if (OUT_OF_MEMORY_PATTERN.test(message)) {
    return new AppError('outOfMemory', message);
  }
  return new AppError('unexpected', message);
}

/** Names the file that `error` concerns, and gives an unexpected error `defaultCode`. */
export function toFileError(error: unknown, fileName: string, defaultCode: ErrorCode): AppError {
  const { code, message } = toAppError(error);
  return new AppError(code === 'unexpected' ? defaultCode : code, message, { fileName });
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is AppError {
  return error instanceof AppError && codes.includes(error.code);
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new AppError('cancelled', 'signal is aborted');
  }
}
