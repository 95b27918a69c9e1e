import { sortBy } from 'es-toolkit';

import { invertMatrix, transformPoint, type Matrix } from '../../../src/core/geometry/matrix';
import {
  getDistance,
  interpolatePoints,
  mapCorners,
  type Quadrilateral,
} from '../../../src/core/geometry/quadrilateral';
import type { Size } from '../../../src/core/geometry/shapes';
import type { RecognizedLine } from '../../../src/core/ocr/RecognizedLine';
import { toQuadrilateral } from '../../../src/core/scan/corners';
import { DESCENT, UNITS_PER_EM } from './createGlyphlessFontFile';

const MIN_FONT_SIZE = 1;
const MIN_RUN_WIDTH_EMS = 0.05;
const UNSPACED_SCRIPT_PATTERN = /^[\p{scx=Han}\p{scx=Hira}\p{scx=Kana}\p{sc=Thai}]{2}$/u;
const RIGHT_TO_LEFT_PATTERN = /[\p{sc=Arabic}\p{sc=Hebrew}]/u;
const LEFT_TO_RIGHT_RUN_OR_CHARACTER_PATTERN = /[\p{N}\p{sc=Latin}]+(?:[.,:/]\p{N}+)*|./gsu;

/** Characters from left to right, stretched between two positions on the baseline. */
interface TextRun {
  characters: string[];
  start: number;
  end: number;
}

export interface LineLayout {
  /** From text space, whose x axis is the baseline, to view space. */
  matrix: Matrix;
  fontSize: number;
  runs: TextRun[];
}

/** Gives all words one baseline and one size, which is how readers tell that they form a line. */
export function layOutLine(line: RecognizedLine, viewSize: Size): LineLayout {
  const [topLeft, , bottomRight, bottomLeft] = getLineOutline(line, viewSize);
  const fontSize = Math.max(MIN_FONT_SIZE, getDistance(topLeft, bottomLeft));
  const origin = interpolatePoints(bottomLeft, topLeft, -DESCENT / UNITS_PER_EM);
  const angle = Math.atan2(bottomRight.y - bottomLeft.y, bottomRight.x - bottomLeft.x);
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const matrix: Matrix = [cosine, sine, sine, -cosine, origin.x, origin.y];

  const viewToText = invertMatrix(matrix);
  const wordRuns = line.words.map(({ text, corners }) => {
    const positions = toQuadrilateral(corners, viewSize).map(
      (corner) => transformPoint(viewToText, corner).x,
    );
    const characters = toVisualOrder(text.trim());
    return { characters, start: Math.min(...positions), end: Math.max(...positions) };
  });
  const runs = insertSpaces(sortBy(wordRuns, ['start'])).map((run) => ({
    ...run,
    end: Math.max(run.end, run.start + MIN_RUN_WIDTH_EMS * fontSize),
  }));
  return { matrix, fontSize, runs };
}

/** Turns the outline of a vertically written line, so that its baseline runs down the column. */
function getLineOutline({ corners, words }: RecognizedLine, viewSize: Size): Quadrilateral {
  const outline = toQuadrilateral(corners, viewSize);
  const [topLeft, topRight, , bottomLeft] = outline;
  const firstCharacters = Array.from(words.map((word) => word.text).join('')).slice(0, 2);
  const isVertical =
    UNSPACED_SCRIPT_PATTERN.test(firstCharacters.join('')) &&
    getDistance(topLeft, bottomLeft) > 1.5 * getDistance(topLeft, topRight);
  return isVertical ? mapCorners(outline, (_corner, index) => outline[(index + 1) % 4]) : outline;
}

/** A PDF holds right-to-left text as it is displayed, and readers restore the logical order. */
function toVisualOrder(word: string): string[] {
  if (!RIGHT_TO_LEFT_PATTERN.test(word)) {
    return Array.from(word);
  }
  const units = word.match(LEFT_TO_RIGHT_RUN_OR_CHARACTER_PATTERN) ?? [];
  return Array.from([...units].reverse().join(''));
}

/** Fills each gap with a space. In a script without spaces it closes the gap instead. */
function insertSpaces(wordRuns: TextRun[]): TextRun[] {
  return wordRuns.flatMap((run, index) => {
    const nextRun = wordRuns.at(index + 1);
    if (!nextRun) {
      return [run];
    }
    if (UNSPACED_SCRIPT_PATTERN.test(`${run.characters.at(-1)}${nextRun.characters[0]}`)) {
      return [{ ...run, end: nextRun.start }];
    }
    const end = Math.min(run.end, nextRun.start);
    return [
      { ...run, end },
      { characters: [' '], start: end, end: nextRun.start },
    ];
  });
}
