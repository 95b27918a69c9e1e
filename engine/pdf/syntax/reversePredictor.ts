import type { PDFDict } from '@cantoo/pdf-lib';

import { AppError } from '../../../src/core/AppError';
import { lookupNumber } from '../lookups';

const TIFF_PREDICTOR = 2;
const FIRST_PNG_PREDICTOR = 10;
const PNG_FILTER = { sub: 1, up: 2, average: 3, paeth: 4 };

interface RowLayout {
  colorCount: number;
  bitsPerComponent: number;
  bytesPerRow: number;
}

/** ISO 32000-2, 7.4.4.4. `parameters` is the DecodeParms dictionary of a Flate or LZW filter. */
export function reversePredictor(bytes: Uint8Array, parameters: PDFDict | undefined): Uint8Array {
  const predictor = lookupNumber(parameters, 'Predictor') ?? 1;
  if (predictor !== TIFF_PREDICTOR && predictor < FIRST_PNG_PREDICTOR) {
    return bytes;
  }
  const colorCount = Math.trunc(lookupNumber(parameters, 'Colors') ?? 1);
  const bitsPerComponent = lookupNumber(parameters, 'BitsPerComponent') ?? 8;
  const columnCount = lookupNumber(parameters, 'Columns') ?? 1;
  if (colorCount < 1 || columnCount < 1 || ![1, 2, 4, 8, 16].includes(bitsPerComponent)) {
    const layout = `Colors ${colorCount}, Columns ${columnCount}, ${bitsPerComponent} bits`;
    throw new AppError('damagedPdf', `invalid predictor parameters: ${layout}`);
  }
  const bytesPerRow = Math.ceil((columnCount * colorCount * bitsPerComponent) / 8);
  const layout = { colorCount, bitsPerComponent, bytesPerRow };
  return predictor === TIFF_PREDICTOR ? reverseTiff(bytes, layout) : reversePng(bytes, layout);
}

function reversePng(bytes: Uint8Array, layout: RowLayout): Uint8Array {
  const { bytesPerRow } = layout;
  const bytesPerPixel = Math.ceil((layout.colorCount * layout.bitsPerComponent) / 8);
  const rowCount = Math.ceil(bytes.length / (bytesPerRow + 1));
  const output = new Uint8Array(bytes.length - rowCount);
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
    const rowStart = rowIndex * bytesPerRow;
    const rowEnd = Math.min(rowStart + bytesPerRow, output.length);
    const filterType = bytes[rowStart + rowIndex];
    for (let offset = rowStart; offset < rowEnd; offset += 1) {
      const hasLeft = offset - rowStart >= bytesPerPixel;
      const left = hasLeft ? output[offset - bytesPerPixel] : 0;
      const up = rowIndex > 0 ? output[offset - bytesPerRow] : 0;
      const upLeft = hasLeft && rowIndex > 0 ? output[offset - bytesPerRow - bytesPerPixel] : 0;
      output[offset] = bytes[offset + rowIndex + 1] + predictByte(filterType, left, up, upLeft);
    }
  }
  return output;
}

function predictByte(filterType: number, left: number, up: number, upLeft: number): number {
  switch (filterType) {
    case PNG_FILTER.sub:
      return left;
    case PNG_FILTER.up:
      return up;
    case PNG_FILTER.average:
      return (left + up) >> 1;
    case PNG_FILTER.paeth: {
      const leftDistance = Math.abs(up - upLeft);
      const upDistance = Math.abs(left - upLeft);
      const upLeftDistance = Math.abs(left + up - 2 * upLeft);
      if (leftDistance <= upDistance && leftDistance <= upLeftDistance) {
        return left;
      }
      return upDistance <= upLeftDistance ? up : upLeft;
    }
    default:
      return 0;
  }
}

function reverseTiff(bytes: Uint8Array, layout: RowLayout): Uint8Array {
  const { colorCount, bitsPerComponent, bytesPerRow } = layout;
  // One spare byte, so that every sample can be addressed inside a 16-bit word.
  const output = new Uint8Array(bytes.length + 1);
  output.set(bytes);
  const view = new DataView(output.buffer);
  const mask = 2 ** bitsPerComponent - 1;
  const bitsPerPixel = colorCount * bitsPerComponent;
  const getShift = (bitOffset: number): number => 16 - bitsPerComponent - (bitOffset & 7);
  const readSample = (bitOffset: number): number =>
    (view.getUint16(bitOffset >>> 3) >> getShift(bitOffset)) & mask;

  for (let rowStart = 0; rowStart < bytes.length; rowStart += bytesPerRow) {
    const endBit = Math.min(rowStart + bytesPerRow, bytes.length) * 8;
    for (let bit = rowStart * 8 + bitsPerPixel; bit < endBit; bit += bitsPerComponent) {
      const sample = (readSample(bit) + readSample(bit - bitsPerPixel)) & mask;
      const otherBits = view.getUint16(bit >>> 3) & ~(mask << getShift(bit));
      view.setUint16(bit >>> 3, otherBits | (sample << getShift(bit)));
    }
  }
  return output.subarray(0, bytes.length);
}
