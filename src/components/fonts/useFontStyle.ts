import { useQuery } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import type { TextStyle } from 'react-native';

import { bundledFontIdSchema } from '../../core/entities/FontAsset';
import { useRuntime } from '../../hooks/useRuntime';
import { listFontFiles } from '../../use-cases/fonts';

/** Registers a bundled or imported font with the system, and then returns the style that uses it. */
export function useFontStyle(fontId: string): TextStyle | undefined {
  const runtime = useRuntime();
  return useQuery({
    queryKey: ['fontStyle', fontId],
    queryFn: async () => {
      const uri =
        listFontFiles(runtime, [fontId]).at(0)?.uri ??
        (await runtime.services.assetStore.getAssetUri(bundledFontIdSchema.parse(fontId)));
      const fontFamily = `font-${fontId}`;
      await loadAsync(fontFamily, uri);
      return { fontFamily };
    },
  }).data;
}
