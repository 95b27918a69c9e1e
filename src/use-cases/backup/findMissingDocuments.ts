import { countBy } from 'es-toolkit';

import type { BackupDocument } from '../../core/backup/backupManifest';
import { computeChecksums } from '../../core/operations/computeChecksums';
import { toEngineInput } from '../documents/runOnDocuments';
import type { Runtime } from '../Runtime';
import type { Backup } from './openBackup';

/**
 * Returns the documents of a backup that the Library lacks. The Library has a document when it
 * holds the same id with the same or a later save, or the same bytes under another id.
 */
export async function findMissingDocuments(
  runtime: Runtime,
  { manifest, checksumsByEntryPath }: Backup,
  signal: AbortSignal | undefined,
): Promise<BackupDocument[]> {
  const { documents } = runtime.storage;
  const isUpToDate = ({ id, updatedAt }: BackupDocument): boolean => {
    const document = documents.findDocument(id);
    return document !== undefined && Date.parse(document.updatedAt) >= Date.parse(updatedAt);
  };
  const upToDateIds = new Set(manifest.documents.filter(isUpToDate).map(({ id }) => id));
  const candidates = manifest.documents.filter(({ id }) => !upToDateIds.has(id));

  const candidateSizes = new Set(candidates.map(({ sizeBytes }) => sizeBytes));
  const inputFiles = documents
    .listDocuments()
    .filter(({ id, sizeBytes }) => !upToDateIds.has(id) && candidateSizes.has(sizeBytes))
    .map((document) => toEngineInput(runtime, document));
  const request = { inputFiles, options: {}, signal };
  const { checksums } = (await runtime.engine.run(computeChecksums, request)).result;
  const contentKeys = inputFiles.map(({ sizeBytes }, index) => `${sizeBytes}:${checksums[index]}`);

  // Each Library document stands for one in the backup, which may hold identical copies.
  const copyCountsByContentKey = countBy(contentKeys, (contentKey) => contentKey);
  const missingDocuments: BackupDocument[] = [];
  for (const candidate of candidates) {
    const contentKey = `${candidate.sizeBytes}:${checksumsByEntryPath.get(candidate.entryPath)}`;
    if (copyCountsByContentKey[contentKey] > 0) {
      copyCountsByContentKey[contentKey] -= 1;
    } else {
      missingDocuments.push(candidate);
    }
  }
  return missingDocuments;
}
