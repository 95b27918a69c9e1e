import { decodeSymbols, isSymbolFont } from '../html/fonts';
import {
  createXmlElement,
  getBoolean,
  getChild,
  getChildren,
  getDescendants,
  getNumber,
  getString,
  resolveAlternateContent,
} from '../package/xml';

// Printers rasterise shadows, glows and bevels, which is slow and turns the text under them into
// pixels. Without its media element, a recording is drawn as its poster picture.
const UNPRINTED_SELECTOR =
  'effectLst, effectDag, effectRef, scene3d, sp3d, videoFile, audioFile, quickTimeFile, wavAudioFile, nvPr > extLst';
// With this element on a slide, the renderer ignores the colour mapping of the slide's layout.
const INHERITED_COLOR_MAP_SELECTOR = 'sld > clrMapOvr > masterClrMapping';
const PRIVATE_USE_PATTERN = /[\uF020-\uF0FF]/g;
const SHADOW_OUTLINE =
  '<ln w="9525"><solidFill><srgbClr val="000000"><alpha val="20000"/></srgbClr></solidFill></ln>';

/** Without its shadow, a shape in the colour of its background would vanish. */
function outlineShadowedShapes(root: Element): void {
  for (const shadow of getDescendants(root, 'sp > spPr > effectLst > outerShdw')) {
    const properties = shadow.closest('spPr');
    const line = getChild(properties, 'ln');
    const lineColor =
      line?.querySelector('solidFill, gradFill') ?? getChild(shadow.closest('sp'), 'style');
    const hasOutline = lineColor && !getChild(line, 'noFill');
    if (getChild(properties, 'solidFill') && !hasOutline) {
      line?.remove();
      properties?.append(createXmlElement(SHADOW_OUTLINE));
    }
  }
}

/** Office repeats a list's `startAt` on each item, and the renderer starts again at each one. */
function removeRepeatedListStarts(textBody: Element): void {
  const listKeysByLevel: string[] = [];
  for (const paragraph of getChildren(textBody, 'p').filter(({ textContent }) => textContent)) {
    const level = getNumber(getChild(paragraph, 'pPr'), 'lvl') ?? 0;
    const numbering = getChild(paragraph, 'pPr', 'buAutoNum');
    const listKey = `${getString(numbering, 'type')} ${getNumber(numbering, 'startAt') ?? 1}`;
    if (listKeysByLevel[level] === listKey) {
      numbering?.removeAttribute('startAt');
    }
    listKeysByLevel.splice(level + 1);
    listKeysByLevel[level] = listKey;
  }
}

function decodeSymbolText(root: Element): void {
  for (const bullet of getDescendants(root, 'buChar')) {
    const font = getChild(bullet.parentElement, 'buFont');
    const fontName = getString(font, 'typeface') ?? '';
    if (isSymbolFont(fontName)) {
      bullet.setAttribute('char', decodeSymbols(getString(bullet, 'char') ?? '', fontName));
      font?.setAttribute('typeface', 'Arial');
    }
  }
  for (const font of getDescendants(root, 'r > rPr > sym, r > rPr > latin')) {
    const fontName = getString(font, 'typeface') ?? '';
    const text = getChild(font.closest('r'), 't');
    if (text && isSymbolFont(fontName)) {
      const pattern = font.localName === 'sym' ? PRIVATE_USE_PATTERN : /.+/g;
      text.textContent = text.textContent.replace(pattern, (match) =>
        decodeSymbols(match, fontName),
      );
      font.remove();
    }
  }
}

/** An embedded object is printed as its preview picture, at the position of its frame. */
function unwrapObjectPreviews(root: Element): void {
  for (const picture of getDescendants(root, 'oleObj > pic')) {
    const frame = picture.closest('graphicFrame');
    const transform = getChild(frame, 'xfrm');
    if (frame && transform) {
      getChild(picture, 'spPr', 'xfrm')?.remove();
      getChild(picture, 'spPr')?.prepend(transform);
      frame.replaceWith(picture);
    }
  }
}

/** Rewrites DrawingML shapes in place, to what the renderer draws and a printer prints well. */
export function normalizeShapes(root: Element): void {
  // The fallback of a newer chart type is a notice about Office versions, not a picture of it.
  resolveAlternateContent(
    root,
    (choice) =>
      choice.querySelector('graphicFrame') !== null &&
      !choice.parentElement?.querySelector('Fallback pic'),
  );
  outlineShadowedShapes(root);
  for (const element of getDescendants(root, UNPRINTED_SELECTOR)) {
    element.remove();
  }
  for (const properties of getDescendants(root, 'cNvPr[hidden]')) {
    if (getBoolean(properties, 'hidden') && !properties.parentElement?.querySelector('ph')) {
      properties.closest('sp, pic, cxnSp, grpSp, graphicFrame')?.remove();
    }
  }
  root.querySelector(INHERITED_COLOR_MAP_SELECTOR)?.parentElement?.remove();
  // A shape that was sized to its text keeps that size, and a wider substitute font shrinks.
  for (const autofit of getDescendants(root, 'spAutoFit')) {
    autofit.replaceWith(createXmlElement('<normAutofit/>'));
  }
  // Ink becomes a frame without content, which is reported as an omission.
  for (const ink of getDescendants(root, 'contentPart')) {
    const frame = createXmlElement('<graphicFrame/>');
    frame.append(...getChildren(ink, 'xfrm'));
    ink.replaceWith(frame);
  }
  getDescendants(root, 'txBody').forEach(removeRepeatedListStarts);
  unwrapObjectPreviews(root);
  decodeSymbolText(root);
}
