import { mergeUint8Arrays } from '@cantoo/pdf-lib';

import { isWhitespace } from '../../pdf/syntax/Scanner';
import { JPEG_MARKER, MARKER_PREFIX } from './jpegMarkers';

/**
 * Replaces each comment and application segment, also between scans, or drops it where
 * `replaceSegment` returns `undefined`. A segment includes its marker and length. Also drops the
 * data after the image, which is where phones put depth maps and video clips.
 */
export function replaceJpegMetadata(
  jpeg: Uint8Array,
  replaceSegment: (segment: Uint8Array, marker: number) => Uint8Array | undefined,
): { bytes: Uint8Array; isTruncated: boolean } {
  const chunks: Uint8Array[] = [];
  let keptStart = 0;
  let offset = jpeg.indexOf(MARKER_PREFIX);
  while (offset !== -1 && jpeg[offset + 1] !== JPEG_MARKER.endOfImage) {
    const marker = jpeg[offset + 1];
    let end = offset + 1;
    if (startsSegment(marker)) {
      end = offset + 2 + ((jpeg[offset + 2] << 8) | jpeg[offset + 3]);
      // JFIF has the first application marker, and the comment marker follows the last.
      if (marker >= JPEG_MARKER.jfif) {
        const replacement = replaceSegment(jpeg.subarray(offset, end), marker);
        chunks.push(jpeg.subarray(keptStart, offset), replacement ?? new Uint8Array());
        keptStart = end;
      }
    }
    offset = jpeg.indexOf(MARKER_PREFIX, end);
  }
  const isTruncated = offset === -1;
  const hasTrailer = !isTruncated && !jpeg.subarray(offset + 2).every(isWhitespace);
  chunks.push(jpeg.subarray(keptStart, hasTrailer ? offset + 2 : jpeg.length));
  return { bytes: mergeUint8Arrays(chunks), isTruncated };
}

/** Coded data holds only stuffed zeros and restart markers, which have no length. */
function startsSegment(marker: number): boolean {
  const standsAlone = marker >= JPEG_MARKER.firstRestart && marker <= JPEG_MARKER.endOfImage;
  return marker >= JPEG_MARKER.baselineFrame && marker !== MARKER_PREFIX && !standsAlone;
}
