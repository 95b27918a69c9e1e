import { transformRect } from '../../../src/core/geometry/matrix';
import type { Rect, Size } from '../../../src/core/geometry/shapes';
import { uniteRects } from '../../../src/core/geometry/uniteRects';
import type { Change } from '../../../src/core/operations/compareDocuments';
import type { Edit } from './findEdits';
import type { Token } from './splitIntoTokens';

const CONTEXT_TOKEN_COUNT = 6;

export interface TokenizedPage {
  tokens: Token[];
  /** In the units of the tokens' boxes. */
  size: Size;
}

export function describeChange(
  edit: Edit,
  original: TokenizedPage,
  revised: TokenizedPage,
): Change {
  const { originalStart, originalEnd, revisedStart, revisedEnd } = edit;
  const contextStart = Math.max(0, revisedStart - CONTEXT_TOKEN_COUNT);
  return {
    textBefore: joinTexts(revised.tokens.slice(contextStart, revisedStart)),
    deleted: describeTokens(original.tokens.slice(originalStart, originalEnd), original.size),
    inserted: describeTokens(revised.tokens.slice(revisedStart, revisedEnd), revised.size),
    textAfter: joinTexts(revised.tokens.slice(revisedEnd, revisedEnd + CONTEXT_TOKEN_COUNT)),
  };
}

function joinTexts(tokens: Token[]): string {
  return tokens.map(({ text }) => text).join('');
}

function describeTokens(tokens: Token[], { width, height }: Size): Change['deleted'] {
  const lineBoxes: Rect[] = [];
  for (const box of tokens.flatMap(({ boxes }) => boxes)) {
    const lineBox = lineBoxes.at(-1);
    if (lineBox && continuesLine(lineBox, box)) {
      lineBoxes[lineBoxes.length - 1] = uniteRects([lineBox, box]);
    } else {
      lineBoxes.push(box);
    }
  }
  return {
    text: joinTexts(tokens),
    boxes: lineBoxes.map((box) => transformRect([1 / width, 0, 0, 1 / height, 0, 0], box)),
  };
}

/** Whether `box` is level with `lineBox` and at most a wide space away from it. */
function continuesLine(lineBox: Rect, box: Rect): boolean {
  const gap = uniteRects([lineBox, box]).width - lineBox.width - box.width;
  return Math.abs(box.y - lineBox.y) < box.height / 2 && gap < box.height;
}
