import { PDFName, type PDFContext, type PDFRawStream } from '@cantoo/pdf-lib';

import type { Size } from '../../../src/core/geometry/shapes';
import { deflateRaster } from '../../image/deflateRaster';
import { packChannels, packColors } from '../../image/packPixels';
import type { Raster } from '../../image/Raster';
import { CHANNEL, isOpaque } from '../../image/rgbaPixels';
import type { RgbaImage } from '../../runtime/ImageCodec';

// ISO 32000-2, table 10: each row names its own PNG filter.
const PNG_OPTIMUM_PREDICTOR = 15;

/**
 * Returns a lossless image XObject, not yet registered: bilevel, grey or RGB, whichever holds the
 * pixels, with a soft mask if any is transparent.
 */
export function encodeImageStream(image: RgbaImage, context: PDFContext): PDFRawStream {
  const stream = createFlateStream(packColors(image), context);
  if (!isOpaque(image)) {
    const softMask = createFlateStream(packChannels(image, [CHANNEL.alpha]), context);
    stream.dict.set(PDFName.of('SMask'), context.register(softMask));
  }
  return stream;
}

/** Returns an image XObject, not yet registered, for a JPEG that `ImageCodec` encoded. */
export function createJpegStream(jpeg: Uint8Array, size: Size, context: PDFContext): PDFRawStream {
  return context.stream(jpeg, {
    Type: 'XObject',
    Subtype: 'Image',
    Width: size.width,
    Height: size.height,
    ColorSpace: 'DeviceRGB',
    BitsPerComponent: 8,
    Filter: 'DCTDecode',
  });
}

/** Returns an image XObject, not yet registered, in DeviceGray for one channel and else DeviceRGB. */
export function createFlateStream(raster: Raster, context: PDFContext): PDFRawStream {
  const { width, height, channelCount, bitsPerComponent } = raster;
  return context.stream(deflateRaster(raster), {
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    ColorSpace: channelCount === 1 ? 'DeviceGray' : 'DeviceRGB',
    BitsPerComponent: bitsPerComponent,
    Filter: 'FlateDecode',
    DecodeParms: {
      Predictor: PNG_OPTIMUM_PREDICTOR,
      Colors: channelCount,
      BitsPerComponent: bitsPerComponent,
      Columns: width,
    },
  });
}
