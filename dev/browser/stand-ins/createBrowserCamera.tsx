import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

import { fitSize } from '../../../src/core/geometry/shapes';
import type { Camera, CameraPermission, CameraPreviewProps } from '../../../src/core/ports/Camera';
import type { ImageFile } from '../../../src/core/ports/ImageScaler';
import type { BrowserFileStore } from './createBrowserFileStore';
import { saveBitmap } from './createBrowserImageScaler';

const CONSTRAINTS = { video: { facingMode: 'environment', height: { ideal: 3000 } } };

/** The computer's webcam. It has no torch. */
export function createBrowserCamera(fileStore: BrowserFileStore): Camera {
  /** Crops the picture to what the preview shows, as iOS does. */
  async function takePicture(video: HTMLVideoElement, maxPixelCount: number): Promise<ImageFile> {
    const { videoWidth, videoHeight } = video;
    const { width, height } = fitSize(video.getBoundingClientRect(), {
      width: videoWidth,
      height: videoHeight,
    });
    const [left, top] = [(videoWidth - width) / 2, (videoHeight - height) / 2];
    const bitmap = await createImageBitmap(video, left, top, width, height);
    return saveBitmap(fileStore, bitmap, 'photo.jpg', maxPixelCount);
  }

  function Preview({ onReady, onError }: CameraPreviewProps): ReactElement {
    const videoRef = useRef<HTMLVideoElement>(null);
    const reportError = useEffectEvent(onError);

    useEffect(() => {
      const video = videoRef.current;
      const pendingStream = navigator.mediaDevices.getUserMedia(CONSTRAINTS);
      pendingStream.then(
        (stream) => video && Object.assign(video, { srcObject: stream }),
        () => reportError(),
      );
      return () => void pendingStream.then(stopStream, noop);
    }, []);

    return (
      <video
        ref={videoRef}
        autoPlay
        muted
        onPlaying={({ currentTarget: video }) => {
          const takePhoto = (maxPixelCount: number): Promise<ImageFile> =>
            takePicture(video, maxPixelCount);
          onReady({ takePhoto, takeFrame: takePhoto });
        }}
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
      />
    );
  }

  return { getPermission, requestPermission, Preview };
}

async function getPermission(): Promise<CameraPermission> {
  const { state } = await navigator.permissions.query({ name: 'camera' });
  return state === 'prompt' ? 'undetermined' : state;
}

async function requestPermission(): Promise<CameraPermission> {
  await navigator.mediaDevices.getUserMedia(CONSTRAINTS).then(stopStream, noop);
  // Without a webcam the browser asks nothing, and the preview then reports the error.
  return (await getPermission()) === 'denied' ? 'denied' : 'granted';
}

function stopStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) {
    track.stop();
  }
}
