import { degrees, PDFDocument, type PDFPage } from '@cantoo/pdf-lib';
import { mapValues, maxBy, range } from 'es-toolkit';

import { toCropArea } from '../../../../src/core/geometry/cropArea';
import { transformRect, type Matrix } from '../../../../src/core/geometry/matrix';
import type { Rect } from '../../../../src/core/geometry/shapes';
import { cropPages } from '../../../../src/core/operations/cropPages';
import { extractEmbeddedResources } from '../../../../src/core/operations/extractEmbeddedResources';
import { readPageSizes } from '../../../../src/core/operations/readPageSizes';
import type { EngineHarness, TestFile } from '../../../../test/engine/EngineHarness';
import { decodeImage } from '../../../../test/readers/images';
import { checkEditedFile } from '../checkEditedFile';
import type { PdfCheck, PdfCheckInput } from '../PdfCheck';
import type { PdfManifestEntry } from '../pdfManifest';
import { writeToDisk, type PdfOnDisk } from '../PdfOnDisk';
import { findRenderProblems, readWordBoxes, renderWithPoppler, type PageImage } from '../poppler';
import { runQpdf } from '../qpdf';
import { shrinkImage } from '../shrinkImage';

const LONG_EDGE_PIXELS = 600;
/** In fractions of the page. Each edge cuts through the body of a usual page. */
const KEPT_AREA: Rect = { x: 0.23, y: 0.17, width: 0.55, height: 0.5 };
/** The strips that restore cut glyphs have PDFium's colours and line widths, not poppler's. */
const MAX_DIFFERENCE_RATIO = 0.05;
const MAX_GEOMETRY_DIFFERENCE_RATIO = 0.01;
const PADDING_POINTS = 5000;
const BLANK_ROW_RATIO = 0.1;

export const check: PdfCheck = {
  target: 1,
  countAssertions: countCheckedPages,
  async findProblems(input) {
    const problems: string[] = [];
    for (const pageIndex of range(countCheckedPages(input.entry))) {
      problems.push(...(await checkPage(input, pageIndex)));
    }
    return problems;
  },
};

function countCheckedPages({ file, expected }: PdfManifestEntry): number {
  return file.startsWith('geometry') ? Math.min(expected.pageCount, 4) : 1;
}

async function checkPage(input: PdfCheckInput, pageIndex: number): Promise<string[]> {
  const { engine, entry, file, tempDirectory } = input;
  const viewSize = (await engine.run(readPageSizes, [file], {})).result.pageSizes[pageIndex];
  const scale = Math.max(viewSize.width, viewSize.height) / LONG_EDGE_PIXELS;
  const toPixels: Matrix = [viewSize.width / scale, 0, 0, viewSize.height / scale, 0, 0];
  const frame = mapValues(transformRect(toPixels, KEPT_AREA), (length) => Math.round(length));
  const { margins } = toCropArea(transformRect([scale, 0, 0, scale, 0, 0], frame), viewSize);

  const options = { margins, pageIndexes: [pageIndex] };
  return checkEditedFile(input, cropPages, options, async ({ source, output, outputFile }) => {
    const page = await loadPage(output, pageIndex);
    const renderPage = (
      pdf: PdfOnDisk,
      firstPageIndex: number,
      longEdgePixels: number,
    ): PageImage => renderWithPoppler(pdf, { firstPageIndex, pageCount: 1, longEdgePixels })[0];
    const renderFrame = (pdf: PdfOnDisk, index: number): PageImage =>
      shrinkImage(renderPage(pdf, index, Math.max(frame.width, frame.height)), {
        ...frame,
        x: 0,
        y: 0,
      });
    const isGeometryFile = entry.file.startsWith('geometry');
    const maxRatio = isGeometryFile ? MAX_GEOMETRY_DIFFERENCE_RATIO : MAX_DIFFERENCE_RATIO;
    // The preview is a frame over the whole page. poppler resamples a scan differently in a
    // smaller page, so other files are compared with their source in the same page box.
    const expected = isGeometryFile
      ? shrinkImage(renderPage(source, pageIndex, LONG_EDGE_PIXELS), frame)
      : renderFrame(
          await saveWithBox(await loadPage(source, pageIndex), page.getMediaBox(), tempDirectory),
          0,
        );
    return [
      ...findRenderProblems([expected], [renderFrame(output, pageIndex)], maxRatio),
      ...(await findOutsideWords(page, tempDirectory)),
      ...(entry.file.startsWith('scan') ? await findOutsidePixels(engine, outputFile) : []),
    ];
  });
}

/** Returns a page in a document of its own. */
async function loadPage(pdf: PdfOnDisk, pageIndex: number): Promise<PDFPage> {
  const { stdout } = runQpdf(pdf, ['--decrypt', '--pages', '.', String(pageIndex + 1), '--', '-']);
  return (await PDFDocument.load(stdout)).getPage(0);
}

async function saveWithBox(page: PDFPage, box: Rect, directory: string): Promise<PdfOnDisk> {
  page.setMediaBox(box.x, box.y, box.width, box.height);
  page.setCropBox(box.x, box.y, box.width, box.height);
  const bytes = await page.doc.save({ updateFieldAppearances: false });
  return writeToDisk({ name: 'page.pdf', bytes }, directory);
}

/** pdftotext skips what is off the page, so this enlarges the page first. */
async function findOutsideWords(page: PDFPage, directory: string): Promise<string[]> {
  const { x, y, width, height } = page.getMediaBox();
  page.setRotation(degrees(0));
  const enlargedBox = {
    x: x - PADDING_POINTS,
    y: y - PADDING_POINTS,
    width: width + 2 * PADDING_POINTS,
    height: height + 2 * PADDING_POINTS,
  };
  const words = readWordBoxes(await saveWithBox(page, enlargedBox, directory));
  const outsideWords = words.filter(({ text, ...edges }) => {
    const { left, top, right, bottom } = mapValues(edges, (edge) => edge - PADDING_POINTS);
    // A glyph stays when its centre is inside, so a word may overhang by less than its height.
    const lineHeight = Math.min(right - left, bottom - top);
    const glyphLength = text.length > 3 ? lineHeight : Math.max(right - left, bottom - top);
    return Math.max(-left, -top, right - width, bottom - height) > glyphLength;
  });
  return outsideWords.slice(0, 1).map(({ text }) => `"${text}" remains outside the box`);
}

/** However a scan is rotated, its first rows lie in one of the four margins. */
async function findOutsidePixels(engine: EngineHarness, file: TestFile): Promise<string[]> {
  const { result, outputFiles } = await engine.run(extractEmbeddedResources, [file], {});
  const pageImages = result.images.filter(({ pageIndexes }) => pageIndexes.includes(0));
  const scan = maxBy(pageImages, ({ width, height }) => width * height);
  const scanFile = outputFiles.find(({ name }) => name === scan?.fileName);
  if (!scanFile) {
    return ['Extract finds no scan'];
  }
  const { data, width, height } = await decodeImage(scanFile.bytes);
  const firstRows = data.subarray(0, 4 * width * Math.floor(BLANK_ROW_RATIO * height));
  const isBlank = firstRows.every((value, offset) => value === data[offset % 4]);
  return isBlank ? [] : ['Extract finds pixels from outside the box'];
}
