import type { Size } from '../../../src/core/geometry/shapes';
import type { PlanarImage } from '../../image/downsampleWithoutPrint';

/** Edges one pixel wide. */
export interface EdgeMap extends Size {
  /** The height of the colour step in 8-bit levels, or 0 where there is no edge. */
  strength: Float32Array;
  /** With `normalY`, the unit vector across an edge, towards its lighter side. */
  normalX: Float32Array;
  normalY: Float32Array;
}

interface Gradient extends Size {
  x: Float32Array;
  y: Float32Array;
  /** 0 below MIN_STRENGTH. */
  squaredMagnitude: Float32Array;
}

const MIN_STRENGTH = 3;
/** The inverse of the Sobel response to a step of one level after the binomial blur. */
const SOBEL_SCALE = 1 / 3;

export function findEdges(image: PlanarImage): EdgeMap {
  const { width, height } = image;
  const createPlane = (): Float32Array => new Float32Array(width * height);
  const gradient = {
    width,
    height,
    x: createPlane(),
    y: createPlane(),
    squaredMagnitude: createPlane(),
  };
  // White paper on a light desk often differs more in tint than in brightness. Optical brighteners
  // make it bluer and less red than most surfaces, so that direction counts as lighter.
  const channels = [
    { plane: image.luma, sign: 1 },
    { plane: image.redDifference, sign: -1 },
    { plane: image.blueDifference, sign: 1 },
  ];
  const blurredPlane = createPlane();
  for (const { plane, sign } of channels) {
    blurPlane(plane, blurredPlane, width);
    keepStrongerGradient(gradient, blurredPlane, sign * SOBEL_SCALE);
  }
  return suppressNonMaxima(gradient);
}

/** A 3x3 binomial blur. The outermost pixels of `target` are not meaningful. */
function blurPlane(source: Float32Array, target: Float32Array, width: number): void {
  let previous = 0;
  let current = 0;
  for (let index = width; index < source.length - width; index += 1) {
    const next = source[index - width] + 2 * source[index] + source[index + width];
    target[index - 1] = (previous + 2 * current + next) / 16;
    previous = current;
    current = next;
  }
}

function keepStrongerGradient(gradient: Gradient, plane: Float32Array, scale: number): void {
  const { width, height, x, y, squaredMagnitude } = gradient;
  const minValue = MIN_STRENGTH ** 2;
  for (let row = 2; row < height - 2; row += 1) {
    const endIndex = (row + 1) * width - 2;
    for (let index = row * width + 2; index < endIndex; index += 1) {
      const falling = plane[index + width + 1] - plane[index - width - 1];
      const rising = plane[index - width + 1] - plane[index + width - 1];
      const dx = scale * (falling + rising + 2 * (plane[index + 1] - plane[index - 1]));
      const dy = scale * (falling - rising + 2 * (plane[index + width] - plane[index - width]));
      const value = dx * dx + dy * dy;
      if (value > minValue && value > squaredMagnitude[index]) {
        squaredMagnitude[index] = value;
        x[index] = dx;
        y[index] = dy;
      }
    }
  }
}

/** Keeps the pixels that are stronger than both neighbours across the edge. Consumes `gradient`. */
function suppressNonMaxima({ width, height, x, y, squaredMagnitude }: Gradient): EdgeMap {
  const strength = new Float32Array(width * height);
  for (let index = 0; index < strength.length; index += 1) {
    const value = squaredMagnitude[index];
    if (value > 0) {
      const magnitude = Math.sqrt(value);
      const normalX = x[index] / magnitude;
      const normalY = y[index] / magnitude;
      const step = roundUnitValue(normalY) * width + roundUnitValue(normalX);
      if (value > squaredMagnitude[index + step] && value >= squaredMagnitude[index - step]) {
        strength[index] = magnitude;
        x[index] = normalX;
        y[index] = normalY;
      }
    }
  }
  return { width, height, strength, normalX: x, normalY: y };
}

/** Rounds a value between -1 and 1. `Math.round` can return -0, which is slow as an index. */
function roundUnitValue(value: number): number {
  return ((value + 1.5) | 0) - 1;
}
