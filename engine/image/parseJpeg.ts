import { arrayAsString, mergeUint8Arrays } from '@cantoo/pdf-lib';

import type { Size } from '../../src/core/geometry/shapes';

// ITU-T T.81, table B.1.
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const FIRST_RESTART = 0xd0;
const LAST_RESTART = 0xd7;
const FIRST_APPLICATION = 0xe0;
const EXIF_APPLICATION = 0xe1;
const ICC_APPLICATION = 0xe2;
/** Says whether the components are YCbCr or RGB, so a decoder needs it. */
const ADOBE_APPLICATION = 0xee;
/** Baseline, extended and progressive Huffman frames: what DCTDecode supports. */
const FRAME_MARKERS = new Set([0xc0, 0xc1, 0xc2]);

/** The marker and the length. */
const SEGMENT_HEADER_BYTES = 4;
const EXIF_SIGNATURE = 'Exif\0\0';
const ICC_SIGNATURE = 'ICC_PROFILE\0';
const ORIENTATION_TAG = 0x01_12;
const TIFF_ENTRY_BYTES = 12;

/** The size is the stored one, before `orientation`. */
export interface ParsedJpeg extends Size {
  isGray: boolean;
  /** The EXIF orientation, from 1 to 8. */
  orientation: number;
  /** An RGB profile. */
  iccProfile: Uint8Array | undefined;
  /** The file without EXIF, XMP, comments, thumbnails and anything after the image. */
  bytesWithoutMetadata: Uint8Array;
}

/** Returns undefined unless `bytes` is a complete grey or colour JPEG that a PDF can hold. */
export function parseJpeg(bytes: Uint8Array): ParsedJpeg | undefined {
  const segments = splitIntoSegments(bytes) ?? [];
  const frame = segments.find(([, marker]) => FRAME_MARKERS.has(marker));
  if (!frame || !segments.some(([, marker]) => marker === START_OF_SCAN)) {
    return undefined;
  }
  const [precision, heightHigh, heightLow, widthHigh, widthLow, componentCount] =
    frame.subarray(SEGMENT_HEADER_BYTES);
  const width = (widthHigh << 8) | widthLow;
  const height = (heightHigh << 8) | heightLow;
  if (precision !== 8 || width * height === 0 || ![1, 3].includes(componentCount)) {
    return undefined;
  }
  const [tiff] = findPayloads(segments, EXIF_APPLICATION, EXIF_SIGNATURE);
  return {
    width,
    height,
    isGray: componentCount === 1,
    orientation: (tiff && readOrientation(tiff)) ?? 1,
    iccProfile: readRgbProfile(segments),
    bytesWithoutMetadata: mergeUint8Arrays(
      segments.filter(([, marker]) => marker < FIRST_APPLICATION || marker === ADOBE_APPLICATION),
    ),
  };
}

/** Each segment starts with its marker, and a scan includes its entropy-coded data. */
function splitIntoSegments(bytes: Uint8Array): Uint8Array[] | undefined {
  if (bytes[0] !== 0xff || bytes[1] !== START_OF_IMAGE) {
    return undefined;
  }
  const segments = [bytes.subarray(0, 2)];
  let offset = 2;
  while (bytes[offset] === 0xff) {
    const marker = bytes[offset + 1];
    if (marker === END_OF_IMAGE) {
      return [...segments, bytes.subarray(offset, offset + 2)];
    }
    if (marker === 0xff) {
      // A fill byte.
      offset += 1;
      continue;
    }
    const headerEnd = offset + 2 + ((bytes[offset + 2] << 8) | bytes[offset + 3]);
    const end = marker === START_OF_SCAN ? findEndOfScan(bytes, headerEnd) : headerEnd;
    segments.push(bytes.subarray(offset, end));
    offset = end;
  }
  return undefined;
}

function findEndOfScan(bytes: Uint8Array, start: number): number {
  let offset = bytes.indexOf(0xff, start);
  while (offset !== -1) {
    const marker = bytes[offset + 1];
    if (marker !== 0 && (marker < FIRST_RESTART || marker > LAST_RESTART)) {
      return offset;
    }
    offset = bytes.indexOf(0xff, offset + 2);
  }
  return bytes.length;
}

function findPayloads(segments: Uint8Array[], marker: number, signature: string): Uint8Array[] {
  const start = SEGMENT_HEADER_BYTES + signature.length;
  return segments
    .filter((segment) => segment[1] === marker)
    .filter((segment) => arrayAsString(segment.subarray(SEGMENT_HEADER_BYTES, start)) === signature)
    .map((segment) => segment.subarray(start));
}

function readRgbProfile(segments: Uint8Array[]): Uint8Array | undefined {
  // ICC.1, B.4: each chunk starts with its number and the chunk count.
  const chunks = findPayloads(segments, ICC_APPLICATION, ICC_SIGNATURE);
  const profile = mergeUint8Arrays(chunks.map((chunk) => chunk.subarray(2)));
  // ICC.1, 7.2.6: the data colour space.
  return arrayAsString(profile.subarray(16, 20)) === 'RGB ' ? profile : undefined;
}

/** TIFF 6.0, section 2: the byte order, the offset of the first directory, then its entries. */
function readOrientation(tiff: Uint8Array): number | undefined {
  if (tiff.length < 8) {
    return undefined;
  }
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.length);
  const isLittleEndian = arrayAsString(tiff.subarray(0, 2)) === 'II';
  const start = view.getUint32(4, isLittleEndian) + 2;
  const entryCount = start <= tiff.length ? view.getUint16(start - 2, isLittleEndian) : 0;
  const end = Math.min(tiff.length, start + entryCount * TIFF_ENTRY_BYTES);
  for (let offset = start; offset + TIFF_ENTRY_BYTES <= end; offset += TIFF_ENTRY_BYTES) {
    if (view.getUint16(offset, isLittleEndian) === ORIENTATION_TAG) {
      const orientation = view.getUint16(offset + 8, isLittleEndian);
      return orientation >= 1 && orientation <= 8 ? orientation : undefined;
    }
  }
  return undefined;
}
