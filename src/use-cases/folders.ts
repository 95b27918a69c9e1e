import {
  folderSchema,
  getNextSortIndex,
  MAX_FOLDER_NAME_LENGTH,
  type Folder,
} from '../core/entities/Folder';
import { toSingleLine } from '../core/text/toSingleLine';
import type { Storage } from '../storage/Storage';

export async function createFolder(storage: Storage, id: string, name: string): Promise<Folder> {
  const createdAt = new Date().toISOString();
  const sortIndex = getNextSortIndex(storage.folders.listRecords());
  return saveFolder(storage, { id, name, createdAt, sortIndex });
}

export async function saveFolder(storage: Storage, fields: Folder): Promise<Folder> {
  const name = toSingleLine(fields.name, MAX_FOLDER_NAME_LENGTH);
  const folder = folderSchema.parse({ ...fields, name });
  await storage.folders.putRecord(folder);
  return folder;
}

export function moveDocuments(
  storage: Storage,
  documentIds: string[],
  folderId: string | null,
): Promise<void> {
  return storage.documents.updateDocuments(documentIds, { folderId });
}

/** The folder's documents stay in the Library. */
export async function deleteFolder(storage: Storage, folderId: string): Promise<void> {
  const documentIds = storage.documents
    .listDocuments()
    .filter((document) => document.folderId === folderId)
    .map((document) => document.id);
  await moveDocuments(storage, documentIds, null);
  await storage.folders.deleteRecord(folderId);
}
