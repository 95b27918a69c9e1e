import { codePoint as findDingbat } from 'dingbat-to-unicode';

export const DEFAULT_FONT_NAME = 'Calibri';
/** The size of a superscript or subscript, relative to its text. */
export const SCRIPT_SIZE_RATIO = 0.65;

// The first match applies. Without a generic family, a missing font is drawn with a serif one.
const FALLBACK_FAMILIES: [RegExp, string][] = [
  [/calibri|carlito|candara|corbel|gill sans|tw cen/i, 'Carlito, sans-serif'],
  [/courier|consol|\bmono\b|menlo|monaco|typewriter/i, '"Courier New", monospace'],
  [/narrow|cond/i, '"Arial Narrow", sans-serif-condensed, Carlito, sans-serif'],
  [/sans|gothic/i, 'Arial, sans-serif'],
  [
    /times|roman|serif|cambria|georgia|garamond|palatino|book|century|baskerville|constantia|bodoni|didot|minion|caslon|rockwell|mincho|明朝|sun|song|宋|ming|batang/i,
    'Tinos, serif',
  ],
];
const DEFAULT_FALLBACK_FAMILY = 'Arial, sans-serif';

// Ascent, descent and line gap in ems. Fixed values keep page breaks the same on every phone.
const LINE_HEIGHTS: [RegExp, number][] = [
  [/calibri|carlito|aptos|candara|corbel|constantia|verdana|century gothic/i, 1.22],
  [/tahoma|book antiqua|century/i, 1.207],
  [/cambria|consolas|trebuchet|bookman/i, 1.17],
  [/segoe|palatino|comic|open sans|noto|yahei|malgun/i, 1.34],
  [/courier|georgia|garamond/i, 1.133],
];
const DEFAULT_LINE_HEIGHT = 1.15;

const SYMBOL_FONT_PATTERN = /^(symbol|webdings|wingdings( [23])?)$/i;
// Office stores a symbol font's characters either as bytes or offset into the Private Use Area.
const SYMBOL_CODE_OFFSET = 0xf000;

/** Returns the CSS `font-family` value for a font that the device may lack. */
export function toFontFamily(fontName: string): string {
  const fallbackFamily =
    FALLBACK_FAMILIES.find(([pattern]) => pattern.test(fontName))?.[1] ?? DEFAULT_FALLBACK_FAMILY;
  // Android answers to the name of Times with a much wider font.
  return /^times/i.test(fontName) ? fallbackFamily : `"${CSS.escape(fontName)}", ${fallbackFamily}`;
}

/** Returns the height of a single-spaced line as a multiple of the font size. */
export function getLineHeight(fontName: string): number {
  return LINE_HEIGHTS.find(([pattern]) => pattern.test(fontName))?.[1] ?? DEFAULT_LINE_HEIGHT;
}

export function isSymbolFont(fontName: string): boolean {
  return SYMBOL_FONT_PATTERN.test(fontName);
}

/** Maps text in Symbol, Webdings or Wingdings to Unicode. Text in other fonts is unchanged. */
export function decodeSymbols(text: string, fontName: string): string {
  if (!isSymbolFont(fontName)) {
    return text;
  }
  return text.replace(/[!-\u00FF\uF020-\uF0FF]/g, (character) => {
    const symbol = findDingbat(fontName, character.charCodeAt(0) % SYMBOL_CODE_OFFSET);
    return symbol ? toWidelySupportedSymbol(symbol.string) : character;
  });
}

/** Phones have no glyphs for the arrows and shapes that Unicode 7 added for Wingdings. */
function toWidelySupportedSymbol(symbol: string): string {
  return symbol
    .replace(/[\u{1F800}-\u{1F8FF}]/u, (arrow) => '←↑→↓'[(arrow.codePointAt(0) ?? 0) % 4])
    .replace(/[\u2B9A\u2B9E]/, '➢')
    .replace(/[\u{1F780}-\u{1F7FF}]/u, '▪');
}
