import { Mutex } from 'async-mutex';

import type { Services } from '../core/ports/Services';
import { EngineClient } from '../engine-client/EngineClient';
import { openStorage } from '../storage/Storage';
import { deleteOrphanedKeys } from './ai/providers';
import { deleteUnusedFontFiles } from './fonts';
import { DocumentIndexer } from './indexing/DocumentIndexer';
import { OcrQueue } from './ocr/OcrQueue';
import { PasswordVault } from './passwords/PasswordVault';
import type { Runtime } from './Runtime';
import { rollBackInterruptedJobs } from './tools/rollBackJobs';

/** Opens the storage and repairs what the last launch left unfinished. */
export async function startRuntime(services: Services): Promise<Runtime> {
  const storage = await openStorage(services);
  const documentRuntime = {
    engine: new EngineClient(services),
    passwords: new PasswordVault(),
    services,
    storage,
  };

  // Each step is repeated at the next launch, so a failure (a full disk) must not block this one.
  await Promise.allSettled([
    storage.files.deleteTempFiles(),
    storage.scanDraft.deleteUnusedPhotos(),
    deleteUnusedFontFiles(documentRuntime),
    storage.recovery.finishErasures(),
    rollBackInterruptedJobs(storage),
  ]);

  const jobQueue = new Mutex();
  return {
    ...documentRuntime,
    contextLengthsByModel: new Map(),
    indexer: new DocumentIndexer(documentRuntime, await storage.pageTexts.listIndexedRevisionIds()),
    jobQueue,
    ocrQueue: new OcrQueue(documentRuntime, jobQueue),
  };
}

/** Starts the work that the first screen does not wait for. */
export async function startBackgroundWork(runtime: Runtime, recoveredTitle: string): Promise<void> {
  runtime.indexer.start();
  runtime.ocrQueue.start();
  await Promise.allSettled([
    // A failed task runs again at the next launch.
    deleteOrphanedKeys(runtime),
    runtime.storage.recovery.reconcileFiles(recoveredTitle),
  ]);
}
