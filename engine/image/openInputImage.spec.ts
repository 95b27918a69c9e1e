import { createPdfFromImages } from '../../src/core/operations/createPdfFromImages';
import { detectDocumentEdges } from '../../src/core/operations/detectDocumentEdges';
import { expect, test } from '../../test/engine/engineTest';
import { addExif, createQuadrantImage } from '../../test/fixtures/createQuadrantImage';
import { overwriteJpegSize } from '../../test/fixtures/overwriteJpegSize';
import { createPngFile } from './createPngFile';

// Decoding this size takes 400 MB. The files end long before their last row, so a decoder would
// report them as unreadable.
const HUGE_SIZE = { width: 10_000, height: 10_000 };
const TOO_LARGE_ERROR = { code: 'imageTooLarge', details: { limit: 40 } };
const hugeJpeg = {
  name: 'huge.jpg',
  bytes: overwriteJpegSize(createQuadrantImage().bytes, HUGE_SIZE).subarray(0, -20),
};

for (const orientation of [1, 6]) {
  test(
    `refuses a huge JPEG with orientation ${orientation} by its header`,
    { tag: '@webkit' },
    async ({ engine }) => {
      const response = engine.run(detectDocumentEdges, [addExif(hugeJpeg, orientation)], {});

      await expect(response).rejects.toMatchObject(TOO_LARGE_ERROR);
    },
  );
}

test('refuses a huge PNG by its header', { tag: '@webkit' }, async ({ engine }) => {
  const layout = { ...HUGE_SIZE, channelCount: 3, bitsPerComponent: 8 };
  const file = { name: 'huge.png', bytes: createPngFile(layout, new Uint8Array(100)) };

  await expect(engine.run(createPdfFromImages, [file], {})).rejects.toMatchObject(TOO_LARGE_ERROR);
});
