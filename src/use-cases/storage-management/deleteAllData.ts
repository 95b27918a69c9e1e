import { union } from 'es-toolkit';

import { settingsSchema } from '../../core/entities/Settings';
import { deleteOrphanedKeys } from '../ai/providers';
import { deleteDocuments } from '../documents/deleteDocuments';
import { deleteFont } from '../fonts';
import type { Runtime } from '../Runtime';
import { clearCaches } from './freeStorage';

/** Returns the app to a fresh install, except for the Entitlement. It can be repeated. */
export function deleteAllData(runtime: Runtime): Promise<void> {
  const { storage } = runtime;
  return runtime.jobQueue.runExclusive(async () => {
    const documentIds = storage.documents.listDocuments().map(({ id }) => id);
    // Recovery would list a directory that has no record at the next launch.
    await deleteDocuments(
      runtime,
      union(documentIds, await storage.files.listDocumentDirectories()),
    );
    await storage.scanDraft.deletePages(
      storage.scanDraft.draft.getValue().pages.map(({ id }) => id),
    );

    for (const font of storage.fonts.listRecords()) {
      await deleteFont(runtime, font);
    }
    for (const store of [storage.aiProviders, storage.folders, storage.signatures]) {
      for (const { id } of store.listRecords()) {
        await store.deleteRecord(id);
      }
    }
    await deleteOrphanedKeys(runtime);
    await storage.profile.updateValue(() => ({ fields: {} }));
    await storage.settings.updateValue(() => settingsSchema.parse({}));

    await clearCaches(runtime);
    await storage.toolJobs.deleteFinishedJobs();
    await storage.databases.releaseFreePages();
  });
}
