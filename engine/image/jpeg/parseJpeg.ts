import { arrayAsString, mergeUint8Arrays } from '@cantoo/pdf-lib';

import type { Size } from '../../../src/core/geometry/shapes';
import { JPEG_MARKER, readJpegLayout, splitJpeg, type JpegSegment } from './jpegSegments';
import { replaceJpegMetadata } from './replaceJpegMetadata';

/** Says whether the components are YCbCr or RGB, so a decoder needs it. */
const ADOBE_APPLICATION = 0xee;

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
  const parts = splitJpeg(bytes);
  const layout = parts && readJpegLayout(parts);
  if (!layout) {
    return undefined;
  }
  const { width, height, bitsPerComponent, channelCount } = layout;
  if (bitsPerComponent !== 8 || width * height === 0 || ![1, 3].includes(channelCount)) {
    return undefined;
  }
  const stripped = replaceJpegMetadata(bytes, (segment, marker) =>
    marker === ADOBE_APPLICATION ? segment : undefined,
  );
  if (stripped.isTruncated) {
    return undefined;
  }
  const [tiff] = findPayloads(parts.segments, JPEG_MARKER.exif, EXIF_SIGNATURE);
  return {
    width,
    height,
    isGray: channelCount === 1,
    orientation: (tiff && readOrientation(tiff)) ?? 1,
    iccProfile: readRgbProfile(parts.segments),
    bytesWithoutMetadata: stripped.bytes,
  };
}

function findPayloads(segments: JpegSegment[], marker: number, signature: string): Uint8Array[] {
  return segments
    .filter((segment) => segment.marker === marker)
    .filter(({ payload }) => arrayAsString(payload.subarray(0, signature.length)) === signature)
    .map(({ payload }) => payload.subarray(signature.length));
}

function readRgbProfile(segments: JpegSegment[]): Uint8Array | undefined {
  // ICC.1, B.4: each chunk starts with its number and the chunk count.
  const chunks = findPayloads(segments, JPEG_MARKER.iccProfile, ICC_SIGNATURE);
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
