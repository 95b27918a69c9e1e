import type { Size } from '../../../../src/core/geometry/shapes';

/** The renderers lay pages out in CSS pixels, 96 to the inch. */
export const PX_PER_INCH = 96;
export const PX_PER_POINT = PX_PER_INCH / 72;
const PX_PER_MILLIMETER = PX_PER_INCH / 25.4;
export const TWIPS_PER_PX = 15;
export const EMU_PER_PX = 9525;
export const PX_PER_UNIT: Partial<Record<string, number>> = {
  pt: PX_PER_POINT,
  in: PX_PER_INCH,
  mm: PX_PER_MILLIMETER,
  cm: 10 * PX_PER_MILLIMETER,
};

function toSizePx(width: number, height: number, pxPerUnit: number): Size {
  return { width: width * pxPerUnit, height: height * pxPerUnit };
}

export const PAPER_SIZES_PX = {
  letter: toSizePx(8.5, 11, PX_PER_INCH),
  legal: toSizePx(8.5, 14, PX_PER_INCH),
  tabloid: toSizePx(11, 17, PX_PER_INCH),
  a3: toSizePx(297, 420, PX_PER_MILLIMETER),
  a4: toSizePx(210, 297, PX_PER_MILLIMETER),
  a5: toSizePx(148, 210, PX_PER_MILLIMETER),
  b4: toSizePx(257, 364, PX_PER_MILLIMETER),
  b5: toSizePx(182, 257, PX_PER_MILLIMETER),
};
