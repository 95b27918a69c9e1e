import { isOnSameRow } from '../../../../src/core/forms/sortInReadingOrder';
import type { Rect } from '../../../../src/core/geometry/shapes';
import { uniteRects } from '../../../../src/core/geometry/uniteRects';
import type { PageWord } from '../../../pdf/pdfium/readPageWords';

const MAX_WORD_GAP_EM = 1.1;
const MAX_LINE_GAP_EM = 0.6;
const MAX_INDENT_EM = 3;
// Rules and leaders that are typed as text, and the symbols of printed boxes and arrows.
const FILLER_PATTERN = /_{2,}|\.{3,}|…+|^[._]$|[\p{Co}\u25a0-\u25ff\u2610-\u2612]/gu;
const CONTINUATION_PATTERN = /^(\(?\p{Ll}{2}|\p{Ll} \p{Ll}|[“\p{Sc}])/u;
const READABLE_PATTERN = /\p{L}{2}|\p{Lo}/u;

/** Neighbouring words on one line. */
export interface Phrase {
  /** Includes the other lines of a sentence that wraps. */
  text: string;
  box: Rect;
  fontSize: number;
}

/** Omits phrases without a word, such as "$" or the line number "4a". */
export function groupIntoPhrases(words: PageWord[]): Phrase[] {
  const phrases: Phrase[] = [];
  let openPhrase: Phrase | undefined;
  for (const word of words) {
    const text = word.text.replace(FILLER_PATTERN, '');
    if (text !== '' && openPhrase && continuesPhrase(openPhrase, word)) {
      openPhrase.text += ` ${text}`;
      openPhrase.box = uniteRects([openPhrase.box, word.box]);
    } else if (text !== '') {
      openPhrase = { text, box: word.box, fontSize: word.fontSize };
      phrases.push(openPhrase);
    }
    if (text === '' || !word.text.endsWith(text)) {
      openPhrase = undefined;
    }
  }
  return joinWrappedLines(phrases.filter(({ text }) => READABLE_PATTERN.test(text)));
}

function continuesPhrase({ box }: Phrase, word: PageWord): boolean {
  const gap = word.box.x - (box.x + box.width);
  return isOnSameRow(box, word.box) && Math.abs(gap) <= word.fontSize * MAX_WORD_GAP_EM;
}

function joinWrappedLines(phrases: Phrase[]): Phrase[] {
  const sentences: Phrase[][] = [];
  for (const [index, phrase] of phrases.entries()) {
    if (index > 0 && continuesSentence(phrases[index - 1], phrase)) {
      sentences[sentences.length - 1].push(phrase);
    } else {
      sentences.push([phrase]);
    }
  }
  return sentences.flatMap((lines) => {
    const text = lines.map((line) => line.text).join(' ');
    return lines.map(({ box, fontSize }) => ({ text, box, fontSize }));
  });
}

function continuesSentence(previous: Phrase, { text, box, fontSize }: Phrase): boolean {
  const lineGap = box.y - (previous.box.y + previous.box.height);
  return (
    CONTINUATION_PATTERN.test(text) &&
    !previous.text.endsWith(':') &&
    Math.abs(lineGap) <= fontSize * MAX_LINE_GAP_EM &&
    Math.abs(box.x - previous.box.x) <= fontSize * MAX_INDENT_EM
  );
}
