import { getLineHeight, isSymbolFont, SCRIPT_SIZE_RATIO, toFontFamily } from '../../html/fonts';
import type { Theme } from '../../package/readTheme';
import { parseNumber } from '../../package/xml';
import {
  isEnabled,
  parseLengthPx,
  writeBorder,
  writeProperties,
  writeProperty,
  type Properties,
} from './properties';
import { getAutomaticTextColor, getShadingColor } from './shading';
import type { StoryContext } from './StoryContext';

export interface Font {
  name: string;
  sizePt: number;
}

const DEFAULT_FONT: Font = { name: 'Times New Roman', sizePt: 10 };
const SCRIPT_OFFSETS: Partial<Record<string, string>> = { superscript: '.5em', subscript: '-.2em' };
const EAST_ASIAN_PATTERN = /[\u2E80-\u9FFF\uAC00-\uD7AF]/;
// Word gives lines of East Asian text extra leading.
const EAST_ASIAN_LINE_HEIGHT = 1.3;
const RENDERED_PROPERTY_NAMES = [
  'b',
  'i',
  'caps',
  'smallCaps',
  'u',
  'strike',
  'color',
  'shd',
  'highlight',
  'position',
];

export function getFont({ rFonts = {}, sz, szCs, rtl }: Properties, theme: Theme): Font {
  const themeFont = rFonts.asciiTheme?.startsWith('major')
    ? theme.majorFontName
    : theme.minorFontName;
  const latinName = rFonts.asciiTheme
    ? themeFont
    : (rFonts.ascii ?? rFonts.hAnsi ?? DEFAULT_FONT.name);
  const halfPoints = parseNumber((isEnabled(rtl) ? (szCs ?? sz) : sz)?.val);
  return {
    name: isEnabled(rtl) ? (rFonts.cs ?? latinName) : latinName,
    sizePt: halfPoints ? halfPoints / 2 : DEFAULT_FONT.sizePt,
  };
}

/** Returns the CSS `font` value. The paragraph sets the variables that its line spacing needs. */
export function toCssFont({ name, sizePt }: Font, text = ''): string {
  const lineHeight = EAST_ASIAN_PATTERN.test(text) ? EAST_ASIAN_LINE_HEIGHT : getLineHeight(name);
  const family = toFontFamily(isSymbolFont(name) ? DEFAULT_FONT.name : name);
  return `${sizePt}pt/max(var(--min-line), var(--line-factor) * ${lineHeight}em) ${family}`;
}

/** Writes the `rPr` of a run. Its class holds the formatting that docx-preview lacks. */
export function writeRunProperties(
  properties: Properties,
  text: string,
  context: StoryContext,
): string {
  const font = getFont(properties, context.theme);
  const scriptOffset = SCRIPT_OFFSETS[properties.vertAlign?.val ?? ''];
  const sizePt = font.sizePt * (scriptOffset ? SCRIPT_SIZE_RATIO : 1);
  const fill = getShadingColor(properties.shd);
  const declarations = [
    `font:${toCssFont({ ...font, sizePt }, text)}`,
    'font-variant-ligatures:inherit',
    `font-kerning:${parseNumber(properties.kern?.val) ? 'normal' : 'none'}`,
    `letter-spacing:${parseLengthPx(properties.spacing?.val) ?? 0}px`,
    // A positioned run would be painted last, and so come last in the text of the PDF's page.
    scriptOffset ? `vertical-align:${scriptOffset};line-height:0` : '',
    fill ? `color:${getAutomaticTextColor(fill)}` : '',
  ];
  const styleId = context.simplifiedDocument.addRunStyle(declarations.join(';'));
  const renderedProperties = {
    ...properties,
    ...(isEnabled(properties.rtl) && { b: properties.bCs, i: properties.iCs }),
    color: properties.color?.val === 'auto' ? undefined : properties.color,
    strike: [properties.strike, properties.dstrike].find(isEnabled),
    shd: fill ? { fill } : undefined,
  };
  return `<w:rPr>${writeProperty('rStyle', { val: styleId })}${writeProperties(renderedProperties, RENDERED_PROPERTY_NAMES)}${writeBorder('bdr', properties.bdr)}</w:rPr>`;
}
