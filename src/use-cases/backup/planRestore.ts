import { pickBy, sortBy } from 'es-toolkit';

import type { BackupDocument, BackupFont, BackupManifest } from '../../core/backup/backupManifest';
import { toUniqueTitle } from '../../core/entities/Document';
import { getNextSortIndex, type Folder } from '../../core/entities/Folder';
import { isSameFont } from '../../core/entities/FontAsset';
import type { Profile } from '../../core/entities/Profile';
import type { Signature } from '../../core/entities/Signature';
import type { Runtime } from '../Runtime';

/** The records that a restore adds, with the ids and titles that they get in this Library. */
export interface RestorePlan {
  documents: BackupDocument[];
  folders: Folder[];
  fonts: BackupFont[];
  profileFields: Profile['fields'];
  signatures: Signature[];
}

export function planRestore(
  { services, storage }: Runtime,
  manifest: BackupManifest,
  missingDocuments: BackupDocument[],
): RestorePlan {
  const { newFolders, folderIdsByBackupId } = mergeFolders(
    storage.folders.listRecords(),
    manifest.folders,
  );
  const usedTitles = new Set(storage.documents.listDocuments().map(({ title }) => title));
  const documents = missingDocuments.map((document) => {
    const folderId = folderIdsByBackupId.get(document.folderId) ?? null;
    // A later save of a document that the Library holds is added beside it.
    return storage.documents.findDocument(document.id)
      ? {
          ...document,
          folderId,
          id: services.createId(),
          title: toUniqueTitle(document.title, usedTitles),
        }
      : { ...document, folderId };
  });

  const hasFont = (backupFont: BackupFont): boolean =>
    storage.fonts
      .listRecords()
      .some((font) => font.id === backupFont.id || isSameFont(font, backupFont));
  const filledFields = pickBy(storage.profile.getValue().fields, (value) => value !== '');
  return {
    documents,
    folders: newFolders,
    fonts: manifest.fonts.filter((font) => !hasFont(font)),
    profileFields: Object.fromEntries(
      Object.entries(manifest.profile.fields).filter(([key]) => !Object.hasOwn(filledFields, key)),
    ),
    signatures: manifest.signatures.filter(({ id }) => !storage.signatures.findRecord(id)),
  };
}

/** A folder with the id or the name of an existing one is that one. New folders come last. */
function mergeFolders(
  existingFolders: readonly Folder[],
  backupFolders: Folder[],
): { newFolders: Folder[]; folderIdsByBackupId: Map<string | null, string> } {
  const firstSortIndex = getNextSortIndex(existingFolders);
  const newFolders: Folder[] = [];
  const folderIdsByBackupId = new Map<string | null, string>();
  for (const folder of sortBy(backupFolders, ['sortIndex'])) {
    const existingFolder =
      existingFolders.find(({ id }) => id === folder.id) ??
      existingFolders.find(({ name }) => name.toLowerCase() === folder.name.toLowerCase());
    folderIdsByBackupId.set(folder.id, (existingFolder ?? folder).id);
    if (!existingFolder) {
      newFolders.push({ ...folder, sortIndex: firstSortIndex + newFolders.length });
    }
  }
  return { newFolders, folderIdsByBackupId };
}
