import { WHITE_PIXEL } from '../../image/rgbaPixels';
import type { RgbaImage } from '../../runtime/ImageCodec';

// Fractions of the page's shorter side. Print that touches the border is deeper or shorter.
const MAX_SLIVER_DEPTH = 0.025;
const MIN_SLIVER_LENGTH = 0.04;

interface Border {
  startIndex: number;
  length: number;
  /** The index steps along the border and towards the middle of the page. */
  alongStep: number;
  inwardStep: number;
}

/** Whitens the thin strips of table that a straight crop leaves beside a curled page. */
export function eraseBackgroundSlivers({ data, width, height }: RgbaImage): void {
  const pixels = new Int32Array(data.buffer);
  const borders: Border[] = [
    { startIndex: 0, length: width, alongStep: 1, inwardStep: width },
    { startIndex: (height - 1) * width, length: width, alongStep: 1, inwardStep: -width },
    { startIndex: 0, length: height, alongStep: width, inwardStep: 1 },
    { startIndex: width - 1, length: height, alongStep: width, inwardStep: -1 },
  ];
  for (const border of borders) {
    eraseAlongBorder(pixels, border, Math.min(width, height));
  }
}

function eraseAlongBorder(pixels: Int32Array, border: Border, shorterSide: number): void {
  const maxDepth = Math.floor(MAX_SLIVER_DEPTH * shorterSide);
  let sliver: number[][] = [];
  for (let position = 0; position < border.length; position += 1) {
    const borderIndex = border.startIndex + position * border.alongStep;
    const crossSection = findCrossSection(pixels, borderIndex, border.inwardStep, maxDepth);
    if (crossSection.length > 0) {
      sliver.push(crossSection);
    }
    if (crossSection.length === 0 || position === border.length - 1) {
      if (sliver.length >= MIN_SLIVER_LENGTH * shorterSide) {
        for (const index of sliver.flat()) {
          pixels[index] = WHITE_PIXEL;
        }
      }
      sliver = [];
    }
  }
}

/** Returns the pixel indexes up to the first white pixel, or none if that is beyond `maxDepth`. */
function findCrossSection(
  pixels: Int32Array,
  borderIndex: number,
  inwardStep: number,
  maxDepth: number,
): number[] {
  const indexes: number[] = [];
  for (let index = borderIndex; indexes.length <= maxDepth; index += inwardStep) {
    if (pixels[index] === WHITE_PIXEL) {
      return indexes;
    }
    indexes.push(index);
  }
  return [];
}
