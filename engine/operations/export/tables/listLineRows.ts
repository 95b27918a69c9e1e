import { partition } from 'es-toolkit';

import { isRightToLeft } from '../bidiOrder';
import { getPlainText } from '../layout/Block';
import { buildLines } from '../layout/buildLines';
import { createSpans } from '../layout/createSpans';
import type { Word } from '../read/PageContent';

/** Returns one row per printed line, with a new cell after each wide gap. */
export function listLineRows(words: Word[]): string[][] {
  const toText = (cellWords: Word[]): string => getPlainText(createSpans([cellWords]));
  const [uprightWords, rotatedWords] = partition(words, (word) => word.isUpright);
  const rows = buildLines(uprightWords).map((line) => {
    const cells = line.phrases.map((phrase) => toText(phrase.words));
    return isRightToLeft(line.words) ? cells.reverse() : cells;
  });
  return rotatedWords.length > 0 ? [...rows, [toText(rotatedWords)]] : rows;
}
