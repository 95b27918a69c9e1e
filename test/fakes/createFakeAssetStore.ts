import { readFileSync } from 'node:fs';

import type { AssetName, AssetStore } from '../../src/core/ports/AssetStore';
import type { MemoryFileStore } from './MemoryFileStore';

const MODULE_PATH_BY_ASSET_NAME: Record<AssetName, string> = {
  cjkFallbackFont: '../../assets/fonts/DroidSansFallback.ttf',
  sansFont: '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
  serifFont: '@expo-google-fonts/noto-serif/400Regular/NotoSerif_400Regular.ttf',
  monospaceFont: '@expo-google-fonts/noto-sans-mono/400Regular/NotoSansMono_400Regular.ttf',
  handwritingFont: '@expo-google-fonts/caveat/400Regular/Caveat_400Regular.ttf',
  carlitoRegularFont: '@expo-google-fonts/carlito/400Regular/Carlito_400Regular.ttf',
  carlitoBoldFont: '@expo-google-fonts/carlito/700Bold/Carlito_700Bold.ttf',
  carlitoItalicFont: '@expo-google-fonts/carlito/400Regular_Italic/Carlito_400Regular_Italic.ttf',
  carlitoBoldItalicFont: '@expo-google-fonts/carlito/700Bold_Italic/Carlito_700Bold_Italic.ttf',
  tinosRegularFont: '@expo-google-fonts/tinos/400Regular/Tinos_400Regular.ttf',
  tinosBoldFont: '@expo-google-fonts/tinos/700Bold/Tinos_700Bold.ttf',
  tinosItalicFont: '@expo-google-fonts/tinos/400Regular_Italic/Tinos_400Regular_Italic.ttf',
  tinosBoldItalicFont: '@expo-google-fonts/tinos/700Bold_Italic/Tinos_700Bold_Italic.ttf',
};

/** Serves the real bundled files from `fileStore`. */
export function createFakeAssetStore(fileStore: MemoryFileStore): AssetStore {
  return {
    async getAssetUri(assetName) {
      const uri = `file:///bundle/${assetName}`;
      if (!fileStore.listUris().includes(uri)) {
        const assetPath = require.resolve(MODULE_PATH_BY_ASSET_NAME[assetName]);
        fileStore.writeBytes(uri, readFileSync(assetPath));
      }
      return uri;
    },
  };
}
