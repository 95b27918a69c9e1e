import { PDFName, type PDFStream } from '@cantoo/pdf-lib';
import { compact, isEqual, sumBy } from 'es-toolkit';

import { MAX_IMAGE_SIZES_PX, type ImageQuality } from '../../../src/core/images/compressionLevels';
import { replaceJpegIccProfile } from '../../image/jpeg/jpegIccProfile';
import { scaleJpeg, type JpegTarget } from '../../image/jpeg/scaleJpeg';
import { limitSize } from '../../image/limitSize';
import { isOpaque } from '../../image/rgbaPixels';
import { copyStreamEntries } from '../../pdf/images/copyStreamEntries';
import { decodeImageStream } from '../../pdf/images/decodeImageStream';
import { describeImage } from '../../pdf/images/describeImage';
import { createJpegStream, encodeImageStream } from '../../pdf/images/encodeImageStream';
import { readPlainJpeg } from '../../pdf/images/readPlainJpeg';
import { lookupNumbers, lookupStream } from '../../pdf/lookups';
import type { EnginePlatform } from '../../runtime/OperationContext';
import { releaseBytes } from '../../runtime/releaseBytes';
import { isLineArt } from './isLineArt';

// A smaller gain does not justify another generation of JPEG loss.
const MAX_SIZE_RATIO = 0.9;
const ENCODING_KEYS = [
  'Width',
  'Height',
  'BitsPerComponent',
  'Decode',
  'Filter',
  'DecodeParms',
  'Length',
  'DL',
  'SMaskInData',
];
const COLOR_ENCODING_KEYS = [...ENCODING_KEYS, 'ColorSpace'];

/** Returns a downscaled JPEG with the transparency of `image`, or `undefined` to keep `image`. */
export async function recompressImage(
  image: PDFStream,
  imageQuality: ImageQuality,
  platform: EnginePlatform,
): Promise<PDFStream | undefined> {
  const maxSizePx = MAX_IMAGE_SIZES_PX[imageQuality];
  const size = limitSize(describeImage(image), maxSizePx);
  const jpegImage = await encodeAsJpeg(image, { ...size, quality: imageQuality / 100 }, platform);
  if (!jpegImage) {
    return undefined;
  }
  const softMask = lookupStream(image.dict, 'SMask');
  const scaledMask = softMask && (await scaleSoftMask(softMask, maxSizePx, platform));
  if (countBytes([jpegImage, scaledMask]) > countBytes([image, softMask]) * MAX_SIZE_RATIO) {
    return undefined;
  }
  if (scaledMask && scaledMask !== softMask) {
    jpegImage.dict.set(PDFName.of('SMask'), image.dict.context.register(scaledMask));
  }
  return jpegImage;
}

async function encodeAsJpeg(
  image: PDFStream,
  target: JpegTarget,
  platform: EnginePlatform,
): Promise<PDFStream | undefined> {
  const { displayColorSpace } = describeImage(image);
  // The browser encodes only RGB. RGB samples stay in their colour space, but grey ones cannot.
  const isRgb = displayColorSpace?.channelCount === 3;
  const plainJpeg = (isRgb || !displayColorSpace?.iccProfile) && readPlainJpeg(image);
  const jpeg = plainJpeg
    ? await scaleJpeg(replaceJpegIccProfile(plainJpeg), target, platform.imageCodec)
    : await renderToJpeg(image, target, platform);
  const excludedKeys = plainJpeg && isRgb ? ENCODING_KEYS : COLOR_ENCODING_KEYS;
  return (
    jpeg && inheritEntries(createJpegStream(jpeg, target, image.dict.context), image, excludedKeys)
  );
}

/** Returns `undefined` for an image that has to stay lossless. */
async function renderToJpeg(
  image: PDFStream,
  { quality, ...size }: JpegTarget,
  platform: EnginePlatform,
): Promise<Uint8Array | undefined> {
  const pixels = await decodeImageStream(image, platform, { size, ignoresMasks: true });
  // Even without its mask an image can be transparent, through the alpha channel of a JPEG 2000.
  const isPhoto = isOpaque(pixels) && !isLineArt(image, pixels);
  const jpeg = isPhoto
    ? await platform.imageCodec.encodePixels(pixels, { format: 'jpeg', quality })
    : undefined;
  releaseBytes(pixels.data);
  return jpeg;
}

/** A mask stays lossless, because JPEG noise would show as a haze around the visible part. */
async function scaleSoftMask(
  mask: PDFStream,
  maxSizePx: number,
  platform: EnginePlatform,
): Promise<PDFStream> {
  const { fullSize, bitsPerComponent } = describeImage(mask);
  const size = limitSize(fullSize, maxSizePx);
  // ISO 32000-2, table 143: a mask with /Matte must have the size of its image.
  const mustMatchImage = lookupNumbers(mask.dict, 'Matte').length > 0;
  // A bilevel mask often holds the text of a scan.
  if (isEqual(size, fullSize) || (bitsPerComponent === 1 && !mustMatchImage)) {
    return mask;
  }
  const pixels = await decodeImageStream(mask, platform, { size, ignoresMasks: true });
  const scaledMask = inheritEntries(
    encodeImageStream(pixels, mask.dict.context),
    mask,
    COLOR_ENCODING_KEYS,
  );
  releaseBytes(pixels.data);
  return mustMatchImage || scaledMask.getContentsSize() < mask.getContentsSize()
    ? scaledMask
    : mask;
}

/** Carries over the mask, the layer, the link to the structure tree and every unknown entry. */
function inheritEntries(target: PDFStream, source: PDFStream, excludedKeys: string[]): PDFStream {
  return copyStreamEntries(source, target, (key) => !excludedKeys.includes(key));
}

function countBytes(streams: (PDFStream | undefined)[]): number {
  return sumBy(compact(streams), (stream) => stream.getContentsSize());
}
