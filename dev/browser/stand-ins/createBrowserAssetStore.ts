import { memoize } from 'es-toolkit';

import { bundledAssetStore } from '../../../src/adapters/bundledAssets';
import type { AssetName, AssetStore } from '../../../src/core/ports/AssetStore';
import type { BrowserFileStore } from './createBrowserFileStore';

/** Copies each asset into the cache directory on first use, as Android does. */
export function createBrowserAssetStore(fileStore: BrowserFileStore): AssetStore {
  return {
    getAssetUri: memoize(async (assetName: AssetName) => {
      const response = await fetch(await bundledAssetStore.getAssetUri(assetName));
      const uri = `${fileStore.cacheDirectoryUri}assets/${assetName}`;
      await fileStore.writeBlob(uri, await response.blob());
      return uri;
    }),
  };
}
