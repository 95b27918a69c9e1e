import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CameraPermission } from '../../../core/ports/Camera';
import { useRuntime } from '../../../hooks/useRuntime';

/** Asks for the camera the first time, and checks again whenever `isActive` turns true. */
export function useCameraPermission(isActive: boolean): UseQueryResult<CameraPermission> {
  const { camera } = useRuntime().services;
  return useQuery({
    queryKey: ['cameraPermission'],
    queryFn: async () => {
      const permission = await camera.getPermission();
      return permission === 'undetermined' ? camera.requestPermission() : permission;
    },
    enabled: isActive,
    staleTime: 0,
  });
}
