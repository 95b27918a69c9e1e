import { mapCorners, startAtTopLeft } from '../../../src/core/geometry/quadrilateral';
import { limitPixelCount } from '../../../src/core/images/imageScaling';
import { toCorners, type Corners } from '../../../src/core/scan/corners';
import { downsampleWithoutPrint } from '../../image/downsampleWithoutPrint';
import { drawOnNewCanvas } from '../../image/drawOnNewCanvas';
import { takeCanvasPixels } from '../../runtime/canvas';
import { encloseCurledSides } from './encloseCurledSides';
import { findEdges } from './findEdges';
import { findLines } from './findLines';
import { intersectSides } from './Line';
import { createFrameBorders, measureSupport } from './measureSupport';
import { refineCorners } from './refineCorners';
import { selectOutline } from './selectOutline';

/** The pixel lengths of the detection steps refer to an image of this size. */
const WORKING_PIXEL_COUNT = 320 * 240;
const SAMPLES_PER_WORKING_PIXEL = 4;
const PRINT_RADIUS_PX = 2;
const REFINEMENT_RADIUS_PX = 2.5;

/** Returns null without a document. A corner that is out of view is extrapolated. */
export function detectDocument(photo: ImageBitmap): Corners | null {
  const samplingSize = limitPixelCount(photo, SAMPLES_PER_WORKING_PIXEL * WORKING_PIXEL_COUNT);
  const samples = takeCanvasPixels(
    drawOnNewCanvas(photo, samplingSize, { smoothingQuality: 'low' }),
  );
  const workingImage = downsampleWithoutPrint(samples, WORKING_PIXEL_COUNT, PRINT_RADIUS_PX);
  const edges = findEdges(workingImage);
  const lines = [
    ...findLines(edges).flatMap((line) => measureSupport(line, edges)),
    ...createFrameBorders(edges),
  ];
  const sides = selectOutline(lines, workingImage);
  if (!sides) {
    return null;
  }
  const scaleX = photo.width / workingImage.width;
  const scaleY = photo.height / workingImage.height;
  const corners = mapCorners(encloseCurledSides(intersectSides(sides), edges), ({ x, y }) => ({
    x: (x + 0.5) * scaleX,
    y: (y + 0.5) * scaleY,
  }));
  const hiddenSideIndexes = [0, 1, 2, 3].filter((index) => sides[index].isFrameBorder);
  const refinedCorners = refineCorners(
    photo,
    corners,
    REFINEMENT_RADIUS_PX * scaleX,
    hiddenSideIndexes,
  );
  return toCorners(startAtTopLeft(refinedCorners), photo);
}
