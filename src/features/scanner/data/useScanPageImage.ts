import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ScanPage } from '../../../core/entities/ScanDraft';
import { rectifyImage } from '../../../core/operations/rectifyImage';
import { useRuntime } from '../../../hooks/useRuntime';
import { getRectifyOptions } from '../../../use-cases/scanning/getRectifyOptions';

/** Returns a `data:` URI of the page as it will be saved. */
export function useScanPageImage(page: ScanPage, maxPixelCount: number): UseQueryResult<string> {
  const { engine, storage } = useRuntime();
  const options = { ...getRectifyOptions(page), maxPixelCount };
  return useQuery({
    queryKey: ['scanPage', page.id, options],
    queryFn: async ({ signal }) => {
      const inputFiles = [storage.scanDraft.getPhoto(page)];
      const response = await engine.run(rectifyImage, {
        inputFiles,
        options,
        signal,
        thread: 'render',
      });
      return response.outputFiles[0].uri;
    },
    placeholderData: keepPreviousData,
  });
}
