import { createCanvas, loadImage, type Image } from '@napi-rs/canvas';

import { fitSize, type Size } from '../../../../src/core/geometry/shapes';
import { addWatermark, type WatermarkStyle } from '../../../../src/core/operations/addWatermark';
import { readPageSizes } from '../../../../src/core/operations/readPageSizes';
import { renderWatermark } from '../../../../src/core/operations/renderWatermark';
import { layOutWatermark } from '../../../../src/core/tools/layOutWatermark';
import { checkEditedFile } from '../checkEditedFile';
import type { PdfCheck } from '../PdfCheck';
import { findRenderProblems, renderWithPoppler, type PageImage } from '../poppler';
import { shrinkImage } from '../shrinkImage';

const CHECKED_FILE_PATTERN = /^(annot|form|geometry|scan|damaged|layers|signed|encrypted-r6)/;
const LONG_EDGE_PIXELS = 600;
const CONTENT = { text: 'Draft 7', color: '#dc2626' };
const STYLE: WatermarkStyle = { position: 'topRight', rotationDeg: 30, scale: 0.8, opacity: 0.5 };
/** poppler moves each large glyph to a whole pixel. */
const MAX_DIFFERENCE_RATIO = 0.005;

export const check: PdfCheck = {
  target: 1,
  countAssertions: ({ file }) => (CHECKED_FILE_PATTERN.test(file) ? 1 : 0),
  findProblems: (input) =>
    checkEditedFile(input, addWatermark, { ...CONTENT, ...STYLE }, async ({ source, output }) => {
      const { result: markSize, outputFiles } = await input.engine.run(
        renderWatermark,
        [],
        CONTENT,
      );
      const mark = await loadImage(outputFiles[0].bytes);
      const { pageSizes } = (await input.engine.run(readPageSizes, [input.file], {})).result;
      const pageCount = input.entry.file.startsWith('geometry') ? 4 : 1;
      const options = { pageCount, longEdgePixels: LONG_EDGE_PIXELS };
      const previews = renderWithPoppler(source, options).map((page, pageIndex) =>
        shrinkImage(drawPreview(page, pageSizes[pageIndex], mark, markSize)),
      );
      const results = renderWithPoppler(output, options).map((page) => shrinkImage(page));
      return findRenderProblems(previews, results, MAX_DIFFERENCE_RATIO);
    }),
};

/** Lays the mark over a page as `WatermarkPreview` does. */
function drawPreview(page: PageImage, viewSize: Size, mark: Image, markSize: Size): PageImage {
  const pageSize = fitSize(viewSize, { width: LONG_EDGE_PIXELS, height: LONG_EDGE_PIXELS });
  const { size, centers } = layOutWatermark(pageSize, markSize, STYLE);
  const context = createCanvas(page.width, page.height).getContext('2d');
  context.imageSmoothingQuality = 'medium';
  context.translate(centers[0].x, centers[0].y);
  context.rotate((-STYLE.rotationDeg * Math.PI) / 180);
  context.drawImage(mark, -size.width / 2, -size.height / 2, size.width, size.height);
  const { data } = context.getImageData(0, 0, page.width, page.height);
  const pixels = page.pixels.map((value, offset) => {
    const markOffset = Math.floor(offset / 3) * 4;
    const alpha = (STYLE.opacity * data[markOffset + 3]) / 255;
    return value * (1 - alpha) + data[markOffset + (offset % 3)] * alpha;
  });
  return { ...page, pixels: Buffer.from(pixels) };
}
