import type { PDFPage, PDFRef } from '@cantoo/pdf-lib';

import { multiplyMatrices, type Matrix } from '../../../src/core/geometry/matrix';
import { getViewSize, getViewToPdfMatrix } from '../../../src/core/geometry/pageGeometry';
import type { Size } from '../../../src/core/geometry/shapes';
import { layOutWatermark, type WatermarkLayout } from '../../../src/core/tools/layOutWatermark';
import type { ResourceCategory } from '../../pdf/addResource';
import type { ContentForm } from '../../pdf/annotations/createForm';
import { formatNumbers } from '../../pdf/formatNumbers';
import { getPageGeometry } from '../../pdf/getPageGeometry';

// ISO 32000-2, 14.8.2.2: screen readers and reflow skip an artifact.
const BEGIN_ARTIFACT = '/Artifact <</Type /Pagination /Subtype /Watermark>> BDC';

/** The copies of a mark on one page. */
export interface Watermark {
  mark: ContentForm;
  /** The graphics state that sets the opacity. */
  opacityRef: PDFRef;
  /** For each copy, the transform from the mark's space to PDF space. */
  matrices: Matrix[];
}

export function getMarkMatrices(page: PDFPage, markSize: Size, layout: WatermarkLayout): Matrix[] {
  const geometry = getPageGeometry(page);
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

/** Returns the operators that paint every copy. `addResource` returns the resource's name. */
export function drawWatermark(
  { mark, opacityRef, matrices }: Watermark,
  addResource: (category: ResourceCategory, ref: PDFRef) => string,
): string {
  const opacityName = addResource('ExtGState', opacityRef);
  const markName = addResource('XObject', mark.ref);
  const copies = matrices.map((matrix) => `q ${formatNumbers(...matrix)} cm ${markName} Do Q`);
  return [BEGIN_ARTIFACT, `${opacityName} gs`, ...copies, 'EMC'].join('\n');
}
