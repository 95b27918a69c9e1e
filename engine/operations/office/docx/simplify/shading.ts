import { parseHexColor } from '../../../../../src/core/colors';
import { parseNumber } from '../../package/xml';
import type { Attributes } from './properties';

const DARK_LUMA = 60;

/** Returns the RRGGBB colour that a `shd` property paints, blending a percentage pattern. */
export function getShadingColor(shading: Attributes | undefined): string | undefined {
  const { val: pattern = '', color = 'auto', fill = 'auto' } = shading ?? {};
  const coverage = pattern === 'solid' ? 1 : (parseNumber(pattern.replace('pct', '')) ?? 0) / 100;
  if (pattern === 'nil' || (fill === 'auto' && coverage === 0)) {
    return undefined;
  }
  const foreground = parseChannels(color === 'auto' ? '000000' : color);
  const background = parseChannels(fill === 'auto' ? 'FFFFFF' : fill);
  return foreground
    .map((channel, index) => Math.round(channel * coverage + background[index] * (1 - coverage)))
    .map((channel) => channel.toString(16).padStart(2, '0'))
    .join('');
}

/** Word draws text of automatic colour in white on a dark background. */
export function getAutomaticTextColor(backgroundHex: string | undefined): string | undefined {
  if (!backgroundHex) {
    return undefined;
  }
  const [red, green, blue] = parseChannels(backgroundHex);
  return 0.299 * red + 0.587 * green + 0.114 * blue < DARK_LUMA ? 'white' : 'black';
}

/** Returns red, green and blue from 0 to 255. Some producers write a leading "#". */
function parseChannels(hex: string): number[] {
  return parseHexColor(`#${hex.replace('#', '').slice(0, 6)}`).map((component) =>
    Math.round(component * 255),
  );
}
