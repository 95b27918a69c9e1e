import * as z from 'zod';

export const assetNameSchema = z.enum([
  'cjkFallbackFont',
  'sansFont',
  'serifFont',
  'monospaceFont',
  'handwritingFont',
  'carlitoRegularFont',
  'carlitoBoldFont',
  'carlitoItalicFont',
  'carlitoBoldItalicFont',
  'tinosRegularFont',
  'tinosBoldFont',
  'tinosItalicFont',
  'tinosBoldItalicFont',
]);

export type AssetName = z.infer<typeof assetNameSchema>;

/** Bundled files that the engine loads on demand. */
export interface AssetStore {
  /** Returns a URI that `FileStore` can read. */
  getAssetUri(assetName: AssetName): Promise<string>;
}
