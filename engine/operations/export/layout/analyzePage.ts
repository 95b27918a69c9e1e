import { partition } from 'es-toolkit';

import { isRightToLeft } from '../bidiOrder';
import { getHorizontalOverlap, getVerticalOverlap, uniteBoxes, type Box } from '../Box';
import type { PageContent, Word } from '../read/PageContent';
import { splitBetween } from '../splitBetween';
import { extractRuledTables } from '../tables/extractRuledTables';
import { extractUnruledTables } from '../tables/extractUnruledTables';
import type { Block, Paragraph } from './Block';
import { buildLines } from './buildLines';
import { buildParagraphs } from './buildParagraphs';
import { createSpans } from './createSpans';
import { omitLeaders } from './omitLeaders';
import { splitIntoRegions, type RegionItem } from './splitIntoRegions';

/** Returns a page's paragraphs and tables in reading order. Sideways text comes last. */
export function analyzePage({ words, rulings, box }: PageContent): Block[] {
  const { tables, remainingWords } = extractRuledTables(omitLeaders(words), rulings);
  const [uprightWords, rotatedWords] = partition(remainingWords, (word) => word.isUpright);
  const phrases = buildLines(uprightWords).flatMap((line) => line.phrases);
  const regions = splitIntoRegions([...phrases, ...tables], isRightToLeft(words));
  return [
    ...regions.flatMap((items) =>
      analyzeRegion(items, rulings, regions.length === 1 ? box : undefined),
    ),
    ...buildRotatedParagraphs(rotatedWords),
  ];
}

/** `pageBox` is given for the only region of a page. */
function analyzeRegion(items: RegionItem[], rulings: Box[], pageBox: Box | undefined): Block[] {
  const column = uniteBoxes(items);
  if (pageBox) {
    // Where every line is short, the nearer margin of the page shows how long it could have been.
    const margin = Math.min(column.left - pageBox.left, pageBox.right - column.right);
    column.left = pageBox.left + margin;
    column.right = pageBox.right - margin;
  }
  const lines = buildLines(items.flatMap((item) => (item.kind === 'phrase' ? item.words : [])));
  const { tables: unruledTables, remainingLines } = extractUnruledTables(lines, rulings);
  const tables = [...items.filter((item) => item.kind === 'table'), ...unruledTables];
  const paragraphs = splitBetween(remainingLines, (previous, next) =>
    tables.some(({ top }) => top > previous.top && top <= next.top),
  ).flatMap((group) => buildParagraphs(group, column));
  return [...paragraphs, ...tables].sort((first, second) => first.top - second.top);
}

function buildRotatedParagraphs(words: Word[]): Paragraph[] {
  const groups = splitBetween(
    words,
    (previous, next) =>
      Math.min(getHorizontalOverlap(previous, next), getVerticalOverlap(previous, next)) <
      -next.fontSize,
  );
  return groups.map((group) => ({
    kind: 'paragraph',
    ...uniteBoxes(group),
    spans: createSpans([group]),
    // Stamps and watermarks are large without being headings.
    fontSize: 0,
    lineCount: 1,
    indent: 0,
  }));
}
