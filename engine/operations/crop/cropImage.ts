import { PDFName, type PDFRawStream, type PDFStream } from '@cantoo/pdf-lib';

import { AppError } from '../../../src/core/AppError';
import type { Matrix } from '../../../src/core/geometry/matrix';
import type { Rect } from '../../../src/core/geometry/shapes';
import { MAX_CANVAS_PIXELS } from '../../../src/core/limits';
import { encodeUntransformedJpeg } from '../../image/jpeg/encodeUntransformedJpeg';
import { viewAsRaster } from '../../image/packPixels';
import { isOpaque } from '../../image/rgbaPixels';
import { copyStreamEntries } from '../../pdf/images/copyStreamEntries';
import { decodeImageStream } from '../../pdf/images/decodeImageStream';
import { describeImage } from '../../pdf/images/describeImage';
import {
  createFlateStream,
  createJpegStream,
  encodeImageStream,
} from '../../pdf/images/encodeImageStream';
import { findSizeError } from '../../pdf/images/findSizeError';
import { canReadRaster, readRaster } from '../../pdf/images/readRaster';
import { lookupStream } from '../../pdf/lookups';
import type { OperationContext } from '../../runtime/OperationContext';
import { blankRaster, findKeptSpans, findMostFrequentByte, type Span } from './blankRaster';
import { decodeJpegSamples, isNonRgbJpeg } from './decodeJpegSamples';

const JPEG_ENCODING = { format: 'jpeg', quality: 0.9 } as const;
const OPAQUE_WHITE = 0xff;
const APPEARANCE_KEYS = ['Interpolate', 'Intent', 'OC'];
const COLOR_KEYS = ['ColorSpace', 'Decode'];
const SAMPLE_KEYS = [...COLOR_KEYS, 'ImageMask', 'Mask', 'Matte'];

/**
 * Returns a copy of an image, and of its mask, in which the pixels outside `box` are blank. Returns
 * `undefined` when there are none. `ctm` maps the unit square to the space of `box`.
 */
export async function cropImage(
  image: PDFStream,
  ctm: Matrix,
  box: Rect,
  context: OperationContext,
): Promise<PDFRawStream | undefined> {
  const sizeError = findSizeError(image);
  if (sizeError) {
    throw sizeError;
  }
  const { fullSize, mask } = describeImage(image);
  const isWholeRow = ({ start, end }: Span): boolean => end - start === fullSize.width;
  if (findKeptSpans(fullSize, ctm, box).every(isWholeRow)) {
    return undefined;
  }

  async function blankStream(stream: PDFStream): Promise<PDFRawStream> {
    const spans = findKeptSpans(describeImage(stream), ctm, box);
    const result = await blankImage(stream, spans, stream === mask, context);
    return copyStreamEntries(stream, result, (key) => APPEARANCE_KEYS.includes(key));
  }

  const result = await blankStream(image);
  if (mask) {
    const key = lookupStream(image.dict, 'SMask') ? 'SMask' : 'Mask';
    result.dict.set(PDFName.of(key), image.dict.context.register(await blankStream(mask)));
    if (key === 'SMask') {
      // A soft mask overrides the other kind.
      result.dict.delete(PDFName.of('Mask'));
    }
  }
  return result;
}

async function blankImage(
  image: PDFStream,
  spans: Span[],
  isMask: boolean,
  context: OperationContext,
): Promise<PDFRawStream> {
  if (isNonRgbJpeg(image)) {
    return blankNonRgbJpeg(image, spans, context);
  }
  return canReadRaster(image)
    ? blankSamples(image, spans, context)
    : blankDecodedPixels(image, spans, isMask, context);
}

/** Loses nothing, whatever the colour space and the bit depth. */
async function blankSamples(
  image: PDFStream,
  spans: Span[],
  context: OperationContext,
): Promise<PDFRawStream> {
  const raster = await readRaster(image, context);
  if (!raster) {
    throw new AppError(
      'damagedImage',
      `samples are missing from the image ${image.dict.toString()}`,
    );
  }
  // The paper's colour, so that scaling blends no dark line into the edge.
  blankRaster(raster, spans, findMostFrequentByte(raster.samples));
  const result = createFlateStream(raster, image.dict.context);
  return copyStreamEntries(image, result, (key) => SAMPLE_KEYS.includes(key));
}

/** Keeps the colour space, so that each reader shows the colours that it showed before. */
async function blankNonRgbJpeg(
  image: PDFStream,
  spans: Span[],
  context: OperationContext,
): Promise<PDFRawStream> {
  const raster = await decodeJpegSamples(image, context);
  blankRaster(raster, spans, findMostFrequentByte(raster.samples));
  const pdfContext = image.dict.context;
  const result = createJpegStream(encodeUntransformedJpeg(raster), raster, pdfContext);
  result.dict.set(PDFName.of('DecodeParms'), pdfContext.obj({ ColorTransform: 0 }));
  return copyStreamEntries(image, result, (key) => COLOR_KEYS.includes(key));
}

/** A photograph becomes a JPEG. A mask stays lossless. */
async function blankDecodedPixels(
  image: PDFStream,
  spans: Span[],
  isMask: boolean,
  context: OperationContext,
): Promise<PDFRawStream> {
  const pdfContext = image.dict.context;
  const { codec, mask } = describeImage(image);
  const pixels = await decodeImageStream(image, context, { ignoresMasks: mask !== undefined });
  const { width, height } = pixels;
  blankRaster(viewAsRaster(pixels), spans, OPAQUE_WHITE);
  const isPhotograph = !isMask && (codec === 'jpeg' || codec === 'jpx');
  if (isPhotograph && width * height <= MAX_CANVAS_PIXELS && isOpaque(pixels)) {
    const jpeg = await context.imageCodec.encodePixels(pixels, JPEG_ENCODING);
    return createJpegStream(jpeg, pixels, pdfContext);
  }
  return encodeImageStream(pixels, pdfContext);
}
