import { createPdfFromImages } from '../../../src/core/operations/createPdfFromImages';
import { expect, test } from '../../../test/engine/engineTest';
import { addExif, createQuadrantImage } from '../../../test/fixtures/createQuadrantImage';
import { countDarkPixels, getPixel } from '../../../test/readers/images';
import { readPages, renderWithPdfjs } from '../../../test/readers/pdfjs';

const COLOR_NAMES = { '100': 'red', '010': 'lime', '001': 'blue', '000': 'black', '111': 'white' };

/** How a stored red, lime / blue, black image is displayed, by the table in EXIF 2.32, 4.6.4. */
const QUADRANTS_BY_ORIENTATION = {
  1: 'red lime blue black',
  2: 'lime red black blue',
  3: 'black blue lime red',
  4: 'blue black red lime',
  5: 'red blue lime black',
  6: 'blue red black lime',
  7: 'black lime blue red',
  8: 'lime black red blue',
};

async function readQuadrants(file) {
  const image = await renderWithPdfjs(file);
  const names = [0.25, 0.75].flatMap((y) =>
    [0.25, 0.75].map((x) => {
      const channels = getPixel(image, x * image.width, y * image.height).slice(0, 3);
      return COLOR_NAMES[channels.map((channel) => Math.round(channel / 255)).join('')];
    }),
  );
  return names.join(' ');
}

async function readPageSizes(file) {
  return (await readPages(file)).map(({ view }) => view.slice(2).map(Math.round));
}

test('gives each image an A4 page in its orientation', { tag: '@webkit' }, async ({ engine }) => {
  const images = [createQuadrantImage(), createQuadrantImage({ width: 120, format: 'png' })];

  const { outputFiles } = await engine.run(createPdfFromImages, images, {});

  expect(await readPageSizes(outputFiles[0])).toEqual([
    [595, 842],
    [842, 595],
  ]);
});

test('pads an image with white', async ({ engine }) => {
  const image = createQuadrantImage({ width: 20, colors: ['black', 'black', 'black', 'black'] });

  const { outputFiles } = await engine.run(createPdfFromImages, [image], { pageSize: 'letter' });

  const page = await renderWithPdfjs(outputFiles[0]);
  expect([205, 209, 403, 407].map((x) => getPixel(page, x, 2)[0])).toEqual([255, 0, 0, 255]);
});

for (const [orientation, expectedQuadrants] of Object.entries(QUADRANTS_BY_ORIENTATION)) {
  test(`shows EXIF orientation ${orientation} upright`, async ({ engine }) => {
    const image = addExif(createQuadrantImage(), Number(orientation));

    const { outputFiles } = await engine.run(createPdfFromImages, [image], { pageSize: 'fit' });

    expect(await readQuadrants(outputFiles[0])).toBe(expectedQuadrants);
  });
}

test('sizes a Fit page by the upright image', async ({ engine }) => {
  const image = addExif(createQuadrantImage({ width: 60, height: 80 }), 6);

  const { outputFiles } = await engine.run(createPdfFromImages, [image], { pageSize: 'fit' });

  expect(await readPageSizes(outputFiles[0])).toEqual([[80, 60]]);
});

test('leaves out EXIF data', async ({ engine }) => {
  const image = addExif(createQuadrantImage(), 1, 'GPS 48.8584 N');

  const { outputFiles } = await engine.run(createPdfFromImages, [image], {});

  expect(Buffer.from(outputFiles[0].bytes).toString('latin1')).not.toMatch(/Exif|GPS 48/);
});

test('leaves out the video that a motion photo appends', async ({ engine }) => {
  const bytes = Buffer.concat([createQuadrantImage().bytes, Buffer.from('ftypmp42')]);

  const { outputFiles } = await engine.run(createPdfFromImages, [{ name: 'a.jpg', bytes }], {});

  expect(Buffer.from(outputFiles[0].bytes).includes('ftypmp42')).toBe(false);
});

for (const format of ['png', 'webp'] as const) {
  test(`puts the transparency of a ${format} image on white`, async ({ engine }) => {
    const image = createQuadrantImage({ format, colors: ['red', 'transparent', 'blue', 'black'] });

    const { outputFiles } = await engine.run(createPdfFromImages, [image], { pageSize: 'fit' });

    expect(await readQuadrants(outputFiles[0])).toBe('red white blue black');
  });
}

test('keeps every pixel of a black and white image', async ({ engine }) => {
  const image = createQuadrantImage({
    format: 'png',
    colors: ['black', 'white', 'white', 'white'],
  });

  const { outputFiles } = await engine.run(createPdfFromImages, [image], { pageSize: 'fit' });

  expect(countDarkPixels(await renderWithPdfjs(outputFiles[0]))).toBe(30 * 40);
});

test('prints both sides of a card on one page at true size', async ({ engine }) => {
  const side = createQuadrantImage({ width: 127, colors: ['black', 'black', 'black', 'black'] });

  const { outputFiles } = await engine.run(createPdfFromImages, [side, side], {
    idFormats: ['card', 'card'],
  });

  const page = await renderWithPdfjs(outputFiles[0], 0, (4 * 25.4) / 72);
  const areaSquareMm = countDarkPixels(page) / 4 ** 2;
  expect(Math.abs(areaSquareMm / (2 * 85.6 * 54) - 1)).toBeLessThan(0.01);
});

test('names the file that is not an image', async ({ engine }) => {
  const files = [createQuadrantImage(), { name: 'empty.png', bytes: new Uint8Array() }];

  await expect(engine.run(createPdfFromImages, files, {})).rejects.toMatchObject({
    code: 'unreadableImage',
    details: { fileName: 'empty.png' },
  });
});
