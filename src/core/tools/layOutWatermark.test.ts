import fc from 'fast-check';

import { layOutWatermark } from './layOutWatermark';

const PAGE_SIZE = { width: 100, height: 200 };
const MARK_SIZE = { width: 4, height: 1 };

it('fills the width inside the margins at full scale', () => {
  const layout = { position: 'center', rotationDeg: 0, scale: 1 } as const;

  expect(layOutWatermark(PAGE_SIZE, MARK_SIZE, layout)).toEqual({
    size: { width: 92, height: 23 },
    centers: [{ x: 50, y: 100 }],
  });
});

it('fits an upright mark to the height of the page', () => {
  const layout = { position: 'center', rotationDeg: 90, scale: 1 } as const;

  expect(layOutWatermark(PAGE_SIZE, MARK_SIZE, layout).size.width).toBeCloseTo(192);
});

it('puts a corner mark against both margins', () => {
  const layout = { position: 'bottomRight', rotationDeg: 0, scale: 0.5 } as const;

  expect(layOutWatermark(PAGE_SIZE, MARK_SIZE, layout).centers).toEqual([{ x: 73, y: 190.25 }]);
});

it('gives between 1 and 400 tiles for any page and mark', () => {
  const length = fc.integer({ min: 1, max: 14_400 });
  const size = fc.record({ width: length, height: length });
  const layout = fc.record({
    position: fc.constant('tiled'),
    rotationDeg: fc.integer({ min: -180, max: 180 }),
    scale: fc.double({ min: 0.05, max: 1, noNaN: true }),
  });

  const property = fc.property(size, size, layout, (pageSize, markSize, tiledLayout) => {
    const tileCount = layOutWatermark(pageSize, markSize, tiledLayout).centers.length;
    return tileCount >= 1 && tileCount <= 400;
  });

  expect(fc.check(property, { seed: 1 }).counterexample).toBeNull();
});
