import { isEqual } from 'es-toolkit';

import type { EmbeddedImage } from '../../../src/core/operations/listEmbeddedResources';
import { encodePng } from '../../image/createPngFile';
import { readJpegIccProfile, replaceJpegIccProfile } from '../../image/jpeg/jpegIccProfile';
import { joinJpeg } from '../../image/jpeg/jpegSegments';
import { packColors, packColorsAndAlpha } from '../../image/packPixels';
import { isOpaque } from '../../image/rgbaPixels';
import { decodeImageStream } from '../../pdf/images/decodeImageStream';
import { describeImage } from '../../pdf/images/describeImage';
import { findSizeError } from '../../pdf/images/findSizeError';
import { readPlainJpeg } from '../../pdf/images/readPlainJpeg';
import type { EnginePlatform } from '../../runtime/OperationContext';
import { releaseBytes } from '../../runtime/releaseBytes';
import { copySamplesToPng } from './copySamplesToPng';
import type { PaintedImage } from './findImages';
import { readIccProfile } from './readIccProfile';

interface ImageFile {
  format: EmbeddedImage['format'];
  bytes: Uint8Array;
}

/** Returns the format that `exportImage` gives, unless the image's data contradicts its dictionary. */
export function predictFormat({ stream }: PaintedImage): ImageFile['format'] {
  const { codec, displayColorSpace, hasTransparency } = describeImage(stream);
  return codec === 'jpeg' && displayColorSpace && !hasTransparency ? 'jpeg' : 'png';
}

/** Returns an image at full resolution, by the first way that loses nothing. */
export async function exportImage(
  image: PaintedImage,
  platform: EnginePlatform,
): Promise<ImageFile> {
  const jpeg = copyJpeg(image);
  if (jpeg) {
    return { format: 'jpeg', bytes: jpeg };
  }
  const sizeError = findSizeError(image.stream);
  if (sizeError) {
    throw sizeError;
  }
  const png = (await copySamplesToPng(image, platform)) ?? (await renderToPng(image, platform));
  return { format: 'png', bytes: png };
}

/** Changes no byte, unless the JPEG lacks the colour profile that the page shows it with. */
function copyJpeg({ stream }: PaintedImage): Uint8Array | undefined {
  const { hasTransparency, displayColorSpace } = describeImage(stream);
  const jpeg = hasTransparency ? undefined : readPlainJpeg(stream);
  const profile = jpeg && readIccProfile(displayColorSpace);
  if (!jpeg || !profile || isEqual(readJpegIccProfile(jpeg), profile)) {
    return jpeg?.bytes;
  }
  return joinJpeg(replaceJpegIccProfile(jpeg, profile));
}

async function renderToPng(
  { stream, fillColor }: PaintedImage,
  platform: EnginePlatform,
): Promise<Uint8Array> {
  const pixels = await decodeImageStream(stream, platform, { fillColor });
  const raster = isOpaque(pixels) ? packColors(pixels) : packColorsAndAlpha(pixels);
  if (raster.samples.buffer !== pixels.data.buffer) {
    releaseBytes(pixels.data);
  }
  return encodePng(raster);
}
