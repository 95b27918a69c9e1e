import { randomBytes } from 'node:crypto';

import JSZip from 'jszip';

import { createZip } from '../../../src/core/operations/createZip';
import { expect, test } from '../../../test/engine/engineTest';

test('stores a file of many chunks byte for byte', { tag: '@webkit' }, async ({ engine }) => {
  const bytes = randomBytes(4_000_001);

  const { outputFiles } = await engine.run(createZip, [{ name: 'Año.pdf', bytes }], {});

  const archive = await JSZip.loadAsync(outputFiles[0].bytes, { checkCRC32: true });
  expect(bytes.equals(await archive.files['Año.pdf'].async('uint8array'))).toBe(true);
});

test('gives entries safe and unique names', async ({ engine }) => {
  const files = ['a.pdf', 'A.pdf', 'x/y.pdf'].map((name) => ({ name, bytes: Buffer.from(name) }));

  const { outputFiles } = await engine.run(createZip, files, {});

  const archive = await JSZip.loadAsync(outputFiles[0].bytes);
  expect(Object.keys(archive.files)).toEqual(['a.pdf', 'A (2).pdf', 'x_y.pdf']);
});
