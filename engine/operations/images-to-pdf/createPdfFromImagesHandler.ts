import {
  concatTransformationMatrix,
  drawObject,
  popGraphicsState,
  pushGraphicsState,
  rgb,
  type PDFPage,
} from '@cantoo/pdf-lib';

import { AppError } from '../../../src/core/AppError';
import { multiplyMatrices, type Matrix } from '../../../src/core/geometry/matrix';
import type { Rect } from '../../../src/core/geometry/shapes';
import { createPdfFromImages } from '../../../src/core/operations/createPdfFromImages';
import { layOutPages } from '../../../src/core/scan/pageLayout';
import { createPdf } from '../../pdf/createPdf';
import { savePdf } from '../../pdf/savePdf';
import { implementOperation } from '../../runtime/implementOperation';
import { embedImageFile, type EmbeddedImage } from './embedImageFile';

export const createPdfFromImagesHandler = implementOperation(
  createPdfFromImages,
  async ({ pageSize, idFormats }, context) => {
    if (context.inputFiles.length === 0) {
      throw new AppError('invalidOptions', 'inputFiles is empty');
    }
    const pdf = await createPdf();
    const images: EmbeddedImage[] = [];
    for (const file of context.inputFiles) {
      images.push(await embedImageFile(pdf.document, file, context));
      context.reportProgress(images.length / context.inputFiles.length);
    }

    const layouts = layOutPages(images, pageSize, idFormats);
    for (const { size, imageRects } of layouts) {
      const page = pdf.document.addPage([size.width, size.height]);
      // Unpainted padding would be transparent where a reader composites the page.
      page.drawRectangle({ ...size, color: rgb(1, 1, 1) });
      for (const [index, image] of images.splice(0, imageRects.length).entries()) {
        drawImage(page, image, imageRects[index]);
      }
    }
    await savePdf(pdf, 'images.pdf', context);
    return { pageCount: layouts.length };
  },
);

function drawImage(page: PDFPage, image: EmbeddedImage, { x, y, width, height }: Rect): void {
  const placement: Matrix = [width, 0, 0, height, x, page.getHeight() - y - height];
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(...multiplyMatrices(image.uprightMatrix, placement)),
    drawObject(page.node.newXObject('Image', image.ref)),
    popGraphicsState(),
  );
}
