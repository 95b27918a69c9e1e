import { multiplyMatrices, transformRect } from '../../../src/core/geometry/matrix';
import {
  containsPoint,
  getOverlap,
  getRectCenter,
  intersectRects,
} from '../../../src/core/geometry/rectOverlap';
import type { Rect } from '../../../src/core/geometry/shapes';
import { uniteRects } from '../../../src/core/geometry/uniteRects';
import type { PlacedGlyph } from '../../pdf/content/filterText';
import type { GraphicsTracker } from '../../pdf/content/GraphicsTracker';
import { UnsplittableContentError, type CropRegion } from './CropRegion';

// ISO 32000-2, table 104.
const INVISIBLE_RENDERING_MODE = 3;
const FIRST_CLIPPING_RENDERING_MODE = 4;

/**
 * Keeps the glyphs whose centre is in the region, so that a sliver of a line does not keep the
 * line in the file. Reports each other glyph that can show in the region.
 */
export function selectGlyphsInside(
  glyphs: PlacedGlyph[],
  tracker: GraphicsTracker,
  region: CropRegion,
  onCutGlyph: (bounds: Rect) => void,
): PlacedGlyph[] {
  const { run, state } = tracker;
  const { box } = region;
  let minOffset = run.lastExactOffset ?? Infinity;
  let maxOffset = run.lastExactOffset ?? -Infinity;
  for (const { start, end } of glyphs) {
    minOffset = Math.min(minOffset, start, end);
    maxOffset = Math.max(maxOffset, start, end);
  }
  const bounds = getSpanBounds(tracker, minOffset, maxOffset);
  const overlap = getOverlap(bounds, box);
  if (overlap === 'inside') {
    return glyphs;
  }
  if (state.renderingMode >= FIRST_CLIPPING_RENDERING_MODE) {
    throw new UnsplittableContentError(`renderingMode ${state.renderingMode} clips later content`);
  }
  if (overlap === 'outside') {
    return [];
  }
  if (run.lastExactOffset !== undefined) {
    return isMeasuredInside(bounds, region) ? glyphs : [];
  }
  return glyphs.filter(({ start, end }) => {
    const glyphBounds = getSpanBounds(tracker, start, end);
    const isKept = containsPoint(box, getRectCenter(glyphBounds));
    const isVisible = state.renderingMode !== INVISIBLE_RENDERING_MODE;
    if (!isKept && isVisible && getOverlap(glyphBounds, box) === 'crossing') {
      onCutGlyph(glyphBounds);
    }
    return isKept;
  });
}

/** Returns the bounds in PDF space of the current run between two offsets. */
function getSpanBounds({ run, state }: GraphicsTracker, start: number, end: number): Rect {
  const { font, fontSize, rise } = state;
  const [minExtent, maxExtent] = font.extent;
  const emLength = font.isVertical ? (fontSize * state.horizontalScalingPercent) / 100 : fontSize;
  const thickness = (maxExtent - minExtent) * emLength;
  const span = font.isVertical
    ? { x: minExtent * emLength, y: start + rise, width: thickness, height: end - start }
    : { x: start, y: minExtent * emLength + rise, width: end - start, height: thickness };
  return transformRect(multiplyMatrices(run.matrix, state.ctm), span);
}

/** Text with unknown widths stays or goes as a whole, by where PDFium finds its words. */
function isMeasuredInside(maxBounds: Rect, { box, getWordRects }: CropRegion): boolean {
  const wordRects = getWordRects().filter((rect) => getOverlap(rect, maxBounds) !== 'outside');
  const bounds =
    wordRects.length > 0 ? intersectRects(uniteRects(wordRects), maxBounds) : maxBounds;
  const overlap = getOverlap(bounds, box);
  if (overlap === 'crossing') {
    throw new UnsplittableContentError('box cuts through text whose font lists no widths');
  }
  return overlap === 'inside';
}
