import type { Browser } from '@playwright/test';

import type { Document } from '../src/core/entities/Document';
import { importDocuments } from '../src/use-cases/documents/importDocuments';
import { unlockDocument } from '../src/use-cases/passwords/unlockDocument';
import type { Runtime } from '../src/use-cases/Runtime';
import { startRuntime } from '../src/use-cases/startRuntime';
import type { TestFile } from '../test/engine/EngineHarness';
import { hostEngineInChromium } from '../test/engine/hostEngineInChromium';
import { createFakeServices } from '../test/fakes/createFakeServices';

/** Imports, unlocks and indexes one PDF as the app does, and calls `callback` with the result. */
export async function withLibrary<Result>(
  browser: Browser,
  file: TestFile,
  callback: (runtime: Runtime, document: Document) => Promise<Result>,
): Promise<Result> {
  const services = createFakeServices();
  const runtime = await startRuntime(services);
  const stopHost = hostEngineInChromium(browser, runtime.engine.connection);
  try {
    const pickedFiles = [services.filePicker.copyToCache(file)];
    const { documents, failures } = await importDocuments(runtime, pickedFiles);
    if (failures.length > 0) {
      throw failures[0].error;
    }
    const [{ id, encrypted }] = documents;
    if (encrypted) {
      await unlockDocument(runtime, id, file.password ?? '');
    }
    return await callback(runtime, await runtime.indexer.waitUntilIndexed(id));
  } finally {
    await stopHost();
  }
}
