import { format } from 'date-fns/format';

import { throwIfCancelled } from '../../core/AppError';
import { rejectOnAbort } from '../../core/async/rejectOnAbort';
import {
  BACKUP_FORMAT_VERSION,
  backupDocumentSchema,
  backupFontSchema,
  MANIFEST_ENTRY_PATH,
  type BackupDocument,
  type BackupManifest,
} from '../../core/backup/backupManifest';
import { listDocumentEntryPaths } from '../../core/backup/listDocumentEntryPaths';
import type { Document } from '../../core/entities/Document';
import type { FontAsset } from '../../core/entities/FontAsset';
import { toUniqueFileNames } from '../../core/files/fileNames';
import { getMimeType } from '../../core/files/getMimeType';
import { createZip } from '../../core/operations/createZip';
import type { LocalFile } from '../../core/ports/FileStore';
import type { Storage } from '../../storage/Storage';
import type { JobControls } from '../JobControls';
import type { Runtime } from '../Runtime';

export interface BackupFile extends LocalFile {
  /** The archive holds every save up to this time. */
  createdAt: string;
}

/** Writes the Library to one ZIP in the exports directory, which the next launch clears. */
export function createBackup(runtime: Runtime, controls: JobControls = {}): Promise<BackupFile> {
  // The job queue keeps a save from deleting a revision that the archive still has to read.
  const completion = runtime.jobQueue.runExclusive(() =>
    runtime.storage.files.withTempDirectory((directoryUri) =>
      writeArchive(runtime, directoryUri, controls),
    ),
  );
  return rejectOnAbort(completion, controls.signal);
}

export function shareBackup({ services }: Runtime, file: LocalFile): Promise<void> {
  return services.fileSharer.shareFile(file.uri, getMimeType(file.name));
}

/** Records the backup's date. Only the user knows whether the file reached a safe location. */
export function confirmBackupSaved({ storage }: Runtime, file: BackupFile): Promise<void> {
  const lastBackupAt = file.createdAt;
  return storage.settings.updateValue((settings) => ({ ...settings, lastBackupAt }));
}

async function writeArchive(
  { engine, services: { fileStore }, storage }: Runtime,
  outputDirectoryUri: string,
  controls: JobControls,
): Promise<BackupFile> {
  throwIfCancelled(controls.signal);
  // An earlier archive is as large as the Library.
  await fileStore.deleteEntry(storage.files.exportsDirectoryUri);

  const documents = storage.documents.listDocuments();
  const fonts = storage.fonts.listRecords();
  const manifest = await createManifest(storage, documents, fonts);
  const manifestUri = outputDirectoryUri + MANIFEST_ENTRY_PATH;
  await fileStore.writeText(manifestUri, JSON.stringify(manifest));
  const manifestBytes = (await fileStore.getFileSize(manifestUri)) ?? 0;

  const entries = [...manifest.documents, ...manifest.fonts];
  const inputFiles = [
    { uri: manifestUri, name: MANIFEST_ENTRY_PATH, sizeBytes: manifestBytes },
    ...[...documents, ...fonts].map(({ filePath, sizeBytes }, index) => ({
      uri: fileStore.documentDirectoryUri + filePath,
      name: entries[index].entryPath,
      sizeBytes,
    })),
  ];
  const options = { entryPaths: inputFiles.map(({ name }) => name) };
  const request = { ...controls, inputFiles, options, outputDirectoryUri };
  const [archive] = (await engine.run(createZip, request)).outputFiles;

  const name = `Ownleaf ${format(manifest.createdAt, 'yyyy-MM-dd HH.mm')}.zip`;
  const uri = storage.files.createExportUri(name);
  await fileStore.moveFile(archive.uri, uri);
  return { uri, name, sizeBytes: archive.sizeBytes, createdAt: manifest.createdAt };
}

async function createManifest(
  storage: Storage,
  documents: readonly Document[],
  fonts: readonly FontAsset[],
): Promise<BackupManifest> {
  const createdAt = new Date().toISOString();
  const folders = [...storage.folders.listRecords()];
  const entryPaths = listDocumentEntryPaths(documents, folders);
  const backupDocuments: BackupDocument[] = [];
  // A chat quotes its document, so that of a protected one must not be written in the clear.
  const idsWithChat = new Set(await storage.chats.listDocumentIdsWithStoredThread());
  for (const [index, document] of documents.entries()) {
    const hasChat = !document.encrypted && idsWithChat.has(document.id);
    const chat = hasChat ? await storage.chats.findThread(document.id) : null;
    const entryPath = entryPaths[index];
    backupDocuments.push(backupDocumentSchema.parse({ ...document, entryPath, chat }));
  }
  const fontFileNames = toUniqueFileNames(fonts.map((font) => `${font.family}.${font.format}`));
  return {
    formatVersion: BACKUP_FORMAT_VERSION,
    createdAt,
    documents: backupDocuments,
    folders,
    fonts: fonts.map((font, index) =>
      backupFontSchema.parse({ ...font, entryPath: `Fonts/${fontFileNames[index]}` }),
    ),
    profile: storage.profile.getValue(),
    signatures: [...storage.signatures.listRecords()],
  };
}
