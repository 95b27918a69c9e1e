const DECIMAL_PLACES = 6;

/** Formats operands for a content stream, which allows no exponent notation. */
export function formatNumbers(...values: number[]): string {
  return values.map((value) => Number(value.toFixed(DECIMAL_PLACES))).join(' ');
}
