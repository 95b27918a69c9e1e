/** ICC.1, annex B.4: each segment holds a signature, its number, the segment count and data. */
import { mergeUint8Arrays, typedArrayFor } from '@cantoo/pdf-lib';
import { partition, range } from 'es-toolkit';

import { JPEG_MARKER } from './jpegMarkers';
import { findPayloads, type JpegParts } from './jpegSegments';

const SIGNATURE = 'ICC_PROFILE\0';
const NUMBERING_BYTES = 2;
const MAX_DATA_BYTES_PER_SEGMENT = 65_519;

/** Returns no bytes for a JPEG without a profile. */
export function readJpegIccProfile(jpeg: JpegParts): Uint8Array {
  const payloads = findPayloads(jpeg, JPEG_MARKER.iccProfile, SIGNATURE);
  return mergeUint8Arrays(payloads.map((payload) => payload.subarray(NUMBERING_BYTES)));
}

/** Without `profile`, the JPEG is left with none. */
export function replaceJpegIccProfile(
  { segments, scans }: JpegParts,
  profile: Uint8Array = new Uint8Array(),
): JpegParts {
  const offsets = range(0, profile.length, MAX_DATA_BYTES_PER_SEGMENT);
  const profileSegments = offsets.map((offset, index) => ({
    marker: JPEG_MARKER.iccProfile,
    payload: mergeUint8Arrays([
      typedArrayFor(SIGNATURE),
      Uint8Array.of(index + 1, offsets.length),
      profile.subarray(offset, offset + MAX_DATA_BYTES_PER_SEGMENT),
    ]),
  }));
  const [leadingSegments, otherSegments] = partition(
    segments.filter(({ marker }) => marker !== JPEG_MARKER.iccProfile),
    ({ marker }) => marker === JPEG_MARKER.jfif || marker === JPEG_MARKER.exif,
  );
  return { segments: [...leadingSegments, ...profileSegments, ...otherSegments], scans };
}
