import { PDFName, type PDFStream } from '@cantoo/pdf-lib';

import { AppError } from '../../../src/core/AppError';
import type { Size } from '../../../src/core/geometry/shapes';
import { BYTES_PER_PIXEL, isTransparent } from '../../image/rgbaPixels';
import type { RgbaImage } from '../../runtime/ImageCodec';
import type { EnginePlatform } from '../../runtime/OperationContext';
import { lookupItems } from '../lookups';
import type { PdfiumPage } from '../pdfium/PdfiumDocument';
import { copyStreamEntries } from './copyStreamEntries';
import { describeImage } from './describeImage';
import { hasCustomCalibration } from './imageColorSpaces';
import { createUnmaskedBitmap, withImagePage, type FillColor } from './withImagePage';

// FPDF_REVERSE_BYTE_ORDER (RGBA instead of BGRA) in fpdfview.h.
const RENDER_FLAGS = 0x10;
const TRANSPARENT = 0;
const SAMPLE_KEYS = [
  'Subtype',
  'Width',
  'Height',
  'BitsPerComponent',
  'ColorSpace',
  'Decode',
  'ImageMask',
  'Filter',
  'DecodeParms',
  'SMaskInData',
];
const MASK_KEYS = ['Mask', 'SMask'];
// PDFium applies the gamma and matrix of CalRGB only to an image whose /Decode is not the default.
const ALMOST_DEFAULT_DECODE = [0, 0.9999, 0, 0.9999, 0, 0.9999];

interface DecodeOptions {
  /** Scales the result. Defaults to the size of the image, or of its mask if that is larger. */
  size?: Size;
  /** Leaves /Mask and /SMask unapplied. */
  ignoresMasks?: boolean;
  /** The colour of a stencil. Defaults to black. */
  fillColor?: FillColor;
}

/**
 * Decodes an image XObject of any filter and colour space to sRGB, by having PDFium render a page
 * that holds nothing else. Throws `embeddedImageTooLarge` or `damagedImage`.
 */
export function decodeImageStream(
  source: PDFStream,
  platform: EnginePlatform,
  { size, ignoresMasks = false, fillColor }: DecodeOptions = {},
): Promise<RgbaImage> {
  const { context } = source.dict;
  // Without /OC, an image of a hidden layer is drawn too.
  const keys = ignoresMasks ? SAMPLE_KEYS : [...SAMPLE_KEYS, ...MASK_KEYS];
  const image = context.stream(source.getContents());
  copyStreamEntries(source, image, (key) => keys.includes(key));
  const { hasDefaultDecode, fullSize } = describeImage(image);
  if (hasCustomCalibration(lookupItems(image.dict, 'ColorSpace')) && hasDefaultDecode) {
    image.dict.set(PDFName.of('Decode'), context.obj(ALMOST_DEFAULT_DECODE));
  }
  const imagePage = { image, size: size ?? fullSize, fillColor };
  return withImagePage(imagePage, platform, (page) => rasterizeImagePage(page, imagePage.size));
}

/** Returns `undefined` when the image cannot be decoded. */
function rasterizeImagePage(page: PdfiumPage, { width, height }: Size): RgbaImage | undefined {
  const { pdfium, handle } = page;
  const bitmap = pdfium.FPDFBitmap_Create(width, height, 1);
  if (bitmap === 0) {
    throw new AppError('outOfMemory', `cannot allocate a ${width}x${height} bitmap`);
  }
  pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, TRANSPARENT);
  pdfium.FPDF_RenderPageBitmap(bitmap, handle, 0, 0, width, height, 0, RENDER_FLAGS);
  const start = pdfium.FPDFBitmap_GetBuffer(bitmap);
  const { buffer } = pdfium.pdfium.HEAPU8.slice(start, start + width * height * BYTES_PER_PIXEL);
  pdfium.FPDFBitmap_Destroy(bitmap);

  const image = { data: new Uint8ClampedArray(buffer), width, height };
  // Rendering reports no error: a corrupt image leaves the bitmap blank, as a transparent one does.
  return isTransparent(image) && !isImageDecodable(page) ? undefined : image;
}

function isImageDecodable(page: PdfiumPage): boolean {
  const bitmap = createUnmaskedBitmap(page);
  page.pdfium.FPDFBitmap_Destroy(bitmap);
  return bitmap !== 0;
}
