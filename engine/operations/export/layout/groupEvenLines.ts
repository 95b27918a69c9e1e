import { clamp } from 'es-toolkit';

import { splitBetween } from '../splitBetween';
import { hasSameFontSize, isBold, type Line } from './buildLines';
import { continuesSentence, isWrappedProse } from './sentences';

const MIN_LINE_PITCH_EM = 1.15;
const MAX_LINE_PITCH_EM = 2.4;
const PARAGRAPH_SPACING_EM = 0.25;
const PITCH_TOLERANCE_EM = 0.05;
const MIN_WRAPPED_LINE_COUNT = 2;
const MIN_WRAPPED_LINE_RATIO = 0.3;

interface LinePair {
  previous: Line;
  next: Line;
  pitchEm: number;
}

/** Splits the lines of a text column where their spacing widens or their style changes. */
export function groupEvenLines(lines: Line[]): Line[][] {
  const pairs = lines.slice(1).map((next, index) => ({
    previous: lines[index],
    next,
    pitchEm: getPitchEm(lines[index], next),
  }));
  const maxPitchEm = estimateLinePitchEm(pairs) + PARAGRAPH_SPACING_EM;
  const continuedLines = findEvenlyWrappedLines(pairs);
  return splitBetween(
    lines,
    (previous, next) =>
      (getPitchEm(previous, next) > maxPitchEm && !continuedLines.has(next)) ||
      isStyleChange(previous, next),
  );
}

function getPitchEm(previous: Line, next: Line): number {
  return (next.bottom - previous.bottom) / next.fontSize;
}

/** The lower quartile, because the larger distances lie between paragraphs. */
function estimateLinePitchEm(pairs: LinePair[]): number {
  const pitches = pairs
    .map(({ pitchEm }) => pitchEm)
    .filter((pitchEm) => pitchEm >= 1)
    .sort((first, second) => first - second);
  const quartile = pitches.at(Math.floor(pitches.length / 4)) ?? 0;
  return clamp(quartile, MIN_LINE_PITCH_EM, MAX_LINE_PITCH_EM);
}

/** A paragraph can have wider line spacing than the rest of its column. Its sentences reveal it. */
function findEvenlyWrappedLines(pairs: LinePair[]): Set<Line> {
  const runs = splitBetween(
    pairs,
    (first, second) => Math.abs(first.pitchEm - second.pitchEm) > PITCH_TOLERANCE_EM,
  );
  const proseRuns = runs.filter((run) => {
    const wrappedPairs = run.filter(({ previous, next }) => isWrappedProse(previous, next));
    return (
      wrappedPairs.length >= Math.max(MIN_WRAPPED_LINE_COUNT, MIN_WRAPPED_LINE_RATIO * run.length)
    );
  });
  return new Set(proseRuns.flat().map(({ next }) => next));
}

/** A few words in another style, such as a run-in heading, change nothing. */
function isStyleChange(previous: Line, next: Line): boolean {
  const [lastWord, firstWord] = [previous.words[previous.words.length - 1], next.words[0]];
  if (!hasSameFontSize(previous, next) && !hasSameFontSize(lastWord, firstWord)) {
    return true;
  }
  return (
    isBold(previous) !== isBold(next) &&
    lastWord.style.isBold !== firstWord.style.isBold &&
    !continuesSentence(previous, next)
  );
}
