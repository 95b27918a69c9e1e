import { PDFName, type PDFPage } from '@cantoo/pdf-lib';
import { once, uniq } from 'es-toolkit';

import { findCropError, getCropBox, type CropArea } from '../../../src/core/geometry/cropArea';
import { transformRect } from '../../../src/core/geometry/matrix';
import { getViewSize, getViewToPdfMatrix } from '../../../src/core/geometry/pageGeometry';
import { getOverlap, intersectRects } from '../../../src/core/geometry/rectOverlap';
import type { Rect } from '../../../src/core/geometry/shapes';
import { cropPages } from '../../../src/core/operations/cropPages';
import { resolvePageIndexes } from '../../../src/core/pages/pageRanges';
import { deleteXfa } from '../../pdf/acroForm';
import { toPdfRect } from '../../pdf/annotations/createForm';
import { ContentEditor } from '../../pdf/content/ContentEditor';
import { deleteEntries } from '../../pdf/deleteEntries';
import { formatNumbers } from '../../pdf/formatNumbers';
import { getPageGeometry } from '../../pdf/getPageGeometry';
import { loadPdf } from '../../pdf/loadPdf';
import { lookupValue } from '../../pdf/lookups';
import { prependPageContent } from '../../pdf/pageContent';
import { openWithPdfium } from '../../pdf/pdfium/openWithPdfium';
import { RemovalLog } from '../../pdf/removal/RemovalLog';
import { savePdf } from '../../pdf/savePdf';
import { removePageThumbnails } from '../../pdf/xmpEdits';
import { implementOperation } from '../../runtime/implementOperation';
import { ContentCropper } from './ContentCropper';
import { cropAnnotations } from './cropAnnotations';
import { isUnsplittable, type CropRegion } from './CropRegion';
import { drawCutFields } from './drawCutFields';
import { PageRasterizer } from './PageRasterizer';

// A thumbnail and an editor's private data both hold the whole page.
const OUTDATED_PAGE_KEYS = ['CropBox', 'BleedBox', 'TrimBox', 'ArtBox', 'Thumb', 'PieceInfo'];

export const cropPagesHandler = implementOperation(cropPages, async (options, context) => {
  const file = context.getInputFile();
  const pdf = await loadPdf(file, 'modify');
  const { document } = pdf;
  const pages = document.getPages();
  const pageIndexes = uniq(resolvePageIndexes(options.pageIndexes, pages.length));
  const mediaBoxes = pageIndexes.map((pageIndex) => getMediaBox(pages, pageIndex, options));
  const boxesByPage = new Map(
    pageIndexes.map((pageIndex, index) => [pages[pageIndex], mediaBoxes[index]]),
  );
  await drawCutFields(document, boxesByPage, context);

  const rasterizer = new PageRasterizer(document, await openWithPdfium(file, context), context);
  const log = new RemovalLog();
  const cache: CropRegion['cache'] = new Map();
  let rasterizedPageCount = 0;
  for (const [index, pageIndex] of pageIndexes.entries()) {
    const page = pages[pageIndex];
    const box = intersectRects(mediaBoxes[index], getPageGeometry(page).visibleBox);
    const getWordRects = once(() => rasterizer.readWordRects(pageIndex));
    const region = { box, getWordRects, cache, log, context };
    try {
      await rasterizer.restoreCutGlyphs(pageIndex, box, await cropPageContent(page, region));
    } catch (error) {
      if (!isUnsplittable(error)) {
        throw error;
      }
      await rasterizer.rasterizePage(pageIndex, box);
      log.addObject(page.node);
      rasterizedPageCount += 1;
    }
    await cropAnnotations(page, region);
    resizePage(page, mediaBoxes[index], box);
    context.reportProgress((index + 1) / pageIndexes.length);
  }

  rasterizer.textLayer.embedFont();
  log.purgeReferences(document);
  removePageThumbnails(document.catalog);
  if (!lookupValue(document.catalog, 'NeedsRendering')) {
    // The XFA of a static form repeats the text of its pages.
    deleteXfa(document);
  }
  await savePdf(pdf, file.name, context);
  return { rasterizedPageCount };
});

function getMediaBox(pages: PDFPage[], pageIndex: number, area: CropArea): Rect {
  const geometry = getPageGeometry(pages[pageIndex]);
  const viewSize = getViewSize(geometry);
  const error = findCropError(area, viewSize, pageIndex);
  if (error) {
    throw error;
  }
  return transformRect(getViewToPdfMatrix(geometry), getCropBox(area, viewSize));
}

/** Returns the bounds of the removed glyphs that reach into the box. */
async function cropPageContent({ node }: PDFPage, region: CropRegion): Promise<Rect[]> {
  const editor = new ContentEditor(node);
  const cutGlyphRects = await new ContentCropper(region).cropContent(editor);
  if (editor.hasChanges()) {
    editor.commitChanges();
    region.log.addPage(node, editor.findChangedContentIds());
  }
  return cutGlyphRects;
}

function resizePage(page: PDFPage, mediaBox: Rect, keptBox: Rect): void {
  const { node } = page;
  deleteEntries(node, OUTDATED_PAGE_KEYS);
  node.set(PDFName.MediaBox, node.context.obj(toPdfRect(mediaBox)));
  if (getOverlap(mediaBox, keptBox) !== 'inside') {
    // The padding must not reveal what lay beyond the old edge.
    const { x, y, width, height } = keptBox;
    prependPageContent(page, `${formatNumbers(x, y, width, height)} re W n`);
  }
}
