import { range } from 'es-toolkit';
import fc from 'fast-check';

import { detectDocumentEdges } from '../../../src/core/operations/detectDocumentEdges';
import { expect, test } from '../../../test/engine/engineTest';
import { createPagePhoto, type PageScene } from '../../../test/fixtures/createPagePhoto';
import { createQuadrantImage } from '../../../test/fixtures/createQuadrantImage';
import { measureOverlap } from '../../../test/measureOverlap';

const TILES = range(144).map((index) => ({
  x: (index % 12) * 70 - 300,
  y: Math.floor(index / 12) * 70 - 300,
  width: 66,
  height: 66,
  color: '#9a9a96',
}));
const NO_PAGE = { paperColor: 'transparent', lines: [] };

const SCENES: Record<string, PageScene> = {
  'on a nearly white desk': { groundColor: '#dcd8cc', paperColor: '#e2e2e2' },
  'turned by 35 degrees': { turnDegrees: 35, distanceMm: 440 },
  'in steep perspective': { tiltDegrees: 45, distanceMm: 400 },
  'under a thumb': { overlays: [{ x: -70, y: 200, width: 95, height: 45, color: '#c48a6a' }] },
  'half in shadow': { overlays: [{ x: -300, y: 160, width: 900, height: 300, color: '#0006' }] },
  'on a tiled floor': { underlays: TILES },
  'on a clipboard': {
    distanceMm: 420,
    underlays: [{ x: -30, y: -35, width: 270, height: 360, color: '#a67c4e' }],
  },
  'with a large picture': {
    overlays: [{ x: 15, y: 20, width: 180, height: 200, color: '#1d3557' }],
  },
  'that is darker than the table': { groundColor: '#e8e4dc', paperColor: '#7a1f2b' },
  'whose top and bottom are out of view': {
    pageSize: { width: 140, height: 700 },
    turnDegrees: 0,
    lines: [],
  },
  'with a fold, and both ends out of view': {
    pageSize: { width: 140, height: 700 },
    turnDegrees: 0,
    lines: [],
    overlays: [{ x: 0, y: 400, width: 140, height: 300, color: '#0001' }],
  },
  'whose lower edge is out of view': { offsetYMm: 90 },
  'as narrow as a receipt': { pageSize: { width: 80, height: 300 }, fontSizeMm: 1.2 },
};

test('locates each corner within 2 pixels', { tag: '@webkit' }, async ({ engine }) => {
  const photo = createPagePhoto({ photoSize: { width: 1000, height: 1000 }, distanceMm: 400 });

  const { result } = await engine.run(detectDocumentEdges, [photo], {});

  const expected = photo.corners.flat();
  const errorsPx = result.corners?.flat().map((value, index) => 1000 * (value - expected[index]));
  expect(errorsPx).toHaveLength(8);
  expect(errorsPx?.filter((errorPx) => Math.abs(errorPx) > 2)).toEqual([]);
});

for (const [description, scene] of Object.entries(SCENES)) {
  test(`finds a page ${description}`, async ({ engine }) => {
    const photo = createPagePhoto(scene);

    const { result } = await engine.run(detectDocumentEdges, [photo], {});

    expect(result.corners && measureOverlap(result.corners, photo.corners)).toBeGreaterThan(0.97);
  });
}

test('finds a page in any pose on any darker ground', async ({ engine }) => {
  const level = fc.integer({ min: 0, max: 190 });
  const scenes = fc.record({
    turnDegrees: fc.integer({ min: -90, max: 90 }),
    tiltDegrees: fc.integer({ min: -10, max: 35 }),
    distanceMm: fc.integer({ min: 480, max: 700 }),
    groundColor: fc.tuple(level, level, level).map((channels) => `rgb(${channels.join()})`),
  });

  const property = fc.asyncProperty(scenes, async (scene) => {
    const photo = createPagePhoto({ ...scene, photoSize: { width: 480, height: 640 } });
    const { result } = await engine.run(detectDocumentEdges, [photo], {});
    expect(result.corners && measureOverlap(result.corners, photo.corners)).toBeGreaterThan(0.97);
  });

  await fc.assert(property, { seed: 4, numRuns: 15 });
});

test('includes a corner that curls outwards', async ({ engine }) => {
  // The right edge bends out by 14 mm over the last 100 mm.
  const underlays = range(100).map((index) => ({
    x: 200,
    y: 197 + index,
    width: 10 + 0.14 * index,
    height: 100 - index,
    color: '#e4ddcf',
  }));
  const photo = createPagePhoto({ underlays, tiltDegrees: 0, turnDegrees: 0 });

  const { result } = await engine.run(detectDocumentEdges, [photo], {});

  expect(result.corners?.[2][0]).toBeGreaterThan(0.84);
});

test('keeps a corner that is out of view within 0-1 by default', async ({ engine }) => {
  const photo = createPagePhoto({ turnDegrees: 25, distanceMm: 320 });

  const { result } = await engine.run(detectDocumentEdges, [photo], {});

  expect(result.corners?.[3][0]).toBeCloseTo(0, 9);
});

test('extrapolates a corner that is out of view on request', async ({ engine }) => {
  const photo = createPagePhoto({ turnDegrees: 25, distanceMm: 320 });

  const { result } = await engine.run(detectDocumentEdges, [photo], { extrapolatesCorners: true });

  expect(result.corners?.[3][0]).toBeCloseTo(-0.033, 2);
});

test('finds nothing on an empty table', async ({ engine }) => {
  const { result } = await engine.run(detectDocumentEdges, [createPagePhoto(NO_PAGE)], {});

  expect(result.corners).toBeNull();
});

test('finds nothing on a tiled floor', async ({ engine }) => {
  const photo = createPagePhoto({ ...NO_PAGE, underlays: TILES });

  const { result } = await engine.run(detectDocumentEdges, [photo], {});

  expect(result.corners).toBeNull();
});

test('finds nothing between two banners of a page that fills the frame', async ({ engine }) => {
  const banners = [60, 190].map((y) => ({ x: 0, y, width: 210, height: 45, color: '#1d3557' }));
  const tableColumn = { x: 0, y: 105, width: 35, height: 85, color: '#0002' };
  const overlays = [...banners, tableColumn];
  const photo = createPagePhoto({ overlays, distanceMm: 200, tiltDegrees: 0, turnDegrees: 0 });

  const { result } = await engine.run(detectDocumentEdges, [photo], {});

  expect(result.corners).toBeNull();
});

test('finds nothing in an image that is one pixel high', async ({ engine }) => {
  const image = createQuadrantImage({ width: 4000, height: 1 });

  const { result } = await engine.run(detectDocumentEdges, [image], {});

  expect(result.corners).toBeNull();
});

test('refuses a file that is not an image', async ({ engine }) => {
  const file = { name: 'notes.jpg', bytes: Buffer.from('plain text') };

  await expect(engine.run(detectDocumentEdges, [file], {})).rejects.toMatchObject({
    code: 'unreadableImage',
    details: { fileName: 'notes.jpg' },
  });
});
