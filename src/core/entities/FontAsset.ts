import * as z from 'zod';

import { assetNameSchema } from '../ports/AssetStore';

export const MAX_FONT_BYTES = 50_000_000;

/** A bundled font's id is its asset name. */
export const bundledFontIdSchema = assetNameSchema.extract([
  'sansFont',
  'serifFont',
  'monospaceFont',
  'handwritingFont',
]);

export const DEFAULT_FONT_ID = bundledFontIdSchema.enum.sansFont;

export const fontAssetSchema = z.object({
  id: z.string(),
  /** With the style, unless it is regular: "Lato Bold". */
  family: z.string(),
  /** Relative to the document directory. */
  filePath: z.string(),
  format: z.enum(['ttf', 'otf']),
  sizeBytes: z.int().positive(),
});

export type FontAsset = z.infer<typeof fontAssetSchema>;

type FontIdentity = Pick<FontAsset, 'family' | 'sizeBytes'>;

export function isSameFont(first: FontIdentity, second: FontIdentity): boolean {
  return first.family === second.family && first.sizeBytes === second.sizeBytes;
}
