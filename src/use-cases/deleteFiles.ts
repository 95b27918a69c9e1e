import { noop } from 'es-toolkit';

import type { LocalFile } from '../core/ports/FileStore';
import type { Runtime } from './Runtime';

/** Deletes files in the cache directory. Never rejects: the next launch deletes what is left. */
export async function deleteFiles(
  { services }: Pick<Runtime, 'services'>,
  files: readonly Pick<LocalFile, 'uri'>[],
): Promise<void> {
  for (const { uri } of files) {
    await services.fileStore.deleteEntry(uri).catch(noop);
  }
}
