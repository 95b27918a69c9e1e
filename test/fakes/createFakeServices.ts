import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { Services } from '../../src/core/ports/Services';
import type { TestFile } from '../engine/EngineHarness';
import { createFakeAssetStore } from './createFakeAssetStore';
import { createFakeImageServices } from './createFakeImageServices';
import { createFakeLaunchServices } from './createFakeLaunchServices';
import { createNodeSqlExecutor } from './createNodeSqlExecutor';
import { FakeBilling } from './FakeBilling';
import { FakeChatProvider } from './FakeChatProvider';
import { FakeFilePicker } from './FakeFilePicker';
import { FakePrinter } from './FakePrinter';
import { MemoryFileStore } from './MemoryFileStore';
import { MemoryKeyValueStore } from './MemoryKeyValueStore';
import { MemorySecretStore } from './MemorySecretStore';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** The services of a fresh install. Start a second runtime on them to simulate a relaunch. */
export function createFakeServices() {
  const fileStore = new MemoryFileStore();
  const sharedFiles: TestFile[] = [];
  const fileSharer = {
    sharedFiles,
    async shareFile(uri: string) {
      const name = decodeURIComponent(path.basename(uri));
      sharedFiles.push({ name, bytes: fileStore.readBytes(uri) });
    },
  };
  return {
    // Storage
    assetStore: createFakeAssetStore(fileStore),
    fileStore,
    keyValueStore: new MemoryKeyValueStore(),
    sqlExecutors: { persistent: createNodeSqlExecutor(), inMemory: createNodeSqlExecutor() },

    // AI
    chatProvider: new FakeChatProvider(),
    secretStore: new MemorySecretStore(),

    // Photos and OCR
    ...createFakeImageServices(fileStore),

    // System features
    createId: (): string => randomUUID(),
    filePicker: new FakeFilePicker(fileStore),
    fileSharer,
    printer: new FakePrinter(fileStore),
    ...createFakeLaunchServices(),

    // Purchase
    billing: new FakeBilling(new MemoryKeyValueStore()),

    // Native views
    EngineHost: () => null,
    PdfView: () => null,
  } satisfies Services;
}
