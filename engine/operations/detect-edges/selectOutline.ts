import { orderBy } from 'es-toolkit';

import { getCenter, type Quadrilateral } from '../../../src/core/geometry/quadrilateral';
import type { Point, Size } from '../../../src/core/geometry/shapes';
import type { PlanarImage } from '../../image/downsampleWithoutPrint';
import { extendSides } from './extendSides';
import { findQuadrilaterals, type Candidate } from './findQuadrilaterals';
import { intersectSides, type Sides } from './Line';
import { groupSamplesByColor, measureContrast } from './measureContrast';
import { measureMarginLightness } from './measureMarginLightness';
import type { SupportedLine } from './measureSupport';

const MAX_RANKED_COUNT = 24;
const MIN_SCORE = 15;
/** Below this, an outline that touches the frame is a section of a page that fills the frame. */
const MIN_CONTRAST_WHEN_CUT = 0.5;
/** The distance from the frame's centre, in frames, at which a score falls to 1/e. */
const CENTRALITY_FALLOFF = 0.3;

/** Returns the sides of the document among `lines`, or undefined when they show none. */
export function selectOutline(
  lines: SupportedLine[],
  image: PlanarImage,
): Sides<SupportedLine> | undefined {
  const colorGroups = groupSamplesByColor(image);
  const candidate = findBestCandidate(findQuadrilaterals(lines, image), colorGroups, image);
  if (!candidate) {
    return undefined;
  }
  const sides = extendSides(candidate.sides, lines);
  const isCut = sides.some((side) => side.isFrameBorder);
  const isSection =
    isCut && measureContrast(intersectSides(sides), colorGroups) < MIN_CONTRAST_WHEN_CUT;
  return isSection ? undefined : sides;
}

/** Ranks by edge support, position and colour. Returns undefined when no score reaches MIN_SCORE. */
function findBestCandidate(
  candidates: Candidate[],
  colorGroups: Point[][],
  image: PlanarImage,
): Candidate | undefined {
  const scoredOutlines = candidates.map((candidate) => ({
    candidate,
    score: candidate.edgeScore * measureCentrality(candidate.corners, image),
  }));
  const topOutlines = orderBy(scoredOutlines, ['score'], ['desc']).slice(0, MAX_RANKED_COUNT);

  let bestOutline: Candidate | undefined;
  let bestScore = MIN_SCORE;
  for (const { candidate, score } of topOutlines) {
    const { corners } = candidate;
    const finalScore =
      score * measureContrast(corners, colorGroups) * measureMarginLightness(corners, image);
    if (finalScore > bestScore) {
      bestOutline = candidate;
      bestScore = finalScore;
    }
  }
  return bestOutline;
}

/** Users aim at the document that they mean. */
function measureCentrality(corners: Quadrilateral, { width, height }: Size): number {
  const { x, y } = getCenter(corners);
  const distance = Math.hypot(x / width - 0.5, y / height - 0.5);
  return Math.exp(-((distance / CENTRALITY_FALLOFF) ** 2));
}
