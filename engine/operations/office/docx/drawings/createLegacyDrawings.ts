/** VML: the shapes of Word 2007 and earlier, watermarks, and the previews of embedded objects. */
import type { Rect } from '../../../../../src/core/geometry/shapes';
import { mapFromGroup } from '../../drawing/shapeTransform';
import {
  createElement,
  createStretchedPicture,
  toPx,
  toRectStyle,
  type Style,
} from '../../html/elements';
import { createOmission } from '../../html/omissions';
import { parseVmlLength, readVmlStyle } from '../../package/vml';
import {
  getBoolean,
  getChild,
  getChildren,
  getRelationshipId,
  getString,
  parseNumber,
} from '../../package/xml';
import type { StoryContext } from '../simplify/StoryContext';
import { setAnchor } from './Anchor';
import { createDrawingBox, createTextBox } from './drawingBox';
import { readVmlAnchor, readVmlPair, readVmlRect } from './vmlGeometry';

const SHAPE_SELECTOR = 'shape, group, rect, roundrect, oval, line, image, polyline, curve, arc';
const PICTURE_FRAME_TYPE = '#_x0000_t75';
const STRAIGHT_CONNECTOR_TYPE = '#_x0000_t32';
const DEFAULT_TEXT_INSETS = ['7.2pt', '3.6pt', '7.2pt', '3.6pt'];
const BORDER_RADII: Partial<Record<string, string>> = { rect: '0', roundrect: '8px', oval: '50%' };
// An estimate of the mean width of a capital letter.
const GLYPH_WIDTH_EM = 0.7;

function isVisibleShape(element: Element): boolean {
  // A drawing canvas starts with a picture frame that has no picture.
  const isEmptyFrame =
    getString(element, 'type') === PICTURE_FRAME_TYPE && !getChild(element, 'imagedata');
  return (
    element.matches(SHAPE_SELECTOR) &&
    !isEmptyFrame &&
    readVmlStyle(element).visibility !== 'hidden'
  );
}

/** VML appends a palette index to a colour, as in "#4f81bd [3204]". */
function readColor(shape: Element, name: string, defaultColor: string): string {
  return getString(shape, name)?.split(' ')[0] ?? defaultColor;
}

function readStroke(shape: Element): string {
  const width = parseVmlLength(getString(shape, 'strokeweight')) || 1;
  return getBoolean(shape, 'stroked') === false
    ? 'none'
    : `${toPx(width)} solid ${readColor(shape, 'strokecolor', 'black')}`;
}

function createLine(shape: Element, { x, y, width, height }: Rect): HTMLElement {
  const isRising = ['x', 'y'].includes(readVmlStyle(shape).flip ?? '');
  return createElement('div', {
    ...toRectStyle({
      x,
      y: isRising ? y + height : y,
      width: Math.hypot(width, height),
      height: 0,
    }),
    borderTop: readStroke(shape),
    transformOrigin: '0 0',
    transform: `rotate(${Math.atan2(isRising ? -height : height, width)}rad)`,
  });
}

function createWordArt(shape: Element, text: string, rect: Rect): HTMLElement {
  const fontSize = Math.min(rect.height, rect.width / (text.length * GLYPH_WIDTH_EM));
  const style: Style = {
    ...toRectStyle(rect),
    font: `${toPx(fontSize)}/${toPx(rect.height)} Arial, sans-serif`,
    color: readColor(shape, 'fillcolor', 'gray'),
    opacity: getString(getChild(shape, 'fill'), 'opacity') ?? '1',
    textAlign: 'center',
    whiteSpace: 'nowrap',
    transform: `rotate(${parseNumber(readVmlStyle(shape).rotation) ?? 0}deg)`,
  };
  return createElement('div', style, [text]);
}

function createShapeElements(shape: Element, rect: Rect, context: StoryContext): HTMLElement[] {
  if (shape.localName === 'group') {
    const [x, y] = readVmlPair(shape, 'coordorigin');
    const [width, height] = readVmlPair(shape, 'coordsize', '1000,1000');
    return getChildren(shape)
      .filter(isVisibleShape)
      .flatMap((child) =>
        createShapeElements(
          child,
          mapFromGroup(readVmlRect(child), { x, y, width, height }, rect),
          context,
        ),
      );
  }
  if (shape.localName === 'line' || getString(shape, 'type') === STRAIGHT_CONNECTOR_TYPE) {
    return [createLine(shape, rect)];
  }
  const wordArtText = getString(getChild(shape, 'textpath'), 'string');
  if (wordArtText) {
    return [createWordArt(shape, wordArtText, rect)];
  }

  const element = createElement('div', { ...toRectStyle(rect), boxSizing: 'border-box' });
  const pictureId = getRelationshipId(getChild(shape, 'imagedata'));
  const textContent = getChild(shape, 'textbox', 'txbxContent');
  const borderRadius = BORDER_RADII[shape.localName];
  if (pictureId) {
    context.drawingQueue.push(async () => {
      element.append(
        createStretchedPicture(await context.pictureStore.getUrl(context.partPath, pictureId)),
      );
    });
  } else if (textContent || borderRadius) {
    element.style.border = readStroke(shape);
    element.style.borderRadius = borderRadius ?? '0';
    element.style.backgroundColor =
      getBoolean(shape, 'filled') === false ? '' : readColor(shape, 'fillcolor', 'white');
  } else {
    element.append(createOmission('object'));
  }
  if (!textContent) {
    return [element];
  }
  const insets = getString(textContent.parentElement, 'inset')?.split(',') ?? [];
  const [left, top, right, bottom] = DEFAULT_TEXT_INSETS.map((defaultInset, index) =>
    toPx(parseVmlLength(insets[index] || defaultInset)),
  );
  return [
    element,
    createTextBox(textContent, rect, { padding: `${top} ${right} ${bottom} ${left}` }, context),
  ];
}

/** Returns the elements of a `w:pict` or `w:object`, and queues the work that fills them. */
export function createLegacyDrawings(picture: Element, context: StoryContext): HTMLElement[] {
  return getChildren(picture)
    .filter(isVisibleShape)
    .map((shape) => {
      const rect = readVmlRect(shape);
      const box = createDrawingBox(rect);
      if (getBoolean(shape, 'o:hr')) {
        box.style.width = '100%';
        box.style.backgroundColor = readColor(shape, 'fillcolor', 'gray');
        return box;
      }
      box.append(...createShapeElements(shape, { ...rect, x: 0, y: 0 }, context));
      const style = readVmlStyle(shape);
      if (style.position === 'absolute') {
        const zIndex = parseNumber(style['z-index']) ?? 0;
        setAnchor(box, readVmlAnchor(shape, rect), Math.max(0, zIndex), zIndex < 0);
      }
      return box;
    });
}
