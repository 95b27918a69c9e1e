import { PDFArray, PDFName, PDFNumber, PDFStream } from '@cantoo/pdf-lib';

import type { PngColors } from '../../image/createPngFile';
import { packChannels } from '../../image/packPixels';
import { CHANNEL, COLOR_CHANNELS, isOpaque } from '../../image/rgbaPixels';
import { decodeStreamIfIntact } from '../../pdf/decodeStream';
import { copyStreamEntries } from '../../pdf/images/copyStreamEntries';
import { decodeImageStream } from '../../pdf/images/decodeImageStream';
import { describeImage } from '../../pdf/images/describeImage';
import { toDisplayColorSpace } from '../../pdf/images/imageColorSpaces';
import { isString, lookupItems, lookupNumbers } from '../../pdf/lookups';
import type { EnginePlatform } from '../../runtime/OperationContext';
import type { PaintedImage } from './findImages';
import { readIccProfile } from './readIccProfile';

const COLOR_KEYS = ['Subtype', 'BitsPerComponent', 'ColorSpace', 'Decode', 'ImageMask', 'Mask'];

/** Returns the colour of each sample value, for one channel of at most 8 bits and no mask stream. */
export async function readPalette(
  image: PaintedImage,
  platform: EnginePlatform,
): Promise<PngColors> {
  return copyIndexedPalette(image.stream) ?? (await renderPalette(image, platform));
}

/** Reads the table of an opaque image that is Indexed over grey or RGB (ISO 32000-2, 8.6.6.3). */
function copyIndexedPalette(image: PDFStream): PngColors | undefined {
  const { bitsPerComponent, hasTransparency } = describeImage(image);
  const [family, base, highestIndex, table] = lookupItems(image.dict, 'ColorSpace');
  if (family !== PDFName.of('Indexed') || !(highestIndex instanceof PDFNumber) || hasTransparency) {
    return undefined;
  }
  const colorCount = 2 ** bitsPerComponent;
  const [minIndex = 0, maxIndex = colorCount - 1] = lookupNumbers(image.dict, 'Decode');
  const baseColorSpace = toDisplayColorSpace(
    base instanceof PDFArray ? [base.lookup(0), base.lookup(1)] : [base],
  );
  const tableBytes =
    table instanceof PDFStream ? decodeStreamIfIntact(table) : isString(table) && table.asBytes();
  if (!baseColorSpace || !tableBytes || minIndex !== 0 || maxIndex !== colorCount - 1) {
    return undefined;
  }
  const { channelCount } = baseColorSpace;
  // PDF clamps an index beyond the table, where PNG would reject the file.
  const palette = Uint8Array.from({ length: colorCount * 3 }, (_value, offset) => {
    const colorIndex = Math.min(Math.floor(offset / 3), highestIndex.asNumber());
    return tableBytes[colorIndex * channelCount + (offset % channelCount)];
  });
  // A palette is RGB, so PNG allows it no grey profile.
  return { palette, iccProfile: channelCount === 3 ? readIccProfile(baseColorSpace) : undefined };
}

/** Renders an image with the same colour entries whose rows hold each sample value in turn. */
async function renderPalette(
  { stream, fillColor }: PaintedImage,
  platform: EnginePlatform,
): Promise<PngColors> {
  const { bitsPerComponent } = describeImage(stream);
  const rows = Uint8Array.from(
    { length: 2 ** bitsPerComponent },
    (_value, sample) => sample << (8 - bitsPerComponent),
  );
  const ramp = stream.dict.context.stream(rows, { Width: 1, Height: rows.length });
  copyStreamEntries(stream, ramp, (key) => COLOR_KEYS.includes(key));
  const pixels = await decodeImageStream(ramp, platform, { fillColor });
  return {
    palette: packChannels(pixels, COLOR_CHANNELS).samples,
    paletteAlphas: isOpaque(pixels) ? undefined : packChannels(pixels, [CHANNEL.alpha]).samples,
  };
}
