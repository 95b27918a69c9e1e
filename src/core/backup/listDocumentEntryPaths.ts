import type { Document } from '../entities/Document';
import type { Folder } from '../entities/Folder';
import { toUniqueFileNames } from '../files/fileNames';

type NamedDocument = Pick<Document, 'title' | 'folderId'>;

/** Returns "Documents/<folder>/<title>.pdf" for each document, unique on any file system. */
export function listDocumentEntryPaths(
  documents: readonly NamedDocument[],
  folders: readonly Pick<Folder, 'id' | 'name'>[],
): string[] {
  const directoryNames = toUniqueFileNames(folders.map(({ name }) => name));
  const folderIndexes = documents.map(({ folderId }) =>
    folders.findIndex(({ id }) => id === folderId),
  );
  const entryPaths: string[] = [];
  for (const folderIndex of new Set(folderIndexes)) {
    const isTopLevel = folderIndex === -1;
    const directoryPath = isTopLevel ? 'Documents' : `Documents/${directoryNames[folderIndex]}`;
    // A folder can be named like a file, so the directories take their names first.
    const reservedNames = isTopLevel ? directoryNames : [];
    const indexes = [...documents.keys()].filter((index) => folderIndexes[index] === folderIndex);
    const fileNames = toUniqueFileNames([
      ...reservedNames,
      ...indexes.map((index) => `${documents[index].title}.pdf`),
    ]).slice(reservedNames.length);
    for (const [nameIndex, documentIndex] of indexes.entries()) {
      entryPaths[documentIndex] = `${directoryPath}/${fileNames[nameIndex]}`;
    }
  }
  return entryPaths;
}
