import { PDFName, PDFRef, type PDFContext } from '@cantoo/pdf-lib';

import {
  MIN_LINE_HEIGHT_EM,
  SIDE_PADDING_EM,
  TOP_PADDING_EM,
} from '../../../src/core/annotations/textBox';
import {
  getTextContent,
  isSameTextContent,
  type TextContent,
} from '../../../src/core/annotations/textContent';
import { parseHexColor } from '../../../src/core/colors';
import { bundledFontIdSchema } from '../../../src/core/entities/FontAsset';
import { wrapText } from '../../../src/core/text/wrapText';
import type { OperationContext } from '../../runtime/OperationContext';
import { lookupRect } from '../getPageGeometry';
import { lookupDict, lookupStream } from '../lookups';
import { isRightToLeft } from '../text/CanvasFont';
import type { FontSource } from '../text/FontEmbedder';
import type { Typeface } from '../text/Typeface';
import { createForm, type ContentForm } from './createForm';
import { PRIVATE_DATA_KEY } from './pageAnnotations';
import type { OwnAnnotation } from './readOwnAnnotations';

/** Every text is drawn at this size and then scaled, so that resizing needs no font. */
export const TEXT_FORM_FONT_SIZE = 24;

export async function createTextForm(
  context: PDFContext,
  typeface: Typeface,
  { text, color, maxWidthEm }: TextContent,
): Promise<ContentForm> {
  const fontSize = TEXT_FORM_FONT_SIZE;
  const measureEm = (line: string): number => typeface.measureLine(line, 1);
  const lines = wrapText(text, maxWidthEm - 2 * SIDE_PADDING_EM, measureEm);
  const textWidthEm = Math.max(...lines.map(measureEm));
  const lineHeightEm = Math.max(typeface.ascent + typeface.descent, MIN_LINE_HEIGHT_EM);
  const baselineEm = TOP_PADDING_EM + (lineHeightEm + typeface.ascent - typeface.descent) / 2;
  const width = (textWidthEm + 2 * SIDE_PADDING_EM) * fontSize;
  const height = (lines.length * lineHeightEm + 2 * TOP_PADDING_EM) * fontSize;

  const resources = context.obj({});
  let operators = '';
  for (const [index, line] of lines.entries()) {
    const indentEm = isRightToLeft(text) ? textWidthEm - measureEm(line) : 0;
    const x = (SIDE_PADDING_EM + indentEm) * fontSize;
    const y = height - (baselineEm + index * lineHeightEm) * fontSize;
    const style = { x, y, fontSize, color: parseHexColor(color) };
    operators += await typeface.drawLine(line, style, resources);
  }
  const ref = createForm(context, operators, { x: 0, y: 0, width, height }, resources);
  return { ref, width, height };
}

/** Returns the form of a saved text that looks like `content`. It outlives a deleted font. */
export function findSavedTextForm(
  saved: OwnAnnotation | undefined,
  content: TextContent,
): ContentForm | undefined {
  if (
    saved?.annotation.kind !== 'text' ||
    !isSameTextContent(getTextContent(saved.annotation), content)
  ) {
    return undefined;
  }
  const privateData = lookupDict(saved.dict, PRIVATE_DATA_KEY);
  const ref = privateData?.get(PDFName.of('Content'));
  const box = lookupRect(lookupStream(privateData, 'Content')?.dict, 'BBox');
  return ref instanceof PDFRef && box ? { ref, width: box.width, height: box.height } : undefined;
}

/** Returns `undefined` for an imported font that is not among the inputs. */
export async function findFontSource(
  fontId: string,
  { inputFiles }: OperationContext,
): Promise<FontSource | undefined> {
  const fontFile = inputFiles.slice(1).find(({ name }) => name === fontId);
  return fontFile ? fontFile.readBytes() : bundledFontIdSchema.safeParse(fontId).data;
}
