import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import { addExif, createQuadrantImage } from '../../../test/fixtures/createQuadrantImage';
import { mutateBytes } from '../../../test/fixtures/mutateBytes';
import { parseJpeg } from './parseJpeg';

const { bytes } = addExif(createQuadrantImage({ width: 60, height: 80 }), 6);

test('reads the stored size and the orientation', () => {
  expect(parseJpeg(bytes)).toMatchObject({ width: 60, height: 80, orientation: 6 });
});

test('drops a comment that follows a scan', () => {
  const comment = Buffer.from('\xff\xfe\x00\x08Secret', 'latin1');
  const jpeg = Buffer.concat([bytes.subarray(0, -2), comment, bytes.subarray(-2)]);

  expect(parseJpeg(jpeg)?.bytesWithoutMetadata).toEqual(parseJpeg(bytes)?.bytesWithoutMetadata);
});

test('rejects a truncated file', () => {
  expect(parseJpeg(bytes.subarray(0, -20))).toBeUndefined();
});

test('returns a valid orientation or nothing for a corrupted header', () => {
  const mutations = fc.array(fc.tuple(fc.nat(120), fc.nat(255)), { minLength: 1, maxLength: 4 });

  const property = fc.property(mutations, (changes) => {
    const orientation = parseJpeg(mutateBytes(bytes, changes))?.orientation ?? 1;
    return orientation >= 1 && orientation <= 8;
  });

  fc.assert(property, { seed: 4, numRuns: 2000 });
});
