import { arrayAsString } from '@cantoo/pdf-lib';

import type { Size } from '../../../src/core/geometry/shapes';
import { readJpegIccProfile } from './jpegIccProfile';
import { JPEG_MARKER } from './jpegMarkers';
import { readJpegLayout, splitJpeg } from './jpegSegments';
import { readJpegOrientation } from './readJpegOrientation';
import { replaceJpegMetadata } from './replaceJpegMetadata';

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

/**
 * Returns undefined unless `bytes` is a complete grey or colour JPEG that a PDF can hold. The
 * result shares no memory with `bytes`.
 */
export function parseJpeg(bytes: Uint8Array): ParsedJpeg | undefined {
  const jpeg = splitJpeg(bytes);
  const layout = jpeg && readJpegLayout(jpeg);
  if (!layout) {
    return undefined;
  }
  const { width, height, bitsPerComponent, channelCount } = layout;
  if (bitsPerComponent !== 8 || ![1, 3].includes(channelCount)) {
    return undefined;
  }
  const stripped = replaceJpegMetadata(bytes, (segment, marker) =>
    marker === JPEG_MARKER.adobe ? segment : undefined,
  );
  if (stripped.isTruncated) {
    return undefined;
  }
  const iccProfile = readJpegIccProfile(jpeg);
  return {
    width,
    height,
    isGray: channelCount === 1,
    orientation: readJpegOrientation(jpeg),
    iccProfile: isRgbProfile(iccProfile) ? iccProfile : undefined,
    bytesWithoutMetadata: stripped.bytes,
  };
}

/** Reads the data colour space (ICC.1, 7.2.6). */
function isRgbProfile(profile: Uint8Array): boolean {
  return arrayAsString(profile.subarray(16, 20)) === 'RGB ';
}
