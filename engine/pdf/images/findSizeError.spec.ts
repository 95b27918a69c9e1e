import { PDFContext, PDFName } from '@cantoo/pdf-lib';
import { expect, test } from '@playwright/test';

import { createPhotoJpeg } from '../../../test/fixtures/createImagePdf';
import { overwriteJpegSize } from '../../../test/fixtures/overwriteJpegSize';
import { findSizeError } from './findSizeError';

const context = PDFContext.create();
const smallJpeg = createPhotoJpeg(8, 8);
const hugeJpeg = overwriteJpegSize(smallJpeg, { width: 8000, height: 5001 });

function createSmallImage(filterName: string, bytes: Uint8Array) {
  return context.stream(bytes, { Subtype: 'Image', Width: 8, Height: 8, Filter: filterName });
}

test('accepts a JPEG of exactly 40 megapixels', () => {
  const jpeg = overwriteJpegSize(smallJpeg, { width: 8000, height: 5000 });

  expect(findSizeError(createSmallImage('DCTDecode', jpeg))).toBeUndefined();
});

test('refuses a huge JPEG whose dictionary states a small size', () => {
  expect(findSizeError(createSmallImage('DCTDecode', hugeJpeg))?.code).toBe(
    'embeddedImageTooLarge',
  );
});

test('refuses a huge JPEG 2000 whose dictionary states a small size', () => {
  // SOC, SIZ, its length, the capabilities, the size 8192x8192 and the offset 0, 0.
  const header = Buffer.from('ff4fff510029000000002000000020000000000000000000', 'hex');

  expect(findSizeError(createSmallImage('JPXDecode', header))?.code).toBe('embeddedImageTooLarge');
});

test('refuses a small image whose mask is a huge JPEG', () => {
  const image = createSmallImage('DCTDecode', smallJpeg);
  image.dict.set(PDFName.of('SMask'), context.register(createSmallImage('DCTDecode', hugeJpeg)));

  expect(findSizeError(image)?.code).toBe('embeddedImageTooLarge');
});
