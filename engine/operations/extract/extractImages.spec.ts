import { deflateSync } from 'node:zlib';

import { chunk } from 'es-toolkit';
import { decode as decodePng } from 'fast-png';

import { extractEmbeddedResources } from '../../../src/core/operations/extractEmbeddedResources';
import { listEmbeddedResources } from '../../../src/core/operations/listEmbeddedResources';
import { renderEmbeddedImage } from '../../../src/core/operations/renderEmbeddedImage';
import type { EngineHarness, TestFile } from '../../../test/engine/EngineHarness';
import { expect, test } from '../../../test/engine/engineTest';
import {
  createImagePdf,
  createPhotoJpeg,
  GRAY_ENTRIES,
  JPEG_ENTRIES,
  RGB_ENTRIES,
  toFaxSyntax,
  toImageSyntax,
  toPhotoSyntax,
} from '../../../test/fixtures/createImagePdf';
import { toStreamSyntax } from '../../../test/fixtures/createRawPdf';
import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { decodeImage } from '../../../test/readers/images';

const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];
const BLACK = [0, 0, 0, 255];
const WHITE = [255, 255, 255, 255];
const TRANSPARENT = [0, 0, 0, 0];
const RED_AND_BLUE = [255, 0, 0, 0, 0, 255];
const PNG_ENTRIES = `${RGB_ENTRIES} /Filter /FlateDecode /DecodeParms <</Predictor 15 /Colors 3 /Columns 2>>`;
const PNG_DATA = deflateSync(Uint8Array.of(0, ...RED_AND_BLUE), { level: 0 });

async function extractFirstImage(engine: EngineHarness, file: TestFile) {
  const { outputFiles } = await engine.run(extractEmbeddedResources, [file], {});
  return Buffer.from(outputFiles[0].bytes);
}

async function extractPixels(engine: EngineHarness, file: TestFile) {
  const { data } = await decodeImage(await extractFirstImage(engine, file));
  return chunk([...data], 4);
}

function createIccJpegPdf(jpeg: Uint8Array, profileDescription: string) {
  const entries = '/ColorSpace [/ICCBased 5 0 R] /BitsPerComponent 8 /Filter /DCTDecode';
  const profile = toStreamSyntax(`${'\0'.repeat(36)}acsp ${profileDescription}`, '/N 3');
  return createImagePdf([toImageSyntax(40, 30, entries, jpeg)], { 5: profile });
}

test('copies a plain JPEG byte for byte', async ({ engine }) => {
  const jpeg = createPhotoJpeg(40, 30);
  const file = createImagePdf([toImageSyntax(40, 30, JPEG_ENTRIES, jpeg)]);

  expect(await extractFirstImage(engine, file)).toEqual(jpeg);
});

test('copies a JPEG in sRGB byte for byte', async ({ engine }) => {
  const jpeg = createPhotoJpeg(40, 30);

  expect(await extractFirstImage(engine, createIccJpegPdf(jpeg, 'sRGB IEC61966'))).toEqual(jpeg);
});

test('gives a JPEG the colour profile that the page shows it with', async ({ engine }) => {
  const file = createIccJpegPdf(createPhotoJpeg(40, 30), 'Display P3');

  const bytes = await extractFirstImage(engine, file);

  expect(bytes.toString('latin1')).toMatch(/ICC_PROFILE.{39}acsp Display P3/s);
});

test('wraps PNG data without recompressing it', { tag: '@webkit' }, async ({ engine }) => {
  const file = createImagePdf([toImageSyntax(2, 1, PNG_ENTRIES, PNG_DATA)]);

  const bytes = await extractFirstImage(engine, file);

  expect(bytes.includes(PNG_DATA)).toBe(true);
  expect([...decodePng(bytes, { checkCrc: true }).data]).toEqual(RED_AND_BLUE);
});

test('recompresses PNG data whose checksum is wrong', async ({ engine }) => {
  const data = Buffer.concat([PNG_DATA.subarray(0, -4), Buffer.alloc(4)]);

  const bytes = await extractFirstImage(
    engine,
    createImagePdf([toImageSyntax(2, 1, PNG_ENTRIES, data)]),
  );

  expect(bytes.includes(data)).toBe(false);
  expect([...decodePng(bytes).data]).toEqual(RED_AND_BLUE);
});

test('keeps 16 bits per sample', async ({ engine }) => {
  const image = toImageSyntax(1, 1, '/ColorSpace /DeviceGray /BitsPerComponent 16', [0x12, 0x34]);

  const bytes = await extractFirstImage(engine, createImagePdf([image]));

  expect([...decodePng(bytes).data]).toEqual([0x1234]);
});

test('converts CMYK to the colour of its ink', async ({ engine }) => {
  const image = toImageSyntax(1, 1, '/ColorSpace /DeviceCMYK /BitsPerComponent 8', [0, 0, 255, 0]);

  const [pixel] = await extractPixels(engine, createImagePdf([image]));

  expect(pixel).toEqual([255, expect.closeTo(242, -1), expect.closeTo(0, -1), 255]);
});

test('applies the matrix of a CalRGB colour space', async ({ engine }) => {
  const swappedMatrix = '[.1805 .0722 .9505 .3576 .7152 .1192 .4124 .2126 .0193]';
  const colorSpace = `[/CalRGB <</WhitePoint [.9505 1 1.089] /Gamma [2.2 2.2 2.2] /Matrix ${swappedMatrix}>>]`;
  const image = toImageSyntax(1, 1, `/ColorSpace ${colorSpace} /BitsPerComponent 8`, [255, 0, 0]);

  expect(await extractPixels(engine, createImagePdf([image]))).toEqual([BLUE]);
});

