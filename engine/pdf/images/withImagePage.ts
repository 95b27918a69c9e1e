import {
  PDFName,
  PDFObjectCopier,
  PDFRawStream,
  type PDFContext,
  type PDFObject,
  type PDFStream,
} from '@cantoo/pdf-lib';

import { AppError } from '../../../src/core/AppError';
import type { Size } from '../../../src/core/geometry/shapes';
import type { EnginePlatform } from '../../runtime/OperationContext';
import { releaseBytes } from '../../runtime/releaseBytes';
import { createPdf } from '../createPdf';
import { decodeStreamIfIntact } from '../decodeStream';
import { deleteEntries } from '../deleteEntries';
import { formatNumbers } from '../formatNumbers';
import { lookupDicts, lookupNumber } from '../lookups';
import { loadPdfium } from '../pdfium/loadPdfium';
import { PdfiumDocument, type PdfiumPage } from '../pdfium/PdfiumDocument';
import { serializePdf } from '../savePdf';
import { describeImage } from './describeImage';
import { findSizeError } from './findSizeError';

const TIFF_PREDICTOR = 2;
const BLACK: FillColor = { colorSpace: PDFName.of('DeviceGray'), components: [0] };

export interface FillColor {
  colorSpace: PDFObject;
  components: number[];
}

interface ImagePage {
  image: PDFStream;
  /** In points. The image fills the page. */
  size: Size;
  /** The colour of a stencil. Defaults to black. */
  fillColor?: FillColor;
}

/**
 * Opens a page that holds only one image XObject in PDFium, for the duration of `decodePage`, which
 * returns `undefined` when it fails. Throws `embeddedImageTooLarge` or `damagedImage`.
 */
export async function withImagePage<Result>(
  imagePage: ImagePage,
  platform: EnginePlatform,
  decodePage: (page: PdfiumPage) => Result | undefined,
): Promise<Result> {
  const { image } = imagePage;
  const sizeError = findSizeError(image);
  if (sizeError) {
    throw sizeError;
  }
  const pdfium = await loadPdfium(platform);
  const bytes = await serializeImagePage(imagePage);
  const document = new PdfiumDocument(pdfium, bytes);
  try {
    const result = document.withPage(0, decodePage);
    if (result === undefined) {
      throw new AppError('damagedImage', `PDFium cannot decode the image ${image.dict.toString()}`);
    }
    return result;
  } finally {
    document.close();
    releaseBytes(bytes);
  }
}

/** Returns the page's image as a bitmap, without its mask, or 0. The caller destroys it. */
export function createUnmaskedBitmap({ pdfium, handle }: PdfiumPage): number {
  return pdfium.FPDFImageObj_GetBitmap(pdfium.FPDFPage_GetObject(handle, 0));
}

async function serializeImagePage({
  image,
  size,
  fillColor = BLACK,
}: ImagePage): Promise<Uint8Array<ArrayBuffer>> {
  const { width, height } = size;
  const pdf = await createPdf();
  const { context } = pdf.document;
  const copier = PDFObjectCopier.for(image.dict.context, context);
  // Copying the stream itself would duplicate its data.
  const imageCopy = PDFRawStream.of(copier.copy(image.dict), image.getContents());
  const resources = context.obj({
    XObject: { Image: context.register(imageCopy) },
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
      deleteEntries(stream.dict, ['Filter', 'DecodeParms']);
      context.assign(ref, PDFRawStream.of(stream.dict, bytes));
    }
  }
}

function hasTiffPredictor(stream: PDFStream): boolean {
  const parameters = lookupDicts(stream.dict, 'DecodeParms').at(-1);
  return lookupNumber(parameters, 'Predictor') === TIFF_PREDICTOR && !describeImage(stream).codec;
}
