import { AppError } from '../../core/AppError';
import { parseBackupManifest, type BackupManifest } from '../../core/backup/backupManifest';
import { readBackup } from '../../core/operations/readBackup';
import type { LocalFile } from '../../core/ports/FileStore';
import type { Runtime } from '../Runtime';

export interface Backup {
  manifest: BackupManifest;
  checksumsByEntryPath: Map<string, number>;
}

/** Reads a backup's manifest and checks that the archive holds every file that it lists. */
export async function openBackup(
  { engine }: Runtime,
  file: LocalFile,
  signal: AbortSignal | undefined,
): Promise<Backup> {
  const { result } = await engine.run(readBackup, { inputFiles: [file], options: {}, signal });
  const manifest = parseBackupManifest(result.manifestText);
  const entriesByPath = new Map(result.entries.map((entry) => [entry.entryPath, entry]));
  const checksumsByEntryPath = new Map<string, number>();
  for (const { entryPath, sizeBytes } of [...manifest.documents, ...manifest.fonts]) {
    const entry = entriesByPath.get(entryPath);
    if (entry?.sizeBytes !== sizeBytes) {
      throw new AppError('damagedBackup', `no entry "${entryPath}" has sizeBytes ${sizeBytes}`);
    }
    checksumsByEntryPath.set(entryPath, entry.crc32);
  }
  return { manifest, checksumsByEntryPath };
}
