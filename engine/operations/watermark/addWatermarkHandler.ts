import { uniq } from 'es-toolkit';

import { multiplyMatrices, type Matrix } from '../../../src/core/geometry/matrix';
import {
  getViewSize,
  getViewToPdfMatrix,
  type PageGeometry,
} from '../../../src/core/geometry/pageGeometry';
import type { Size } from '../../../src/core/geometry/shapes';
import { addWatermark } from '../../../src/core/operations/addWatermark';
import { resolvePageIndexes } from '../../../src/core/pages/pageRanges';
import { layOutWatermark, type WatermarkLayout } from '../../../src/core/tools/layOutWatermark';
import { addPageResource, appendPageContent } from '../../pdf/appendPageContent';
import { formatNumbers } from '../../pdf/formatNumbers';
import { getPageGeometry } from '../../pdf/getPageGeometry';
import { loadPdf } from '../../pdf/loadPdf';
import { savePdf } from '../../pdf/savePdf';
import { implementOperation } from '../../runtime/implementOperation';
import { embedMark } from './embedMark';

// ISO 32000-2, 14.8.2.2: screen readers and reflow skip an artifact.
const BEGIN_ARTIFACT = '/Artifact <</Type /Pagination /Subtype /Watermark>> BDC';

export const addWatermarkHandler = implementOperation(addWatermark, async (options, context) => {
  const file = context.getInputFile();
  const pdf = await loadPdf(file, context, 'modify');
  const { document } = pdf;
  const pageIndexes = uniq(resolvePageIndexes(options.pageIndexes, document.getPageCount()));
  const mark = await embedMark(document, options, context.inputFiles.at(1), context);
  const opacityRef = document.context.register(
    document.context.obj({ Type: 'ExtGState', ca: options.opacity }),
  );

  for (const [position, pageIndex] of pageIndexes.entries()) {
    const page = document.getPage(pageIndex);
    const opacityName = addPageResource(page, 'ExtGState', opacityRef);
    const markName = addPageResource(page, 'XObject', mark.ref);
    const copies = getMarkMatrices(getPageGeometry(page), mark.size, options).map(
      (matrix) => `q ${formatNumbers(...matrix)} cm ${markName} Do Q`,
    );
    appendPageContent(page, [BEGIN_ARTIFACT, `${opacityName} gs`, ...copies, 'EMC'].join('\n'));
    context.reportProgress((position + 1) / pageIndexes.length);
  }
  await savePdf(pdf, file.name, context);
  return { markedPageCount: pageIndexes.length };
});

/** Returns, for each copy of the mark, the transform from the mark's space to PDF space. */
function getMarkMatrices(
  geometry: PageGeometry,
  markSize: Size,
  layout: WatermarkLayout,
): Matrix[] {
  const { size, centers } = layOutWatermark(getViewSize(geometry), markSize, layout);
  const angle = (layout.rotationDeg * Math.PI) / 180;
  const scale = size.width / markSize.width;
  const [cosine, sine] = [scale * Math.cos(angle), scale * Math.sin(angle)];
  const centerOnOrigin: Matrix = [1, 0, 0, 1, -markSize.width / 2, -markSize.height / 2];
  return centers.map(({ x, y }) => {
    // The y axis points up in the mark and down in view space.
    const markToView = multiplyMatrices(centerOnOrigin, [cosine, -sine, -sine, -cosine, x, y]);
    return multiplyMatrices(markToView, getViewToPdfMatrix(geometry));
  });
}
