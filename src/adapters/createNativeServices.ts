import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { Services } from '../core/ports/Services';
import { asyncKeyValueStore } from './asyncKeyValueStore';
import { bundledAssetStore } from './bundledAssets';
import { axiosChatProvider } from './chat-provider/axiosChatProvider';
import { createExpoCamera } from './createExpoCamera';
import { createExpoFilePicker } from './createExpoFilePicker';
import { createExpoFileStore } from './createExpoFileStore';
import { createExpoImageScaler } from './createExpoImageScaler';
import { createExpoIncomingFileSource } from './createExpoIncomingFileSource';
import { createExpoPhotoPicker } from './createExpoPhotoPicker';
import { createExpoScanShortcut } from './createExpoScanShortcut';
import { createExpoSqlExecutor } from './createExpoSqlExecutor';
import { createStoreBilling } from './createStoreBilling';
import { expoFileSharer } from './expoFileSharer';
import { expoPrinter } from './expoPrinter';
import { expoSecretStore } from './expoSecretStore';
import { mlKitTextRecognizer } from './mlKitTextRecognizer';
import { NativePdfView } from './NativePdfView';
import { nativeSystemSettings } from './nativeSystemSettings';
import { visionTextRecognizer } from './visionTextRecognizer';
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

    // Photos and OCR
    camera: createExpoCamera(fileStore),
    imageScaler: createExpoImageScaler(fileStore),
    photoPicker: createExpoPhotoPicker(fileStore),
    systemSettings: nativeSystemSettings,
    textRecognizer: Platform.OS === 'ios' ? visionTextRecognizer : mlKitTextRecognizer,

    // System features
    createId: randomUUID,
    filePicker: createExpoFilePicker(fileStore),
    fileSharer: expoFileSharer,
    incomingFileSource: createExpoIncomingFileSource(fileStore),
    printer: expoPrinter,
    scanShortcut: createExpoScanShortcut(),

    // Purchase
    billing: createStoreBilling(),

    // Native views
    EngineHost: WebViewEngineHost,
    PdfView: NativePdfView,
  };
}
