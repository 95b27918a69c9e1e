import type { Rect } from '../../../../src/core/geometry/shapes';
import { createXmlElement, getChild, getChildren, getNumber } from '../package/xml';

function getTransformParent(shape: Element): Element {
  return getChild(shape, 'spPr') ?? getChild(shape, 'grpSpPr') ?? shape;
}

function readRect(shape: Element, offsetName: string, extentName: string): Rect {
  const transform = getChild(getTransformParent(shape), 'xfrm');
  const [x = 0, y = 0] = ['x', 'y'].map((name) => getNumber(getChild(transform, offsetName), name));
  const [width = 0, height = 0] = ['cx', 'cy'].map((name) =>
    getNumber(getChild(transform, extentName), name),
  );
  return { x, y, width, height };
}

/** Returns a shape's position in EMU or, inside a group, in the group's coordinate space. */
export function readShapeRect(shape: Element): Rect {
  return readRect(shape, 'off', 'ext');
}

export function readGroupSpace(group: Element): Rect {
  return readRect(group, 'chOff', 'chExt');
}

export function writeShapeRect(shape: Element, { x, y, width, height }: Rect): void {
  const parent = getTransformParent(shape);
  const transform = getChild(parent, 'xfrm') ?? parent.appendChild(createXmlElement('<xfrm/>'));
  transform.replaceChildren(
    createXmlElement(`<off x="${Math.round(x)}" y="${Math.round(y)}"/>`),
    createXmlElement(`<ext cx="${Math.round(width)}" cy="${Math.round(height)}"/>`),
    ...getChildren(transform, 'chOff'),
    ...getChildren(transform, 'chExt'),
  );
}

/** Maps a child's rectangle from a group's own coordinate space to the group's position. */
export function mapFromGroup(child: Rect, groupSpace: Rect, group: Rect): Rect {
  const scaleX = group.width / (groupSpace.width || 1);
  const scaleY = group.height / (groupSpace.height || 1);
  return {
    x: group.x + (child.x - groupSpace.x) * scaleX,
    y: group.y + (child.y - groupSpace.y) * scaleY,
    width: child.width * scaleX,
    height: child.height * scaleY,
  };
}
