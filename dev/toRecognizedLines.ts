import type { Line, Page } from 'tesseract.js';

import type { Size } from '../src/core/geometry/shapes';
import type { RecognizedLine } from '../src/core/ocr/RecognizedLine';
import { toCorners, type Corners } from '../src/core/scan/corners';

/** Converts a result of tesseract.js, which has to be requested with `{ blocks: true }`. */
export function toRecognizedLines({ blocks }: Page, imageSize: Size): RecognizedLine[] {
  const lines = (blocks ?? []).flatMap((block) => block.paragraphs.flatMap((item) => item.lines));
  return lines.map((line) => ({
    corners: getCornersOnLine(line, line.bbox.x0, line.bbox.x1, imageSize),
    words: line.words.map(({ text, bbox }) => ({
      text,
      corners: getCornersOnLine(line, bbox.x0, bbox.x1, imageSize),
    })),
  }));
}

/** Tesseract's boxes are axis-aligned. Its baseline has the slant that the phones report. */
function getCornersOnLine(line: Line, left: number, right: number, imageSize: Size): Corners {
  const { baseline, rowAttributes } = line;
  const slope = (baseline.y1 - baseline.y0) / Math.max(1, baseline.x1 - baseline.x0);
  const getBottom = (x: number): number =>
    baseline.y0 + slope * (x - baseline.x0) + Math.abs(rowAttributes.descenders);
  return toCorners(
    [
      { x: left, y: getBottom(left) - rowAttributes.rowHeight },
      { x: right, y: getBottom(right) - rowAttributes.rowHeight },
      { x: right, y: getBottom(right) },
      { x: left, y: getBottom(left) },
    ],
    imageSize,
  );
}
