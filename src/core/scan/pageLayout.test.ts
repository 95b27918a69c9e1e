import fc from 'fast-check';

import { getRegionalPageSize, layOutImagePage, layOutPages } from './pageLayout';

const PORTRAIT = { width: 600, height: 800 };
const LANDSCAPE = { width: 800, height: 600 };

const toMillimeters = ({ width, height }) =>
  [width, height].map((points) => Number(((points * 25.4) / 72).toFixed(1)));

it('turns the page for a landscape image', () => {
  expect(layOutImagePage(LANDSCAPE, 'legal').size).toEqual({ width: 1008, height: 612 });
});

it('keeps the size of the image with Fit', () => {
  expect(layOutImagePage(PORTRAIT, 'fit').size).toEqual({ width: 600, height: 800 });
});

it('limits a Fit page to the 200 inches that readers support', () => {
  const { size } = layOutImagePage({ width: 1000, height: 28_800 }, 'fit');

  expect(size).toEqual({ width: 500, height: 14_400 });
});

it('centres any image on its page and touches two edges with it', () => {
  const length = fc.integer({ min: 1, max: 20_000 });
  const pageSizes = fc.constantFrom('a4', 'letter', 'legal', 'fit');

  const property = fc.property(length, length, pageSizes, (width, height, pageSize) => {
    const { size, imageRects } = layOutImagePage({ width, height }, pageSize);
    const [rect] = imageRects;
    expect(2 * rect.x + rect.width).toBeCloseTo(size.width);
    expect(2 * rect.y + rect.height).toBeCloseTo(size.height);
    expect(Math.min(rect.x, rect.y)).toBeCloseTo(0);
  });

  fc.assert(property, { seed: 4 });
});

it('prints a passport page at 125 by 88 mm', () => {
  const [{ imageRects }] = layOutPages([LANDSCAPE], 'a4', ['passport']);

  expect(toMillimeters(imageRects[0])).toEqual([125, 88]);
});

it('keeps an upright card upright', () => {
  const [{ imageRects }] = layOutPages([PORTRAIT], 'a4', ['card']);

  expect(toMillimeters(imageRects[0])).toEqual([54, 85.6]);
});

it('pairs only consecutive sides of a card', () => {
  const idFormats = ['card', 'card', 'card', null, 'card'];

  const layouts = layOutPages(
    idFormats.map(() => LANDSCAPE),
    'a4',
    idFormats,
  );

  expect(layouts.map(({ imageRects }) => imageRects.length)).toEqual([2, 1, 1, 1]);
});

it.each([
  ['US', 'letter'],
  ['MX', 'letter'],
  ['ES', 'a4'],
  [null, 'a4'],
])('gives the region %s the page size %s', (regionCode, expectedPageSize) => {
  expect(getRegionalPageSize(regionCode)).toBe(expectedPageSize);
});
