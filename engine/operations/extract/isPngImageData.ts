import type { PDFStream } from '@cantoo/pdf-lib';
import { isEqual } from 'es-toolkit';

import { getBytesPerRow, type RasterLayout } from '../../image/Raster';
import { getFilterNames } from '../../pdf/decodeStream';
import { lookupDicts, lookupNumber } from '../../pdf/lookups';
import { transformBytes } from '../../pdf/transformBytes';
import { releaseBytes } from '../../runtime/releaseBytes';

const FIRST_PNG_PREDICTOR = 10;
const LAST_PNG_FILTER_TYPE = 4;

/** Whether the encoded data of `image` can be the IDAT chunk of a PNG with `layout`. */
export async function isPngImageData(image: PDFStream, layout: RasterLayout): Promise<boolean> {
  return hasPngPredictor(image, layout) && (await hasValidRows(image.getContents(), layout));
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
async function hasValidRows(data: Uint8Array, layout: RasterLayout): Promise<boolean> {
  const rowLength = getBytesPerRow(layout) + 1;
  const expectedByteCount = rowLength * layout.height;
  let byteCount = 0;
  let rowOffset = 0;
  function checkRows(rows: Uint8Array<ArrayBuffer>): void {
    for (; rowOffset < byteCount + rows.length; rowOffset += rowLength) {
      if (rowOffset >= expectedByteCount || rows[rowOffset - byteCount] > LAST_PNG_FILTER_TYPE) {
        throw new RangeError(`no valid row starts at rowOffset ${rowOffset}`);
      }
    }
    byteCount += rows.length;
    releaseBytes(rows);
  }
  return transformBytes(data, new DecompressionStream('deflate'), checkRows).then(
    () => byteCount === expectedByteCount,
    () => false,
  );
}
