import { createCanvas } from '@napi-rs/canvas';
import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import { mutateBytes } from '../../../test/fixtures/mutateBytes';
import { stripJpegMetadata, stripJpxMetadata } from './stripImageMetadata';

const JPEG = createCanvas(8, 8).toBuffer('image/jpeg');

test('keeps every byte of a JPEG without metadata', () => {
  expect(Buffer.from(stripJpegMetadata(JPEG))).toEqual(JPEG);
});

test('drops a comment that follows a scan', () => {
  const comment = Buffer.from('\xff\xfe\x00\x08Secret', 'latin1');
  const jpeg = Buffer.concat([JPEG.subarray(0, -2), comment, JPEG.subarray(-2)]);

  expect(Buffer.from(stripJpegMetadata(jpeg))).toEqual(JPEG);
});

test('returns bytes for any mutated image', () => {
  const mutations = fc.array(fc.tuple(fc.nat(JPEG.length - 1), fc.constantFrom(0, 1, 0xe1, 0xff)));

  const property = fc.property(mutations, fc.nat(JPEG.length), (changes, length) => {
    const image = mutateBytes(JPEG, changes).subarray(0, length);
    return [stripJpegMetadata(image), stripJpxMetadata(image)].every(ArrayBuffer.isView);
  });

  expect(fc.check(property, { seed: 1, numRuns: 500 }).counterexample).toBeNull();
});
