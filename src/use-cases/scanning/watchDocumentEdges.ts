import { delay, noop } from 'es-toolkit';

import type { Size } from '../../core/geometry/shapes';
import type { CameraSession } from '../../core/ports/Camera';
import type { Corners } from '../../core/scan/corners';
import type { Runtime } from '../Runtime';
import { detectCorners } from './detectCorners';

const FRAME_INTERVAL_MS = 900;
const FRAME_PIXEL_COUNT = 480 * 640;

export interface LiveDetection {
  corners: Corners | null;
  frameSize: Size;
}

/**
 * Looks for a document in one silent still after another, until `signal` aborts. `onDetection`
 * receives null for a frame that failed.
 */
export async function watchDocumentEdges(
  runtime: Runtime,
  camera: CameraSession,
  signal: AbortSignal,
  onDetection: (detection: LiveDetection | null) => void,
): Promise<void> {
  while (!signal.aborted) {
    const interval = delay(FRAME_INTERVAL_MS, { signal }).catch(noop);
    const detection = await detectInFrame(runtime, camera).catch(() => null);
    if (!signal.aborted) {
      onDetection(detection);
    }
    await interval;
  }
}

async function detectInFrame(runtime: Runtime, camera: CameraSession): Promise<LiveDetection> {
  const frame = await camera.takeFrame(FRAME_PIXEL_COUNT);
  try {
    return { corners: await detectCorners(runtime, frame), frameSize: frame };
  } finally {
    await runtime.services.fileStore.deleteEntry(frame.uri);
  }
}
