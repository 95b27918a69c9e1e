import { clamp, memoize, sumBy } from 'es-toolkit';

import type { Point, Rect } from '../../../../src/core/geometry/shapes';
import { wrapText } from '../../../../src/core/text/wrapText';
import type { Typeface } from '../../../pdf/text/Typeface';
import type { TextStyle } from './readTextStyle';
import type { WidgetFrame } from './WidgetFrame';

const LINE_HEIGHT_EM = 1.2;
const BASELINE_BELOW_CENTER_EM = 0.34;
const HORIZONTAL_PADDING_PT = 2;
const AUTOMATIC_FONT_SIZE_PT = 12;
const MIN_WRAPPED_FONT_SIZE_PT = 1;
const SHRINK_FACTOR = 0.92;

export interface LayoutInput {
  frame: WidgetFrame;
  style: TextStyle;
  typeface: Typeface;
}

/** Every layout shrinks the font where the text would not fit, so that nothing is cut off. */
export interface TextLayout {
  fontSize: number;
  /** The point is the left end of the baseline. */
  lines: (Point & { text: string })[];
  highlights?: Rect[];
}

export function layOutSingleLine(text: string, input: LayoutInput): TextLayout {
  const box = getContentBox(input.frame);
  const fontSize = fitFontSize([text], box.width, input);
  return { fontSize, lines: [alignLine(text, box, fontSize, input)] };
}

export function layOutComb(text: string, cellCount: number, input: LayoutInput): TextLayout {
  const characters = Array.from(text.normalize('NFC'));
  const width = input.frame.width / cellCount;
  const fontSize = fitFontSize(characters, width, input);
  const firstCellIndex = Math.floor((cellCount - characters.length) * input.style.alignment);
  const centeredInput = { ...input, style: { ...input.style, alignment: 0.5 } };
  const lines = characters.map((character, index) => {
    const cell = { x: (firstCellIndex + index) * width, y: 0, width, height: input.frame.height };
    return alignLine(character, cell, fontSize, centeredInput);
  });
  return { fontSize, lines };
}

export function layOutParagraphs(text: string, input: LayoutInput): TextLayout {
  const box = getContentBox(input.frame);
  const measureWordEm = memoize((word: string) => input.typeface.measureLine(word, 1));
  const measureLineEm = (line: string): number => sumBy(line.split(/(?= )/), measureWordEm);
  const wrapAtSize = (size: number): string[] =>
    wrapText(text.trimEnd(), box.width / size, measureLineEm);

  let fontSize = fitFontSize([], box.width, input);
  let texts = wrapAtSize(fontSize);
  while (texts.length > countRows(box, fontSize) && fontSize > MIN_WRAPPED_FONT_SIZE_PT) {
    // Wrapped text covers an area of fontSize squared. Take half of the step that this predicts.
    const areaRatio = countRows(box, fontSize) / texts.length;
    fontSize *= Math.min(SHRINK_FACTOR, (1 + Math.sqrt(areaRatio)) / 2);
    texts = wrapAtSize(fontSize);
  }
  const lines = texts.map((line, rowIndex) =>
    alignLine(line, getRow(box, rowIndex, fontSize), fontSize, input),
  );
  return { fontSize, lines };
}

/** Shows the rows from the first selected one on, or only the selected ones if they lie far apart. */
export function layOutList(
  items: { label: string; isSelected: boolean }[],
  input: LayoutInput,
): TextLayout {
  const box = getContentBox(input.frame);
  const selectedItems = items.filter((item) => item.isSelected);
  const selectedLabels = selectedItems.map((item) => item.label);
  const fontSize = Math.min(
    fitFontSize(selectedLabels, box.width, input),
    box.height / (selectedItems.length * LINE_HEIGHT_EM),
  );
  const rowCount = countRows(box, fontSize);
  const maxTopIndex = Math.max(0, items.length - rowCount);
  const topIndex = clamp(items.indexOf(selectedItems[0]), 0, maxTopIndex);
  const scrolledItems = items.slice(topIndex, topIndex + rowCount);
  const showsSelection = selectedItems.every((item) => scrolledItems.includes(item));
  const rows = (showsSelection ? scrolledItems : selectedItems).map((item, rowIndex) => ({
    ...item,
    rect: getRow(box, rowIndex, fontSize),
  }));
  return {
    fontSize,
    lines: rows.map(({ label, rect }) => alignLine(label, rect, fontSize, input)),
    highlights: rows.filter((row) => row.isSelected).map((row) => row.rect),
  };
}

function getContentBox({ width, height, borderWidth }: WidgetFrame): Rect {
  const x = clamp(borderWidth + HORIZONTAL_PADDING_PT, 0, width / 4);
  const y = clamp(borderWidth, 0, height / 4);
  return { x, y, width: width - 2 * x, height: height - 2 * y };
}

/** Returns the largest size up to the style's at which each of `texts` fits on one line. */
function fitFontSize(texts: string[], maxWidth: number, input: LayoutInput): number {
  const { frame, style, typeface } = input;
  return Math.min(
    style.fontSize || AUTOMATIC_FONT_SIZE_PT,
    frame.height / LINE_HEIGHT_EM,
    ...texts.map((text) => maxWidth / typeface.measureLine(text, 1)),
  );
}

function countRows(box: Rect, fontSize: number): number {
  const roundingTolerance = 1e-6;
  return Math.floor(box.height / (fontSize * LINE_HEIGHT_EM) + roundingTolerance);
}

function getRow(box: Rect, rowIndex: number, fontSize: number): Rect {
  const height = fontSize * LINE_HEIGHT_EM;
  return { ...box, y: box.y + box.height - (rowIndex + 1) * height, height };
}

function alignLine(
  text: string,
  box: Rect,
  fontSize: number,
  { style, typeface }: LayoutInput,
): TextLayout['lines'][number] {
  return {
    text,
    x: box.x + (box.width - typeface.measureLine(text, fontSize)) * style.alignment,
    y: box.y + box.height / 2 - fontSize * BASELINE_BELOW_CENTER_EM,
  };
}
