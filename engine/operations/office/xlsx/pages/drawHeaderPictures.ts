import { createElement, createStretchedPicture, toSizeStyle } from '../../html/elements';
import { parseVmlLength, readVmlShapes, readVmlStyle } from '../../package/vml';
import type { RenderContext } from '../../RenderContext';

/** Returns the pictures that a sheet's headers and footers show through `&G`, by position. */
export async function drawHeaderPictures(
  sheetPath: string,
  { officePackage, pictureStore }: RenderContext,
): Promise<Map<string, HTMLElement>> {
  const pictures = new Map<string, HTMLElement>();
  for (const { element, partPath, pictureId } of readVmlShapes(officePackage, sheetPath)) {
    if (/^[LCR][HF]/.test(element.id)) {
      const { width, height } = readVmlStyle(element);
      const size = { width: parseVmlLength(width), height: parseVmlLength(height) };
      const style = { ...toSizeStyle(size), display: 'inline-block', position: 'relative' };
      const picture = createStretchedPicture(await pictureStore.getUrl(partPath, pictureId));
      pictures.set(element.id, createElement('span', style, [picture]));
    }
  }
  return pictures;
}
