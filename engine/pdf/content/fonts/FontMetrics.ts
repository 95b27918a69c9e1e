export interface Glyph {
  code: number;
  byteCount: number;
  /** Along the writing direction, in em. It is negative in vertical writing. */
  advance: number;
  /** False when the file does not state the advance, which is then an upper bound. */
  isExact: boolean;
}

/** What it takes to locate the glyphs of a shown string. */
export interface FontMetrics {
  isVertical: boolean;
  /** How far glyphs reach on either side of the baseline, in em. */
  extent: [min: number, max: number];
  readGlyphs(bytes: Uint8Array): Glyph[];
}

export const GLYPH_UNITS_PER_EM = 1000;
/** Holds descenders and accented capitals. The values in font descriptors are often wrong. */
export const DEFAULT_EXTENT: FontMetrics['extent'] = [-0.28, 0.94];
