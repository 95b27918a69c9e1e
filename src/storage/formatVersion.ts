import { AppError } from '../core/AppError';
import type { KeyValueStore } from '../core/ports/KeyValueStore';

/** Covers the records, the database and the file layout. Raise it with every migration. */
const FORMAT_VERSION = 1;

const FORMAT_VERSION_KEY = 'formatVersion';

/** Throws `newerFormatVersion`, before anything is written, for the data of a later release. */
export async function checkFormatVersion(keyValueStore: KeyValueStore): Promise<void> {
  const [storedVersion] = await keyValueStore.getValues([FORMAT_VERSION_KEY]);
  if (storedVersion === null) {
    await keyValueStore.setValues([[FORMAT_VERSION_KEY, String(FORMAT_VERSION)]]);
  } else if (Number(storedVersion) > FORMAT_VERSION) {
    const message = `formatVersion ${storedVersion} exceeds ${FORMAT_VERSION}`;
    throw new AppError('newerFormatVersion', message);
  }
}
