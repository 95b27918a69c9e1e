import { clamp } from 'es-toolkit';

import { applyStyle, createElement, findElements, toPx } from '../../html/elements';
import { ANCHORED_SELECTOR, getAnchor, type AxisPosition } from '../drawings/Anchor';
import type { Section } from '../readSections';

interface PageFrame {
  element: HTMLElement;
  section: Section;
}

/** The start and end of an area along one axis, in client coordinates. */
type Span = [number, number];

const ALIGNMENT_FRACTIONS: Partial<Record<string, number>> = {
  left: 0,
  top: 0,
  inside: 0,
  center: 0.5,
  right: 1,
  bottom: 1,
  outside: 1,
};
const TEXT_DISTANCE_PX = 12;
const MIN_WRAPPED_LINE_WIDTH_PX = 48;
// Objects that cover most of the page are backgrounds, whatever wrapping they state.
const MAX_WRAPPED_HEIGHT_FRACTION = 0.95;

const spacersByObject = new WeakMap<HTMLElement, HTMLElement>();

function resolvePosition(
  position: AxisPosition,
  size: number,
  page: Span,
  margin: Span,
  text: Span,
): number {
  const before: Span = [page[0], margin[0]];
  const after: Span = [margin[1], page[1]];
  const spansByName: Partial<Record<string, Span>> = {
    page,
    margin,
    leftMargin: before,
    topMargin: before,
    insideMargin: before,
    rightMargin: after,
    bottomMargin: after,
    outsideMargin: after,
  };
  const [start, end] = spansByName[position.relativeFrom] ?? text;
  const fraction = ALIGNMENT_FRACTIONS[position.alignment ?? ''];
  const coordinate =
    start + (fraction === undefined ? position.offsetPx : fraction * (end - start - size));
  const isMostlyOnPage = coordinate + size / 2 >= page[0] && coordinate + size / 2 <= page[1];
  // Text breaks differently here than in Word, which must not push an object off the page.
  const mustStayOnPage =
    size <= page[1] - page[0] && (!isMostlyOnPage || !spansByName[position.relativeFrom]);
  return mustStayOnPage ? clamp(coordinate, page[0], page[1] - size) : coordinate;
}

function getParagraph(object: HTMLElement): HTMLElement {
  return object.closest<HTMLElement>('.paragraph') ?? object;
}

/** Returns the horizontal extent of the column or cell that holds `paragraph`. */
function getTextSpan(paragraph: HTMLElement): Span {
  const container = paragraph.parentElement ?? paragraph;
  const { left, right } = (
    container.style.columnCount ? paragraph : container
  ).getBoundingClientRect();
  const { paddingLeft, paddingRight } = getComputedStyle(container);
  return [left + Number.parseFloat(paddingLeft), right - Number.parseFloat(paddingRight)];
}

function getTargetRect(object: HTMLElement, { element, section: { margins } }: PageFrame): DOMRect {
  const { horizontal, vertical } = getAnchor(object);
  const page = element.getBoundingClientRect();
  const paragraph = getParagraph(object);
  const { top, bottom } = paragraph.getBoundingClientRect();
  const { width, height } = object.getBoundingClientRect();
  const textSpan = getTextSpan(paragraph);
  const marginSpan: Span = paragraph.closest('td')
    ? textSpan
    : [page.left + margins.left, page.right - margins.right];
  const x = resolvePosition(horizontal, width, [page.left, page.right], marginSpan, textSpan);
  const y = resolvePosition(
    vertical,
    height,
    [page.top, page.bottom],
    [page.top + Math.abs(margins.top), page.bottom - Math.abs(margins.bottom)],
    [top, bottom],
  );
  return new DOMRect(x, y, width, height);
}

/** Inserts an invisible float where `object` will be, for text to flow around. */
function insertSpacer(object: HTMLElement, target: DOMRect): HTMLElement | undefined {
  const paragraph = getParagraph(object);
  const [textLeft, textRight] = getTextSpan(paragraph);
  if (target.right <= textLeft || target.left >= textRight) {
    return undefined;
  }
  const isOnLeft = target.left - textLeft < textRight - target.right;
  const freeWidth = Math.max(target.left - textLeft, textRight - target.right) - TEXT_DISTANCE_PX;
  const isFullWidth =
    getAnchor(object).wrap === 'topAndBottom' || freeWidth < MIN_WRAPPED_LINE_WIDTH_PX;
  const spacer = createElement('span', {
    float: isOnLeft ? 'left' : 'right',
    width: isFullWidth ? '100%' : '0',
    height: '1px',
  });
  let host: Element = paragraph;
  while (
    host.previousElementSibling?.matches('.paragraph') &&
    host.getBoundingClientRect().top > target.top + TEXT_DISTANCE_PX
  ) {
    host = host.previousElementSibling;
  }
  host.prepend(spacer);
  // Earlier floats decide where this one starts, so its size follows from that.
  const start = spacer.getBoundingClientRect();
  const width =
    TEXT_DISTANCE_PX + (isOnLeft ? target.right - start.left : start.right - target.left);
  applyStyle(spacer, { width: isFullWidth ? '100%' : toPx(Math.max(0, width)) });
  const { top } = spacer.getBoundingClientRect();
  applyStyle(spacer, {
    height: toPx(Math.max(0, target.bottom - top)),
    shapeOutside: `inset(${toPx(Math.max(0, target.top - top))} 0 0)`,
  });
  return spacer;
}

/**
 * Makes text wrap around the floating objects of a connected block. Returns the lowest edge of
 * those that move with their paragraph.
 */
export function wrapTextAroundObjects(block: HTMLElement, page: PageFrame): number {
  let bottom = -Infinity;
  for (const object of findElements(block, ANCHORED_SELECTOR)) {
    const { wrap, vertical } = getAnchor(object);
    if (
      wrap === 'none' ||
      object.offsetHeight > page.section.pageSize.height * MAX_WRAPPED_HEIGHT_FRACTION
    ) {
      continue;
    }
    const spacer = insertSpacer(object, getTargetRect(object, page));
    if (spacer) {
      spacersByObject.set(object, spacer);
    }
    if (spacer && !/page|margin/i.test(vertical.relativeFrom)) {
      bottom = Math.max(
        bottom,
        getParagraph(object).getBoundingClientRect().top + vertical.offsetPx + object.offsetHeight,
      );
    }
  }
  return bottom;
}

/** Undoes `wrapTextAroundObjects` for a block that moves to another page. */
export function removeTextWrapping(block: HTMLElement): void {
  for (const object of findElements(block, ANCHORED_SELECTOR)) {
    spacersByObject.get(object)?.remove();
  }
}

/** Moves the floating objects of a finished, connected page to their positions. */
export function positionAnchoredObjects(page: PageFrame): void {
  for (const object of findElements(page.element, ANCHORED_SELECTOR)) {
    const origin = object.getBoundingClientRect();
    const target = getTargetRect(object, page);
    applyStyle(object, {
      left: toPx(target.left - origin.left),
      top: toPx(target.top - origin.top),
    });
  }
}
