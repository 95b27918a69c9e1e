import { mapCorners } from '../geometry/quadrilateral';
import { fitSize, type Size } from '../geometry/shapes';
import { FULL_FRAME_CORNERS, type Corners } from './corners';
import { getIdElongation, type IdFormat } from './pageLayout';

const GUIDE_SCALE = 0.84;

/** Returns the outline, centred in the frame, that the user fits an ID into. */
export function getIdGuideCorners(idFormat: IdFormat, frameSize: Size): Corners {
  const guideSize = fitSize({ width: getIdElongation(idFormat), height: 1 }, frameSize);
  const width = (GUIDE_SCALE * guideSize.width) / frameSize.width;
  const height = (GUIDE_SCALE * guideSize.height) / frameSize.height;
  return mapCorners(FULL_FRAME_CORNERS, ([x, y]) => [
    0.5 + (x - 0.5) * width,
    0.5 + (y - 0.5) * height,
  ]);
}
