import { PDFArray, PDFName, PDFNumber, PDFStream } from '@cantoo/pdf-lib';
import { isEqual } from 'es-toolkit';

import { createPngFile, type PngColors } from '../../image/createPngFile';
import { deflateRaster } from '../../image/deflateRaster';
import { getBytesPerRow, type RasterLayout } from '../../image/Raster';
import { decodeStreamIfIntact, getFilterNames } from '../../pdf/decodeStream';
import { describeImage, toDisplayColorSpace } from '../../pdf/images/describeImage';
import { readRaster } from '../../pdf/images/readRaster';
import { isString, lookupDicts, lookupItems, lookupNumber, lookupNumbers } from '../../pdf/lookups';
import { transformBytes } from '../../pdf/transformBytes';
import { readIccProfile } from './readIccProfile';

const FIRST_PNG_PREDICTOR = 10;
const LAST_PNG_FILTER_TYPE = 4;
const PNG_BIT_DEPTHS = { gray: [1, 2, 4, 8, 16], rgb: [8, 16], palette: [1, 2, 4, 8] };

/**
 * Returns a PNG with the image's own samples, or `undefined` if they need a codec, a mask or a
 * colour conversion. A stream that is PNG data already is not recompressed.
 */
export async function copySamplesToPng(image: PDFStream): Promise<Uint8Array | undefined> {
  const { width, height, bitsPerComponent, codec, hasTransparency, displayColorSpace } =
    describeImage(image);
  if (codec || hasTransparency) {
    return undefined;
  }
  const channelCount = displayColorSpace?.channelCount ?? 1;
  const colors = displayColorSpace
    ? { iccProfile: readIccProfile(displayColorSpace) }
    : readPaletteColors(image, bitsPerComponent);
  if (!colors || !PNG_BIT_DEPTHS[channelCount === 1 ? 'gray' : 'rgb'].includes(bitsPerComponent)) {
    return undefined;
  }
  const layout = { width, height, channelCount, bitsPerComponent };
  if (hasPngPredictor(image, layout) && (await isValidImageData(image.getContents(), layout))) {
    return createPngFile(layout, image.getContents(), colors);
  }
  const raster = await readRaster(image, layout);
  return raster && createPngFile(layout, deflateRaster(raster), colors);
}

/** Reads an Indexed colour space over grey or RGB (ISO 32000-2, 8.6.6.3). */
function readPaletteColors({ dict }: PDFStream, bitsPerComponent: number): PngColors | undefined {
  const [family, base, highestIndex, table] = lookupItems(dict, 'ColorSpace');
  const colorCount = 2 ** bitsPerComponent;
  const [minIndex = 0, maxIndex = colorCount - 1] = lookupNumbers(dict, 'Decode');
  const hasPngIndexes =
    PNG_BIT_DEPTHS.palette.includes(bitsPerComponent) &&
    minIndex === 0 &&
    maxIndex === colorCount - 1;
  if (family !== PDFName.of('Indexed') || !(highestIndex instanceof PDFNumber) || !hasPngIndexes) {
    return undefined;
  }
  const baseColorSpace = toDisplayColorSpace(
    base instanceof PDFArray ? [base.lookup(0), base.lookup(1)] : [base],
  );
  const tableBytes =
    table instanceof PDFStream ? decodeStreamIfIntact(table) : isString(table) && table.asBytes();
  if (!baseColorSpace || !tableBytes) {
    return undefined;
  }
  const { channelCount } = baseColorSpace;
  // PDF clamps an index beyond the table, where PNG would reject the file.
  const palette = Uint8Array.from({ length: colorCount * 3 }, (_value, offset) => {
    const colorIndex = Math.min(Math.floor(offset / 3), highestIndex.asNumber());
    return tableBytes[colorIndex * channelCount + (offset % channelCount)];
  });
  return { palette, iccProfile: readIccProfile(baseColorSpace) };
}

/** ISO 32000-2, 7.4.4.4: Predictor >= 10 uses PNG row filters, so the stream is IDAT data. */
function hasPngPredictor(image: PDFStream, layout: RasterLayout): boolean {
  const parameters = lookupDicts(image.dict, 'DecodeParms').at(0);
  return (
    isEqual(getFilterNames(image), ['FlateDecode']) &&
    (lookupNumber(parameters, 'Predictor') ?? 1) >= FIRST_PNG_PREDICTOR &&
    (lookupNumber(parameters, 'Columns') ?? 1) === layout.width &&
    (lookupNumber(parameters, 'Colors') ?? 1) === layout.channelCount &&
    (lookupNumber(parameters, 'BitsPerComponent') ?? 8) === layout.bitsPerComponent
  );
}

/** PNG decoders reject the wrong checksums, lengths and filter types that PDF viewers accept. */
async function isValidImageData(data: Uint8Array, layout: RasterLayout): Promise<boolean> {
  const rowLength = getBytesPerRow(layout) + 1;
  const expectedByteCount = rowLength * layout.height;
  let byteCount = 0;
  let rowOffset = 0;
  function checkRows(rows: Uint8Array): void {
    for (; rowOffset < byteCount + rows.length; rowOffset += rowLength) {
      if (rowOffset >= expectedByteCount || rows[rowOffset - byteCount] > LAST_PNG_FILTER_TYPE) {
        throw new RangeError(`no valid row starts at rowOffset ${rowOffset}`);
      }
    }
    byteCount += rows.length;
  }
  return transformBytes(data, new DecompressionStream('deflate'), checkRows).then(
    () => byteCount === expectedByteCount,
    () => false,
  );
}
