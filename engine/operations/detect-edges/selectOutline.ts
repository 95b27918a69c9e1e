import { orderBy } from 'es-toolkit';

import { getCenter, type Quadrilateral } from '../../../src/core/geometry/quadrilateral';
import type { Size } from '../../../src/core/geometry/shapes';
import type { PlanarImage } from '../../image/downsampleWithoutPrint';
import type { Candidate } from './findQuadrilaterals';
import { groupSamplesByColor, measureContrast } from './measureContrast';
import { measureMarginLightness } from './measureMarginLightness';

const SHORTLIST_LENGTH = 24;
const MIN_SCORE = 15;
/** The distance from the frame's centre, in frames, at which a score falls to 1/e. */
const CENTRALITY_FALLOFF = 0.3;

/** Ranks by edge support, position and colour. Returns undefined when no candidate convinces. */
export function selectOutline(candidates: Candidate[], image: PlanarImage): Candidate | undefined {
  const scoredOutlines = candidates.map((candidate) => ({
    candidate,
    score: candidate.edgeScore * measureCentrality(candidate.corners, image),
  }));
  const shortlist = orderBy(scoredOutlines, ['score'], ['desc']).slice(0, SHORTLIST_LENGTH);

  const colorGroups = groupSamplesByColor(image);
  let bestOutline: Candidate | undefined;
  let bestScore = MIN_SCORE;
  for (const { candidate, score } of shortlist) {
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
