import { mean, meanBy, partition } from 'es-toolkit';

import { getHorizontalOverlap, getVerticalOverlap, listGaps, uniteBoxes, type Box } from '../Box';
import { splitBetween } from '../splitBetween';

/** Rulings that are closer than this touch, which also makes a double border one line. */
const SNAP_DISTANCE = 3;
// More lines than this in one direction are a map or a drawing.
const MAX_RULING_COUNT = 2000;

export interface Grid extends Box {
  /** Ascending, with the outer edges. */
  columnEdges: number[];
  rowEdges: number[];
  /** The rulings on each of `columnEdges`. */
  columnBorders: Box[][];
  /** The rulings on each of `rowEdges`. */
  rowBorders: Box[][];
}

/** Returns one grid per set of connected horizontal and vertical rulings. */
export function findGrids(rulings: Box[]): Grid[] {
  const [horizontalParts, verticalParts] = partition(rulings, ({ top, bottom }) => top === bottom);
  const horizontals = mergeHorizontalRulings(horizontalParts);
  const verticals = mergeHorizontalRulings(verticalParts.map(transposeBox)).map(transposeBox);
  if (Math.max(horizontals.length, verticals.length) > MAX_RULING_COUNT) {
    return [];
  }
  let components = horizontals.map((ruling): { rows: Box[]; columns: Box[] } => ({
    rows: [ruling],
    columns: [],
  }));
  for (const vertical of verticals) {
    const [touched, others] = partition(components, ({ rows }) =>
      rows.some((horizontal) => isTouching(horizontal, vertical)),
    );
    if (touched.length > 0) {
      const rows = touched.flatMap((component) => component.rows);
      const columns = [...touched.flatMap((component) => component.columns), vertical];
      components = [...others, { rows, columns }];
    }
  }
  return components
    .filter(({ columns }) => columns.length > 0)
    .map(({ rows, columns }) => createGrid(rows, columns));
}

function mergeHorizontalRulings(rulings: Box[]): Box[] {
  const sortedRulings = [...rulings].sort((first, second) => first.top - second.top);
  return splitBetween(sortedRulings, (previous, next) => next.top - previous.top > 1).flatMap(
    (collinearRulings) => {
      const y = meanBy(collinearRulings, ({ top }) => top);
      const gaps = listGaps(collinearRulings).filter((gap) => gap.right - gap.left > SNAP_DISTANCE);
      return gaps
        .slice(1)
        .map((gap, index) => ({ left: gaps[index].right, top: y, right: gap.left, bottom: y }));
    },
  );
}

function transposeBox({ left, top, right, bottom }: Box): Box {
  return { left: top, top: left, right: bottom, bottom: right };
}

function isTouching(first: Box, second: Box): boolean {
  return (
    getHorizontalOverlap(first, second) >= -SNAP_DISTANCE &&
    getVerticalOverlap(first, second) >= -SNAP_DISTANCE
  );
}

function createGrid(horizontals: Box[], verticals: Box[]): Grid {
  const box = uniteBoxes([...horizontals, ...verticals]);
  const columnEdges = snapPositions([box.left, box.right, ...verticals.map(({ left }) => left)]);
  const rowEdges = snapPositions([box.top, box.bottom, ...horizontals.map(({ top }) => top)]);
  return {
    ...box,
    columnEdges,
    rowEdges,
    columnBorders: columnEdges.map((x) =>
      verticals.filter(({ left }) => Math.abs(left - x) <= SNAP_DISTANCE),
    ),
    rowBorders: rowEdges.map((y) =>
      horizontals.filter(({ top }) => Math.abs(top - y) <= SNAP_DISTANCE),
    ),
  };
}

function snapPositions(positions: number[]): number[] {
  return splitBetween(
    positions.sort((first, second) => first - second),
    (previous, next) => next - previous > SNAP_DISTANCE,
  ).map(mean);
}
