import type { PDFStream } from '@cantoo/pdf-lib';

import type { Size } from '../../../src/core/geometry/shapes';
import { packBits } from '../../image/packPixels';
import type { Raster } from '../../image/Raster';
import type { EnginePlatform } from '../../runtime/OperationContext';
import type { PdfiumPage } from '../pdfium/PdfiumDocument';
import { copyStreamEntries } from './copyStreamEntries';
import { describeImage } from './describeImage';
import { createUnmaskedBitmap, withImagePage } from './withImagePage';

// FPDFBitmap_Gray in fpdfview.h.
const GRAY_FORMAT = 1;
const CODEC_KEYS = ['Width', 'Height', 'Filter', 'DecodeParms'];
// With these entries, a pixel is white exactly where its sample is 1.
const GRAY_ENTRIES = { Subtype: 'Image', ColorSpace: 'DeviceGray', BitsPerComponent: 1 };

/** Returns the 1-bit samples of an image, such as a scan in CCITT or JBIG2. Throws `damagedImage`. */
export function decodeBilevelImage(source: PDFStream, platform: EnginePlatform): Promise<Raster> {
  const image = source.dict.context.stream(source.getContents(), GRAY_ENTRIES);
  copyStreamEntries(source, image, (key) => CODEC_KEYS.includes(key));
  const size = describeImage(image);
  return withImagePage({ image, size }, platform, (page) => readBits(page, size));
}

function readBits(page: PdfiumPage, { width, height }: Size): Raster | undefined {
  const { pdfium } = page;
  const bitmap = createUnmaskedBitmap(page);
  try {
    const hasExpectedLayout =
      pdfium.FPDFBitmap_GetFormat(bitmap) === GRAY_FORMAT &&
      pdfium.FPDFBitmap_GetWidth(bitmap) === width &&
      pdfium.FPDFBitmap_GetHeight(bitmap) === height;
    if (!hasExpectedLayout) {
      return undefined;
    }
    const levels = pdfium.pdfium.HEAPU8.subarray(pdfium.FPDFBitmap_GetBuffer(bitmap));
    return packBits(levels, { width, height }, pdfium.FPDFBitmap_GetStride(bitmap));
  } finally {
    pdfium.FPDFBitmap_Destroy(bitmap);
  }
}
