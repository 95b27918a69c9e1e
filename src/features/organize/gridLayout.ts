import type { Point, Size } from '../../core/geometry/shapes';
import { SPACING } from '../../theme/tokens';

const GRID_PADDING = SPACING.sm;
const CELL_PADDING = 10;
const LABEL_HEIGHT = 16;
const MIN_CELL_WIDTH = 100;
const MIN_TABLET_CELL_WIDTH = 150;
const MIN_TABLET_WIDTH = 600;
const CELL_ASPECT_RATIO = 1.42;
const AUTO_SCROLL_EDGE_HEIGHT = 80;
const MAX_AUTO_SCROLL_POINTS_PER_MS = 2.4;

/** Every cell has the same size, so positions follow from indexes without measuring anything. */
export interface GridLayout {
  cellCount: number;
  columnCount: number;
  cellSize: Size;
  /** The part of a cell that its page can fill. */
  pageBounds: Size;
  viewportHeight: number;
  contentHeight: number;
  maxScrollOffset: number;
}

export function computeGridLayout(viewport: Size, cellCount: number): GridLayout {
  const contentWidth = viewport.width - 2 * GRID_PADDING;
  const minCellWidth = viewport.width < MIN_TABLET_WIDTH ? MIN_CELL_WIDTH : MIN_TABLET_CELL_WIDTH;
  const columnCount = Math.max(1, Math.floor(contentWidth / minCellWidth));
  const width = contentWidth / columnCount;
  const height = Math.round(width * CELL_ASPECT_RATIO);
  const contentHeight = Math.ceil(cellCount / columnCount) * height + GRID_PADDING;
  return {
    cellCount,
    columnCount,
    cellSize: { width, height },
    pageBounds: {
      width: width - 2 * CELL_PADDING,
      height: height - 2 * CELL_PADDING - LABEL_HEIGHT,
    },
    viewportHeight: viewport.height,
    contentHeight,
    maxScrollOffset: Math.max(0, contentHeight - viewport.height),
  };
}

export function getCellOrigin({ columnCount, cellSize }: GridLayout, index: number): Point {
  'worklet';
  return {
    x: GRID_PADDING + (index % columnCount) * cellSize.width,
    y: Math.floor(index / columnCount) * cellSize.height,
  };
}

/** `point` is in content coordinates. Past the last cell the result is `cellCount` or more. */
export function getIndexAtPoint({ columnCount, cellSize }: GridLayout, point: Point): number {
  'worklet';
  const column = Math.floor((point.x - GRID_PADDING) / cellSize.width);
  const row = Math.max(0, Math.floor(point.y / cellSize.height));
  return row * columnCount + Math.min(Math.max(0, column), columnCount - 1);
}

/** Returns points per millisecond. The speed grows as the finger nears the top or bottom edge. */
export function getAutoScrollSpeed({ viewportHeight }: GridLayout, fingerY: number): number {
  'worklet';
  const edgeDistance = Math.max(0, Math.min(fingerY, viewportHeight - fingerY));
  const closeness = Math.max(0, 1 - edgeDistance / AUTO_SCROLL_EDGE_HEIGHT);
  return Math.sign(fingerY - viewportHeight / 2) * closeness ** 2 * MAX_AUTO_SCROLL_POINTS_PER_MS;
}
