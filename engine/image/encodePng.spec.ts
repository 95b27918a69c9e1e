import { inflateSync } from 'node:zlib';

import fc from 'fast-check';
import { decode as decodePng } from 'fast-png';

import { extractEmbeddedResources } from '../../src/core/operations/extractEmbeddedResources';
import { expect, test } from '../../test/engine/engineTest';
import {
  createImagePdf,
  createPhotoSamples,
  RGB_ENTRIES,
  toImageSyntax,
} from '../../test/fixtures/createImagePdf';
import '../webview/polyfills';
import { encodePng } from './encodePng';

const SINGLE_THREAD_CONTEXT = { inputFiles: [] };

function readImageData(png: Uint8Array) {
  const bytes = Buffer.from(png);
  const parts = [];
  for (let offset = 8; offset < bytes.length; offset += bytes.readUInt32BE(offset) + 12) {
    if (bytes.toString('latin1', offset + 4, offset + 8) === 'IDAT') {
      parts.push(bytes.subarray(offset + 8, offset + 8 + bytes.readUInt32BE(offset)));
    }
  }
  return Buffer.concat(parts);
}

test('joins any number of bands into a zlib stream with a valid checksum', async () => {
  const sideLength = fc.integer({ min: 1, max: 1500 });
  const pattern = fc.uint8Array({ minLength: 1, maxLength: 5000, size: 'max' });

  const property = fc.asyncProperty(
    sideLength,
    sideLength,
    pattern,
    async (width, height, bytes) => {
      const samples = new Uint8Array(Buffer.alloc(width * height, bytes));
      const raster = { width, height, channelCount: 1, bitsPerComponent: 8, samples };
      const png = await encodePng(raster, SINGLE_THREAD_CONTEXT);
      expect(inflateSync(readImageData(png)).length).toBe((width + 1) * height);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 30 });
});

test(
  'keeps every sample of an image that takes several threads',
  { tag: '@webkit' },
  async ({ engine }) => {
    const samples = Buffer.alloc(1600 * 1300 * 3, new Uint8Array(createPhotoSamples(301, 100)));
    const file = createImagePdf([toImageSyntax(1600, 1300, RGB_ENTRIES, samples)]);

    const { outputFiles } = await engine.run(extractEmbeddedResources, [file], {});

    expect(samples.equals(decodePng(outputFiles[0].bytes, { checkCrc: true }).data)).toBe(true);
  },
);