test('applies a soft mask as alpha', { tag: '@webkit' }, async ({ engine }) => {
  const file = createImagePdf([toImageSyntax(2, 1, `${RGB_ENTRIES} /SMask 5 0 R`, RED_AND_BLUE)], {
    5: toImageSyntax(2, 1, GRAY_ENTRIES, [128, 0]),
  });

  expect(await extractPixels(engine, file)).toEqual([[255, 0, 0, 128], TRANSPARENT]);
});

test('takes the size of an explicit mask that is larger', async ({ engine }) => {
  const file = createImagePdf([toImageSyntax(1, 1, `${RGB_ENTRIES} /Mask 5 0 R`, [255, 0, 0])], {
    5: toImageSyntax(3, 1, '/ImageMask true', [0b0100_0000]),
  });

  expect(await extractPixels(engine, file)).toEqual([RED, TRANSPARENT, RED]);
});

test('applies a colour key', async ({ engine }) => {
  const image = toImageSyntax(2, 1, `${RGB_ENTRIES} /Mask [250 255 0 0 0 0]`, RED_AND_BLUE);

  expect(await extractPixels(engine, createImagePdf([image]))).toEqual([TRANSPARENT, BLUE]);
});

test('paints a stencil in its fill colour', async ({ engine }) => {
  const file = createImagePdf([toImageSyntax(2, 1, '/ImageMask true', [0b0100_0000])], {
    4: toStreamSyntax('0 0 1 rg q 1 0 0 rg Q /Image10 Do'),
  });

  expect(await extractPixels(engine, file)).toEqual([BLUE, TRANSPARENT]);
});

for (const [entries, expectedColors] of Object.entries({
  '/ColorSpace /DeviceGray': [WHITE, BLACK],
  '/ColorSpace /DeviceGray /Decode [1 0]': [BLACK, WHITE],
  '/ImageMask true': [TRANSPARENT, BLACK],
})) {
  test(`decodes a fax image with ${entries}`, async ({ engine }) => {
    const pixels = await extractPixels(engine, createImagePdf([toFaxSyntax(entries)]));

    expect([pixels[7], pixels[8]]).toEqual(expectedColors);
  });
}

test('extracts an image of a hidden layer', async ({ engine }) => {
  const entries = `${RGB_ENTRIES} /Decode [1 0 1 0 1 0] /OC 5 0 R`;
  const file = createImagePdf([toImageSyntax(1, 1, entries, [0, 255, 255])], {
    1: '<</Type /Catalog /Pages 2 0 R /OCProperties <</OCGs [5 0 R] /D <</OFF [5 0 R]>>>>>>',
    5: '<</Type /OCG /Name (Hidden) /Usage <</View <</ViewState /OFF>>>>>>',
  });

  expect(await extractPixels(engine, file)).toEqual([RED]);
});

test('reports a damaged image and extracts the next', async ({ engine }) => {
  const file = createImagePdf([
    toImageSyntax(40, 30, JPEG_ENTRIES, [1, 2, 3]),
    toPhotoSyntax(8, 6),
  ]);

  const { result } = await engine.run(extractEmbeddedResources, [file], {});

  expect(result).toMatchObject({
    images: [{ fileName: 'Photos-p1-2.jpg', width: 8, height: 6, pageIndexes: [0] }],
    failures: [{ error: { code: 'damagedImage' } }],
  });
});

test('lists an image past the pixel limit with the reason', async ({ engine }) => {
  const file = createImagePdf([toImageSyntax(90_000, 90_000, RGB_ENTRIES, [0])]);

  const { result } = await engine.run(listEmbeddedResources, [file], {});

  expect(result.images[0].error).toEqual({ code: 'embeddedImageTooLarge', details: { limit: 40 } });
});

test('extracts only the selected images', async ({ engine }) => {
  const file = createImagePdf([toPhotoSyntax(8, 6), toPhotoSyntax(9, 7)]);

  const { outputFiles } = await engine.run(extractEmbeddedResources, [file], { imageIndexes: [1] });

  expect(outputFiles.map(({ name }) => name)).toEqual(['Photos-p1-2.jpg']);
});

test('renders a thumbnail within the given size', { tag: '@webkit' }, async ({ engine }) => {
  const file = createImagePdf([toPhotoSyntax(400, 200)]);

  const { outputFiles } = await engine.run(renderEmbeddedImage, [file], { maxSizePx: 100 });

  const { width, height } = await decodeImage(outputFiles[0].bytes);
  expect([width, height]).toEqual([100, 50]);
});

function createEncryptedPhotoPdf(jpeg: Uint8Array, copying: boolean) {
  return createTextPdf(['One'], {
    async customize(document) {
      document.getPage(0).drawImage(await document.embedJpg(new Uint8Array(jpeg)));
      document.encrypt({ userPassword: 'user', ownerPassword: 'owner', permissions: { copying } });
    },
  });
}

test('extracts from an encrypted file with its password', async ({ engine }) => {
  const jpeg = createPhotoJpeg(40, 30);
  const file = await createEncryptedPhotoPdf(jpeg, true);

  expect(await extractFirstImage(engine, { ...file, password: 'user' })).toEqual(jpeg);
});

test('needs the owner password for images where copying is forbidden', async ({ engine }) => {
  const file = await createEncryptedPhotoPdf(createPhotoJpeg(40, 30), false);

  await expect(extractFirstImage(engine, { ...file, password: 'user' })).rejects.toMatchObject({
    code: 'ownerPasswordRequired',
  });
});
