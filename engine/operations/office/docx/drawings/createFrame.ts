import { applyStyle, toPx } from '../../html/elements';
import { parseLengthPx, type Attributes } from '../simplify/properties';
import type { StoryContext } from '../simplify/StoryContext';
import { setAnchor, type Anchor } from './Anchor';
import { createDrawingBox } from './drawingBox';

/** Returns the element of positioned paragraphs (`w:framePr`), and queues the story that fills it. */
export function createFrame(
  paragraphs: Element[],
  frame: Attributes,
  context: StoryContext,
): HTMLElement {
  const width = parseLengthPx(frame.w);
  const container = createDrawingBox({ width: 0, height: 0 });
  applyStyle(container, {
    width: width ? toPx(width) : 'fit-content',
    height: 'auto',
    minHeight: toPx(parseLengthPx(frame.h) ?? 0),
  });
  const statedWrap = frame.wrap === 'notBeside' || frame.wrap === 'none' ? 'topAndBottom' : 'sides';
  const anchor: Anchor = {
    horizontal: {
      relativeFrom: frame.hAnchor ?? 'text',
      alignment: frame.xAlign,
      offsetPx: parseLengthPx(frame.x) ?? 0,
    },
    vertical: {
      relativeFrom: frame.vAnchor ?? (frame.y ? 'margin' : 'text'),
      alignment: frame.yAlign,
      offsetPx: parseLengthPx(frame.y) ?? 0,
    },
    // A page number in a frame shares its line with the rest of the header or footer.
    wrap: context.partPath === context.mainPartPath ? statedWrap : 'none',
  };
  setAnchor(container, anchor, 0, false);
  context.storyQueue.push({
    blocks: paragraphs,
    partPath: context.partPath,
    container,
    isFrame: true,
  });
  return container;
}
