import { mergeUint8Arrays } from '@cantoo/pdf-lib';

import { isWhitespace } from '../../pdf/syntax/Scanner';

// ITU-T T.81, table B.1.
const MARKER_PREFIX = 0xff;
const FIRST_SEGMENT_MARKER = 0xc0;
const FIRST_RESTART_MARKER = 0xd0;
const END_OF_IMAGE = 0xd9;
const FIRST_APPLICATION_MARKER = 0xe0;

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
  while (offset !== -1 && jpeg[offset + 1] !== END_OF_IMAGE) {
    const marker = jpeg[offset + 1];
    let end = offset + 1;
    if (startsSegment(marker)) {
      end = offset + 2 + ((jpeg[offset + 2] << 8) | jpeg[offset + 3]);
      if (marker >= FIRST_APPLICATION_MARKER) {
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
  const standsAlone = marker >= FIRST_RESTART_MARKER && marker <= END_OF_IMAGE;
  return marker >= FIRST_SEGMENT_MARKER && marker !== MARKER_PREFIX && !standsAlone;
}
