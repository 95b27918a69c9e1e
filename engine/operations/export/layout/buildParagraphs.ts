import { isRightToLeft } from '../bidiOrder';
import { getCenter, getWidth, uniteBoxes, type Interval } from '../Box';
import { splitBetween } from '../splitBetween';
import { BULLET_PATTERN, isListMarker, UNSPACED_SCRIPT_PATTERN } from '../textPatterns';
import { getPlainText, type Paragraph, type Span } from './Block';
import { listWords, type Line } from './buildLines';
import { createCodeListing, isCodeListing } from './codeListings';
import { createSpans } from './createSpans';
import { groupEvenLines } from './groupEvenLines';
import { continuesSentence, endsSentence, isWrappedProse } from './sentences';

const MIN_INDENT_EM = 0.7;
// A space, and the slack of a line breaker that balances its lines.
const WRAP_TOLERANCE_EM = 1.5;
const MIN_WRAPPED_WIDTH_EM = 10;
const MIN_INSET_TEXT_WIDTH_EM = 25;
const MIN_TAB_WIDTH_EM = 3;
const MIN_SENTENCE_LINE_RATIO = 0.7;
const MAX_MARKER_LENGTH = '(viii)'.length;

/** Evenly spaced lines in one font size, and where they can extend to. */
interface TextFrame extends Interval {
  column: Interval;
  isRightToLeft: boolean;
  hasSentencePerLine: boolean;
}

/** Groups consecutive lines of one text column into paragraphs and list items. */
export function buildParagraphs(lines: Line[], column: Interval): Paragraph[] {
  return groupEvenLines(lines).flatMap((group) => {
    if (isCodeListing(group)) {
      return [createCodeListing(group)];
    }
    const frame = {
      ...uniteBoxes(group),
      column,
      isRightToLeft: isRightToLeft(listWords(group)),
      hasSentencePerLine:
        group.filter(endsSentence).length > MIN_SENTENCE_LINE_RATIO * group.length,
    };
    // Single lines in a row, as in an address or a poem, stay one paragraph with line breaks.
    return splitBetween(splitAtHardBreaks(group, frame), (previous, next) =>
      [previous, next].some((part) => part.length > 1 || findMarker(part[0]) !== undefined),
    ).map((parts) => createParagraph(parts, frame));
  });
}

/** Each part is text that only automatic line breaks divide. */
function splitAtHardBreaks(lines: Line[], frame: TextFrame): Line[][] {
  const parts = [[lines[0]]];
  for (const line of lines.slice(1)) {
    const part = parts[parts.length - 1];
    if (isWrapped(part[part.length - 1], line, frame) && !startsParagraph(line, part, frame)) {
      part.push(line);
    } else {
      parts.push([line]);
    }
  }
  return parts;
}

/** A line was wrapped when the first word of the next one would not have fitted on it. */
function isWrapped(line: Line, next: Line, frame: TextFrame): boolean {
  if (isWrappedProse(line, next)) {
    return true;
  }
  const { fontSize } = line;
  const nextWord = next.words[frame.isRightToLeft ? next.words.length - 1 : 0];
  const wordWidth = UNSPACED_SCRIPT_PATTERN.test(nextWord.text) ? fontSize : getWidth(nextWord);
  const isFull = (bounds: Interval): boolean =>
    (frame.isRightToLeft ? line.left - bounds.left : bounds.right - line.right) <
    wordWidth + WRAP_TOLERANCE_EM * fontSize;
  if (!isFull(frame.hasSentencePerLine ? frame.column : frame) || endsWithTab(line)) {
    return false;
  }
  const minWidthEm = isFull(frame.column) ? MIN_WRAPPED_WIDTH_EM : MIN_INSET_TEXT_WIDTH_EM;
  return getWidth(frame) > minWidthEm * fontSize || continuesSentence(line, next);
}

function endsWithTab({ phrases, fontSize }: Line): boolean {
  const [previous, last] = phrases.slice(-2);
  return (
    phrases.length > 1 &&
    last.left - previous.right > MIN_TAB_WIDTH_EM * fontSize &&
    getWidth(last) < MIN_WRAPPED_WIDTH_EM * fontSize
  );
}

function startsParagraph(line: Line, part: Line[], frame: TextFrame): boolean {
  const previous = part[part.length - 1];

  const isInListItem = findMarker(part[0]) !== undefined;
  const marker = findMarker(line);
  if (marker !== undefined) {
    // A wrapped line can start with a dash or a number by chance.
    return (
      isInListItem ||
      endsSentence(previous) ||
      (BULLET_PATTERN.test(marker) && !/\p{Pd}/u.test(marker))
    );
  }
  const tolerance = MIN_INDENT_EM * line.fontSize;
  const indentChange = getIndent(line, frame) - getIndent(previous, frame);
  const isCentered = Math.abs(getCenter(line).x - getCenter(previous).x) < tolerance / 4;
  if (Math.abs(indentChange) < tolerance || isCentered || continuesSentence(previous, line)) {
    return false;
  }
  // The first line of a paragraph has an indent of its own.
  return part.length > 1 || (indentChange > 0 && endsSentence(previous) && !isInListItem);
}

function getIndent(line: Line, frame: TextFrame): number {
  return frame.isRightToLeft ? frame.column.right - line.right : line.left - frame.column.left;
}

function findMarker({ words }: Line): string | undefined {
  const isLeftToRight = !isRightToLeft(words);
  if (isLeftToRight && words[0].text.length > MAX_MARKER_LENGTH) {
    return undefined;
  }
  const leadingWords = isLeftToRight ? words.slice(0, 2) : words;
  const [text, ...rest] = getPlainText(createSpans([leadingWords])).split(' ');
  return rest.length > 0 && isListMarker(text) ? text : undefined;
}

function createParagraph(parts: Line[][], frame: TextFrame): Paragraph {
  const lines = parts.flat();
  const spans = parts.flatMap((part, index) => {
    const partSpans = createSpans(part.map(({ words }) => words));
    partSpans[partSpans.length - 1].text += index < parts.length - 1 ? '\n' : '';
    return partSpans;
  });
  const lineMarker = findMarker(lines[0]);
  // In a right-to-left paragraph, a line that reads left to right can have its marker elsewhere.
  const marker =
    lineMarker && getPlainText(spans).startsWith(`${lineMarker} `) ? lineMarker : undefined;
  return {
    kind: 'paragraph',
    ...uniteBoxes(lines),
    spans: marker === undefined ? spans : omitPrefix(spans, `${marker} `.length),
    fontSize: lines[0].fontSize,
    lineCount: lines.length,
    marker,
    indent: getIndent(lines[0], frame),
  };
}

function omitPrefix([first, ...rest]: Span[], length: number): Span[] {
  return length < first.text.length
    ? [{ ...first, text: first.text.slice(length) }, ...rest]
    : omitPrefix(rest, length - first.text.length);
}
