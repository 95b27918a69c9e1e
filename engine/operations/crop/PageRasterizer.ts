import { PDFName, type PDFDocument, type PDFRawStream } from '@cantoo/pdf-lib';
import { groupBy } from 'es-toolkit';

import { multiplyMatrices, transformRect, type Matrix } from '../../../src/core/geometry/matrix';
import {
  getPdfToViewMatrix,
  getViewSize,
  getViewToPdfMatrix,
  type PageGeometry,
} from '../../../src/core/geometry/pageGeometry';
import { getRectCenter, intersectRects } from '../../../src/core/geometry/rectOverlap';
import type { Rect } from '../../../src/core/geometry/shapes';
import { uniteRects } from '../../../src/core/geometry/uniteRects';
import { addPageResource } from '../../pdf/addResource';
import { formatNumbers } from '../../pdf/formatNumbers';
import { getPageGeometry } from '../../pdf/getPageGeometry';
import { createJpegStream, encodeImageStream } from '../../pdf/images/encodeImageStream';
import { appendPageContent } from '../../pdf/pageContent';
import type { PdfiumDocument } from '../../pdf/pdfium/PdfiumDocument';
import { readPageWords } from '../../pdf/pdfium/readPageWords';
import { renderPage } from '../../pdf/pdfium/renderPage';
import { TextLayerWriter } from '../../pdf/text-layer/TextLayerWriter';
import type { RgbaImage } from '../../runtime/ImageCodec';
import type { OperationContext } from '../../runtime/OperationContext';
import { readLinesInside } from './readLinesInside';

const PIXELS_PER_POINT = 300 / 72;
/** Text and line art compress better than this. What does not is a photograph. */
const MAX_LOSSLESS_BYTES_PER_PIXEL = 0.5;
const JPEG_ENCODING = { format: 'jpeg', quality: 0.9 } as const;

/** Draws parts of the original pages, as images, on the cropped ones. Takes PDF space. */
export class PageRasterizer {
  readonly textLayer: TextLayerWriter;
  private readonly document: PDFDocument;
  private readonly original: PdfiumDocument;
  private readonly context: OperationContext;

  constructor(document: PDFDocument, original: PdfiumDocument, context: OperationContext) {
    this.textLayer = new TextLayerWriter(document);
    this.document = document;
    this.original = original;
    this.context = context;
  }

  readWordRects(pageIndex: number): Rect[] {
    const geometry = this.getGeometry(pageIndex);
    const words = this.original.withPage(pageIndex, (page) =>
      readPageWords(page, geometry.userUnit),
    );
    return words?.map(({ box }) => transformRect(getViewToPdfMatrix(geometry), box)) ?? [];
  }

  /** Puts back the slivers of removed glyphs that the preview showed, in one strip per edge. */
  async restoreCutGlyphs(pageIndex: number, box: Rect, cutGlyphRects: Rect[]): Promise<void> {
    const rectsByEdge = groupBy(cutGlyphRects, (rect) => findCrossedEdge(rect, box));
    for (const rects of Object.values(rectsByEdge)) {
      await this.drawOriginalArea(pageIndex, intersectRects(uniteRects(rects), box));
    }
  }

  /** Replaces a page's content with an image of `box`, over the invisible text inside it. */
  async rasterizePage(pageIndex: number, box: Rect): Promise<void> {
    const page = this.document.getPage(pageIndex);
    page.node.delete(PDFName.Contents);
    page.node.set(PDFName.Resources, page.node.context.obj({}));
    await this.drawOriginalArea(pageIndex, box);

    const geometry = getPageGeometry(page);
    const viewBox = transformRect(getPdfToViewMatrix(geometry), box);
    const lines = this.original.withPage(pageIndex, (originalPage) =>
      readLinesInside(originalPage, geometry, viewBox),
    );
    this.textLayer.addLines(page, lines ?? []);
  }

  private getGeometry(pageIndex: number): PageGeometry {
    return getPageGeometry(this.document.getPage(pageIndex));
  }

  private async drawOriginalArea(pageIndex: number, area: Rect): Promise<void> {
    const geometry = this.getGeometry(pageIndex);
    const viewSize = getViewSize(geometry);
    const { x, y, width, height } = snapToPixels(transformRect(getPdfToViewMatrix(geometry), area));
    if (width === 0 || height === 0) {
      return;
    }
    const toFractions: Matrix = [1 / viewSize.width, 0, 0, 1 / viewSize.height, 0, 0];
    const options = {
      widthPx: Math.round(width * PIXELS_PER_POINT),
      region: transformRect(toFractions, { x, y, width, height }),
      isContentOnly: true,
    };
    const image = await renderPage(this.original, pageIndex, options, this.context);
    const page = this.document.getPage(pageIndex);
    const ref = this.document.context.register(await this.encodeImage(image));
    const imageToView: Matrix = [width, 0, 0, -height, x, y + height];
    const matrix = multiplyMatrices(imageToView, getViewToPdfMatrix(geometry));
    const name = addPageResource(page, 'XObject', ref);
    appendPageContent(page, `/Artifact BMC ${formatNumbers(...matrix)} cm ${name} Do EMC`);
  }

  private async encodeImage(image: RgbaImage): Promise<PDFRawStream> {
    const { context } = this.document;
    const stream = encodeImageStream(image, context);
    if (stream.contents.length <= MAX_LOSSLESS_BYTES_PER_PIXEL * image.width * image.height) {
      return stream;
    }
    const jpeg = await this.context.imageCodec.encodePixels(image, JPEG_ENCODING);
    return jpeg.length < stream.contents.length ? createJpegStream(jpeg, image, context) : stream;
  }
}

function findCrossedEdge(rect: Rect, box: Rect): string {
  const { x, y } = getRectCenter(rect);
  if (x < box.x || x > box.x + box.width) {
    return x < box.x ? 'left' : 'right';
  }
  return y < box.y ? 'bottom' : 'top';
}

function snapToPixels(rect: Rect): Rect {
  const snap = (value: number): number => Math.round(value * PIXELS_PER_POINT) / PIXELS_PER_POINT;
  const [x, y] = [snap(rect.x), snap(rect.y)];
  return { x, y, width: snap(rect.x + rect.width) - x, height: snap(rect.y + rect.height) - y };
}
