import { grayscale } from '@cantoo/pdf-lib';
import { loadImage } from '@napi-rs/canvas';
import { range } from 'es-toolkit';
import { decode as decodePng } from 'fast-png';

import { exportPageImages } from '../../../src/core/operations/exportPageImages';
import { expect, test } from '../../../test/engine/engineTest';
import { createContentPdf } from '../../../test/fixtures/createContentPdf';
import { createTextPdf } from '../../../test/fixtures/createTextPdf';

for (const format of ['png', 'jpeg']) {
  test(`renders a ${format} at the given resolution`, { tag: '@webkit' }, async ({ engine }) => {
    const file = await createTextPdf(['Letter']);

    const { outputFiles } = await engine.run(exportPageImages, [file], { format, dpi: 100 });

    const { width, height } = await loadImage(outputFiles[0].bytes);
    expect([width, height]).toEqual([850, 1100]);
  });
}

test('records the resolution in a PNG', async ({ engine }) => {
  const { outputFiles } = await engine.run(exportPageImages, [createContentPdf('')], {
    format: 'png',
    dpi: 254,
  });

  expect(decodePng(outputFiles[0].bytes, { checkCrc: true }).resolution).toEqual({
    x: 10_000,
    y: 10_000,
    unit: 1,
  });
});

test('scales a page by its UserUnit', async ({ engine }) => {
  const file = createContentPdf('', { page: '/UserUnit 3' });

  const { outputFiles } = await engine.run(exportPageImages, [file], { format: 'png', dpi: 72 });

  expect(decodePng(outputFiles[0].bytes).width).toBe(600);
});

test('reports a page that is too large for the resolution', async ({ engine }) => {
  const file = createContentPdf('', { page: '/UserUnit 50' });

  const { result } = await engine.run(exportPageImages, [file], { format: 'jpeg', dpi: 72 });

  expect(result.reducedPageIndexes).toEqual([0]);
});

test('gives each image the pixels of its own page', { tag: '@webkit' }, async ({ engine }) => {
  const grayLevels = range(0, 240, 20);
  const file = await createTextPdf(
    grayLevels.map(() => ''),
    {
      customize(document) {
        for (const [index, page] of document.getPages().entries()) {
          page.drawRectangle({ ...page.getSize(), color: grayscale(grayLevels[index] / 255) });
        }
      },
    },
  );

  const { outputFiles } = await engine.run(exportPageImages, [file], { format: 'png', dpi: 120 });

  const lastPixelReds = outputFiles.map(({ bytes }) => {
    const { data, channels } = decodePng(bytes);
    return data.at(-channels);
  });
  expect(lastPixelReds).toEqual(grayLevels);
});

test('names each image after its page', async ({ engine }) => {
  const file = await createTextPdf(['One', 'Two', 'Three']);

  const { outputFiles } = await engine.run(exportPageImages, [file], {
    format: 'jpeg',
    dpi: 10,
    pageIndexes: [0, 2],
  });

  expect(outputFiles.map(({ name }) => name)).toEqual(['document-p1.jpg', 'document-p3.jpg']);
});

test('needs the owner password when copying is not permitted', async ({ engine }) => {
  const file = await createTextPdf(['Secret'], {
    customize: (document) =>
      document.encrypt({ ownerPassword: 'owner', permissions: { copying: false } }),
  });

  await expect(engine.run(exportPageImages, [file], { format: 'png' })).rejects.toMatchObject({
    code: 'ownerPasswordRequired',
  });
});
