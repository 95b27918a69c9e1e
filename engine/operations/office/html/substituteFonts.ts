/**
 * Carlito has the metrics of Calibri, which no phone includes, and Tinos those of Times New Roman,
 * which Android lacks. With them, lines break where they do in Office.
 */
import type { AssetName } from '../../../../src/core/ports/AssetStore';
import type { OperationContext } from '../../../runtime/OperationContext';

const FACES: { assetName: AssetName; family: string; weight: string; style: string }[] = [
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

/** Returns `@font-face` rules that embed the faces which `html` may use. */
export async function createSubstituteFontCss(
  html: string,
  context: OperationContext,
): Promise<string> {
  const hasBold = /bold|font-weight(: ?|=")[6-9]00/.test(html);
  const hasItalic = html.includes('italic');
  let css = '';
  for (const { assetName, family, weight, style } of FACES) {
    if (
      html.includes(family) &&
      (hasBold || weight === 'normal') &&
      (hasItalic || style === 'normal')
    ) {
      const base64 = (await context.readAsset(assetName)).toBase64();
      css += `@font-face{font-family:${family};font-weight:${weight};font-style:${style};font-display:swap;src:url(data:font/ttf;base64,${base64})}`;
    }
  }
  return css;
}
