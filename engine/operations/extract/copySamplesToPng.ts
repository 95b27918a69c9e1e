import { createPngFile, encodePng, type PngColors } from '../../image/createPngFile';
import { describeImage } from '../../pdf/images/describeImage';
import { canReadRaster, readRaster } from '../../pdf/images/readRaster';
import type { EnginePlatform } from '../../runtime/OperationContext';
import type { PaintedImage } from './findImages';
import { isPngImageData } from './isPngImageData';
import { readIccProfile } from './readIccProfile';
import { readMaskedRaster } from './readMaskedRaster';
import { readPalette } from './readPalette';

const PNG_BIT_DEPTHS = { gray: [1, 2, 4, 8, 16], rgb: [8, 16], palette: [1, 2, 4, 8] };

/**
 * Returns a PNG with the image's own samples, or `undefined` if they have to be rendered. A stream
 * that is PNG data already is not recompressed.
 */
export async function copySamplesToPng(
  image: PaintedImage,
  platform: EnginePlatform,
): Promise<Uint8Array | undefined> {
  const { stream } = image;
  const description = describeImage(stream);
  if (description.mask) {
    const raster = await readMaskedRaster(stream, platform);
    return (
      raster && encodePng(raster, { iccProfile: readIccProfile(description.displayColorSpace) })
    );
  }
  const colors = canReadRaster(stream) && (await readPngColors(image, platform));
  if (!colors) {
    return undefined;
  }
  if (await isPngImageData(stream, description)) {
    return createPngFile(description, stream.getContents(), colors);
  }
  const raster = await readRaster(stream, platform);
  return raster && encodePng(raster, colors);
}

/** Returns `undefined` when PNG cannot express what the samples mean. */
async function readPngColors(
  image: PaintedImage,
  platform: EnginePlatform,
): Promise<PngColors | undefined> {
  const { channelCount, bitsPerComponent, displayColorSpace, hasTransparency } = describeImage(
    image.stream,
  );
  if (displayColorSpace && !hasTransparency) {
    const hasPngDepth =
      PNG_BIT_DEPTHS[channelCount === 1 ? 'gray' : 'rgb'].includes(bitsPerComponent);
    return hasPngDepth ? { iccProfile: readIccProfile(displayColorSpace) } : undefined;
  }
  const fitsPalette = channelCount === 1 && PNG_BIT_DEPTHS.palette.includes(bitsPerComponent);
  return fitsPalette ? readPalette(image, platform) : undefined;
}
