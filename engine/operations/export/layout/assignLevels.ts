import { countBy } from 'es-toolkit';

import { BULLET_PATTERN } from '../textPatterns';
import { getPlainText, type Paragraph } from './Block';

const MIN_HEADING_SIZE_RATIO = 1.15;
const MIN_BOLD_HEADING_SIZE_RATIO = 0.97;
const MAX_HEADING_LINE_COUNT = 3;
const MAX_HEADING_LENGTH = 160;
const MAX_HEADING_LEVEL = 6;
const MIN_NESTING_INDENT_EM = 0.8;
const WORD_PATTERN = /\p{L}{2}/u;
const CLAUSE_END_PATTERN = /[.,;。]$/;

/** A heading is short, and larger than the body text or bold. Its size gives its level. */
export function assignHeadingLevels(paragraphs: Paragraph[], bodyFontSize: number): void {
  const headings = paragraphs.filter((paragraph) => isHeading(paragraph, bodyFontSize));
  // The most used sizes define the levels, because a cover page alone can use up all six.
  const countsBySize = countBy(headings, ({ fontSize }) => Math.round(fontSize));
  const sizes = Object.keys(countsBySize)
    .map(Number)
    .sort((first, second) => countsBySize[second] - countsBySize[first])
    .slice(0, MAX_HEADING_LEVEL);
  for (const heading of headings) {
    const largerSizes = sizes.filter((size) => size > Math.round(heading.fontSize));
    heading.headingLevel = Math.min(largerSizes.length + 1, MAX_HEADING_LEVEL);
  }
}

/** Nests each list item under the nearest earlier item that is indented less. */
export function assignListLevels(paragraphs: Paragraph[]): void {
  let ancestors: Paragraph[] = [];
  for (const paragraph of paragraphs) {
    if (paragraph.marker === undefined || paragraph.headingLevel !== undefined) {
      ancestors = [];
      continue;
    }
    const maxParentIndent = paragraph.indent - MIN_NESTING_INDENT_EM * paragraph.fontSize;
    ancestors = ancestors.filter(({ indent }) => indent < maxParentIndent);
    paragraph.listLevel = ancestors.length;
    ancestors.push(paragraph);
  }
}

function isHeading(
  { spans, fontSize, lineCount, marker }: Paragraph,
  bodyFontSize: number,
): boolean {
  if (lineCount > MAX_HEADING_LINE_COUNT || BULLET_PATTERN.test(marker ?? '')) {
    return false;
  }
  const text = getPlainText(spans);
  const isBold =
    spans.every((span) => span.isBold) && fontSize >= MIN_BOLD_HEADING_SIZE_RATIO * bodyFontSize;
  const isLarge = fontSize >= MIN_HEADING_SIZE_RATIO * bodyFontSize;
  return (
    (CLAUSE_END_PATTERN.test(text) ? isBold && isLarge : isBold || isLarge) &&
    text.length <= MAX_HEADING_LENGTH &&
    WORD_PATTERN.test(text)
  );
}
