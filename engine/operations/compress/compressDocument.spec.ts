import { PDFDocument, PDFName, PDFRawStream } from '@cantoo/pdf-lib';
import { range } from 'es-toolkit';

import type { ImageQuality } from '../../../src/core/images/compressionLevels';
import { compressDocument } from '../../../src/core/operations/compressDocument';
import { encryptDocument } from '../../../src/core/operations/encryptDocument';
import { previewCompression } from '../../../src/core/operations/previewCompression';
import type { EngineHarness, TestFile } from '../../../test/engine/EngineHarness';
import { expect, test } from '../../../test/engine/engineTest';
import {
  createImagePdf,
  createPhotoJpeg,
  createPhotoSamples,
  GRAY_ENTRIES,
  JPEG_ENTRIES,
  RGB_ENTRIES,
  toImageSyntax,
  toPageSyntax,
  toPhotoSyntax,
} from '../../../test/fixtures/createImagePdf';
import { addExif } from '../../../test/fixtures/createQuadrantImage';
import { toStreamSyntax } from '../../../test/fixtures/createRawPdf';
import { getPixel } from '../../../test/readers/images';
import { readPageTexts, renderWithPdfjs } from '../../../test/readers/pdfjs';

const [WIDTH, HEIGHT] = [2400, 120];
const PHOTO = toPhotoSyntax(WIDTH, HEIGHT);
const LEFT_HALF_SAMPLES = range(WIDTH * HEIGHT).map((index) =>
  index % WIDTH < WIDTH / 2 ? 255 : 0,
);

async function compressFile(engine: EngineHarness, file: TestFile, imageQuality?: ImageQuality) {
  const { outputFiles } = await engine.run(compressDocument, [file], { imageQuality });
  return outputFiles[0];
}

async function readStreamEntries(file: TestFile, subtype: string, keys: string[]) {
  const { context } = await PDFDocument.load(file.bytes);
  return context
    .enumerateIndirectObjects()
    .flatMap(([, object]) => (object instanceof PDFRawStream ? [object.dict] : []))
    .filter((dict) => dict.get(PDFName.of('Subtype')) === PDFName.of(subtype))
    .map((dict) => keys.map((key) => dict.get(PDFName.of(key))).join(' '));
}

/** Compresses `file`, and returns the width and the filter of each image in the result. */
async function compressImages(engine: EngineHarness, file: TestFile, imageQuality?: ImageQuality) {
  return readStreamEntries(await compressFile(engine, file, imageQuality), 'Image', [
    'Width',
    'Filter',
  ]);
}

/** Names the colours at the centres of the page's left and right halves. */
async function readHalfColors(file: TestFile) {
  const page = await renderWithPdfjs(file);
  const namesByBits = { '100': 'red', '001': 'blue', '111': 'white' };
  return [50, 150].map((x) => {
    const bits = getPixel(page, x, 50)
      .slice(0, 3)
      .map((sample) => sample >> 7);
    return new Map(Object.entries(namesByBits)).get(bits.join(''));
  });
}

for (const [imageQuality, expectedWidth] of [
  [80, 2000],
  [60, 1500],
  [40, 1000],
] as const) {
  test(`scales a photo to ${expectedWidth} px at quality ${imageQuality}`, async ({ engine }) => {
    const images = await compressImages(engine, createImagePdf([PHOTO]), imageQuality);

    expect(images).toEqual([`${expectedWidth} /DCTDecode`]);
  });
}

test('keeps text as text', async ({ engine }) => {
  const output = await compressFile(engine, createImagePdf([PHOTO]));

  expect(await readPageTexts(output)).toEqual(['Caption']);
});

test('writes no file when the result is not smaller', async ({ engine }) => {
  const compressedFile = await compressFile(engine, createImagePdf([PHOTO]));

  expect(await compressFile(engine, compressedFile)).toBeUndefined();
});

test('ignores EXIF orientation, as a PDF does', { tag: '@webkit' }, async ({ engine }) => {
  const upsideDownJpeg = addExif({ name: 'photo.jpg', bytes: createPhotoJpeg(WIDTH, HEIGHT) }, 3);
  const file = createImagePdf([toImageSyntax(WIDTH, HEIGHT, JPEG_ENTRIES, upsideDownJpeg.bytes)]);

  expect(await readHalfColors(await compressFile(engine, file))).toEqual(['red', 'blue']);
});

test('turns a losslessly stored photo into a JPEG', async ({ engine }) => {
  const image = toImageSyntax(WIDTH, HEIGHT, RGB_ENTRIES, createPhotoSamples(WIDTH, HEIGHT));

  expect(await compressImages(engine, createImagePdf([image]))).toEqual(['1500 /DCTDecode']);
});

test('keeps the transparency of a photo', async ({ engine }) => {
  const file = createImagePdf([toPhotoSyntax(WIDTH, HEIGHT, '/SMask 5 0 R')], {
    5: toImageSyntax(WIDTH, HEIGHT, GRAY_ENTRIES, LEFT_HALF_SAMPLES),
  });

  expect(await readHalfColors(await compressFile(engine, file))).toEqual(['red', 'white']);
});

