import { sum, sumBy, uniqBy } from 'es-toolkit';

import type { Document } from '../../core/entities/Document';
import type { FileStore } from '../../core/ports/FileStore';
import type { Runtime } from '../Runtime';

/** In bytes. */
export interface StorageUsage {
  documents: number;
  earlierRevisions: number;
  /** The database, fonts and drafts. */
  otherData: number;
  caches: number;
}

export async function measureStorage({ services, storage }: Runtime): Promise<StorageUsage> {
  const { files } = storage;
  const documents = storage.documents.listDocuments();
  const [draftBytes, thumbnailBytes, exportBytes] = await Promise.all(
    [files.draftsDirectoryUri, files.thumbnailsDirectoryUri, files.exportsDirectoryUri].map((uri) =>
      measureDirectory(services.fileStore, uri),
    ),
  );
  const fontBytes = sumBy(storage.fonts.listRecords(), (font) => font.sizeBytes);
  return {
    documents: sumBy(documents, (document) => document.sizeBytes),
    earlierRevisions: sumBy(documents, measureEarlierRevisions),
    otherData: (await storage.databases.getSizeBytes()) + fontBytes + draftBytes,
    caches: thumbnailBytes + exportBytes,
  };
}

function measureEarlierRevisions({ originalRevision, previousRevision }: Document): number {
  const revisions = [originalRevision, previousRevision].filter((revision) => revision !== null);
  // After one save, the original is also the previous revision.
  const distinctRevisions = uniqBy(revisions, (revision) => revision.revisionId);
  return sumBy(distinctRevisions, (revision) => revision.sizeBytes);
}

async function measureDirectory(fileStore: FileStore, directoryUri: string): Promise<number> {
  const entrySizes = (await fileStore.listDirectory(directoryUri)).map(async (name) => {
    const uri = directoryUri + encodeURIComponent(name);
    return (await fileStore.getFileSize(uri)) ?? measureDirectory(fileStore, `${uri}/`);
  });
  return sum(await Promise.all(entrySizes));
}
