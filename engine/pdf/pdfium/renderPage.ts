import { AppError } from '../../../src/core/AppError';
import type { Rect } from '../../../src/core/geometry/shapes';
import { MAX_CANVAS_PIXELS } from '../../../src/core/limits';
import type { RgbaImage } from '../../runtime/ImageCodec';
import type { TaskContext } from '../../runtime/OperationContext';
import { isFallbackFontLoaded, loadFallbackFontIfRequested } from './fallbackFont';
import type { PdfiumDocument, PdfiumPage } from './PdfiumDocument';
import { withAnnotationsHidden } from './withAnnotationsHidden';
import { withRequiredPage } from './withRequiredPage';

// FPDF_ANNOT and FPDF_REVERSE_BYTE_ORDER (RGBA instead of BGRA) in fpdfview.h.
const ANNOTATIONS_FLAG = 0x01;
const RGBA_FLAG = 0x10;
const OPAQUE_WHITE = 0xff_ff_ff_ff;
const BYTES_PER_PIXEL = 4;
const WHOLE_PAGE: Rect = { x: 0, y: 0, width: 1, height: 1 };

export interface RenderOptions {
  /** Reduced where the image would exceed MAX_CANVAS_PIXELS. */
  widthPx: number;
  /** The part of the displayed page to render, in fractions of its width and height. */
  region?: Rect;
  /** Leaves the background transparent instead of white. */
  isTransparent?: boolean;
  /** Leaves out annotations and form fields. */
  isContentOnly?: boolean;
  /** The /NM values of annotations to leave out. */
  hiddenAnnotationIds?: string[];
}

/** Renders a page on white as a reader displays it, with its annotations and field values. */
export async function renderPage(
  document: PdfiumDocument,
  pageIndex: number,
  options: RenderOptions,
  context: TaskContext,
): Promise<RgbaImage> {
  const hadFallbackFont = document.hasFallbackFont;
  const image = withRequiredPage(document, pageIndex, (page) =>
    withAnnotationsHidden(page, options.hiddenAnnotationIds ?? [], () =>
      rasterizePage(page, options),
    ),
  );
  await loadFallbackFontIfRequested(context);
  if (isFallbackFontLoaded() && !hadFallbackFont) {
    document.reopen();
    return renderPage(document, pageIndex, options, context);
  }
  return image;
}

function rasterizePage(
  { pdfium, handle, formHandle }: PdfiumPage,
  { widthPx, region = WHOLE_PAGE, isTransparent, isContentOnly }: RenderOptions,
): RgbaImage {
  const regionWidth = pdfium.FPDF_GetPageWidthF(handle) * region.width;
  const regionHeight = pdfium.FPDF_GetPageHeightF(handle) * region.height;
  const aspectRatio = regionWidth / regionHeight;
  const width = Math.min(widthPx, Math.floor(Math.sqrt(MAX_CANVAS_PIXELS * aspectRatio)));
  const maxHeight = Math.floor(MAX_CANVAS_PIXELS / width);
  const height = Math.max(1, Math.min(Math.round(width / aspectRatio), maxHeight));

  const pageWidth = Math.round(width / region.width);
  const pageHeight = Math.round(height / region.height);
  const left = -Math.round(region.x * pageWidth);
  const top = -Math.round(region.y * pageHeight);

  const bitmap = pdfium.FPDFBitmap_Create(width, height, 1);
  if (bitmap === 0) {
    throw new AppError('outOfMemory', `cannot allocate a ${width}x${height} bitmap`);
  }
  pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, isTransparent ? 0 : OPAQUE_WHITE);
  const flags = isContentOnly ? RGBA_FLAG : RGBA_FLAG | ANNOTATIONS_FLAG;
  pdfium.FPDF_RenderPageBitmap(bitmap, handle, left, top, pageWidth, pageHeight, 0, flags);
  if (!isContentOnly) {
    pdfium.FPDF_FFLDraw(formHandle, bitmap, handle, left, top, pageWidth, pageHeight, 0, flags);
  }
  const pointer = pdfium.FPDFBitmap_GetBuffer(bitmap);
  const pixels = pdfium.pdfium.HEAPU8.slice(pointer, pointer + width * height * BYTES_PER_PIXEL);
  pdfium.FPDFBitmap_Destroy(bitmap);
  return { data: new Uint8ClampedArray(pixels.buffer), width, height };
}
