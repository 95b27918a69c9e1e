import { randomUUID } from 'expo-crypto';

import type { Services } from '../core/ports/Services';
import { asyncKeyValueStore } from './asyncKeyValueStore';
import { bundledAssetStore } from './bundledAssets';
import { axiosChatProvider } from './chat-provider/axiosChatProvider';
import { createExpoFilePicker } from './createExpoFilePicker';
import { createExpoFileStore } from './createExpoFileStore';
import { createExpoSqlExecutor } from './createExpoSqlExecutor';
import { createStoreBilling } from './createStoreBilling';
import { expoFileSharer } from './expoFileSharer';
import { expoPrinter } from './expoPrinter';
import { expoSecretStore } from './expoSecretStore';
import { NativePdfView } from './NativePdfView';
import { WebViewEngineHost } from './WebViewEngineHost';

export function createNativeServices(): Services {
  const fileStore = createExpoFileStore();
  return {
    // Storage
    assetStore: bundledAssetStore,
    fileStore,
    keyValueStore: asyncKeyValueStore,
    sqlExecutors: {
      persistent: createExpoSqlExecutor('library.db'),
      inMemory: createExpoSqlExecutor(':memory:'),
    },

    // AI
    chatProvider: axiosChatProvider,
    secretStore: expoSecretStore,

    // System features
    createId: randomUUID,
    filePicker: createExpoFilePicker(fileStore),
    fileSharer: expoFileSharer,
    printer: expoPrinter,

    // Purchase
    billing: createStoreBilling(),

    // Native views
    EngineHost: WebViewEngineHost,
    PdfView: NativePdfView,
  };
}
