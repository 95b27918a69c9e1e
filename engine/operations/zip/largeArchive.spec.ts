import { closeSync, openSync, readSync, writeSync } from 'node:fs';

import { expect, test } from '@playwright/test';
import { noop, range } from 'es-toolkit';

import { createZipHandler } from './createZipHandler';
import { extractBackupEntriesHandler } from './extractBackupEntriesHandler';

// No read may exceed this buffer, which shows that no file is held in memory.
const ZEROS = new Uint8Array(4_000_000);

function createTextFile(name: string, text: string) {
  const bytes = new TextEncoder().encode(text);
  const readRange = async (position, length) => bytes.slice(position, position + length);
  return { name, sizeBytes: bytes.length, readRange };
}

function createZeroFile(name: string, sizeBytes: number) {
  const readRange = async (position, length) =>
    new Uint8Array(ZEROS.buffer, 0, Math.min(length, sizeBytes - position));
  return { name, sizeBytes, readRange };
}

/** Writes the ZIP as a sparse file, so that its zeros take no disk space. */
async function writeSparseArchive(descriptor: number, files) {
  let sizeBytes = 0;
  const context = {
    inputFiles: files.map((file, index) => ({ ...file, index })),
    reportProgress: noop,
    writeFile: noop,
    appendToLastFile(bytes) {
      if (Buffer.compare(bytes, ZEROS.subarray(0, bytes.length)) !== 0) {
        writeSync(descriptor, bytes, 0, bytes.length, sizeBytes);
      }
      sizeBytes += bytes.length;
    },
  };
  await createZipHandler.run({}, context);
  async function readRange(position, length) {
    const bytes = new Uint8Array(Math.min(length, sizeBytes - position));
    readSync(descriptor, bytes, 0, bytes.length, position);
    return bytes;
  }
  return { name: 'backup.zip', sizeBytes, readRange };
}

// The handlers run in Node here, because 4.5 GB would take minutes to cross Playwright's bridge.
test('reads back an entry that starts beyond 4 GiB', async () => {
  test.slow();
  const descriptor = openSync(test.info().outputPath('backup.zip'), 'w+');
  const archive = await writeSparseArchive(descriptor, [
    createTextFile('ownleaf-backup.json', '{}'),
    ...range(15).map((index) => createZeroFile(`${index}.pdf`, 300_000_000)),
    createTextFile('last.pdf', 'the last entry'),
  ]);
  const chunks = [];

  await extractBackupEntriesHandler.run(
    { entryPaths: ['last.pdf'] },
    {
      getInputFile: () => archive,
      reportProgress: noop,
      writeFile: noop,
      appendToLastFile: (bytes) => chunks.push(bytes),
    },
  );

  closeSync(descriptor);
  expect(Buffer.concat(chunks).toString()).toBe('the last entry');
});
