import { sumBy } from 'es-toolkit';

import type { StorageCall } from './interceptStorageCalls';
import type { Interruption } from './interruptEachCall';
import type { TestDevice } from './TestDevice';

function failCall(call: StorageCall, message: string): never {
  call.writePartially?.();
  throw new Error(message);
}

export function injectError({ call }: Interruption): void {
  failCall(call, 'EIO: input/output error');
}

/** Every write fails from now on, until the app deletes a PDF of the Library. */
export function fillDisk(device: TestDevice): void {
  const { fileStore } = device.services;
  const getLibraryBytes = () =>
    sumBy(
      fileStore.listUris().filter((uri) => uri.includes('/documents/')),
      (uri) => fileStore.readBytes(uri).length,
    );
  const capacityBytes = getLibraryBytes();
  device.onStorageCall = (call) => {
    if (call.needsDiskSpace && getLibraryBytes() >= capacityBytes) {
      failCall(call, 'ENOSPC: no space left on device');
    }
  };
}

export function injectFullDisk({ call, device }: Interruption): void {
  fillDisk(device);
  device.onStorageCall?.(call);
}

/** No later call reaches the storage, so none of the app's error handling has an effect. */
export function injectProcessDeath({ call, device }: Interruption): void {
  const message = 'the process has ended';
  device.onStorageCall = () => {
    throw new Error(message);
  };
  failCall(call, message);
}
