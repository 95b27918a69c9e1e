import { clamp, range } from 'es-toolkit';

import type { Matrix } from '../../../src/core/geometry/matrix';
import type { Rect, Size } from '../../../src/core/geometry/shapes';
import { getBytesPerRow, type Raster } from '../../image/Raster';

// A prime, so that the samples come from every channel.
const SAMPLING_STEP = 101;
// A pixel that only touches the box is outside.
const TOLERANCE_PX = 1e-6;

/** The pixels or rows from `start` up to, but not including, `end`. */
export interface Span {
  start: number;
  end: number;
}

/** Returns, for each row of an image that `ctm` places, the pixels that reach into `box`. */
export function findKeptSpans({ width, height }: Size, ctm: Matrix, box: Rect): Span[] {
  const [a, b, c, d, e, f] = ctm;
  return range(height).map((rowIndex) => {
    // Rows count from the top of the unit square.
    const [top, bottom] = [1 - rowIndex / height, 1 - (rowIndex + 1) / height];
    const xSpan = findSpan(a / width, [c * top + e, c * bottom + e], box.x, box.width);
    const ySpan = findSpan(b / width, [d * top + f, d * bottom + f], box.y, box.height);
    const start = clamp(Math.max(xSpan.start, ySpan.start), 0, width);
    return { start, end: clamp(Math.min(xSpan.end, ySpan.end), start, width) };
  });
}

/** On one axis, a row starts between `origins` and moves by `step` with each column. */
function findSpan(step: number, origins: number[], boxStart: number, boxLength: number): Span {
  const minDistance = boxStart - Math.max(...origins);
  const maxDistance = boxStart + boxLength - Math.min(...origins);
  if (step === 0) {
    const isInside = minDistance < -TOLERANCE_PX && maxDistance > TOLERANCE_PX;
    return { start: 0, end: isInside ? Infinity : 0 };
  }
  const columns = [minDistance / step, maxDistance / step];
  return {
    start: Math.floor(Math.min(...columns) + TOLERANCE_PX),
    end: Math.ceil(Math.max(...columns) - TOLERANCE_PX),
  };
}

/** Overwrites, in place, every pixel outside the span of its row. */
export function blankRaster(raster: Raster, spans: Span[], fillByte: number): void {
  const bytesPerRow = getBytesPerRow(raster);
  const bitsPerPixel = raster.channelCount * raster.bitsPerComponent;
  for (const [rowIndex, { start, end }] of spans.entries()) {
    const row = raster.samples.subarray(rowIndex * bytesPerRow, (rowIndex + 1) * bytesPerRow);
    const [startBit, endBit] = [start * bitsPerPixel, end * bitsPerPixel];
    row.fill(fillByte, 0, startBit >>> 3);
    row.fill(fillByte, (endBit >>> 3) + 1);
    fillBits(row, startBit >>> 3, ~(0xff >> (startBit & 7)), fillByte);
    fillBits(row, endBit >>> 3, 0xff >> (endBit & 7), fillByte);
    if (bitsPerPixel % 8 === 0 && start < end) {
      repeatEdges(row, { start, end }, bitsPerPixel / 8);
    }
  }
  const isKept = ({ start, end }: Span): boolean => start < end;
  if (spans.some(isKept)) {
    const keptRows = { start: spans.findIndex(isKept), end: spans.findLastIndex(isKept) + 1 };
    repeatEdges(raster.samples, keptRows, bytesPerRow);
  }
}

/** Repeats the first and last kept item once. Enlarging would blend the blank into the edge. */
function repeatEdges(bytes: Uint8Array, { start, end }: Span, itemSize: number): void {
  bytes.copyWithin(Math.max(0, start - 1) * itemSize, start * itemSize, (start + 1) * itemSize);
  bytes.copyWithin(end * itemSize, (end - 1) * itemSize, end * itemSize);
}

function fillBits(row: Uint8Array, offset: number, mask: number, fillByte: number): void {
  if (offset < row.length) {
    row[offset] = (row[offset] & ~mask) | (fillByte & mask);
  }
}

export function findMostFrequentByte(bytes: Uint8Array): number {
  const counts = new Uint32Array(256);
  for (let offset = 0; offset < bytes.length; offset += SAMPLING_STEP) {
    counts[bytes[offset]] += 1;
  }
  return counts.indexOf(Math.max(...counts));
}
