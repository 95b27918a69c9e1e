import { mergeUint8Arrays, typedArrayFor } from '@cantoo/pdf-lib';

import { createChunk, encodeUint32 } from '../../image/createPngFile';
import { JPEG_MARKER } from '../../image/jpeg/jpegMarkers';
import { joinJpeg, splitJpeg } from '../../image/jpeg/jpegSegments';
import type { ImageEncoding } from '../../runtime/ImageCodec';

const METERS_PER_INCH = 0.0254;
// The signature and the IHDR chunk.
const PNG_HEADER_BYTES = 33;
const PNG_METER_UNIT = 1;
// The identifier, version 1.1, and inches as the unit.
const JFIF_PREFIX = typedArrayFor('JFIF\0\x01\x01\x01');

/** Adds `dpi` to an image that a canvas has encoded, so that it prints at the size of its page. */
export function recordResolution(
  bytes: Uint8Array,
  format: ImageEncoding['format'],
  dpi: number,
): Uint8Array {
  return format === 'png' ? recordPngResolution(bytes, dpi) : recordJpegResolution(bytes, dpi);
}

function recordPngResolution(png: Uint8Array, dpi: number): Uint8Array {
  const density = encodeUint32(Math.round(dpi / METERS_PER_INCH));
  return mergeUint8Arrays([
    png.subarray(0, PNG_HEADER_BYTES),
    ...createChunk('pHYs', Uint8Array.of(...density, ...density, PNG_METER_UNIT)),
    png.subarray(PNG_HEADER_BYTES),
  ]);
}

function recordJpegResolution(jpeg: Uint8Array, dpi: number): Uint8Array {
  const parts = splitJpeg(jpeg);
  if (!parts) {
    return jpeg;
  }
  const density = [dpi >> 8, dpi & 0xff];
  const thumbnailSize = [0, 0];
  const payload = Uint8Array.of(...JFIF_PREFIX, ...density, ...density, ...thumbnailSize);
  const otherSegments = parts.segments.filter(({ marker }) => marker !== JPEG_MARKER.jfif);
  return joinJpeg({
    ...parts,
    segments: [{ marker: JPEG_MARKER.jfif, payload }, ...otherSegments],
  });
}
