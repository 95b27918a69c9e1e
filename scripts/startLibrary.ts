import type { Browser } from '@playwright/test';

import type { Document } from '../src/core/entities/Document';
import { importDocuments } from '../src/use-cases/documents/importDocuments';
import { unlockDocument } from '../src/use-cases/passwords/unlockDocument';
import type { Runtime } from '../src/use-cases/Runtime';
import { startRuntime } from '../src/use-cases/startRuntime';
import type { TestFile } from '../test/engine/EngineHarness';
import { hostEngineInChromium } from '../test/engine/hostEngineInChromium';
import { createFakeServices } from '../test/fakes/createFakeServices';

interface Library {
  runtime: Runtime;
  /** Imports, unlocks and indexes a PDF as the app does. */
  addFile: (file: TestFile) => Promise<Document>;
}

/** Starts the app's use cases on an empty Library, with the built engine in `browser`. */
export async function startLibrary(browser: Browser): Promise<Library> {
  const services = createFakeServices();
  const runtime = await startRuntime(services);
  hostEngineInChromium(browser, runtime.engine.connection);
  return {
    runtime,
    async addFile(file) {
      const pickedFiles = [services.filePicker.copyToCache(file)];
      const { documents, failures } = await importDocuments(runtime, pickedFiles);
      if (failures.length > 0) {
        throw failures[0].error;
      }
      const [{ id, encrypted }] = documents;
      if (encrypted) {
        await unlockDocument(runtime, id, file.password ?? '');
      }
      return runtime.indexer.waitUntilIndexed(id);
    },
  };
}
