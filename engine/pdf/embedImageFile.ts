import type { PDFContext, PDFDocument, PDFObject, PDFRef } from '@cantoo/pdf-lib';

import type { Matrix } from '../../src/core/geometry/matrix';
import type { Size } from '../../src/core/geometry/shapes';
import { parseJpeg, type ParsedJpeg } from '../image/parseJpeg';
import { readPixels } from '../image/readPixels';
import { withImageBitmap } from '../image/withImageBitmap';
import { createFileError } from '../runtime/createFileError';
import type { RgbaImage } from '../runtime/ImageCodec';
import type { InputFile, OperationContext } from '../runtime/OperationContext';

const JPEG_ENCODING = { format: 'jpeg', quality: 0.92 } as const;

/** Indexed by the EXIF orientation minus 1. The last four swap the width and the height. */
const UPRIGHT_MATRICES: Matrix[] = [
  [1, 0, 0, 1, 0, 0],
  [-1, 0, 0, 1, 1, 0],
  [-1, 0, 0, -1, 1, 1],
  [1, 0, 0, -1, 0, 1],
  [0, -1, -1, 0, 1, 1],
  [0, -1, 1, 0, 0, 1],
  [0, 1, 1, 0, 0, 0],
  [0, 1, -1, 0, 1, 0],
];

/** The size is the upright one, in pixels. */
export interface EmbeddedImage extends Size {
  ref: PDFRef;
  /** Maps the unit square onto itself so that the image is upright. */
  uprightMatrix: Matrix;
}

/** Adds an opaque image XObject without metadata. A JPEG's pixels are copied, not decoded. */
export async function embedImageFile(
  document: PDFDocument,
  file: InputFile,
  context: OperationContext,
): Promise<EmbeddedImage> {
  const sourceJpeg = parseJpeg(await file.readBytes());
  if (sourceJpeg) {
    return embedJpeg(document.context, sourceJpeg);
  }
  const image = await withImageBitmap(file, context, readPixels);
  if (isBilevel(image)) {
    return embedBilevelImage(document.context, image);
  }
  const jpeg = parseJpeg(await context.imageCodec.encodePixels(image, JPEG_ENCODING));
  if (!jpeg) {
    const message = `cannot encode ${image.width}x${image.height} pixels as JPEG`;
    throw createFileError('unreadableImage', file, message);
  }
  return embedJpeg(document.context, jpeg);
}

function embedJpeg(context: PDFContext, jpeg: ParsedJpeg): EmbeddedImage {
  const { width, height, orientation } = jpeg;
  const stream = context.stream(jpeg.bytesWithoutMetadata, {
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    BitsPerComponent: 8,
    ColorSpace: createColorSpace(context, jpeg),
    Filter: 'DCTDecode',
  });
  const size = orientation > 4 ? { width: height, height: width } : { width, height };
  const uprightMatrix = UPRIGHT_MATRICES[orientation - 1];
  return { ...size, ref: context.register(stream), uprightMatrix };
}

function createColorSpace(context: PDFContext, { isGray, iccProfile }: ParsedJpeg): PDFObject {
  if (isGray || !iccProfile) {
    return context.obj(isGray ? 'DeviceGray' : 'DeviceRGB');
  }
  // Phones shoot in Display P3, which looks washed out without its profile.
  return context.obj(['ICCBased', context.register(context.flateStream(iccProfile, { N: 3 }))]);
}

function isBilevel({ data }: RgbaImage): boolean {
  return new Uint32Array(data.buffer).every(
    (pixel) => pixel === 0xff_ff_ff_ff || pixel === 0xff_00_00_00,
  );
}

function embedBilevelImage(context: PDFContext, { data, width, height }: RgbaImage): EmbeddedImage {
  const rowByteCount = Math.ceil(width / 8);
  const bits = new Uint8Array(rowByteCount * height);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      bits[y * rowByteCount + (x >> 3)] |= data[4 * (y * width + x)] & (0x80 >> (x & 7));
    }
  }
  const stream = context.flateStream(bits, {
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    BitsPerComponent: 1,
    ColorSpace: 'DeviceGray',
  });
  return { width, height, ref: context.register(stream), uprightMatrix: UPRIGHT_MATRICES[0] };
}
