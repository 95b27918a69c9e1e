import fc from 'fast-check';

import { transformPoint } from './matrix';
import {
  getPdfToViewMatrix,
  getViewSize,
  getViewToPdfMatrix,
  normalizeRotation,
} from './pageGeometry';

const visibleBox = { x: 10, y: 20, width: 100, height: 200 };

it.each([
  [0, { x: 11, y: 218 }],
  [90, { x: 12, y: 21 }],
  [180, { x: 109, y: 22 }],
  [270, { x: 108, y: 219 }],
])('maps a point near the top left of a page rotated by %i degrees', (rotation, expectedPoint) => {
  const matrix = getViewToPdfMatrix({ visibleBox, rotation, userUnit: 2 });

  expect(transformPoint(matrix, { x: 2, y: 4 })).toEqual(expectedPoint);
});

it('applies rotation and UserUnit to the view size', () => {
  expect(getViewSize({ visibleBox, rotation: 90, userUnit: 2 })).toEqual({
    width: 400,
    height: 200,
  });
});

it.each([
  [-90, 270],
  [450, 90],
  [45, 0],
])('normalizes a rotation of %i to %i', (degrees, expectedRotation) => {
  expect(normalizeRotation(degrees)).toBe(expectedRotation);
});

it('returns any point to its origin after converting both ways', () => {
  const coordinate = fc.integer({ min: -5000, max: 5000 });
  const geometries = fc.record({
    visibleBox: fc.constant(visibleBox),
    rotation: fc.constantFrom(0, 90, 180, 270),
    userUnit: fc.integer({ min: 1, max: 75 }),
  });

  fc.assert(
    fc.property(geometries, coordinate, coordinate, (geometry, x, y) => {
      const pdfPoint = transformPoint(getViewToPdfMatrix(geometry), { x, y });
      const viewPoint = transformPoint(getPdfToViewMatrix(geometry), pdfPoint);

      expect(Math.hypot(viewPoint.x - x, viewPoint.y - y)).toBeLessThan(1e-6);
    }),
    { seed: 1 },
  );
});
