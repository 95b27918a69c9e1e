import type { Rect, Size } from '../../../../src/core/geometry/shapes';

export type Style = Partial<Record<Extract<keyof CSSStyleDeclaration, string>, string>>;

/** Styles go through the CSSOM and strings become text nodes, so a document's values stay data. */
export function createElement<TagName extends keyof HTMLElementTagNameMap>(
  tagName: TagName,
  style: Style = {},
  children: (Node | string)[] = [],
): HTMLElementTagNameMap[TagName] {
  const element = document.createElement(tagName);
  applyStyle(element, style);
  for (const child of children) {
    element.append(child);
  }
  return element;
}

export function createSvgElement(
  tagName: keyof SVGElementTagNameMap,
  attributes: Record<string, string> = {},
): SVGElement {
  const element = document.createElementNS('http://www.w3.org/2000/svg', tagName);
  for (const [name, value] of Object.entries(attributes)) {
    element.setAttribute(name, value);
  }
  return element;
}

/** Returns a picture that fills its positioned parent. */
export function createStretchedPicture(url: string): HTMLImageElement {
  const picture = createElement('img', {
    position: 'absolute',
    inset: '0',
    width: '100%',
    height: '100%',
  });
  picture.src = url;
  return picture;
}

export function applyStyle(element: ElementCSSInlineStyle, style: Style): void {
  Object.assign(element.style, style);
}

export function cloneElement<Source extends Element>(element: Source, isDeep = true): Source {
  return document.importNode(element, isDeep);
}

export function findElements(root: Element, selector: string): HTMLElement[] {
  return [...root.querySelectorAll<HTMLElement>(selector)];
}

export function getChildElements(parent: Element): HTMLElement[] {
  return [...parent.children].filter((child) => child instanceof HTMLElement);
}

export function toPx(length: number): string {
  return `${Math.round(length * 100) / 100}px`;
}

export function toSizeStyle({ width, height }: Size): Style {
  return { width: toPx(width), height: toPx(height) };
}

export function toRectStyle(rect: Rect): Style {
  return { position: 'absolute', left: toPx(rect.x), top: toPx(rect.y), ...toSizeStyle(rect) };
}
