import { PDFName, type PDFContext, type PDFObject, type PDFStream } from '@cantoo/pdf-lib';

import { readJpegLayout, splitJpeg } from '../../image/jpeg/jpegSegments';
import { packChannels, viewAsRaster } from '../../image/packPixels';
import type { Raster } from '../../image/Raster';
import { CHANNEL, COLOR_CHANNELS } from '../../image/rgbaPixels';
import { decodeStreamIfIntact } from '../../pdf/decodeStream';
import { deleteEntries } from '../../pdf/deleteEntries';
import { decodeImageStream } from '../../pdf/images/decodeImageStream';
import { describeImage } from '../../pdf/images/describeImage';
import type { RgbaImage } from '../../runtime/ImageCodec';
import type { OperationContext } from '../../runtime/OperationContext';

const CMYK_COMPONENT_COUNT = 4;
// PostScript functions (ISO 32000-2, 7.10.5) from four components to red, green and blue.
const FIRST_THREE_COMPONENTS = '{ pop }';
const FOURTH_COMPONENT_AS_RED = '{ 4 1 roll pop }';

/** Whether the image is a JPEG in colours, such as CMYK or Lab, that readers convert differently. */
export function isNonRgbJpeg(image: PDFStream): boolean {
  const { codec, displayColorSpace, hasColorKey } = describeImage(image);
  if (codec !== 'jpeg' || displayColorSpace || hasColorKey) {
    return false;
  }
  const bytes = decodeStreamIfIntact(image);
  const parts = bytes && splitJpeg(bytes);
  const channelCount = (parts && readJpegLayout(parts))?.channelCount ?? 0;
  return [3, 4].includes(channelCount) && channelCount === describeImage(image).channelCount;
}

/**
 * Returns the unconverted samples of an image for which `isNonRgbJpeg` holds. PDFium outputs only
 * RGB, so it decodes the image in a colour space that passes the components through.
 */
export async function decodeJpegSamples(
  image: PDFStream,
  context: OperationContext,
): Promise<Raster> {
  function decodeInColorSpace(colorSpace: PDFObject): Promise<RgbaImage> {
    const copy = image.clone();
    deleteEntries(copy.dict, ['Decode']);
    copy.dict.set(PDFName.of('ColorSpace'), colorSpace);
    return decodeImageStream(copy, context, { ignoresMasks: true });
  }

  if (describeImage(image).channelCount !== CMYK_COMPONENT_COUNT) {
    const pixels = await decodeInColorSpace(PDFName.of('DeviceRGB'));
    return packChannels(pixels, COLOR_CHANNELS);
  }
  const pdfContext = image.dict.context;
  const raster = viewAsRaster(
    await decodeInColorSpace(createDeviceN(FIRST_THREE_COMPONENTS, pdfContext)),
  );
  const { samples } = raster;
  const fourth = await decodeInColorSpace(createDeviceN(FOURTH_COMPONENT_AS_RED, pdfContext));
  for (let offset = 0; offset < samples.length; offset += CMYK_COMPONENT_COUNT) {
    samples[offset + CHANNEL.alpha] = fourth.data[offset + CHANNEL.red];
  }
  return raster;
}

function createDeviceN(program: string, context: PDFContext): PDFObject {
  const tintTransform = context.stream(program, {
    FunctionType: 4,
    Domain: [0, 1, 0, 1, 0, 1, 0, 1],
    Range: [0, 1, 0, 1, 0, 1],
  });
  return context.obj([
    'DeviceN',
    ['C', 'M', 'Y', 'K'],
    'DeviceRGB',
    context.register(tintTransform),
  ]);
}
