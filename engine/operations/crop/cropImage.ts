import { PDFName, type PDFRawStream, type PDFStream } from '@cantoo/pdf-lib';
import { zlibSync } from 'fflate';

import { AppError } from '../../../src/core/AppError';
import type { Matrix } from '../../../src/core/geometry/matrix';
import type { Rect } from '../../../src/core/geometry/shapes';
import { MAX_CANVAS_PIXELS } from '../../../src/core/limits';
import { deflateRaster } from '../../image/deflateRaster';
import { encodeUntransformedJpeg } from '../../image/jpeg/encodeUntransformedJpeg';
import { CHANNEL, isOpaque, packPixels } from '../../image/packPixels';
import { getBytesPerRow } from '../../image/Raster';
import { decodeStream } from '../../pdf/decodeStream';
import { decodeImageStream } from '../../pdf/images/decodeImageStream';
import { describeImage } from '../../pdf/images/describeImage';
import {
  PNG_OPTIMUM_PREDICTOR,
  createJpegStream,
  encodeImageStream,
} from '../../pdf/images/encodeImageStream';
import { findSizeError } from '../../pdf/images/findSizeError';
import { getBitsPerPixel } from '../../pdf/images/getBitsPerPixel';
import { lookupNumber, lookupStream } from '../../pdf/lookups';
import type { OperationContext } from '../../runtime/OperationContext';
import { blankRaster, findKeptSpans, findMostFrequentByte, type Span } from './blankRaster';
import { decodeJpegSamples, isNonRgbJpeg } from './decodeJpegSamples';

const JPEG_ENCODING = { format: 'jpeg', quality: 0.9 } as const;
const OPAQUE_WHITE = 0xff;
const TRANSPARENT = 0;
const APPEARANCE_KEYS = ['Interpolate', 'Intent', 'OC'];
const SAMPLE_KEYS = ['ColorSpace', 'Decode', 'ImageMask', 'Mask', 'Matte'];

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
    copyEntries(stream, result, APPEARANCE_KEYS);
    return result;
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
  return describeImage(image).codec
    ? blankDecodedPixels(image, spans, isMask, context)
    : blankSamples(image, spans);
}

/** Loses nothing, whatever the colour space and the bit depth. */
function blankSamples(image: PDFStream, spans: Span[]): PDFRawStream {
  const { dict } = image;
  const { width, height, isStencil } = describeImage(image);
  const bitsPerComponent = isStencil ? 1 : (lookupNumber(dict, 'BitsPerComponent') ?? 1);
  const channelCount = getBitsPerPixel(dict) / bitsPerComponent;
  const layout = { width, height, channelCount, bitsPerComponent };
  const byteCount = getBytesPerRow(layout) * height;
  const samples = decodeStream(image).slice(0, byteCount);
  if (samples.length !== byteCount) {
    throw new AppError('damagedImage', `image has ${samples.length} of ${byteCount} bytes`);
  }
  const raster = { ...layout, samples };
  // The paper's colour, so that scaling blends no dark line into the edge.
  blankRaster(raster, spans, findMostFrequentByte(samples));
  const result = dict.context.stream(deflateRaster(raster), {
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    BitsPerComponent: bitsPerComponent,
    Filter: 'FlateDecode',
    DecodeParms: {
      Predictor: PNG_OPTIMUM_PREDICTOR,
      Colors: channelCount,
      BitsPerComponent: bitsPerComponent,
      Columns: width,
    },
  });
  copyEntries(image, result, SAMPLE_KEYS);
  return result;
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
  copyEntries(image, result, ['ColorSpace', 'Decode']);
  return result;
}

/** A photograph becomes a JPEG. Masks and black-and-white scans stay lossless. */
async function blankDecodedPixels(
  image: PDFStream,
  spans: Span[],
  isMask: boolean,
  context: OperationContext,
): Promise<PDFRawStream> {
  const pdfContext = image.dict.context;
  const { codec, isStencil, mask } = describeImage(image);
  const pixels = await decodeImageStream(image, context, { ignoresMasks: mask !== undefined });
  const { width, height } = pixels;
  const samples = new Uint8Array(pixels.data.buffer);
  const raster = { width, height, channelCount: 4, bitsPerComponent: 8, samples };
  blankRaster(raster, spans, isStencil ? TRANSPARENT : OPAQUE_WHITE);
  if (isStencil) {
    return pdfContext.stream(zlibSync(packPixels(pixels, [CHANNEL.alpha]).samples), {
      Type: 'XObject',
      Subtype: 'Image',
      Width: width,
      Height: height,
      ImageMask: true,
      Decode: [1, 0],
      Filter: 'FlateDecode',
    });
  }
  const isPhotograph = !isMask && (codec === 'jpeg' || codec === 'jpx');
  if (isPhotograph && width * height <= MAX_CANVAS_PIXELS && isOpaque(pixels)) {
    const jpeg = await context.imageCodec.encodePixels(pixels, JPEG_ENCODING);
    return createJpegStream(jpeg, pixels, pdfContext);
  }
  return encodeImageStream(pixels, pdfContext);
}

function copyEntries(source: PDFStream, target: PDFStream, keys: string[]): void {
  for (const [key, value] of source.dict.entries()) {
    if (keys.includes(key.decodeText())) {
      target.dict.set(key, value);
    }
  }
}
