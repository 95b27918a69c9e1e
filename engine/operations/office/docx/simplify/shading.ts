import { formatHexColor, parseHexColor, type RgbColor } from '../../../../../src/core/colors';
import { parseNumber } from '../../package/xml';
import type { Attributes } from './properties';

const DARK_LUMA = 60 / 255;

/** Returns the RRGGBB colour that a `shd` property paints, blending a percentage pattern. */
export function getShadingColor(shading: Attributes | undefined): string | undefined {
  const { val: pattern = '', color = 'auto', fill = 'auto' } = shading ?? {};
  const coverage = pattern === 'solid' ? 1 : (parseNumber(pattern.replace('pct', '')) ?? 0) / 100;
  if (pattern === 'nil' || (fill === 'auto' && coverage === 0)) {
    return undefined;
  }
  const foreground = parseChannels(color === 'auto' ? '000000' : color);
  const background = parseChannels(fill === 'auto' ? 'FFFFFF' : fill);
  const blend = foreground.map(
    (channel, index) => channel * coverage + background[index] * (1 - coverage),
  );
  return formatHexColor(blend).slice(1);
}

/** Word draws text of automatic colour in white on a dark background. */
export function getAutomaticTextColor(backgroundHex: string): string {
  const [red, green, blue] = parseChannels(backgroundHex);
  return 0.299 * red + 0.587 * green + 0.114 * blue < DARK_LUMA ? 'white' : 'black';
}

/** Some producers write a leading "#". */
function parseChannels(hex: string): RgbColor {
  return parseHexColor(`#${hex.replace('#', '').slice(0, 6)}`);
}
