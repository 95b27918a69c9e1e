import type { Rect, Size } from '../../../../../src/core/geometry/shapes';
import { createElement, toRectStyle, toSizeStyle, type Style } from '../../html/elements';
import { createOmission } from '../../html/omissions';
import { getChildren } from '../../package/xml';
import type { StoryContext } from '../simplify/StoryContext';

/** Returns the element that reserves a drawing's space in its paragraph. */
export function createDrawingBox(size: Size): HTMLElement {
  const box = createElement('span', toSizeStyle(size));
  box.className = 'drawing';
  return box;
}

export function createOmittedObject(size: Size): HTMLElement {
  const box = createDrawingBox(size);
  box.append(createOmission('object'));
  return box;
}

/** Returns the element of a `txbxContent`, and queues the story that fills it. */
export function createTextBox(
  content: Element,
  rect: Rect,
  style: Style,
  context: StoryContext,
): HTMLElement {
  const container = createElement('div');
  context.storyQueue.push({ blocks: getChildren(content), partPath: context.partPath, container });
  const textBox = createElement('div', { ...toRectStyle(rect), ...style }, [container]);
  textBox.className = 'text-box';
  return textBox;
}
