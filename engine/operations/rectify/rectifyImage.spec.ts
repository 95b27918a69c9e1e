import { rectifyImage } from '../../../src/core/operations/rectifyImage';
import { expect, test } from '../../../test/engine/engineTest';
import { createPagePhoto } from '../../../test/fixtures/createPagePhoto';
import { createQuadrantImage } from '../../../test/fixtures/createQuadrantImage';
import { countDarkPixels, decodeImage, getPixel } from '../../../test/readers/images';

const WHITE = [255, 255, 255, 255];
const SHADOW = { x: -300, y: 160, width: 900, height: 300, color: '#0007' };
const RED_BOX = { x: 60, y: 60, width: 90, height: 60, color: '#c02020' };

/** Returns the pixel at a position in millimetres on a rectified A4 page. */
async function getPagePixel({ outputFiles }, xMm, yMm) {
  const image = await decodeImage(outputFiles[0].bytes);
  return getPixel(image, (xMm / 210) * image.width, (yMm / 297) * image.height);
}

test('whitens the paper by default', { tag: '@webkit' }, async ({ engine }) => {
  const photo = createPagePhoto();

  const response = await engine.run(rectifyImage, [photo], { corners: photo.corners });

  expect(await getPagePixel(response, 105, 280)).toEqual(WHITE);
});

for (const [tiltDegrees, turnDegrees] of [
  [0, 0],
  [30, 20],
  [50, 0],
  [55, -15],
]) {
  test(`restores the A4 ratio at tilt ${tiltDegrees}, turn ${turnDegrees}`, async ({ engine }) => {
    const photo = createPagePhoto({ tiltDegrees, turnDegrees, distanceMm: 420, lines: [] });

    const { result } = await engine.run(rectifyImage, [photo], { corners: photo.corners });

    expect(result.widthPx / result.heightPx).toBeCloseTo(210 / 297, 1);
  });
}

test('gives a card its known proportions', async ({ engine }) => {
  const image = createQuadrantImage({ width: 600, height: 400 });

  const { result } = await engine.run(rectifyImage, [image], { elongation: 1.585 });

  expect(result).toEqual({ widthPx: 617, heightPx: 389 });
});

test('removes a hard shadow', async ({ engine }) => {
  const photo = createPagePhoto({ overlays: [SHADOW] });

  const response = await engine.run(rectifyImage, [photo], { corners: photo.corners });

  expect(await getPagePixel(response, 105, 280)).toEqual(WHITE);
});

test('keeps the colour of a printed box', async ({ engine }) => {
  const photo = createPagePhoto({ overlays: [RED_BOX] });

  const response = await engine.run(rectifyImage, [photo], { corners: photo.corners });

  const [red, green] = await getPagePixel(response, 105, 90);
  expect(red - green).toBeGreaterThan(150);
});

test('keeps a grey box grey', async ({ engine }) => {
  const photo = createPagePhoto({ overlays: [{ ...RED_BOX, color: '#98938a' }] });

  const response = await engine.run(rectifyImage, [photo], { corners: photo.corners });

  const [, green] = await getPagePixel(response, 105, 90);
  expect(Math.abs(green - 160)).toBeLessThan(30);
});

test('leaves the paper its colour with the original filter', async ({ engine }) => {
  const photo = createPagePhoto({ paperColor: 'rgb(200, 180, 140)' });
  const options = { corners: photo.corners, filter: 'original' } as const;

  const [, , blue] = await getPagePixel(await engine.run(rectifyImage, [photo], options), 105, 280);

  expect(blue).toBeCloseTo(140, -1);
});

test('drops colour with the greyscale filter', async ({ engine }) => {
  const photo = createPagePhoto({ overlays: [RED_BOX] });
  const options = { corners: photo.corners, filter: 'greyscale' } as const;

  const [red, green] = await getPagePixel(
    await engine.run(rectifyImage, [photo], options),
    105,
    90,
  );

  expect(red).toBe(green);
});

test('leaves two levels with the black and white filter', async ({ engine }) => {
  const photo = createPagePhoto({ overlays: [SHADOW] });
  const options = { corners: photo.corners, filter: 'blackAndWhite' } as const;

  const { outputFiles } = await engine.run(rectifyImage, [photo], options);

  const { data } = await decodeImage(outputFiles[0].bytes);
  expect(new Set(data)).toEqual(new Set([0, 255]));
});

test('erases a strip of table that the crop includes', async ({ engine }) => {
  const strip = { x: -1, y: 40, width: 4, height: 200, color: '#5b4636' };
  const photo = createPagePhoto({ overlays: [strip], lines: [] });

  const { outputFiles } = await engine.run(rectifyImage, [photo], { corners: photo.corners });

  expect(countDarkPixels(await decodeImage(outputFiles[0].bytes))).toBe(0);
});

test('keeps a character that touches the edge', async ({ engine }) => {
  const character = { x: -1, y: 40, width: 4, height: 4, color: 'black' };
  const photo = createPagePhoto({ overlays: [character], lines: [] });

  const { outputFiles } = await engine.run(rectifyImage, [photo], { corners: photo.corners });

  expect(countDarkPixels(await decodeImage(outputFiles[0].bytes))).toBeGreaterThan(60);
});

test('turns the page clockwise', async ({ engine }) => {
  const image = createQuadrantImage({ colors: ['white', 'black', 'black', 'black'] });
  const options = { quarterTurns: 1, filter: 'original' } as const;

  const { outputFiles } = await engine.run(rectifyImage, [image], options);

  expect(getPixel(await decodeImage(outputFiles[0].bytes), 70, 10)).toEqual(WHITE);
});

test('stores a dense text page from a 12-megapixel photo in under 400 KB', async ({ engine }) => {
  const line =
    'Whereas the parties wish to record the terms on which confidential information is shared,';
  const photo = createPagePhoto({
    photoSize: { width: 3000, height: 4000 },
    distanceMm: 300,
    fontSizeMm: 3.6,
    lines: Array.from({ length: 42 }, () => line),
  });

  const { outputFiles } = await engine.run(rectifyImage, [photo], { corners: photo.corners });

  expect(outputFiles[0].bytes.length).toBeLessThan(400_000);
});

test('refuses corners that cross', async ({ engine }) => {
  const corners = [
    [0, 0],
    [1, 1],
    [1, 0],
    [0, 1],
  ];

  await expect(
    engine.run(rectifyImage, [createQuadrantImage()], { corners }),
  ).rejects.toMatchObject({ code: 'invalidOptions' });
});
