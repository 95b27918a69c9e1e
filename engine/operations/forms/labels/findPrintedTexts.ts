import { compact } from 'es-toolkit';

import { isOnSameRow } from '../../../../src/core/forms/sortInReadingOrder';
import { getRectCenter } from '../../../../src/core/geometry/rectOverlap';
import type { Rect } from '../../../../src/core/geometry/shapes';
import type { PageWord } from '../../../pdf/pdfium/readPageWords';
import { groupIntoPhrases, type Phrase } from './groupIntoPhrases';
import { getAboveCost, getBelowCost, getLeftCost, getRightCost, MAX_LEFT_COST } from './labelCosts';

/** The search is quadratic in the widgets of a page. */
const MAX_TARGET_COUNT = 3000;
const MAX_LABEL_COST = 24;
const MISSING_COLON_PENALTY = 2;
const MAX_ADJACENT_COST = MAX_LEFT_COST + MISSING_COLON_PENALTY;
/** For text on a side where this page, or this kind of widget, does not have its labels. */
const UNUSUAL_SIDE_PENALTY = 12;
/** Larger text is a title. */
const MAX_CAPTION_FONT_SIZE_PT = 15;
const MAX_CELL_OFFSET_PT = 3;
const MAX_HEADING_GAP_PT = 160;
const MAX_HEADING_OUTDENT_PT = 48;
const HEADING_PATTERN = /^(\S+ ){0,5}\S*[^.?]$/;
const ANSWER_PATTERN = /^(yes|no|s[ií]|oui|non|ja|nein|n\/a)$/i;

interface LabelTarget {
  rect: Rect;
  isToggle: boolean;
  /** The name of such a widget is a better label than distant text. */
  hasReadableName: boolean;
}

interface PageLayout {
  phrases: Phrase[];
  targets: LabelTarget[];
  hasCaptionsBelow: boolean;
}

export interface PrintedText {
  label?: string;
  /** For a checkbox or a radio button, the text that introduces its group. */
  question?: string;
  heading?: string;
}

/** Returns the printed text that belongs to each widget of a page. */
export function findPrintedTexts(words: PageWord[], targets: LabelTarget[]): PrintedText[] {
  if (targets.length > MAX_TARGET_COUNT) {
    return [];
  }
  const phrases = groupIntoPhrases(words);
  const page = { phrases, targets, hasCaptionsBelow: hasCaptionsBelow(phrases, targets) };
  const labels = targets.map((target) => findLabel(target, page));
  const labelPhrases = new Set(labels);
  const otherPhrases = phrases.filter((phrase) => !labelPhrases.has(phrase));
  const headings = otherPhrases.filter(({ text }) => HEADING_PATTERN.test(text));

  return targets.map(({ rect, isToggle }, index) => ({
    label: labels[index]?.text ?? findCellLabel(rect, page),
    question: isToggle ? findQuestion(otherPhrases, rect)?.text : undefined,
    heading: findHeading(headings, rect, labels[index])?.text,
  }));
}

/** A lone checkbox labelled "Yes" means nothing without its question. */
export function getStandaloneLabel({ label, question }: PrintedText): string | undefined {
  return label && question && ANSWER_PATTERN.test(label) ? `${question} ${label}` : label;
}

/** Whether most text fields of the page are clearly nearer to the text below them. */
function hasCaptionsBelow(phrases: Phrase[], targets: LabelTarget[]): boolean {
  const textTargets = targets.filter(({ isToggle }) => !isToggle);
  const targetsWithCaptionBelow = textTargets.filter(({ rect }) => {
    const below = findMinCostPhrase(phrases, MAX_LABEL_COST, ({ box }) => getBelowCost(box, rect));
    const maxAboveCost = below && getBelowCost(below.box, rect) + 2;
    return (
      maxAboveCost &&
      !findMinCostPhrase(phrases, maxAboveCost, ({ box }) => getAboveCost(box, rect))
    );
  });
  return targetsWithCaptionBelow.length > textTargets.length / 2;
}

