import {
  PDFDict,
  PDFName,
  PDFObjectCopier,
  PDFRawStream,
  type PDFContext,
  type PDFObject,
  type PDFStream,
} from '@cantoo/pdf-lib';

import { AppError } from '../../../src/core/AppError';
import type { Size } from '../../../src/core/geometry/shapes';
import type { RgbaImage } from '../../runtime/ImageCodec';
import type { EnginePlatform } from '../../runtime/OperationContext';
import { createPdf } from '../createPdf';
import { decodeStreamIfIntact } from '../decodeStream';
import { formatNumbers } from '../formatNumbers';
import { lookupDicts, lookupItems, lookupNumber } from '../lookups';
import { loadPdfium } from '../pdfium/loadPdfium';
import { PdfiumDocument, type PdfiumPage } from '../pdfium/PdfiumDocument';
import { serializePdf } from '../savePdf';
import { describeImage, hasCustomCalibration } from './describeImage';
import { findSizeError } from './findSizeError';

// FPDF_REVERSE_BYTE_ORDER (RGBA instead of BGRA) in fpdfview.h.
const RENDER_FLAGS = 0x10;
const TRANSPARENT = 0;
const TIFF_PREDICTOR = 2;
const BYTES_PER_PIXEL = 4;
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

export interface FillColor {
  colorSpace: PDFObject;
  components: number[];
}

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
export async function decodeImageStream(
  source: PDFStream,
  platform: EnginePlatform,
  { size, ignoresMasks = false, fillColor }: DecodeOptions = {},
): Promise<RgbaImage> {
  // Without /OC, an image of a hidden layer is drawn too.
  const image = pickEntries(source, ignoresMasks ? SAMPLE_KEYS : [...SAMPLE_KEYS, ...MASK_KEYS]);
  const description = describeImage(image);
  const sizeError = findSizeError(image);
  if (sizeError) {
    throw sizeError;
  }
  const { dict } = image;
  if (hasCustomCalibration(lookupItems(dict, 'ColorSpace')) && description.hasDefaultDecode) {
    dict.set(PDFName.of('Decode'), dict.context.obj(ALMOST_DEFAULT_DECODE));
  }
  const outputSize = size ?? description.fullSize;
  const bytes = await createImagePage(image, outputSize, fillColor);
  const document = new PdfiumDocument(await loadPdfium(platform), bytes);
  try {
    const pixels = document.withPage(0, (page) => rasterizeImagePage(page, outputSize));
    if (!pixels) {
      throw new AppError('damagedImage', `PDFium cannot decode the image ${dict.toString()}`);
    }
    return pixels;
  } finally {
    document.close();
  }
}

function pickEntries(stream: PDFStream, keys: string[]): PDFRawStream {
  const entries = stream.dict.entries().filter(([key]) => keys.includes(key.decodeText()));
  const dict = PDFDict.fromMapWithContext(new Map(entries), stream.dict.context);
  return PDFRawStream.of(dict, stream.getContents());
}

async function createImagePage(
  image: PDFStream,
  { width, height }: Size,
  fillColor: FillColor = { colorSpace: PDFName.of('DeviceGray'), components: [0] },
): Promise<Uint8Array> {
  const pdf = await createPdf();
  const { context } = pdf.document;
  const copier = PDFObjectCopier.for(image.dict.context, context);
  const resources = context.obj({
    XObject: { Image: context.register(copier.copy(image)) },
    ColorSpace: { Fill: copier.copy(fillColor.colorSpace) },
  });
  reverseTiffPredictors(context);
  const content = `/Fill cs ${formatNumbers(...fillColor.components)} scn ${width} 0 0 ${height} 0 0 cm /Image Do`;
  const { node } = pdf.document.addPage([width, height]);
  node.set(PDFName.Resources, resources);
  node.set(PDFName.Contents, context.stream(content));
  return serializePdf(pdf);
}

/** PDFium's own TIFF predictor is wrong below 8 bits per component. */
function reverseTiffPredictors(context: PDFContext): void {
  for (const [ref, stream] of context.enumerateIndirectObjects()) {
    if (stream instanceof PDFRawStream && hasTiffPredictor(stream)) {
      const bytes = decodeStreamIfIntact(stream) ?? new Uint8Array();
      stream.dict.delete(PDFName.of('Filter'));
      stream.dict.delete(PDFName.of('DecodeParms'));
      context.assign(ref, PDFRawStream.of(stream.dict, bytes));
    }
  }
}

function hasTiffPredictor(stream: PDFStream): boolean {
  const parameters = lookupDicts(stream.dict, 'DecodeParms').at(-1);
  return lookupNumber(parameters, 'Predictor') === TIFF_PREDICTOR && !describeImage(stream).codec;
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
  const pointer = pdfium.FPDFBitmap_GetBuffer(bitmap);
  const { buffer } = pdfium.pdfium.HEAPU8.slice(
    pointer,
    pointer + width * height * BYTES_PER_PIXEL,
  );
  pdfium.FPDFBitmap_Destroy(bitmap);

  // Rendering reports no error: a corrupt image leaves the bitmap blank, as a transparent one does.
  const isBlank = new Uint32Array(buffer).every((pixel) => pixel === TRANSPARENT);
  return isBlank && !isImageDecodable(page)
    ? undefined
    : { data: new Uint8ClampedArray(buffer), width, height };
}

function isImageDecodable({ pdfium, handle }: PdfiumPage): boolean {
  const bitmap = pdfium.FPDFImageObj_GetBitmap(pdfium.FPDFPage_GetObject(handle, 0));
  pdfium.FPDFBitmap_Destroy(bitmap);
  return bitmap !== 0;
}
