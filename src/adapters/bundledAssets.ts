import carlitoRegularFont from '@expo-google-fonts/carlito/400Regular/Carlito_400Regular.ttf';
import carlitoItalicFont from '@expo-google-fonts/carlito/400Regular_Italic/Carlito_400Regular_Italic.ttf';
import carlitoBoldFont from '@expo-google-fonts/carlito/700Bold/Carlito_700Bold.ttf';
import carlitoBoldItalicFont from '@expo-google-fonts/carlito/700Bold_Italic/Carlito_700Bold_Italic.ttf';
import handwritingFont from '@expo-google-fonts/caveat/400Regular/Caveat_400Regular.ttf';
import monospaceFont from '@expo-google-fonts/noto-sans-mono/400Regular/NotoSansMono_400Regular.ttf';
import sansFont from '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf';
import serifFont from '@expo-google-fonts/noto-serif/400Regular/NotoSerif_400Regular.ttf';
import tinosRegularFont from '@expo-google-fonts/tinos/400Regular/Tinos_400Regular.ttf';
import tinosItalicFont from '@expo-google-fonts/tinos/400Regular_Italic/Tinos_400Regular_Italic.ttf';
import tinosBoldFont from '@expo-google-fonts/tinos/700Bold/Tinos_700Bold.ttf';
import tinosBoldItalicFont from '@expo-google-fonts/tinos/700Bold_Italic/Tinos_700Bold_Italic.ttf';
import { Mutex } from 'async-mutex';
import { Asset } from 'expo-asset';

import cjkFallbackFont from '../../assets/fonts/DroidSansFallback.ttf';
import engineHtml from '../../assets/generated/engine.html';
import type { AssetName, AssetStore } from '../core/ports/AssetStore';

const ASSET_IDS: Record<AssetName, number> = {
  carlitoBoldFont,
  carlitoBoldItalicFont,
  carlitoItalicFont,
  carlitoRegularFont,
  tinosBoldFont,
  tinosBoldItalicFont,
  tinosItalicFont,
  tinosRegularFont,
  cjkFallbackFont,
  handwritingFont,
  monospaceFont,
  sansFont,
  serifFont,
};

// Android takes a copy in progress for a damaged one, and truncates it to start again.
const downloadMutex = new Mutex();

/** "Downloading" a bundled asset copies it out of the APK on Android and does nothing on iOS. */
async function loadAssetUri(assetId: number): Promise<string> {
  const asset = Asset.fromModule(assetId);
  const { localUri, uri } = await downloadMutex.runExclusive(() => asset.downloadAsync());
  return localUri ?? uri;
}

export function loadEngineUri(): Promise<string> {
  return loadAssetUri(engineHtml);
}

export const bundledAssetStore: AssetStore = {
  getAssetUri: (assetName) => loadAssetUri(ASSET_IDS[assetName]),
};
