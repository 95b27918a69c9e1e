/** Handles the JPEGs whose samples mean the same inside and outside the PDF. */
import { mergeUint8Arrays, typedArrayFor, type PDFStream } from '@cantoo/pdf-lib';
import { isEqual, partition, range } from 'es-toolkit';

import { AppError } from '../../../src/core/AppError';
import type { Size } from '../../../src/core/geometry/shapes';
import { decodeJpegForSize } from '../../image/jpeg/decodeJpegForSize';
import {
  JPEG_MARKER,
  readJpegLayout,
  splitJpeg,
  type JpegParts,
} from '../../image/jpeg/jpegSegments';
import { createCanvasContext } from '../../runtime/canvas';
import type { ImageCodec } from '../../runtime/ImageCodec';
import { decodeStreamIfIntact } from '../decodeStream';
import { lookupDicts, lookupNumber } from '../lookups';
import { describeImage } from './describeImage';

// ICC.1, annex B.4: the identifier, the segment's number and the segment count precede the data.
const ICC_IDENTIFIER = typedArrayFor('ICC_PROFILE\0');
const MAX_ICC_BYTES_PER_SEGMENT = 65_519;

/** Returns the image's JPEG, without its mask, if it is grey or RGB and any phone decodes it. */
export function readPlainJpeg(image: PDFStream): (JpegParts & { bytes: Uint8Array }) | undefined {
  const { codec, displayColorSpace, width, height } = describeImage(image);
  if (codec !== 'jpeg' || !displayColorSpace) {
    return undefined;
  }
  const { channelCount } = displayColorSpace;
  // ISO 32000-2, table 13: with ColorTransform 0, the samples are RGB where a viewer expects YCbCr.
  const disablesTransform = lookupDicts(image.dict, 'DecodeParms').some(
    (parameters) => lookupNumber(parameters, 'ColorTransform') === 0,
  );
  const bytes = decodeStreamIfIntact(image);
  const parts = bytes && splitJpeg(bytes);
  if (!bytes || !parts || (disablesTransform && channelCount === 3)) {
    return undefined;
  }
  const expectedLayout = { width, height, channelCount, bitsPerComponent: 8 };
  return isEqual(readJpegLayout(parts), expectedLayout) ? { ...parts, bytes } : undefined;
}

/** A PDF ignores the profile in a JPEG. Without `profile`, the JPEG is left with none. */
export function replaceIccProfile(
  { segments, scans }: JpegParts,
  profile: Uint8Array = new Uint8Array(),
): JpegParts {
  const offsets = range(0, profile.length, MAX_ICC_BYTES_PER_SEGMENT);
  const profileSegments = offsets.map((offset, index) => ({
    marker: JPEG_MARKER.iccProfile,
    payload: mergeUint8Arrays([
      ICC_IDENTIFIER,
      Uint8Array.of(index + 1, offsets.length),
      profile.subarray(offset, offset + MAX_ICC_BYTES_PER_SEGMENT),
    ]),
  }));
  const [leadingSegments, otherSegments] = partition(
    segments.filter(({ marker }) => marker !== JPEG_MARKER.iccProfile),
    ({ marker }) => marker === JPEG_MARKER.jfif || marker === JPEG_MARKER.exif,
  );
  return { segments: [...leadingSegments, ...profileSegments, ...otherSegments], scans };
}

/** Re-encodes with the browser's codec, which runs off this thread. Throws `damagedImage`. */
export async function scaleJpeg(
  jpeg: JpegParts,
  { width, height, quality }: Size & { quality: number },
  imageCodec: ImageCodec,
): Promise<Uint8Array> {
  const bitmap = await decodeJpegForSize(jpeg, { width, height }, imageCodec).catch(
    (error: unknown) => {
      throw new AppError('damagedImage', String(error));
    },
  );
  const context = createCanvasContext(width, height);
  // The missing rows of a truncated JPEG are transparent, and would be encoded as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return imageCodec.encodeCanvas(context.canvas, { format: 'jpeg', quality });
}
