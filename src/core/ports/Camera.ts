import type { ComponentType } from 'react';

import type { ImageFile } from './ImageScaler';

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

/**
 * A running camera. Pictures are JPEGs in the cache directory, which the caller moves or deletes.
 * They follow how the phone is held, so they can be landscape while the preview is portrait.
 */
export interface CameraSession {
  /** Goes ahead of any frame that is waiting. */
  takePhoto(maxPixelCount: number): Promise<ImageFile>;
  /** A silent still, because the camera library gives no access to video frames. */
  takeFrame(maxPixelCount: number): Promise<ImageFile>;
}

export interface CameraPreviewProps {
  isTorchOn: boolean;
  /** `session` is valid until the preview unmounts. */
  onReady: (session: CameraSession) => void;
  onError: () => void;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent. The camera runs while this is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}
