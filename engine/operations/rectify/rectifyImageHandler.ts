import { getDistance, mapCorners } from '../../../src/core/geometry/quadrilateral';
import type { Size } from '../../../src/core/geometry/shapes';
import { limitPixelCount } from '../../../src/core/images/imageScaling';
import { MAX_CANVAS_PIXELS } from '../../../src/core/limits';
import { rectifyImage } from '../../../src/core/operations/rectifyImage';
import { FULL_FRAME_CORNERS, toQuadrilateral, type Corners } from '../../../src/core/scan/corners';
import { estimatePageShape } from '../../image/estimatePageShape';
import { openInputImage } from '../../image/openInputImage';
import { readPixels } from '../../image/readPixels';
import { implementOperation } from '../../runtime/implementOperation';
import { releaseBytes } from '../../runtime/releaseBytes';
import { applyFilter } from './applyFilter';
import { encodePage } from './encodePage';
import { eraseBackgroundSlivers } from './eraseBackgroundSlivers';
import { warpPerspective } from './warpPerspective';

// Bilinear sampling aliases where it reads many more pixels than it writes.
const MAX_SOURCE_PIXELS_PER_PIXEL = 2;

export const rectifyImageHandler = implementOperation(rectifyImage, async (options, context) => {
  const { filter, quarterTurns, elongation, maxPixelCount } = options;
  const outline = options.corners ?? FULL_FRAME_CORNERS;
  const corners = mapCorners(outline, (_corner, index) => outline[(index + 3 * quarterTurns) % 4]);

  const image = await openInputImage(context.getInputFile(), context.imageCodec);
  const photo = await readPixels(image, getSamplingSize(corners, image, maxPixelCount));
  const pixelCount = Math.min(maxPixelCount, countPagePixels(corners, photo));
  const aspectRatio = getAspectRatio(corners, photo, elongation);
  const page = warpPerspective(photo, toQuadrilateral(corners, photo), {
    width: Math.max(1, Math.round(Math.sqrt(pixelCount * aspectRatio))),
    height: Math.max(1, Math.round(Math.sqrt(pixelCount / aspectRatio))),
  });

  if (filter !== 'original') {
    applyFilter(page, filter);
    if (options.corners) {
      eraseBackgroundSlivers(page);
    }
  }
  const { name, bytes } = await encodePage(page, filter, context.imageCodec);
  releaseBytes(page.data);
  await context.writeFile(name, bytes);
  return { widthPx: page.width, heightPx: page.height };
});

/** Returns the size to read the photo at, for a page of `maxPixelCount`. */
function getSamplingSize(corners: Corners, photoSize: Size, maxPixelCount: number): Size {
  const pageFraction = countPagePixels(corners, photoSize) / (photoSize.width * photoSize.height);
  const pixelCount = (MAX_SOURCE_PIXELS_PER_PIXEL * maxPixelCount) / pageFraction;
  return limitPixelCount(photoSize, Math.min(pixelCount, MAX_CANVAS_PIXELS));
}

/** Returns the page's area at the resolution of its nearest edges. */
function countPagePixels(corners: Corners, photoSize: Size): number {
  const [topLeft, topRight, bottomRight, bottomLeft] = toQuadrilateral(corners, photoSize);
  const width = Math.max(getDistance(topLeft, topRight), getDistance(bottomLeft, bottomRight));
  const height = Math.max(getDistance(topLeft, bottomLeft), getDistance(topRight, bottomRight));
  return width * height;
}

function getAspectRatio(corners: Corners, photoSize: Size, elongation?: number): number {
  const { aspectRatio } = estimatePageShape(toQuadrilateral(corners, photoSize), photoSize);
  if (elongation === undefined) {
    return aspectRatio;
  }
  return aspectRatio >= 1 ? elongation : 1 / elongation;
}