test('scales a mask with a matte colour along with its image', async ({ engine }) => {
  const file = createImagePdf([toPhotoSyntax(WIDTH, HEIGHT, '/SMask 5 0 R')], {
    5: toImageSyntax(WIDTH, HEIGHT, `${GRAY_ENTRIES} /Matte [0 0 0]`, LEFT_HALF_SAMPLES),
  });

  expect(await compressImages(engine, file)).toEqual(['1500 /DCTDecode', '1500 /FlateDecode']);
});

test('keeps a bilevel scan lossless at full resolution', async ({ engine }) => {
  const entries = '/ColorSpace /DeviceGray /BitsPerComponent 1';
  const image = toImageSyntax(WIDTH, HEIGHT, entries, createPhotoSamples(100, HEIGHT));

  expect(await compressImages(engine, createImagePdf([image]))).toEqual(['2400 /FlateDecode']);
});

test('keeps line art lossless at full resolution', async ({ engine }) => {
  const lines = range(WIDTH * HEIGHT).map((index) => (index % 47 === 0 ? 0 : 255));
  const image = toImageSyntax(WIDTH, HEIGHT, GRAY_ENTRIES, lines);

  expect(await compressImages(engine, createImagePdf([image]))).toEqual(['2400 /FlateDecode']);
});

test('keeps the exact samples that a colour key refers to', async ({ engine }) => {
  const entries = `${RGB_ENTRIES} /Mask [210 210 10 10 10 10]`;
  const image = toImageSyntax(WIDTH, 20, entries, createPhotoSamples(WIDTH, 20));

  expect(await compressImages(engine, createImagePdf([image]))).toEqual(['2400 /FlateDecode']);
});

test('leaves a damaged image as it is and compresses the next', async ({ engine }) => {
  const damagedImage = toImageSyntax(WIDTH, HEIGHT, JPEG_ENTRIES, Buffer.alloc(9000, 'x'));

  const images = await compressImages(engine, createImagePdf([damagedImage, PHOTO]));

  expect(images).toEqual(['2400 /DCTDecode', '1500 /DCTDecode']);
});

test('merges images that differ only in equal copies of their mask', async ({ engine }) => {
  const mask = toImageSyntax(2, 1, GRAY_ENTRIES, [255, 0]);
  const images = [5, 6].map((maskNumber) => toPhotoSyntax(200, 100, `/SMask ${maskNumber} 0 R`));

  const output = await compressFile(engine, createImagePdf(images, { 5: mask, 6: mask }));

  expect(await readStreamEntries(output, 'Image', ['Width'])).toEqual(['200', '2']);
});

test('does not merge equal images of different layers', async ({ engine }) => {
  const layer = '<</Type /OCG /Name (Layer)>>';
  const images = [5, 6].map((layerNumber) => toPhotoSyntax(200, 100, `/OC ${layerNumber} 0 R`));

  expect(await compressImages(engine, createImagePdf(images, { 5: layer, 6: layer }))).toHaveLength(
    2,
  );
});

test('does not merge the appearances of two fields', async ({ engine }) => {
  const appearance = toStreamSyntax('/Tx BMC EMC '.repeat(200), '/Subtype /Form /BBox [0 0 9 9]');
  const widgets = [5, 6].map(
    (objectNumber) => `<</Subtype /Widget /AP <</N ${objectNumber} 0 R>>>>`,
  );
  const page = toPageSyntax('', `/Annots [${widgets.join(' ')}]`);

  const output = await compressFile(
    engine,
    createImagePdf([], { 3: page, 5: appearance, 6: appearance }),
  );

  expect(await readStreamEntries(output, 'Form', ['Filter'])).toEqual([
    '/FlateDecode',
    '/FlateDecode',
  ]);
});

test('keeps the password', async ({ engine }) => {
  const passwords = { userPassword: 'user', ownerPassword: 'owner' };
  const { outputFiles } = await engine.run(encryptDocument, [createImagePdf([PHOTO])], passwords);

  const output = await compressFile(engine, { ...outputFiles[0], password: 'user' });

  await expect(readPageTexts(output)).rejects.toThrow('No password given');
  expect(await readHalfColors({ ...output, password: 'user' })).toEqual(['red', 'blue']);
});

test('previews the size that compressing gives', async ({ engine }) => {
  const file = createImagePdf([PHOTO]);

  const { result } = await engine.run(previewCompression, [file], {});

  expect(result.compressedSizeBytes).toBe((await compressFile(engine, file)).bytes.length);
});

test('previews a page before and after', { tag: '@webkit' }, async ({ engine }) => {
  const options = { pageIndex: 0, widthPx: 100 };

  const { outputFiles } = await engine.run(previewCompression, [createImagePdf([PHOTO])], options);

  expect(outputFiles.map(({ name }) => name)).toEqual(['before.jpg', 'after.jpg']);
});
