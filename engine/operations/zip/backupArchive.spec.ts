import { randomBytes } from 'node:crypto';
import { crc32 } from 'node:zlib';

import { computeChecksums } from '../../../src/core/operations/computeChecksums';
import { createZip } from '../../../src/core/operations/createZip';
import { extractBackupEntries } from '../../../src/core/operations/extractBackupEntries';
import { readBackup } from '../../../src/core/operations/readBackup';
import { expect, test } from '../../../test/engine/engineTest';

const MANIFEST = { name: 'ownleaf-backup.json', bytes: Buffer.from('{"title":"Año"}') };
const PDF = { name: 'Año.pdf', bytes: randomBytes(4_000_001) };

test('reads the manifest and the directory', { tag: '@webkit' }, async ({ engine }) => {
  const { outputFiles } = await engine.run(createZip, [MANIFEST, PDF], {});

  const { result } = await engine.run(readBackup, outputFiles, {});

  expect(result.manifestText).toBe('{"title":"Año"}');
  expect(result.entries[1]).toEqual({
    entryPath: 'Año.pdf',
    sizeBytes: 4_000_001,
    crc32: crc32(PDF.bytes),
  });
});

test('extracts an entry of many chunks byte for byte', { tag: '@webkit' }, async ({ engine }) => {
  const archive = await engine.run(createZip, [MANIFEST, PDF], {});

  const { outputFiles } = await engine.run(extractBackupEntries, archive.outputFiles, {
    entryPaths: ['Año.pdf'],
  });

  expect(PDF.bytes.equals(outputFiles[0].bytes)).toBe(true);
});

test('computes the CRC-32 of a file of many chunks', { tag: '@webkit' }, async ({ engine }) => {
  const { result } = await engine.run(computeChecksums, [PDF], {});

  expect(result.checksums).toEqual([crc32(PDF.bytes)]);
});
