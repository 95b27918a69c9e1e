import { expect, test } from '@playwright/test';
import { range } from 'es-toolkit';
import fc from 'fast-check';

import { decodeImage } from '../../../test/readers/images';
import { encodeUntransformedJpeg } from './encodeUntransformedJpeg';

async function measureMaxError(width: number, height: number, samples: Uint8Array) {
  const raster = { width, height, channelCount: 3, bitsPerComponent: 8, samples };
  const { data } = await decodeImage(encodeUntransformedJpeg(raster));
  const decodedSamples = data.filter((_sample, offset) => offset % 4 !== 3);
  return Math.max(...samples.map((sample, offset) => Math.abs(sample - decodedSamples[offset])));
}

test('encodes noise that another decoder reads back', async () => {
  const noise = fc.uint8Array({ minLength: 19 * 11 * 3, maxLength: 19 * 11 * 3 });

  for (const samples of fc.sample(noise, { seed: 1, numRuns: 20 })) {
    expect(await measureMaxError(19, 11, samples)).toBeLessThan(20);
  }
});

test('encodes a block whose only coefficient follows 62 zeros', async () => {
  const cosines = range(8).map((position) => Math.cos(((2 * position + 1) * 7 * Math.PI) / 16));
  const levels = cosines.flatMap((y) => cosines.map((x) => Math.round(128 + 100 * x * y)));
  const samples = Uint8Array.from(levels.flatMap((level) => [level, level, level]));

  expect(await measureMaxError(8, 8, samples)).toBeLessThan(5);
});
