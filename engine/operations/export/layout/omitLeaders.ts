import { flatMap, flatten, sumBy } from 'es-toolkit';

import { getWidth } from '../Box';
import type { Word } from '../read/PageContent';
import { splitBetween } from '../splitBetween';

const DOTS_PATTERN = /^[.·…]+$/;
// An ellipsis at the end of a sentence has four.
const MIN_DOT_COUNT = 5;
const ATTACHED_LEADER_PATTERN = /\.{5,}/;
const LEADER_PART_PATTERN = new RegExp(`${DOTS_PATTERN.source}|${ATTACHED_LEADER_PATTERN.source}`);

/** Removes the rows of dots that lead to a page number or an amount, which leaves a gap. */
export function omitLeaders(words: Word[]): Word[] {
  if (!words.some(({ text }) => LEADER_PART_PATTERN.test(text))) {
    return words;
  }
  const isDots = ({ text }: Word): boolean => DOTS_PATTERN.test(text);
  const runs = splitBetween(words, (previous, next) => isDots(previous) !== isDots(next)).filter(
    (run) => !isDots(run[0]) || sumBy(run, ({ text }) => text.length) < MIN_DOT_COUNT,
  );
  return flatMap(flatten(runs), splitAtLeader);
}

function splitAtLeader(word: Word): Word | Word[] {
  const leader = ATTACHED_LEADER_PATTERN.exec(word.text);
  if (!leader) {
    return word;
  }
  const characterWidth = getWidth(word) / word.text.length;
  const before = word.text.slice(0, leader.index);
  const after = word.text.slice(leader.index + leader[0].length);
  return [
    { ...word, text: before, right: word.left + before.length * characterWidth },
    { ...word, text: after, left: word.right - after.length * characterWidth },
  ].filter(({ text }) => text !== '');
}
