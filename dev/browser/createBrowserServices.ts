import { wrap } from 'comlink';

import { asyncKeyValueStore } from '../../src/adapters/asyncKeyValueStore';
import { axiosChatProvider } from '../../src/adapters/chat-provider/axiosChatProvider';
import type { Services } from '../../src/core/ports/Services';
import type { SqlExecutors } from '../../src/core/ports/SqlExecutor';
import { FakeBilling } from '../../test/fakes/FakeBilling';
import { absentScanShortcut } from './stand-ins/absentScanShortcut';
import { browserSystemSettings } from './stand-ins/browserSystemSettings';
import { cacheSecretStore } from './stand-ins/cacheSecretStore';
import { createBrowserAssetStore } from './stand-ins/createBrowserAssetStore';
import { createBrowserCamera } from './stand-ins/createBrowserCamera';
import { createBrowserFilePicker } from './stand-ins/createBrowserFilePicker';
import { createBrowserFileStore } from './stand-ins/createBrowserFileStore';
import { createBrowserImageScaler } from './stand-ins/createBrowserImageScaler';
import { createBrowserPhotoPicker } from './stand-ins/createBrowserPhotoPicker';
import { createBrowserPrinter } from './stand-ins/createBrowserPrinter';
import { createDroppedFileSource } from './stand-ins/createDroppedFileSource';
import { downloadFileSharer } from './stand-ins/downloadFileSharer';
import { FrameEngineHost } from './stand-ins/FrameEngineHost';
import { PdfjsView } from './stand-ins/PdfjsView';
import { tesseractTextRecognizer } from './stand-ins/tesseractTextRecognizer';

/** Stand-ins that do the job of each native adapter in a browser. */
export async function createBrowserServices(): Promise<Services> {
  const sqlWorker = wrap<SqlExecutors>(new Worker('/sqliteWorker.js', { type: 'module' }));
  const fileStore = await createBrowserFileStore();
  return {
    // Storage
    assetStore: createBrowserAssetStore(fileStore),
    fileStore,
    keyValueStore: asyncKeyValueStore,
    sqlExecutors: {
      persistent: (sql, parameters) => sqlWorker.persistent(sql, parameters),
      inMemory: (sql, parameters) => sqlWorker.inMemory(sql, parameters),
    },

    // AI
    chatProvider: axiosChatProvider,
    secretStore: cacheSecretStore,
    // Photos and OCR
    camera: createBrowserCamera(fileStore),
    imageScaler: createBrowserImageScaler(fileStore),
    photoPicker: createBrowserPhotoPicker(fileStore),
    systemSettings: browserSystemSettings,
    textRecognizer: tesseractTextRecognizer,

    // System features
    createId: () => crypto.randomUUID(),
    filePicker: createBrowserFilePicker(fileStore),
    fileSharer: downloadFileSharer,
    incomingFileSource: createDroppedFileSource(fileStore),
    printer: createBrowserPrinter(fileStore),
    scanShortcut: absentScanShortcut,

    // Purchase
    billing: new FakeBilling(asyncKeyValueStore, () => navigator.onLine),

    // Native views
    EngineHost: FrameEngineHost,
    PdfView: PdfjsView,
  };
}
