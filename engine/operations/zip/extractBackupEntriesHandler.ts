import { sumBy } from 'es-toolkit';

import { extractBackupEntries } from '../../../src/core/operations/extractBackupEntries';
import { implementOperation } from '../../runtime/implementOperation';
import { BackupArchive } from './BackupArchive';
import { createByteProgress, openOutputStream } from './openOutputStream';

export const extractBackupEntriesHandler = implementOperation(
  extractBackupEntries,
  async ({ entryPaths }, context) => {
    const archive = await BackupArchive.open(context.getInputFile());
    const entries = entryPaths.map((entryPath) => archive.getEntry(entryPath));
    const totalBytes = sumBy(entries, (entry) => entry.compressedSize);
    const addProgress = createByteProgress(context, totalBytes);
    for (const entry of entries) {
      await archive.copyEntry(entry, await openOutputStream(context, entry.filename, addProgress));
    }
    return {};
  },
);
