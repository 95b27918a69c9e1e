import { meanBy, minBy } from 'es-toolkit';

import type { Stroke } from '../entities/Annotation';
import { getRectCenter } from '../geometry/rectOverlap';
import type { Rect } from '../geometry/shapes';
import { uniteRects } from '../geometry/uniteRects';
import type { TextLine } from '../operations/listTextLines';
import { getPointBounds } from './signaturePath';
import type { StrokePoint } from './strokePath';

// All in line heights. On an unzoomed page a line is far thinner than a finger.
const MAX_WOBBLE = 2;
const MAX_CENTER_DISTANCE = 0.9;
// An unspaced script has words as long as a line, which a short stroke must not take whole.
const MAX_WORD_EXTENSION = 3;

type StrokeShape = Pick<Stroke, 'points' | 'width'>;

/**
 * Returns a straight stroke over the words that `points` run along, or `undefined` if they follow
 * no line. A line can run across or down the page.
 */
export function snapHighlight(
  points: StrokePoint[],
  textLines: TextLine[],
): StrokeShape | undefined {
  const lines = textLines.map((words) => words.map(({ box }) => box));
  const { width, height } = getPointBounds(points, 0);
  if (width >= height) {
    return snapToHorizontalLine(points, lines);
  }
  const transposedLines = lines.map((words) => words.map(transposeRect));
  const shape = snapToHorizontalLine(points.map(transposePoint), transposedLines);
  return shape && { ...shape, points: shape.points.map(transposePoint) };
}

function snapToHorizontalLine(points: StrokePoint[], lines: Rect[][]): StrokeShape | undefined {
  const bounds = getPointBounds(points, 0);
  const right = bounds.x + bounds.width;
  const meanY = meanBy(points, ([, y]) => y);
  const getDistance = (word: Rect): number => Math.abs(getRectCenter(word).y - meanY);
  const crossedWords = lines
    .filter((words) => isHorizontal(uniteRects(words)))
    .flat()
    .filter((word) => word.x <= right && word.x + word.width >= bounds.x);
  const nearestWord = minBy(crossedWords, getDistance);
  if (
    !nearestWord ||
    getDistance(nearestWord) > nearestWord.height * MAX_CENTER_DISTANCE ||
    bounds.height >= nearestWord.height * MAX_WOBBLE
  ) {
    return undefined;
  }
  const band = uniteRects(
    crossedWords.filter(
      (word) =>
        Math.abs(getRectCenter(word).y - getRectCenter(nearestWord).y) < nearestWord.height / 3,
    ),
  );
  const maxExtension = band.height * MAX_WORD_EXTENSION;
  const bandRight = band.x + band.width;
  return {
    points: [
      [bounds.x - band.x > maxExtension ? bounds.x : band.x, getRectCenter(band).y],
      [bandRight - right > maxExtension ? right : bandRight, getRectCenter(band).y],
    ],
    width: band.height,
  };
}

function isHorizontal({ width, height }: Rect): boolean {
  return width >= height;
}

function transposePoint([x, y]: StrokePoint): StrokePoint {
  return [y, x];
}

function transposeRect({ x, y, width, height }: Rect): Rect {
  return { x: y, y: x, width: height, height: width };
}
