import { flatten } from 'es-toolkit';

import { createPhrase, type Line } from '../layout/buildLines';
import type { Word } from '../read/PageContent';
import { splitBetween } from '../splitBetween';
import { isNumeric } from './createTable';

const MAX_SPACE_EM = 0.36;
const POSITION_TOLERANCE_EM = 0.03;
const NEIGHBOR_DISTANCE = 5;
const MIN_LINE_COUNT = 3;

/** Separates cells that nearly touch: their gap is no space, and ends where other lines' do. */
export function splitAtTabStops(lines: Line[]): Line[] {
  const stopsByLine = lines.map(({ words }) =>
    words
      .filter((word, index) => index > 0 && canDivideCells(words[index - 1], word))
      .map(({ left }) => left),
  );
  return lines.map((line, index) => {
    if (stopsByLine[index].length < line.phrases.length) {
      return line;
    }
    const stops = flatten(
      stopsByLine.slice(Math.max(0, index - NEIGHBOR_DISTANCE), index + NEIGHBOR_DISTANCE + 1),
    );
    const isTab = (previous: Word, next: Word): boolean =>
      canDivideCells(previous, next) &&
      stops.filter((x) => Math.abs(x - next.left) < POSITION_TOLERANCE_EM * next.fontSize).length >=
        MIN_LINE_COUNT;
    const phrases = line.phrases.flatMap(({ words }) =>
      splitBetween(words, isTab).map(createPhrase),
    );
    return { ...line, phrases };
  });
}

export function canDivideCells(previous: Word, next: Word): boolean {
  // Spreadsheets print a right-aligned figure less than a space away from the next cell's text.
  if (next.isPositioned && isNumeric([previous])) {
    return true;
  }
  return !next.style.isMonospaced && next.left - previous.right > MAX_SPACE_EM * next.fontSize;
}
