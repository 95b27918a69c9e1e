import { mergeUint8Arrays, typedArrayFor } from '@cantoo/pdf-lib';
import { chunk, sumBy } from 'es-toolkit';

export const UNITS_PER_EM = 1000;
export const GLYPH_WIDTH = 500;
export const ASCENT = 800;
export const DESCENT = -200;
export const FONT_BOX = [0, DESCENT, GLYPH_WIDTH, ASCENT];

const VERSION_1 = [1, 0];
const MAGIC_NUMBER = [0x5f_0f, 0x3c_f5];
const createZeros = (count: number): number[] => Array.from({ length: count }, () => 0);

// One contour of two on-curve points and no instructions. It encloses nothing, but its bounds give
// readers the box to highlight.
const GLYPH = [1, ...FONT_BOX, 1, 0, 0x01_01, 0, GLYPH_WIDTH, DESCENT, ASCENT - DESCENT];

/** The tables that ISO 32000-2, 9.9 requires, as 16-bit fields in the order of OpenType 1.9. */
const TABLES: Record<string, number[]> = {
  glyf: GLYPH,
  head: [
    [VERSION_1, VERSION_1, createZeros(2), MAGIC_NUMBER, 3, UNITS_PER_EM].flat(),
    // The dates, the bounds, macStyle, lowestRecPPEM, the direction hint and two formats.
    [createZeros(8), FONT_BOX, 0, 8, 2, 0, 0].flat(),
  ].flat(),
  hhea: [
    [VERSION_1, ASCENT, DESCENT, 0, GLYPH_WIDTH, 0, 0, GLYPH_WIDTH].flat(),
    // An upright caret, reserved fields and numberOfHMetrics.
    [1, createZeros(7), 2].flat(),
  ].flat(),
  hmtx: [GLYPH_WIDTH, 0, GLYPH_WIDTH, 0],
  // Glyph 0 is empty.
  loca: [0, 0, GLYPH.length],
  // Two glyphs, with at most two points, one contour and one zone.
  maxp: [VERSION_1, 2, 2, 1, 0, 0, 1, createZeros(8)].flat(),
};

/** Returns a TrueType font whose glyph 1 is half an em wide and draws nothing. */
export function createGlyphlessFontFile(): Uint8Array {
  const tables = Object.entries(TABLES);
  const [searchRange, entrySelector] = [64, 2];
  const rangeShift = 16 * tables.length - searchRange;
  const directory = [
    toBytes([...VERSION_1, tables.length, searchRange, entrySelector, rangeShift]),
  ];
  const bodies: Uint8Array[] = [];
  for (const [tag, fields] of tables) {
    const offset = 12 + 16 * tables.length + sumBy(bodies, (body) => body.length);
    const checksum = sumBy(chunk(fields, 2), ([high, low]) => (high << 16) | (low & 0xff_ff));
    const record = [checksum >> 16, checksum, 0, offset, 0, 2 * fields.length];
    directory.push(typedArrayFor(tag), toBytes(record));
    bodies.push(toBytes(fields));
  }
  return mergeUint8Arrays([...directory, ...bodies]);
}

/** Writes the low 16 bits of each field big-endian, and pads to a multiple of four bytes. */
function toBytes(fields: number[]): Uint8Array {
  const bytes = new Uint8Array(4 * Math.ceil(fields.length / 2));
  bytes.set(fields.flatMap((field) => [field >> 8, field]));
  return bytes;
}
