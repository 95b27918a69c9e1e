import { mergeUint8Arrays, typedArrayFor } from '@cantoo/pdf-lib';
import { range } from 'es-toolkit';

import type { Raster } from '../Raster';
import { JPEG_MARKER } from './jpegMarkers';
import { AC_TABLE, DC_TABLE, JpegScanWriter } from './JpegScanWriter';
import { joinJpeg, type JpegSegment } from './jpegSegments';

/** With these identifiers, decoders do not take three components for YCbCr. */
const COMPONENT_IDS = [...typedArrayFor('RGBK')];
const BLOCK_SIZE = 8;
const BLOCK_AREA = BLOCK_SIZE * BLOCK_SIZE;

/** The horizontal and vertical frequency of each coefficient (ITU-T T.81, figure A.6). */
const ZIGZAG_ORDER = range(2 * BLOCK_SIZE - 1).flatMap((diagonal) =>
  range(diagonal + 1)
    .map((step) => (diagonal % 2 === 0 ? step : diagonal - step))
    .map((x) => ({ x, y: diagonal - x }))
    .filter(({ x, y }) => x < BLOCK_SIZE && y < BLOCK_SIZE),
);
/** About the usual quality 90. */
const QUANTIZATION_STEPS = ZIGZAG_ORDER.map(({ x, y }) => Math.floor(2 + 1.5 * (x + y)));
/** The DCT's weights, with one row per frequency (ITU-T T.81, A.3.3). */
const COSINES = Float64Array.from(range(BLOCK_AREA), (index) => {
  const [frequency, position] = [Math.floor(index / BLOCK_SIZE), index % BLOCK_SIZE];
  const angle = ((2 * position + 1) * frequency * Math.PI) / (2 * BLOCK_SIZE);
  return (frequency === 0 ? Math.SQRT1_2 : Math.cos(angle)) / 2;
});

/**
 * Encodes one to four 8-bit channels as a baseline JPEG without a colour transform. A canvas takes
 * only RGB, and its subsampled YCbCr would blur the components of any other colour space.
 */
export function encodeUntransformedJpeg(raster: Raster): Uint8Array {
  const { width, height, channelCount } = raster;
  const ids = COMPONENT_IDS.slice(0, channelCount);
  const size = [height >> 8, height & 0xff, width >> 8, width & 0xff];
  // Every component has full resolution (0x11) and uses the tables with index 0.
  const frame = [8, ...size, channelCount, ...ids.flatMap((id) => [id, 0x11, 0])];
  const scan = [channelCount, ...ids.flatMap((id) => [id, 0]), 0, BLOCK_AREA - 1, 0];
  return joinJpeg({
    segments: [
      createSegment(JPEG_MARKER.quantizationTable, [0, ...QUANTIZATION_STEPS]),
      createSegment(JPEG_MARKER.baselineFrame, frame),
      createSegment(JPEG_MARKER.huffmanTable, [0x00, ...DC_TABLE.codeCounts, ...DC_TABLE.symbols]),
      createSegment(JPEG_MARKER.huffmanTable, [0x10, ...AC_TABLE.codeCounts, ...AC_TABLE.symbols]),
    ],
    scans: mergeUint8Arrays([
      Uint8Array.of(0xff, JPEG_MARKER.startOfScan, 0, scan.length + 2, ...scan),
      ...encodeBlocks(raster),
      Uint8Array.of(0xff, JPEG_MARKER.endOfImage),
    ]),
  });
}

function createSegment(marker: number, payload: number[]): JpegSegment {
  return { marker, payload: new Uint8Array(payload) };
}

function encodeBlocks(raster: Raster): Uint8Array[] {
  const writer = new JpegScanWriter();
  const chunks: Uint8Array[] = [];
  const block = new Float64Array(BLOCK_AREA);
  const transposedBlock = new Float64Array(BLOCK_AREA);
  const coefficients = new Int32Array(BLOCK_AREA);
  for (let top = 0; top < raster.height; top += BLOCK_SIZE) {
    for (let left = 0; left < raster.width; left += BLOCK_SIZE) {
      for (let channelIndex = 0; channelIndex < raster.channelCount; channelIndex += 1) {
        readBlock(raster, left, top, channelIndex, block);
        transformRowsAndTranspose(block, transposedBlock);
        transformRowsAndTranspose(transposedBlock, block);
        quantizeBlock(block, coefficients);
        writer.writeBlock(coefficients, channelIndex);
      }
    }
    chunks.push(writer.takeBytes());
  }
  writer.endScan();
  return [...chunks, writer.takeBytes()];
}

/** Centres the samples on 0, and repeats the last row and column beyond the edge. */
function readBlock(
  { width, height, channelCount, samples }: Raster,
  left: number,
  top: number,
  channelIndex: number,
  target: Float64Array,
): void {
  for (let y = 0; y < BLOCK_SIZE; y += 1) {
    for (let x = 0; x < BLOCK_SIZE; x += 1) {
      const pixelIndex = Math.min(top + y, height - 1) * width + Math.min(left + x, width - 1);
      target[y * BLOCK_SIZE + x] = samples[pixelIndex * channelCount + channelIndex] - 128;
    }
  }
}

function transformRowsAndTranspose(source: Float64Array, target: Float64Array): void {
  for (let y = 0; y < BLOCK_SIZE; y += 1) {
    for (let frequency = 0; frequency < BLOCK_SIZE; frequency += 1) {
      let sum = 0;
      for (let x = 0; x < BLOCK_SIZE; x += 1) {
        sum += source[y * BLOCK_SIZE + x] * COSINES[frequency * BLOCK_SIZE + x];
      }
      target[frequency * BLOCK_SIZE + y] = sum;
    }
  }
}

function quantizeBlock(block: Float64Array, target: Int32Array): void {
  for (let index = 0; index < BLOCK_AREA; index += 1) {
    const { x, y } = ZIGZAG_ORDER[index];
    target[index] = Math.round(block[y * BLOCK_SIZE + x] / QUANTIZATION_STEPS[index]);
  }
}
