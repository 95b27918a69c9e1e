/** Reads and edits the marker segments before a JPEG's first scan (ITU-T T.81, annex B). */
import { arrayAsString, mergeUint8Arrays } from '@cantoo/pdf-lib';

import type { RasterLayout } from '../Raster';
import { JPEG_MARKER, MARKER_PREFIX } from './jpegMarkers';

// What every phone and browser decodes.
const COMMON_FRAME_MARKERS = [
  JPEG_MARKER.baselineFrame,
  JPEG_MARKER.extendedFrame,
  JPEG_MARKER.progressiveFrame,
];
const MARKER_BYTES = 2;
const SEGMENT_HEADER_BYTES = 4;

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
  if (jpeg[0] !== MARKER_PREFIX || jpeg[1] !== JPEG_MARKER.startOfImage) {
    return undefined;
  }
  const segments: JpegSegment[] = [];
  let offset = MARKER_BYTES;
  while (jpeg[offset] === MARKER_PREFIX) {
    const marker = jpeg[offset + 1];
    if (marker === JPEG_MARKER.startOfScan) {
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

export function joinJpeg({ segments, scans }: JpegParts): Uint8Array<ArrayBuffer> {
  const segmentParts = segments.flatMap(({ marker, payload }) => {
    const length = payload.length + SEGMENT_HEADER_BYTES - MARKER_BYTES;
    return [Uint8Array.of(MARKER_PREFIX, marker, length >> 8, length & 0xff), payload];
  });
  const header = mergeUint8Arrays([
    Uint8Array.of(MARKER_PREFIX, JPEG_MARKER.startOfImage),
    ...segmentParts,
  ]);
  const bytes = new Uint8Array(header.length + scans.length);
  bytes.set(header);
  bytes.set(scans, header.length);
  return bytes;
}

/** Returns `undefined` for lossless and arithmetic coding, and for a frame without a size. */
export function readJpegLayout({ segments }: JpegParts): RasterLayout | undefined {
  const frame = segments.find(({ marker }) => COMMON_FRAME_MARKERS.includes(marker))?.payload;
  if (!frame) {
    return undefined;
  }
  const height = readUint16(frame, 1);
  const width = readUint16(frame, 3);
  const layout = { width, height, bitsPerComponent: frame[0], channelCount: frame[5] };
  return width * height > 0 ? layout : undefined;
}

/** Returns what follows `signature` in each segment that has `marker` and starts with it. */
export function findPayloads(
  { segments }: JpegParts,
  marker: number,
  signature: string,
): Uint8Array[] {
  return segments
    .filter((segment) => segment.marker === marker)
    .filter(({ payload }) => arrayAsString(payload.subarray(0, signature.length)) === signature)
    .map(({ payload }) => payload.subarray(signature.length));
}

function readUint16(bytes: Uint8Array, offset: number): number {
  return (bytes[offset] << 8) | bytes[offset + 1];
}
