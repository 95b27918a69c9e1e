import { arrayAsString } from '@cantoo/pdf-lib';

import { JPEG_MARKER } from './jpegMarkers';
import { findPayloads, type JpegParts } from './jpegSegments';

export const UPRIGHT_ORIENTATION = 1;

const EXIF_SIGNATURE = 'Exif\0\0';
const ORIENTATION_TAG = 0x01_12;
const TIFF_HEADER_BYTES = 8;
const TIFF_ENTRY_BYTES = 12;

/** Returns the EXIF orientation, from 1 to 8. */
export function readJpegOrientation(jpeg: JpegParts): number {
  const tiff = findPayloads(jpeg, JPEG_MARKER.exif, EXIF_SIGNATURE).at(0);
  const orientation = tiff && readOrientationTag(tiff);
  return orientation && orientation <= 8 ? orientation : UPRIGHT_ORIENTATION;
}

/** TIFF 6.0, section 2: the byte order, the offset of the first directory, then its entries. */
function readOrientationTag(tiff: Uint8Array): number | undefined {
  if (tiff.length < TIFF_HEADER_BYTES) {
    return undefined;
  }
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.length);
  const isLittleEndian = arrayAsString(tiff.subarray(0, 2)) === 'II';
  const start = view.getUint32(4, isLittleEndian) + 2;
  const entryCount = start <= tiff.length ? view.getUint16(start - 2, isLittleEndian) : 0;
  const end = Math.min(tiff.length, start + entryCount * TIFF_ENTRY_BYTES);
  for (let offset = start; offset + TIFF_ENTRY_BYTES <= end; offset += TIFF_ENTRY_BYTES) {
    if (view.getUint16(offset, isLittleEndian) === ORIENTATION_TAG) {
      return view.getUint16(offset + 8, isLittleEndian);
    }
  }
  return undefined;
}
