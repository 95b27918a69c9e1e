/** Carlito has the metrics of Calibri, Office's most used font, which no phone includes. */
import type { AssetName } from '../../../../src/core/ports/AssetStore';
import type { OperationContext } from '../../../runtime/OperationContext';

const FAMILY = 'Carlito';
const FACES: { assetName: AssetName; weight: string; style: string }[] = [
  { assetName: 'carlitoRegularFont', weight: 'normal', style: 'normal' },
  { assetName: 'carlitoBoldFont', weight: 'bold', style: 'normal' },
  { assetName: 'carlitoItalicFont', weight: 'normal', style: 'italic' },
  { assetName: 'carlitoBoldItalicFont', weight: 'bold', style: 'italic' },
];

const loadedAssetNames = new Set<AssetName>();

/** Adds the font to the engine's page, so that text is measured as it will be printed. */
export async function loadCarlito(context: OperationContext): Promise<void> {
  for (const { assetName, weight, style } of FACES) {
    if (!loadedAssetNames.has(assetName)) {
      const face = new FontFace(FAMILY, await context.readAsset(assetName), { weight, style });
      document.fonts.add(await face.load());
      loadedAssetNames.add(assetName);
    }
  }
}

/** Returns `@font-face` rules that embed the faces which `html` may use. */
export async function createCarlitoCss(html: string, context: OperationContext): Promise<string> {
  if (!html.includes(FAMILY)) {
    return '';
  }
  const hasBold = /bold|font-weight(: ?|=")[6-9]00/.test(html);
  const hasItalic = html.includes('italic');
  let css = '';
  for (const { assetName, weight, style } of FACES) {
    if ((hasBold || weight === 'normal') && (hasItalic || style === 'normal')) {
      const base64 = (await context.readAsset(assetName)).toBase64();
      css += `@font-face{font-family:${FAMILY};font-weight:${weight};font-style:${style};font-display:swap;src:url(data:font/ttf;base64,${base64})}`;
    }
  }
  return css;
}
