import { MANIFEST_ENTRY_PATH } from '../../../src/core/backup/backupManifest';
import { readBackup } from '../../../src/core/operations/readBackup';
import { createFileError } from '../../runtime/createFileError';
import { implementOperation } from '../../runtime/implementOperation';
import { BackupArchive } from './BackupArchive';

const MAX_MANIFEST_BYTES = 100_000_000;

export const readBackupHandler = implementOperation(readBackup, async (_options, context) => {
  const file = context.getInputFile();
  const archive = await BackupArchive.open(file);
  const manifestEntry = archive.getEntry(MANIFEST_ENTRY_PATH);
  if (manifestEntry.compressedSize > MAX_MANIFEST_BYTES) {
    throw createFileError(
      'damagedBackup',
      file,
      `the manifest exceeds ${MAX_MANIFEST_BYTES} bytes`,
    );
  }

  const decoder = new TextDecoder();
  let manifestText = '';
  const textStream = new WritableStream<Uint8Array>({
    write(bytes) {
      manifestText += decoder.decode(bytes, { stream: true });
    },
  });
  await archive.copyEntry(manifestEntry, textStream);
  const entries = archive.entries.map(({ filename, compressedSize, crc32 = 0 }) => ({
    entryPath: filename,
    sizeBytes: compressedSize,
    crc32,
  }));
  return { manifestText, entries };
});
