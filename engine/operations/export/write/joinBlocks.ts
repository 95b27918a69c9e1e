import type { Block } from '../layout/Block';
import { splitBetween } from '../splitBetween';

/** Puts an empty line between blocks, except between the items of a list. */
export function joinBlocks(blocks: Block[], writeBlock: (block: Block) => string): string {
  return splitBetween(blocks, (previous, next) => !isListItem(previous) || !isListItem(next))
    .map((group) => `${group.map(writeBlock).join('\n')}\n`)
    .join('\n');
}

function isListItem(block: Block): boolean {
  return block.kind === 'paragraph' && block.listLevel !== undefined;
}
