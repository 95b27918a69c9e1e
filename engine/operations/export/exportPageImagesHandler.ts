import { POINTS_PER_INCH } from '../../../src/core/geometry/lengthUnits';
import { getViewSize } from '../../../src/core/geometry/pageGeometry';
import { exportPageImages } from '../../../src/core/operations/exportPageImages';
import { resolvePageIndexes } from '../../../src/core/pages/pageRanges';
import { getPageGeometry } from '../../pdf/getPageGeometry';
import { loadPdf } from '../../pdf/loadPdf';
import { renderPageFiles } from '../../pdf/pdfium/renderPageFiles';
import { implementOperation } from '../../runtime/implementOperation';
import type { InputFile } from '../../runtime/OperationContext';
import { formatFileNumber, getOutputStem } from '../../runtime/outputNames';
import { recordResolution } from './recordResolution';

const JPEG_QUALITY = 0.9;
const EXTENSIONS_BY_FORMAT = { jpeg: 'jpg', png: 'png' };

export const exportPageImagesHandler = implementOperation(
  exportPageImages,
  async ({ format, dpi, ...options }, context) => {
    const file = context.getInputFile();
    const widthsPx = await readPageWidthsPx(file, dpi);
    const requests = resolvePageIndexes(options.pageIndexes, widthsPx.length).map((pageIndex) => ({
      pageIndex,
      widthPx: widthsPx[pageIndex],
      encoding: { format, quality: JPEG_QUALITY },
    }));
    const reducedPageIndexes: number[] = [];
    let writtenCount = 0;
    for await (const { pageIndex, width, bytes } of renderPageFiles(requests, context)) {
      if (width < widthsPx[pageIndex]) {
        reducedPageIndexes.push(pageIndex);
      }
      const pageNumber = formatFileNumber(pageIndex, widthsPx.length);
      await context.writeFile(
        `${getOutputStem(file.name)}-p${pageNumber}.${EXTENSIONS_BY_FORMAT[format]}`,
        recordResolution(bytes, format, Math.ceil((dpi * width) / widthsPx[pageIndex])),
      );
      writtenCount += 1;
      context.reportProgress(writtenCount / requests.length);
    }
    return { reducedPageIndexes };
  },
);

/** PDFium ignores /UserUnit, so the sizes come from the object model. */
async function readPageWidthsPx(file: InputFile, dpi: number): Promise<number[]> {
  const { document } = await loadPdf(file, 'copy');
  return document.getPages().map((page) => {
    const { width } = getViewSize(getPageGeometry(page));
    return Math.max(1, Math.round((width / POINTS_PER_INCH) * dpi));
  });
}
