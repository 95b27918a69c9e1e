/**
 * Carlito has the metrics of Calibri, which no phone includes, and Tinos those of Times New Roman,
 * which Android lacks. With them, lines break where they do in Office.
 */
import { toBase64 } from '@exodus/bytes/base64.js';

import type { AssetName } from '../../../../src/core/ports/AssetStore';
import type { OperationContext } from '../../../runtime/OperationContext';

export interface SubstituteFace {
  assetName: AssetName;
  family: string;
  weight: string;
  style: string;
}

const MIN_BOLD_WEIGHT = 600;
const FACES: SubstituteFace[] = [
  { assetName: 'carlitoRegularFont', family: 'Carlito', weight: 'normal', style: 'normal' },
  { assetName: 'carlitoBoldFont', family: 'Carlito', weight: 'bold', style: 'normal' },
  { assetName: 'carlitoItalicFont', family: 'Carlito', weight: 'normal', style: 'italic' },
  { assetName: 'carlitoBoldItalicFont', family: 'Carlito', weight: 'bold', style: 'italic' },
  { assetName: 'tinosRegularFont', family: 'Tinos', weight: 'normal', style: 'normal' },
  { assetName: 'tinosBoldFont', family: 'Tinos', weight: 'bold', style: 'normal' },
  { assetName: 'tinosItalicFont', family: 'Tinos', weight: 'normal', style: 'italic' },
  { assetName: 'tinosBoldItalicFont', family: 'Tinos', weight: 'bold', style: 'italic' },
];

const loadedAssetNames = new Set<AssetName>();

/** Adds the fonts to the engine's page, so that text is measured as it will be printed. */
export async function loadSubstituteFonts(context: OperationContext): Promise<void> {
  for (const { assetName, family, weight, style } of FACES) {
    if (!loadedAssetNames.has(assetName)) {
      const face = new FontFace(family, await context.readAsset(assetName), { weight, style });
      document.fonts.add(await face.load());
      loadedAssetNames.add(assetName);
    }
  }
}

/** Returns the faces that the text of a connected element names. */
export function findUsedFaces(root: HTMLElement): SubstituteFace[] {
  const faces = new Set<SubstituteFace>();
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { fontFamily, fontWeight, fontStyle } = getComputedStyle(
      walker.currentNode.parentElement ?? root,
    );
    const textWeight = Number(fontWeight) >= MIN_BOLD_WEIGHT ? 'bold' : 'normal';
    const face = FACES.find(
      ({ family, weight, style }) =>
        weight === textWeight && style === fontStyle && fontFamily.includes(family),
    );
    if (face) {
      faces.add(face);
    }
  }
  return [...faces];
}

/** Returns `@font-face` rules that embed `faces`. */
export async function createSubstituteFontCss(
  faces: Iterable<SubstituteFace>,
  context: OperationContext,
): Promise<string> {
  let css = '';
  for (const { assetName, family, weight, style } of faces) {
    const base64 = toBase64(await context.readAsset(assetName));
    css += `@font-face{font-family:${family};font-weight:${weight};font-style:${style};font-display:swap;src:url(data:font/ttf;base64,${base64})}`;
  }
  return css;
}
