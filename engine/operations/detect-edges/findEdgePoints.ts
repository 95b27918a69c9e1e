import { range } from 'es-toolkit';

import { getDistance, type Quadrilateral } from '../../../src/core/geometry/quadrilateral';
import type { Point } from '../../../src/core/geometry/shapes';
import { createCanvasContext, releaseCanvas } from '../../runtime/canvas';
import type { RgbaImage } from '../../runtime/ImageCodec';
import { createLine, getLinePoint, type Line } from './Line';

export const PROBE_COUNT = 24;
const COLUMNS_PER_PROBE = 4;
/** The rows averaged on each side of a step. */
const STEP_ROW_COUNT = 3;

/**
 * Returns, for each side of `corners`, the strongest colour step within `radius` pixels of it at up
 * to PROBE_COUNT positions.
 */
export function findEdgePoints(
  photo: ImageBitmap,
  corners: Quadrilateral,
  radius: number,
): Point[][] {
  const reach = radius + STEP_ROW_COUNT;
  const context = createCanvasContext(PROBE_COUNT * COLUMNS_PER_PROBE, 2 * reach);
  const pointsBySide = corners.map((start, index) => {
    const end = corners[(index + 1) % 4];
    const side = createLine(start, end);
    const length = getDistance(start, end);
    const strip = readStrip(context, photo, side, length);
    return range(PROBE_COUNT).flatMap((probeIndex) => {
      const row = findStepRow(strip, probeIndex * COLUMNS_PER_PROBE);
      const position = ((probeIndex + 0.5) * length) / PROBE_COUNT;
      return row === undefined ? [] : getLinePoint(side, position, row - reach);
    });
  });
  releaseCanvas(context.canvas);
  return pointsBySide;
}

/** Reads the band along `side`, at full resolution across it. The whole photo is slow to read. */
function readStrip(
  context: OffscreenCanvasRenderingContext2D,
  photo: ImageBitmap,
  side: Line,
  length: number,
): RgbaImage {
  const { width, height } = context.canvas;
  context.clearRect(0, 0, width, height);
  context.setTransform(width / length, 0, 0, 1, 0, height / 2);
  context.rotate(-Math.atan2(side.direction.y, side.direction.x));
  context.drawImage(photo, -side.origin.x, -side.origin.y);
  context.resetTransform();
  return context.getImageData(0, 0, width, height);
}

/** Returns undefined where the probe leaves the photo or has one colour. */
function findStepRow({ data, width, height }: RgbaImage, firstColumn: number): number | undefined {
  // Prefix sums of red, green, blue and alpha, from the top row down.
  const sums = new Int32Array(4 * (height + 1));
  for (let row = 0; row < height; row += 1) {
    for (let channel = 0; channel < 4; channel += 1) {
      let sum = sums[4 * row + channel];
      for (let column = firstColumn; column < firstColumn + COLUMNS_PER_PROBE; column += 1) {
        sum += data[4 * (row * width + column) + channel];
      }
      sums[4 * (row + 1) + channel] = sum;
    }
  }
  const isOpaque = sums.at(-1) === 255 * COLUMNS_PER_PROBE * height;
  if (!isOpaque) {
    return undefined;
  }

  const reach = 4 * STEP_ROW_COUNT;
  let bestStep = 0;
  let bestRow: number | undefined;
  for (let row = STEP_ROW_COUNT; row <= height - STEP_ROW_COUNT; row += 1) {
    let step = 0;
    for (let index = 4 * row; index < 4 * row + 3; index += 1) {
      step += Math.abs(sums[index + reach] - 2 * sums[index] + sums[index - reach]);
    }
    if (step > bestStep) {
      bestStep = step;
      bestRow = row;
    }
  }
  return bestRow;
}
