import { arrayAsString, mergeUint8Arrays } from '@cantoo/pdf-lib';

import { isWhitespace } from '../../pdf/syntax/Scanner';

// ITU-T T.81, table B.1.
const MARKER_PREFIX = 0xff;
const FIRST_SEGMENT_MARKER = 0xc0;
const FIRST_RESTART_MARKER = 0xd0;
const END_OF_IMAGE = 0xd9;
const FIRST_APPLICATION_MARKER = 0xe0;
const SEGMENT_HEADER_BYTES = 4;
// These application segments say how to interpret colours.
const COLOR_SEGMENT_PATTERN = /^(JFIF|ICC_PROFILE|Adobe)/;
const MAX_SIGNATURE_BYTES = 11;
// A JFIF segment ends with the size of a thumbnail, and then its pixels.
const JFIF_THUMBNAIL_OFFSET = 16;

// ITU-T T.800, annex I, and T.801, annex M.
const METADATA_BOX_TYPES = new Set(['xml ', 'uuid', 'uinf', 'jp2i', 'asoc', 'lbl ', 'free']);
const BOX_HEADER_BYTES = 8;

/**
 * Drops comments, Exif, XMP, IPTC and thumbnails, also between scans, and what follows the image,
 * which is where phones put depth maps and video clips.
 */
export function stripJpegMetadata(jpeg: Uint8Array): Uint8Array {
  const chunks: Uint8Array[] = [];
  let keptStart = 0;
  let offset = jpeg.indexOf(MARKER_PREFIX);
  while (offset !== -1 && jpeg[offset + 1] !== END_OF_IMAGE) {
    const marker = jpeg[offset + 1];
    let end = offset + 1;
    if (startsSegment(marker)) {
      end = offset + 2 + ((jpeg[offset + 2] << 8) | jpeg[offset + 3]);
      if (marker >= FIRST_APPLICATION_MARKER) {
        chunks.push(jpeg.subarray(keptStart, offset), stripSegment(jpeg.subarray(offset, end)));
        keptStart = end;
      }
    }
    offset = jpeg.indexOf(MARKER_PREFIX, end);
  }
  const hasTrailer = offset !== -1 && !jpeg.subarray(offset + 2).every(isWhitespace);
  chunks.push(jpeg.subarray(keptStart, hasTrailer ? offset + 2 : jpeg.length));
  return mergeUint8Arrays(chunks);
}

/** Coded data holds only stuffed zeros and restart markers, which have no length. */
function startsSegment(marker: number): boolean {
  const standsAlone = marker >= FIRST_RESTART_MARKER && marker <= END_OF_IMAGE;
  return marker >= FIRST_SEGMENT_MARKER && marker !== MARKER_PREFIX && !standsAlone;
}

function stripSegment(segment: Uint8Array): Uint8Array {
  const payload = segment.subarray(SEGMENT_HEADER_BYTES);
  const signature = arrayAsString(payload.subarray(0, MAX_SIGNATURE_BYTES));
  if (signature.startsWith('JFIF')) {
    const fields = segment.subarray(SEGMENT_HEADER_BYTES, JFIF_THUMBNAIL_OFFSET);
    return Uint8Array.of(MARKER_PREFIX, segment[1], 0, fields.length + 4, ...fields, 0, 0);
  }
  return COLOR_SEGMENT_PATTERN.test(signature) ? segment : new Uint8Array();
}

/** Drops the boxes that hold XMP, Exif and other descriptions. */
export function stripJpxMetadata(jpx: Uint8Array): Uint8Array {
  const view = new DataView(jpx.buffer, jpx.byteOffset, jpx.length);
  const chunks: Uint8Array[] = [];
  let offset = 0;
  while (offset + 2 * BOX_HEADER_BYTES <= jpx.length) {
    // A length of 1 announces a 64-bit length, and 0 stands for the rest of the file.
    const shortLength = view.getUint32(offset);
    const length = shortLength === 1 ? view.getUint32(offset + BOX_HEADER_BYTES + 4) : shortLength;
    const end = length < BOX_HEADER_BYTES ? jpx.length : offset + length;
    const type = arrayAsString(jpx.subarray(offset + 4, offset + BOX_HEADER_BYTES));
    if (!METADATA_BOX_TYPES.has(type)) {
      chunks.push(jpx.subarray(offset, end));
    }
    offset = end;
  }
  return mergeUint8Arrays([...chunks, jpx.subarray(offset)]);
}
