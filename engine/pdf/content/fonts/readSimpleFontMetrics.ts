import {
  PDFName,
  PDFNumber,
  StandardFontEmbedder,
  isStandardFont,
  type PDFDict,
} from '@cantoo/pdf-lib';
import { range } from 'es-toolkit';

import { lookupRect } from '../../getPageGeometry';
import { lookupDict, lookupItems, lookupName, lookupNumber, lookupNumbers } from '../../lookups';
import { DEFAULT_EXTENT, GLYPH_UNITS_PER_EM, type FontMetrics, type Glyph } from './FontMetrics';

const CODE_COUNT = 256;
const LAST_ASCII_CODE = 0x7e;
// StandardEncoding has curly quotes where WinAnsiEncoding has these.
const QUOTE_CODES = [0x27, 0x60];

/** Reads a Type 1, TrueType or Type 3 font (ISO 32000-2, 9.6). */
export function readSimpleFontMetrics(font: PDFDict | undefined): FontMetrics {
  const isType3 = lookupName(font, 'Subtype') === 'Type3';
  const fontMatrix = isType3 ? lookupNumbers(font, 'FontMatrix') : [];
  const [xScale = 1 / GLYPH_UNITS_PER_EM, , , yScale = xScale] = fontMatrix;
  const widths = readListedWidths(font) ?? readStandardWidths(font);
  const glyphs = range(CODE_COUNT).map((code): Glyph => {
    const width = widths.get(code);
    const isExact = width !== undefined;
    return { code, byteCount: 1, advance: isExact ? width * xScale : 1, isExact };
  });
  return {
    isVertical: false,
    extent: isType3 ? getType3Extent(font, yScale, glyphs) : DEFAULT_EXTENT,
    readGlyphs: (bytes) => Array.from(bytes, (code) => glyphs[code]),
  };
}

function readListedWidths(font: PDFDict | undefined): Map<number, number> | undefined {
  const widths = lookupNumbers(font, 'Widths');
  if (widths.length === 0) {
    return undefined;
  }
  const firstCode = lookupNumber(font, 'FirstChar') ?? 0;
  const missingWidth = lookupNumber(lookupDict(font, 'FontDescriptor'), 'MissingWidth') ?? 0;
  return new Map(range(CODE_COUNT).map((code) => [code, widths[code - firstCode] ?? missingWidth]));
}

/** The standard 14 fonts need not list their widths. */
function readStandardWidths(font: PDFDict | undefined): Map<number, number | undefined> {
  const widths = new Map<number, number | undefined>();
  const fontName = lookupName(font, 'BaseFont');
  if (!isStandardFont(fontName)) {
    return widths;
  }
  const { font: metrics, encoding } = StandardFontEmbedder.for(fontName);
  const getWidth = (name: string): number | undefined => metrics.getWidthOfGlyph(name) ?? undefined;
  const encodingDict = lookupDict(font, 'Encoding');
  const encodingName = lookupName(font, 'Encoding') ?? lookupName(encodingDict, 'BaseEncoding');
  const isSameEncoding = encodingName === 'WinAnsiEncoding' || encoding.name !== 'WinAnsi';
  for (const codePoint of encoding.supportedCodePoints) {
    const { code, name } = encoding.encodeUnicodeCodePoint(codePoint);
    if (isSameEncoding || (code <= LAST_ASCII_CODE && !QUOTE_CODES.includes(code))) {
      widths.set(code, getWidth(name));
    }
  }
  let code = 0;
  for (const item of lookupItems(encodingDict, 'Differences')) {
    if (item instanceof PDFNumber) {
      code = item.asNumber();
    } else if (item instanceof PDFName) {
      widths.set(code, getWidth(item.decodeText()));
      code += 1;
    }
  }
  return widths;
}

/** A Type 3 font has no em. Without a bounding box, its widest glyph gives the scale. */
function getType3Extent(
  font: PDFDict | undefined,
  yScale: number,
  glyphs: Glyph[],
): FontMetrics['extent'] {
  const box = lookupRect(font, 'FontBBox');
  if (!box) {
    const maxAdvance = Math.max(...glyphs.map(({ advance }) => Math.abs(advance)));
    return [-maxAdvance, maxAdvance];
  }
  const limits = [box.y * yScale, (box.y + box.height) * yScale];
  return [Math.min(...limits), Math.max(...limits)];
}
