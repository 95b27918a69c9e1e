import { Mutex } from 'async-mutex';

import { AppError } from '../core/AppError';

// The system pickers need no permission up front, but a device policy or a provider can refuse the
// chosen item. Neither library has a code for that, so these are the systems' own messages.
const ACCESS_DENIED_PATTERN = /SecurityException|permission|EACCES|not authorized|Code=257/i;

/** Returns the function that opens a picker once at a time and resolves with its assets. */
export function createPickerLauncher(
  deniedCode: 'filesDenied' | 'photosDenied',
): <Asset>(openPicker: () => Promise<{ assets: Asset[] | null }>) => Promise<Asset[]> {
  const mutex = new Mutex();
  return async (openPicker) => {
    // A double tap would open a second picker, which the libraries reject.
    if (mutex.isLocked()) {
      return [];
    }
    try {
      return (await mutex.runExclusive(openPicker)).assets ?? [];
    } catch (error) {
      const message = String(error);
      throw ACCESS_DENIED_PATTERN.test(message) ? new AppError(deniedCode, message) : error;
    }
  };
}
