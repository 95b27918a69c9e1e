import type { PDFStream } from '@cantoo/pdf-lib';
import { isEqual } from 'es-toolkit';

import { readJpegLayout, splitJpeg, type JpegParts } from '../../image/jpeg/jpegSegments';
import { decodeStreamIfIntact } from '../decodeStream';
import { lookupDicts, lookupNumber } from '../lookups';
import { describeImage } from './describeImage';

/**
 * Returns the image's JPEG, without its mask, if its samples mean the same outside the PDF: it is
 * grey or RGB, and any phone decodes it. The PDF ignores its ICC profile and EXIF orientation.
 */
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
