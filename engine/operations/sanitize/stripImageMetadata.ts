import { arrayAsString, mergeUint8Arrays } from '@cantoo/pdf-lib';

import { replaceJpegMetadata } from '../../image/jpeg/replaceJpegMetadata';

const MARKER_BYTES = 2;
const SEGMENT_HEADER_BYTES = 4;
// These application segments say how to interpret colours.
const COLOR_SEGMENT_PATTERN = /^(JFIF|ICC_PROFILE|Adobe)/;
const MAX_SIGNATURE_BYTES = 11;
// A JFIF segment ends with the size of a thumbnail, and then its pixels.
const JFIF_THUMBNAIL_OFFSET = 16;

// ITU-T T.800, annex I, and T.801, annex M.
const METADATA_BOX_TYPES = new Set(['xml ', 'uuid', 'uinf', 'jp2i', 'asoc', 'lbl ', 'free']);
const BOX_HEADER_BYTES = 8;

/** Drops comments, Exif, XMP, IPTC, thumbnails and the data after the image. */
export function stripJpegMetadata(jpeg: Uint8Array): Uint8Array {
  return replaceJpegMetadata(jpeg, stripSegment).bytes;
}

function stripSegment(segment: Uint8Array): Uint8Array | undefined {
  const payload = segment.subarray(SEGMENT_HEADER_BYTES);
  const signature = arrayAsString(payload.subarray(0, MAX_SIGNATURE_BYTES));
  if (signature.startsWith('JFIF')) {
    const fields = segment.subarray(SEGMENT_HEADER_BYTES, JFIF_THUMBNAIL_OFFSET);
    return Uint8Array.of(
      ...segment.subarray(0, MARKER_BYTES),
      0,
      fields.length + 4,
      ...fields,
      0,
      0,
    );
  }
  return COLOR_SEGMENT_PATTERN.test(signature) ? segment : undefined;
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
