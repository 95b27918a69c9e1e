import type { PDFStream } from '@cantoo/pdf-lib';
import { compact } from 'es-toolkit';

import { AppError } from '../../../src/core/AppError';
import type { Size } from '../../../src/core/geometry/shapes';
import { findPixelLimitError } from '../../image/findPixelLimitError';
import { readJpegLayout, splitJpeg } from '../../image/jpeg/jpegSegments';
import { decodeStreamIfIntact } from '../decodeStream';
import { Scanner } from '../syntax/Scanner';
import { describeImage } from './describeImage';

// ITU-T T.800, A.5.1: a codestream starts with the markers SOC and SIZ.
const JPX_CODESTREAM_START = '\xFF\x4F\xFF\x51';
const JPX_SIZE_OFFSETS = { right: 8, bottom: 12, left: 16, top: 20, end: 24 };

/** Returns the error for an image XObject whose dimensions alone rule out decoding it. */
export function findSizeError(image: PDFStream): AppError | undefined {
  const { width, height, fullSize, mask } = describeImage(image);
  if (width === 0 || height === 0) {
    return new AppError('damagedImage', `image size is ${width}x${height}`);
  }
  // A codec allocates the size in its own header, whatever the dictionary says.
  const sizes = compact([fullSize, readCodedSize(image), mask && readCodedSize(mask)]);
  return compact(sizes.map((size) => findPixelLimitError(size, 'embeddedImageTooLarge'))).at(0);
}

function readCodedSize(image: PDFStream): Size | undefined {
  const { codec } = describeImage(image);
  if (codec !== 'jpeg' && codec !== 'jpx') {
    return undefined;
  }
  const bytes = decodeStreamIfIntact(image) ?? new Uint8Array();
  return codec === 'jpeg' ? readJpegSize(bytes) : readJpxSize(bytes);
}

function readJpegSize(bytes: Uint8Array): Size | undefined {
  const jpeg = splitJpeg(bytes);
  return jpeg && readJpegLayout(jpeg);
}

function readJpxSize(bytes: Uint8Array): Size | undefined {
  const { left, top, right, bottom, end } = JPX_SIZE_OFFSETS;
  const start = new Scanner(bytes).findText(JPX_CODESTREAM_START, 0);
  if (start === -1 || start + end > bytes.length) {
    return undefined;
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset + start, end);
  return {
    width: view.getUint32(right) - view.getUint32(left),
    height: view.getUint32(bottom) - view.getUint32(top),
  };
}
