import { Mutex } from 'async-mutex';
import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { AppError } from '../core/AppError';
import type { Camera, CameraPreviewProps, CameraSession } from '../core/ports/Camera';
import type { FileStore } from '../core/ports/FileStore';
import type { ImageFile } from '../core/ports/ImageScaler';
import { saveScaledImage } from './saveScaledImage';

// Android otherwise takes its largest size, up to 200 megapixels. It falls back on the nearest one.
const PICTURE_SIZE = Platform.select({ android: '4096x3072' });

export function createExpoCamera(fileStore: FileStore): Camera {
  function Preview({ isTorchOn, onReady, onError }: CameraPreviewProps): ReactElement {
    const viewRef = useRef<CameraView>(null);
    const [captureQueue] = useState(() => new Mutex());
    return (
      <CameraView
        ref={viewRef}
        animateShutter={false}
        enableTorch={isTorchOn}
        pictureSize={PICTURE_SIZE}
        ratio="4:3"
        responsiveOrientationWhenOrientationLocked
        onCameraReady={() => {
          if (viewRef.current) {
            onReady(createSession(viewRef.current, captureQueue, fileStore));
          }
        }}
        onMountError={onError}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return {
    getPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).status,
    requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).status,
    Preview,
  };
}

/** Captures pass through `captureQueue`, because iOS rejects one that overlaps another. */
function createSession(view: CameraView, captureQueue: Mutex, fileStore: FileStore): CameraSession {
  async function takePicture(maxPixelCount: number, isShutter: boolean): Promise<ImageFile> {
    const picture = await captureQueue
      .runExclusive(
        () => view.takePictureAsync({ pictureRef: true, shutterSound: isShutter }),
        isShutter ? 1 : 0,
      )
      .catch((error: unknown) => {
        throw new AppError('captureFailed', String(error));
      });
    try {
      return await saveScaledImage(fileStore, picture, 'photo.jpg', maxPixelCount);
    } finally {
      picture.release();
    }
  }

  return {
    takePhoto: (maxPixelCount) => takePicture(maxPixelCount, true),
    takeFrame: (maxPixelCount) => takePicture(maxPixelCount, false),
  };
}
