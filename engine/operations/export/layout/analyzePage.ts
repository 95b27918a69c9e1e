import { partition } from 'es-toolkit';

import { isRightToLeft } from '../bidiOrder';
import { uniteBoxes, type Box } from '../Box';
import type { PageContent } from '../read/PageContent';
import { splitBetween } from '../splitBetween';
import { extractRuledTables } from '../tables/extractRuledTables';
import { extractUnruledTables } from '../tables/extractUnruledTables';
import { appendRotatedText } from './appendRotatedText';
import type { Block } from './Block';
import { buildLines, listWords } from './buildLines';
import { buildParagraphs } from './buildParagraphs';
import type { RegionItem } from './findTextGutter';
import { omitLeaders } from './omitLeaders';
import { splitIntoRegions } from './splitIntoRegions';

/** Returns a page's paragraphs and tables in reading order. */
export function analyzePage({ words, rulings, box }: PageContent): Block[] {
  const { tables, remainingWords } = extractRuledTables(omitLeaders(words), rulings);
  const [uprightWords, rotatedWords] = partition(remainingWords, (word) => word.isUpright);
  const phrases = buildLines(uprightWords).flatMap((line) => line.phrases);
  const regions = splitIntoRegions([...phrases, ...tables], isRightToLeft(words));
  const pageBox = regions.length === 1 ? box : undefined;
  const blocks = regions.flatMap((items) => analyzeRegion(items, rulings, pageBox));
  return appendRotatedText(blocks, rotatedWords);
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
  const lines = buildLines(listWords(items.filter((item) => item.kind === 'phrase')));
  const { tables: unruledTables, remainingLines } = extractUnruledTables(lines, rulings);
  const tables = [...items.filter((item) => item.kind === 'table'), ...unruledTables];
  const paragraphs = splitBetween(remainingLines, (previous, next) =>
    tables.some(({ top }) => top > previous.top && top <= next.top),
  ).flatMap((group) => buildParagraphs(group, column));
  return [...paragraphs, ...tables].sort((first, second) => first.top - second.top);
}
