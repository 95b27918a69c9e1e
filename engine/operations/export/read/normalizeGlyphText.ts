const SOFT_HYPHEN = '\u00ad';
const LIGATURE_PATTERN = /[\ufb00-\ufb06]/;
// Those two, the zero-width spaces and the direction marks.
const VARIANT_PATTERN = /[\u00ad\ufb00-\ufb06\u200b\u2060\ufeff\u200e\u200f\u202a-\u202e]/g;

function normalizeVariant(variant: string): string {
  if (variant === SOFT_HYPHEN) {
    return '-';
  }
  return LIGATURE_PATTERN.test(variant) ? variant.normalize('NFKC') : '';
}

/**
 * Returns the text that a reader sees in painted glyphs: a ligature is its letters, a soft hyphen
 * is as visible as any other, and a character without width is nothing.
 */
export function normalizeGlyphText(text: string): string {
  return text.replace(VARIANT_PATTERN, normalizeVariant);
}
