import {
  PDFName,
  type PDFContext,
  type PDFDocument,
  type PDFObject,
  type PDFRef,
} from '@cantoo/pdf-lib';

import type { Matrix } from '../../../src/core/geometry/matrix';
import type { Size } from '../../../src/core/geometry/shapes';
import { limitPixelCount } from '../../../src/core/images/imageScaling';
import { MAX_CANVAS_PIXELS } from '../../../src/core/limits';
import { parseJpeg, type ParsedJpeg } from '../../image/jpeg/parseJpeg';
import { openInputImage } from '../../image/openInputImage';
import { readPixels } from '../../image/readPixels';
import { isBilevel } from '../../image/rgbaPixels';
import { createJpegStream, encodeImageStream } from '../../pdf/images/encodeImageStream';
import type { ImageCodec } from '../../runtime/ImageCodec';
import type { SeekableFile, OperationContext } from '../../runtime/OperationContext';
import { releaseBytes } from '../../runtime/releaseBytes';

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
  file: SeekableFile,
  context: OperationContext,
): Promise<EmbeddedImage> {
  // The file cache would keep every photo beside its copy in the document.
  const bytes = await file.readRange(0, file.sizeBytes);
  const jpeg = parseJpeg(bytes);
  const image = jpeg
    ? embedJpeg(document.context, jpeg)
    : await embedPixels(
        document.context,
        { ...file, readBytes: async () => bytes },
        context.imageCodec,
      );
  releaseBytes(bytes);
  return image;
}

async function embedPixels(
  context: PDFContext,
  file: SeekableFile,
  codec: ImageCodec,
): Promise<EmbeddedImage> {
  const image = await openInputImage(file, codec);
  const size = limitPixelCount(image, MAX_CANVAS_PIXELS);
  const pixels = await readPixels(image, size);
  const stream = isBilevel(pixels)
    ? encodeImageStream(pixels, context)
    : createJpegStream(await codec.encodePixels(pixels, JPEG_ENCODING), size, context);
  return { ...size, ref: context.register(stream), uprightMatrix: UPRIGHT_MATRICES[0] };
}

function embedJpeg(context: PDFContext, jpeg: ParsedJpeg): EmbeddedImage {
  const { width, height, orientation } = jpeg;
  const stream = createJpegStream(jpeg.bytesWithoutMetadata, jpeg, context);
  stream.dict.set(PDFName.of('ColorSpace'), createColorSpace(context, jpeg));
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
