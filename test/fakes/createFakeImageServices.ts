import { useEffect, useEffectEvent } from 'react';

import type { Camera, CameraPermission, CameraPreviewProps } from '../../src/core/ports/Camera';
import type { ImageFile, ImageScaler } from '../../src/core/ports/ImageScaler';
import type { SystemSettings } from '../../src/core/ports/SystemSettings';
import type { TextRecognizer } from '../../src/core/ports/TextRecognizer';
import type { TestFile } from '../engine/EngineHarness';
import { FakeFilePicker } from './FakeFilePicker';
import type { MemoryFileStore } from './MemoryFileStore';

/** Fakes of the ports around photos. Set `photoPicker.nextFiles`, or replace a method. */
export function createFakeImageServices(fileStore: MemoryFileStore) {
  const picker = new FakeFilePicker(fileStore);
  const copyImage = (file: TestFile): ImageFile => ({
    ...picker.copyToCache(file),
    width: 600,
    height: 800,
  });
  const takePhoto = async (): Promise<ImageFile> =>
    copyImage({ name: 'photo.jpg', bytes: new Uint8Array(1) });

  function Preview({ onReady }: CameraPreviewProps): null {
    const reportReady = useEffectEvent(onReady);
    useEffect(() => reportReady({ takePhoto, takeFrame: takePhoto }), []);
    return null;
  }

  const getPermission = async (): Promise<CameraPermission> => 'granted';
  const camera: Camera = { getPermission, requestPermission: getPermission, Preview };
  const imageScaler: ImageScaler = {
    scaleImage: async ({ uri, name }) => copyImage({ name, bytes: fileStore.readBytes(uri) }),
  };
  const systemSettings: SystemSettings = {
    getLocale: () => ({ languageTag: 'en-GB', regionCode: 'GB' }),
    setAppTheme: () => {},
    openAppSettings: async () => {},
  };
  const textRecognizer: TextRecognizer = {
    listLanguages: async () => ['en', 'es'],
    recognizeText: async () => [],
  };
  const photoPicker = Object.assign(picker, { pickPhotos: () => picker.pickFiles() });
  return { camera, imageScaler, photoPicker, systemSettings, textRecognizer };
}
