import { isEqual } from 'es-toolkit';

import { toPx, type Style } from '../../html/elements';
import { PX_PER_POINT, TWIPS_PER_PX } from '../../package/units';
import { parseBoolean, parseNumber } from '../../package/xml';
import { serializeTabStops } from '../layout/alignTabs';
import { isEnabled, parseLengthPx, type Properties } from './properties';
import type { ElementPatch } from './SimplifiedDocument';

/** The resolved properties of a paragraph and of the paragraphs directly around it. */
export interface ParagraphSiblings {
  previous: Properties | undefined;
  current: Properties;
  next: Properties | undefined;
}

export const BORDER_SIDES = ['top', 'right', 'bottom', 'left'] as const;

const SINGLE_LINE_PX = 240 / TWIPS_PER_PX;
const AUTOMATIC_SPACING_PX = 14 * PX_PER_POINT;
// In a right-to-left paragraph, "left" means the start of the line.
const TEXT_ALIGNMENTS: Partial<Record<string, string>> = {
  center: 'center',
  right: 'end',
  end: 'end',
  both: 'justify',
  distribute: 'justify',
  lowKashida: 'justify',
  mediumKashida: 'justify',
  highKashida: 'justify',
  thaiDistribute: 'justify',
};

/** Returns the paragraph's borders by side. Neighbours with equal borders share one box. */
export function getParagraphBorders({ previous, current, next }: ParagraphSiblings): Properties {
  const hasSameBorders = (other: Properties | undefined): boolean =>
    BORDER_SIDES.every((side) => isEqual(other?.[`pBdr/${side}`], current[`pBdr/${side}`]));
  return {
    top: current[hasSameBorders(previous) ? 'pBdr/between' : 'pBdr/top'],
    bottom: hasSameBorders(next) ? undefined : current['pBdr/bottom'],
    left: current['pBdr/left'],
    right: current['pBdr/right'],
  };
}

function getSpacingPx(
  side: 'before' | 'after',
  current: Properties,
  neighbor: Properties | undefined,
): number {
  if (isEnabled(current.contextualSpacing) && neighbor?.pStyle?.val === current.pStyle?.val) {
    return 0;
  }
  if (parseBoolean(current.spacing?.[`${side}Autospacing`])) {
    return !neighbor || (current.numPr && neighbor.numPr) ? 0 : AUTOMATIC_SPACING_PX;
  }
  return parseLengthPx(current.spacing?.[side]) ?? 0;
}

/** Returns the declarations of the variables that `toCssFont` refers to. */
export function getLineSpacingCss(
  { spacing = {}, snapToGrid }: Properties,
  naturalLinePx: number,
  gridPitchPx: number | undefined,
): string {
  const linePx = Math.abs(parseLengthPx(spacing.line) ?? SINGLE_LINE_PX);
  if (spacing.lineRule === 'exact' || spacing.lineRule === 'atLeast') {
    return `--line-factor:${spacing.lineRule === 'exact' ? 0 : 1};--min-line:${toPx(linePx)}`;
  }
  const factor = linePx / SINGLE_LINE_PX || 1;
  const isOnGrid = gridPitchPx && isEnabled(snapToGrid ?? {});
  const minLinePx = isOnGrid
    ? gridPitchPx * Math.max(factor, Math.ceil(naturalLinePx / gridPitchPx))
    : 0;
  return `--line-factor:${factor.toFixed(3)};--min-line:${toPx(minLinePx)}`;
}

export function isDropCap({ framePr }: Properties): boolean {
  return (framePr?.dropCap ?? 'none') !== 'none';
}

export function getParagraphStyle(siblings: ParagraphSiblings, borders: Properties): Style {
  const { previous, current, next } = siblings;
  const { ind: indent = {}, jc: justification = {} } = current;
  const [top, right, bottom, left] = BORDER_SIDES.map(
    (side) => (parseNumber(borders[side]?.space) ?? 0) * PX_PER_POINT,
  );
  const hangingPx = parseLengthPx(indent.hanging);
  return {
    marginBlock: `${toPx(getSpacingPx('before', current, previous))} ${toPx(getSpacingPx('after', current, next))}`,
    marginInline: `${toPx((parseLengthPx(indent.left) ?? 0) - left)} ${toPx((parseLengthPx(indent.right) ?? 0) - right)}`,
    padding: [top, right, bottom, left].map(toPx).join(' '),
    textIndent: toPx(hangingPx ? -hangingPx : (parseLengthPx(indent.firstLine) ?? 0)),
    textAlign: TEXT_ALIGNMENTS[justification.val ?? ''] ?? '',
    float: isDropCap(current) ? 'left' : '',
  };
}

/** Returns the attributes that tell the layout how the paragraph breaks and where its tabs stop. */
export function getParagraphAttributes(properties: Properties): ElementPatch['attributes'] {
  const tabStops = Object.entries(properties)
    .filter(([key, tab]) => key.startsWith('tabs/') && tab?.val !== 'clear' && tab?.val !== 'bar')
    .map(([, tab]) => ({
      positionPx: parseLengthPx(tab?.pos) ?? 0,
      alignment: tab?.val ?? 'left',
      leader: tab?.leader ?? 'none',
    }));
  return {
    dir: isEnabled(properties.bidi) ? 'rtl' : 'ltr',
    'data-tab-stops': serializeTabStops(tabStops) || undefined,
    'data-keep-with-next': isEnabled(properties.keepNext),
    'data-keep-together': isEnabled(properties.keepLines),
    'data-allow-widows': !isEnabled(properties.widowControl ?? {}),
    'data-unnumbered': isEnabled(properties.suppressLineNumbers),
    'data-break-before': isEnabled(properties.pageBreakBefore),
  };
}
