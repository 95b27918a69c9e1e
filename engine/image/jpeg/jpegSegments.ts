/** Reads and edits the marker segments before a JPEG's first scan (ITU-T T.81, annex B). */
import { mergeUint8Arrays } from '@cantoo/pdf-lib';

import type { RasterLayout } from '../Raster';

const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const START_OF_SCAN = 0xda;
// Baseline, extended and progressive Huffman coding: what every phone and browser decodes.
const COMMON_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const MARKER_BYTES = 2;
const SEGMENT_HEADER_BYTES = 4;

export const JPEG_MARKER = { jfif: 0xe0, exif: 0xe1, iccProfile: 0xe2 };

export interface JpegSegment {
  marker: number;
  /** Without the marker and the length. */
  payload: Uint8Array;
}

export interface JpegParts {
  segments: JpegSegment[];
  /** From the first scan's marker to the end of the file. */
  scans: Uint8Array;
}

/** Returns `undefined` unless well-formed segments lead from the start of `jpeg` to a scan. */
export function splitJpeg(jpeg: Uint8Array): JpegParts | undefined {
  if (jpeg[0] !== MARKER_PREFIX || jpeg[1] !== START_OF_IMAGE) {
    return undefined;
  }
  const segments: JpegSegment[] = [];
  let offset = MARKER_BYTES;
  while (jpeg[offset] === MARKER_PREFIX) {
    const marker = jpeg[offset + 1];
    if (marker === START_OF_SCAN) {
      return { segments, scans: jpeg.subarray(offset) };
    }
    if (marker === MARKER_PREFIX) {
      // Any number of fill bytes may precede a marker.
      offset += 1;
    } else {
      const end = offset + MARKER_BYTES + readUint16(jpeg, offset + MARKER_BYTES);
      segments.push({ marker, payload: jpeg.subarray(offset + SEGMENT_HEADER_BYTES, end) });
      offset = end;
    }
  }
  return undefined;
}

export function joinJpeg({ segments, scans }: JpegParts): Uint8Array {
  const segmentParts = segments.flatMap(({ marker, payload }) => {
    const length = payload.length + SEGMENT_HEADER_BYTES - MARKER_BYTES;
    return [Uint8Array.of(MARKER_PREFIX, marker, length >> 8, length & 0xff), payload];
  });
  return mergeUint8Arrays([Uint8Array.of(MARKER_PREFIX, START_OF_IMAGE), ...segmentParts, scans]);
}

/** Returns `undefined` for lossless and arithmetic coding. */
export function readJpegLayout({ segments }: JpegParts): RasterLayout | undefined {
  const frame = segments.find(({ marker }) => COMMON_FRAME_MARKERS.includes(marker))?.payload;
  return (
    frame && {
      bitsPerComponent: frame[0],
      height: readUint16(frame, 1),
      width: readUint16(frame, 3),
      channelCount: frame[5],
    }
  );
}

function readUint16(bytes: Uint8Array, offset: number): number {
  return (bytes[offset] << 8) | bytes[offset + 1];
}
