import { readFileSync } from 'node:fs';

import { inspectFont } from '../../../src/core/operations/inspectFont';
import { expect, test } from '../../../test/engine/engineTest';
import { createCffFont } from '../../../test/fixtures/createCffFont';

const FONT_BYTES = readFileSync(
  require.resolve('@expo-google-fonts/carlito/700Bold/Carlito_700Bold.ttf'),
);

test('names a font by its family and style', { tag: '@webkit' }, async ({ engine }) => {
  const { result } = await engine.run(inspectFont, [{ name: 'a.ttf', bytes: FONT_BYTES }], {});

  expect(result).toEqual({ family: 'Carlito Bold', format: 'ttf' });
});

test('recognizes a font with CFF outlines', async ({ engine }) => {
  const { result } = await engine.run(inspectFont, [{ name: 'a.otf', bytes: createCffFont() }], {});

  expect(result).toEqual({ family: 'Blocks', format: 'otf' });
});

for (const [description, bytes] of Object.entries({
  'an empty file': new Uint8Array(),
  'a file of another type': Buffer.from('%PDF-1.7 is not a font'),
  'a truncated font': FONT_BYTES.subarray(0, FONT_BYTES.length - 2000),
  'a font with erased tables': Buffer.from(FONT_BYTES).fill(0, 400),
})) {
  test(`rejects ${description}`, async ({ engine }) => {
    const inspection = engine.run(inspectFont, [{ name: 'a.ttf', bytes }], {});

    await expect(inspection).rejects.toMatchObject({ code: 'invalidFont' });
  });
}
