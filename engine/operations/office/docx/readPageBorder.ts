import { toPx, type Style } from '../html/elements';
import { PX_PER_POINT } from '../package/units';
import { getString, parseNumber, type OptionalElement } from '../package/xml';
import { BORDER_SIDES } from './simplify/paragraphFormat';
import { readProperties } from './simplify/properties';

export interface PageBorder {
  style: Style;
  /** "allPages", "firstPage" or "notFirstPage". */
  display: string;
}

const EIGHTHS_PER_POINT = 8;

/** Decorative borders are drawn as a plain line. */
function getLineStyle(borderType = 'none'): string {
  if (borderType === 'none' || borderType === 'nil') {
    return 'none';
  }
  return /double|triple|Gap$/.test(borderType) ? 'double' : 'solid';
}

export function readPageBorder(
  element: OptionalElement,
  margins: Record<(typeof BORDER_SIDES)[number], number>,
): PageBorder | undefined {
  if (!element) {
    return undefined;
  }
  const properties = readProperties(element);
  const borders = BORDER_SIDES.map((side) => properties[side] ?? {});
  const insets = BORDER_SIDES.map((side) => {
    const spacePx = (parseNumber(properties[side]?.space) ?? 0) * PX_PER_POINT;
    return getString(element, 'offsetFrom') === 'page'
      ? spacePx
      : Math.abs(margins[side]) - spacePx;
  });
  const style = {
    position: 'absolute',
    inset: insets.map(toPx).join(' '),
    borderStyle: borders.map(({ val }) => getLineStyle(val)).join(' '),
    borderWidth: borders
      .map(({ sz }) => `${(parseNumber(sz) ?? 0) / EIGHTHS_PER_POINT}pt`)
      .join(' '),
    borderColor: borders
      .map(({ color = 'auto' }) => (color === 'auto' ? 'black' : `#${color}`))
      .join(' '),
  };
  return { style, display: getString(element, 'display') ?? 'allPages' };
}
