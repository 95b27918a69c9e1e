import { getWidth, uniteBoxes } from '../Box';
import { getPlainText, type Paragraph } from './Block';
import type { Line } from './buildLines';
import { createSpans } from './createSpans';

const OPERATOR_PATTERN = /[{}=<>\\]|\w\(|;$/;
const MIN_OPERATOR_LINE_RATIO = 0.4;

function isMonospaced({ words }: Line): boolean {
  return words.every(({ style }) => style.isMonospaced);
}

/** Typewritten prose is monospaced too, but has no operators. */
export function isCodeListing(lines: Line[]): boolean {
  const hasOperator = ({ words }: Line): boolean =>
    words.some(({ text }) => OPERATOR_PATTERN.test(text));
  return (
    lines.every(isMonospaced) &&
    lines.filter(hasOperator).length >= MIN_OPERATOR_LINE_RATIO * lines.length
  );
}

export function createCodeListing(lines: Line[]): Paragraph {
  const box = uniteBoxes(lines);
  const lineTexts = lines.map(({ left, words }) => {
    const characterWidth = Math.max(1, getWidth(words[0]) / words[0].text.length);
    return (
      ' '.repeat(Math.round((left - box.left) / characterWidth)) +
      getPlainText(createSpans([words]))
    );
  });
  return {
    kind: 'paragraph',
    ...box,
    spans: [{ text: lineTexts.join('\n'), isBold: false, isItalic: false, url: undefined }],
    fontSize: lines[0].fontSize,
    lineCount: lines.length,
    indent: 0,
    isCode: true,
  };
}
