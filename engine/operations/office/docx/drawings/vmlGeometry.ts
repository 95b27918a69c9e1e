import type { Rect } from '../../../../../src/core/geometry/shapes';
import { parseVmlLength, readVmlStyle } from '../../package/vml';
import { getChild, getString } from '../../package/xml';
import type { Attributes } from '../simplify/properties';
import type { Anchor, AxisPosition } from './Anchor';

const RELATIVE_FROM_NAMES: Attributes = {
  'left-margin-area': 'leftMargin',
  'right-margin-area': 'rightMargin',
  'top-margin-area': 'topMargin',
  'bottom-margin-area': 'bottomMargin',
};

export function readVmlPair(
  element: Element,
  name: string,
  defaultValue = '0,0',
): [number, number] {
  const [first = 0, second = 0] = (getString(element, name) ?? defaultValue)
    .split(',')
    .map(parseVmlLength);
  return [first, second];
}

export function readVmlRect(shape: Element): Rect {
  if (shape.localName === 'line') {
    const [x1, y1] = readVmlPair(shape, 'from');
    const [x2, y2] = readVmlPair(shape, 'to');
    return {
      x: Math.min(x1, x2),
      y: Math.min(y1, y2),
      width: Math.abs(x2 - x1),
      height: Math.abs(y2 - y1),
    };
  }
  const style = readVmlStyle(shape);
  return {
    x: parseVmlLength(style.left) + parseVmlLength(style['margin-left']),
    y: parseVmlLength(style.top) + parseVmlLength(style['margin-top']),
    width: parseVmlLength(style.width),
    height: parseVmlLength(style.height),
  };
}

export function readVmlAnchor(shape: Element, rect: Rect): Anchor {
  const style = readVmlStyle(shape);
  const readPosition = (axis: string, offsetPx: number): AxisPosition => {
    const relativeFrom = style[`mso-position-${axis}-relative`] ?? '';
    const alignment = style[`mso-position-${axis}`];
    return {
      relativeFrom: RELATIVE_FROM_NAMES[relativeFrom] ?? relativeFrom,
      alignment: alignment === 'absolute' ? undefined : alignment,
      offsetPx,
    };
  };
  const wrapType = getString(getChild(shape, 'wrap'), 'type') ?? 'none';
  return {
    horizontal: readPosition('horizontal', rect.x),
    vertical: readPosition('vertical', rect.y),
    wrap: wrapType === 'none' || wrapType === 'topAndBottom' ? wrapType : 'sides',
  };
}
