import { useEffect, useState } from 'react';

import type { CameraSession } from '../../../core/ports/Camera';
import { useRuntime } from '../../../hooks/useRuntime';
import {
  watchDocumentEdges,
  type LiveDetection,
} from '../../../use-cases/scanning/watchDocumentEdges';

/** Returns what `camera` saw last. Pass null to stop taking frames. */
export function useLiveDetection(camera: CameraSession | null): LiveDetection | null {
  const runtime = useRuntime();
  const [detection, setDetection] = useState<LiveDetection | null>(null);
  useEffect(() => {
    if (!camera) {
      return;
    }
    const controller = new AbortController();
    void watchDocumentEdges(runtime, camera, controller.signal, setDetection);
    return () => {
      controller.abort();
      setDetection(null);
    };
  }, [runtime, camera]);
  return detection;
}
