import { getPlainText, type Block, type PageLayout } from '../layout/Block';
import { joinBlocks } from './joinBlocks';

const LIST_INDENT = '  ';
// Such a bullet shows only in the font that the PDF used.
const PRIVATE_USE_PATTERN = /\p{Co}/u;

/** Writes each paragraph on one line, and each table row on one line with tabs between cells. */
export function writeText(pages: PageLayout[]): string {
  return joinBlocks(
    pages.flatMap(({ blocks }) => blocks),
    writeBlock,
  );
}

function writeBlock(block: Block): string {
  if (block.kind === 'table') {
    return block.rows.map((row) => row.map(getPlainText).join('\t').trimEnd()).join('\n');
  }
  const { marker, listLevel = 0, spans } = block;
  if (marker === undefined) {
    return getPlainText(spans);
  }
  const visibleMarker = marker.replace(PRIVATE_USE_PATTERN, '•');
  return `${LIST_INDENT.repeat(listLevel)}${visibleMarker} ${getPlainText(spans)}`;
}
