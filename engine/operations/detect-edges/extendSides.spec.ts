import { expect, test } from '@playwright/test';
import { range } from 'es-toolkit';

import { extendSides } from './extendSides';
import { createLine } from './Line';

/** Returns a line that has an edge only between the two points. */
function createEdge([startX, startY]: number[], [endX, endY]: number[]) {
  return {
    ...createLine({ x: startX, y: startY }, { x: endX, y: endY }),
    startPosition: 0,
    cumulativeSupport: range(Math.hypot(endX - startX, endY - startY) + 1),
  };
}

/** Extends a square of 100 pixels, and returns where its lower side ends up. */
function findBottomY({ sideEdgeLength, outerEdgeY }: Record<string, number>) {
  const top = createEdge([0, 0], [100, 0]);
  const right = createEdge([100, 0], [100, sideEdgeLength]);
  const bottom = createEdge([100, 100], [0, 100]);
  const left = createEdge([0, sideEdgeLength], [0, 0]);
  const outerEdge = createEdge([100, outerEdgeY], [0, outerEdgeY]);
  return extendSides([top, right, bottom, left], [outerEdge])[2].origin.y;
}

test('moves a side out to where both adjacent edges end', () => {
  expect(findBottomY({ sideEdgeLength: 140, outerEdgeY: 140 })).toBe(140);
});

test("ignores a table's edge that the adjacent edges do not reach", () => {
  expect(findBottomY({ sideEdgeLength: 100, outerEdgeY: 140 })).toBe(100);
});

test("ignores the edge of the page's shadow", () => {
  expect(findBottomY({ sideEdgeLength: 104, outerEdgeY: 104 })).toBe(100);
});
