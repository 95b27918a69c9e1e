import type { Rect, Size } from '../../../../../src/core/geometry/shapes';
import { drawShape } from '../../drawing/drawShape';
import { mapFromGroup, readGroupSpace, readShapeRect } from '../../drawing/shapeTransform';
import { toPx, type Style } from '../../html/elements';
import { EMU_PER_PX } from '../../package/units';
import {
  createXmlElement,
  getBoolean,
  getChild,
  getChildren,
  getNumber,
  getString,
  parseNumber,
  serializeXml,
  type OptionalElement,
} from '../../package/xml';
import { getAutomaticTextColor } from '../simplify/shading';
import type { StoryContext } from '../simplify/StoryContext';
import { setAnchor, type Anchor, type AxisPosition } from './Anchor';
import { createDrawingBox, createTextBox } from './drawingBox';

const SLIDE_SHAPE_NAMES: Partial<Record<string, string>> = {
  wsp: 'sp',
  wgp: 'grpSp',
  wpc: 'grpSp',
  grpSp: 'grpSp',
  pic: 'pic',
  graphicFrame: 'graphicFrame',
};
const DEFAULT_INSETS_EMU = { tIns: 45_720, rIns: 91_440, bIns: 45_720, lIns: 91_440 };
const TEXT_ANCHORS: Partial<Record<string, string>> = { ctr: 'center', b: 'flex-end' };

/** Returns the markup of a Word shape under the names that it has on a slide. */
function toSlideMarkup(element: Element): string {
  const slideName = SLIDE_SHAPE_NAMES[element.localName];
  if (slideName) {
    return `<${slideName}>${getChildren(element).map(toSlideMarkup).join('')}</${slideName}>`;
  }
  return element.localName === 'txbx' ? '' : serializeXml(element);
}

function createSlideShape(graphic: OptionalElement, size: Size): Element {
  const content = getChild(graphic, 'graphicData')?.firstElementChild;
  if (!content || !SLIDE_SHAPE_NAMES[content.localName]) {
    return createXmlElement(`<graphicFrame>${graphic ? serializeXml(graphic) : ''}</graphicFrame>`);
  }
  if (content.localName === 'wpc') {
    // A canvas is a group whose coordinate space is its own size.
    const extent = `cx="${Math.round(size.width * EMU_PER_PX)}" cy="${Math.round(size.height * EMU_PER_PX)}"`;
    content.prepend(
      createXmlElement(`<grpSpPr><xfrm><chOff x="0" y="0"/><chExt ${extent}/></xfrm></grpSpPr>`),
    );
  }
  return createXmlElement(toSlideMarkup(content));
}

function getTextBoxStyle(shape: Element): Style {
  const body = getChild(shape, 'bodyPr');
  const insets = Object.entries(DEFAULT_INSETS_EMU).map(([name, defaultEmu]) =>
    toPx((getNumber(body, name) ?? defaultEmu) / EMU_PER_PX),
  );
  const direction = getString(body, 'vert') ?? 'horz';
  const hasLightText = getString(getChild(shape, 'style', 'fontRef', 'schemeClr'), 'val') === 'lt1';
  const fill = getString(getChild(shape, 'spPr', 'solidFill', 'srgbClr'), 'val') ?? 'FFFFFF';
  return {
    padding: insets.join(' '),
    justifyContent: TEXT_ANCHORS[getString(body, 'anchor') ?? ''] ?? 'flex-start',
    color: hasLightText ? 'white' : getAutomaticTextColor(fill),
    minWidth:
      getString(body, 'wrap') === 'none' && !shape.querySelector('tbl') ? 'max-content' : '',
    writingMode: direction === 'horz' ? '' : 'vertical-rl',
    transform: direction === 'vert270' ? 'rotate(180deg)' : '',
  };
}

/** The text of Word shapes is WordprocessingML, so it is laid over the drawn shapes. */
function createTextBoxes(shape: Element, rect: Rect, context: StoryContext): HTMLElement[] {
  const content = getChild(shape, 'txbx', 'txbxContent');
  if (content) {
    return [createTextBox(content, rect, getTextBoxStyle(shape), context)];
  }
  const groupSpace = readGroupSpace(shape);
  return getChildren(shape)
    .filter((child) => SLIDE_SHAPE_NAMES[child.localName])
    .flatMap((child) =>
      createTextBoxes(child, mapFromGroup(readShapeRect(child), groupSpace, rect), context),
    );
}

function readAxisPosition(position: OptionalElement): AxisPosition {
  return {
    relativeFrom: getString(position, 'relativeFrom') ?? '',
    alignment: getChild(position, 'align')?.textContent,
    offsetPx: (parseNumber(getChild(position, 'posOffset')?.textContent) ?? 0) / EMU_PER_PX,
  };
}

function readWrap(frame: Element): Anchor['wrap'] {
  if (getChild(frame, 'wrapTopAndBottom')) {
    return 'topAndBottom';
  }
  return getChildren(frame).some((child) => child.matches('wrapSquare, wrapTight, wrapThrough'))
    ? 'sides'
    : 'none';
}

/** Returns the element of a `w:drawing`, and queues the work that fills it. */
export function createDrawing(drawing: Element, context: StoryContext): HTMLElement {
  const frame = drawing.firstElementChild ?? drawing;
  const [width, height] = ['cx', 'cy'].map(
    (name) => (getNumber(getChild(frame, 'extent'), name) ?? 0) / EMU_PER_PX,
  );
  const size = { width, height };
  const box = createDrawingBox(size);
  if (frame.localName === 'anchor') {
    const anchor = {
      horizontal: readAxisPosition(getChild(frame, 'positionH')),
      vertical: readAxisPosition(getChild(frame, 'positionV')),
      wrap: readWrap(frame),
    };
    setAnchor(
      box,
      anchor,
      getNumber(frame, 'relativeHeight') ?? 0,
      getBoolean(frame, 'behindDoc') ?? false,
    );
  }
  if (getBoolean(getChild(frame, 'docPr'), 'hidden')) {
    return box;
  }

  const graphic = getChild(frame, 'graphic');
  const shape = createSlideShape(graphic, size);
  for (const content of getChildren(getChild(graphic, 'graphicData'))) {
    box.append(...createTextBoxes(content, { x: 0, y: 0, ...size }, context));
  }
  context.drawingQueue.push(async () => {
    box.prepend(
      await drawShape({ shape, size, partPath: context.partPath, theme: context.theme }, context),
    );
  });
  return box;
}
