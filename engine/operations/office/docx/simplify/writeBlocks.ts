import { isEqual } from 'es-toolkit';

import { createFrame } from '../drawings/createFrame';
import { createOmittedObject } from '../drawings/drawingBox';
import { isDropCap } from './paragraphFormat';
import type { StoryContext } from './StoryContext';
import { resolveParagraphProperties, writeParagraph } from './writeParagraph';
import { writeTable } from './writeTable';

// An `altChunk` is an HTML, RTF or Word file that Word imports when it opens the document.
const BLOCK_NAMES = ['p', 'tbl', 'altChunk'];
const IMPORTED_CONTENT_SIZE = { width: 300, height: 60 };

/** Writes a paragraph that has no line of its own. */
function writeObjectParagraph(object: HTMLElement, { simplifiedDocument }: StoryContext): string {
  simplifiedDocument.addPatch({});
  return `<w:p><w:r>${simplifiedDocument.addPlaceholder(object)}</w:r></w:p>`;
}

/** Returns the simplified markup of each paragraph, frame and table among `elements`. */
export function writeBlocks(elements: Element[], context: StoryContext): string[] {
  const blocks = elements.filter(({ localName }) => BLOCK_NAMES.includes(localName));
  const properties = blocks.map((block) =>
    block.localName === 'p' ? resolveParagraphProperties(block, context) : undefined,
  );
  const canHaveFrames = !context.isFrame && !context.cellStyle;
  const markups = [];
  let frameStartIndex = 0;
  for (const [index, block] of blocks.entries()) {
    const [previous, current, next] = [
      properties[index - 1],
      properties[index],
      properties[index + 1],
    ];
    if (!current) {
      markups.push(
        block.localName === 'tbl'
          ? writeTable(block, context, writeBlocks)
          : writeObjectParagraph(createOmittedObject(IMPORTED_CONTENT_SIZE), context),
      );
    } else if (!canHaveFrames || !current.framePr || isDropCap(current)) {
      markups.push(writeParagraph(block, { previous, current, next }, context));
    } else {
      // Consecutive paragraphs with equal frame properties share one frame.
      frameStartIndex = isEqual(previous?.framePr, current.framePr) ? frameStartIndex : index;
      if (!isEqual(next?.framePr, current.framePr)) {
        markups.push(
          writeObjectParagraph(
            createFrame(blocks.slice(frameStartIndex, index + 1), current.framePr, context),
            context,
          ),
        );
      }
    }
  }
  return markups;
}
