import { difference, maxBy } from 'es-toolkit';

import { getHorizontalOverlap, getVerticalOverlap, uniteBoxes } from '../Box';
import type { Word } from '../read/PageContent';
import { splitBetween } from '../splitBetween';
import type { Block, Cell, Paragraph, Table } from './Block';
import { appendWrappedText, createSpans } from './createSpans';

const MAX_HEADER_DISTANCE = 20;

/** Sideways labels above a table become its header row. Other rotated text follows `blocks`. */
export function appendRotatedText(blocks: Block[], rotatedWords: Word[]): Block[] {
  let paragraphs = buildRotatedParagraphs(rotatedWords);
  for (const table of blocks.filter((block) => block.kind === 'table')) {
    const labels = paragraphs.filter(
      (paragraph) =>
        Math.abs(table.top - paragraph.bottom) < MAX_HEADER_DISTANCE &&
        getHorizontalOverlap(table, paragraph) > -MAX_HEADER_DISTANCE,
    );
    if (labels.length > 1) {
      table.rows.unshift(createHeaderRow(table, labels));
      paragraphs = difference(paragraphs, labels);
    }
  }
  return [...blocks, ...paragraphs];
}

function createHeaderRow({ columns }: Table, labels: Paragraph[]): Cell[] {
  const cells = columns.map((): Cell => []);
  for (const label of labels) {
    const columnIndex = maxBy([...columns.keys()], (index) =>
      getHorizontalOverlap(columns[index], label),
    );
    appendWrappedText(cells[columnIndex ?? 0], label.spans);
  }
  return cells;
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