function findLabel(
  { rect, isToggle, hasReadableName }: LabelTarget,
  page: PageLayout,
): Phrase | undefined {
  const { rowStart, columnStart } = findNeighborEdges(rect, page.targets);
  const maxCost = hasReadableName && !isToggle ? MAX_ADJACENT_COST : MAX_LABEL_COST;
  return findMinCostPhrase(page.phrases, maxCost, ({ text, box, fontSize }) => {
    const isTitle = hasReadableName && fontSize > MAX_CAPTION_FONT_SIZE_PT;
    const leftCost = box.x < rowStart ? Infinity : getLeftCost(box, rect);
    const aboveCost =
      isTitle || box.y + box.height < columnStart ? Infinity : getAboveCost(box, rect);
    const isPrompt = text.endsWith(':') || text.endsWith('?');
    const cost = Math.min(
      isPrompt ? leftCost / MAX_LEFT_COST : leftCost + MISSING_COLON_PENALTY,
      aboveCost + (page.hasCaptionsBelow ? UNUSUAL_SIDE_PENALTY : 0),
      getBelowCost(box, rect) + (page.hasCaptionsBelow ? 0 : UNUSUAL_SIDE_PENALTY),
    );
    return isToggle ? Math.min(getRightCost(box, rect), cost + UNUSUAL_SIDE_PENALTY) : cost;
  });
}

/** Text beyond the previous widget of the row or of the column belongs to that widget. */
function findNeighborEdges(
  rect: Rect,
  targets: LabelTarget[],
): { rowStart: number; columnStart: number } {
  let rowStart = -Infinity;
  let columnStart = -Infinity;
  for (const { rect: other } of targets) {
    const { x: centerX, y: centerY } = getRectCenter(other);
    if (other.x < rect.x && isOnSameRow(other, rect)) {
      rowStart = Math.max(rowStart, centerX);
    } else if (centerY < rect.y && centerX > rect.x && centerX < rect.x + rect.width) {
      columnStart = Math.max(columnStart, centerY);
    }
  }
  return { rowStart, columnStart };
}

/** Labels a table cell, which has a widget of its own width above it, with its row and column. */
function findCellLabel(rect: Rect, { phrases, targets }: PageLayout): string | undefined {
  const isCell = targets.some(
    ({ rect: other }) =>
      other.y < rect.y &&
      Math.abs(other.x - rect.x) + Math.abs(other.width - rect.width) < MAX_CELL_OFFSET_PT,
  );
  const hasRow = targets.some(({ rect: other }) => other !== rect && isOnSameRow(other, rect));
  if (!isCell || !hasRow) {
    return undefined;
  }
  const rowHeader = findMinCostPhrase(phrases, Infinity, ({ box }) => getLeftCost(box, rect));
  const narrowPhrases = phrases.filter(
    ({ box }) => box.width < rect.width + MAX_HEADING_OUTDENT_PT,
  );
  const columnHeader = findMinCostPhrase(narrowPhrases, Infinity, ({ box }) =>
    getAboveCost(box, rect),
  );
  return columnHeader && compact([rowHeader?.text, columnHeader.text]).join(' – ');
}

function findQuestion(phrases: Phrase[], rect: Rect): Phrase | undefined {
  const widenedRect = { ...rect, width: rect.width * 2 };
  return findMinCostPhrase(phrases, MAX_LABEL_COST, ({ box }) =>
    Math.min(getLeftCost(box, rect), getAboveCost(box, widenedRect)),
  );
}

function findHeading(headings: Phrase[], rect: Rect, label?: Phrase): Phrase | undefined {
  const left = Math.min(rect.x, label?.box.x ?? rect.x) - MAX_HEADING_OUTDENT_PT;
  return findMinCostPhrase(headings, MAX_HEADING_GAP_PT, ({ box, fontSize }) => {
    const isInColumn = box.x + box.width > left && box.x < rect.x + rect.width;
    const isAbove = getRectCenter(box).y < rect.y;
    return isInColumn && isAbove && fontSize >= (label?.fontSize ?? 0) ? rect.y - box.y : Infinity;
  });
}

function findMinCostPhrase(
  phrases: Phrase[],
  maxCost: number,
  getCost: (phrase: Phrase) => number,
): Phrase | undefined {
  let minCostPhrase: Phrase | undefined;
  let minCost = maxCost;
  for (const phrase of phrases) {
    const cost = getCost(phrase);
    if (cost < minCost) {
      minCostPhrase = phrase;
      minCost = cost;
    }
  }
  return minCostPhrase;
}
