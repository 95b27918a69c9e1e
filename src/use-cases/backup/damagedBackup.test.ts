import type JSZip from 'jszip';

import { createBackupFile, editArchive, restoreBackupFile } from '../../../test/backups';
import type { TestFile } from '../../../test/engine/EngineHarness';
import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { readStoredText } from '../../../test/readStoredText';
import { importTestFile, startTestRuntime } from '../../../test/testRuntime';

let backup: TestFile;

beforeAll(async () => {
  const runtime = await startTestRuntime();
  await importTestFile(runtime, await createTextPdf(['One'], { name: 'One.pdf' }));
  await importTestFile(runtime, await createTextPdf(['Two'], { name: 'Two.pdf' }));
  backup = await createBackupFile(runtime);
});

function flipByteOfLastPdf() {
  const bytes = Buffer.from(backup.bytes);
  bytes[bytes.lastIndexOf('%%EOF')] ^= 1;
  return { ...backup, bytes };
}

function addEntry(entryPath: string) {
  return editArchive(backup, (archive) => archive.file(entryPath, 'x', { createFolders: false }));
}

function replaceInManifest(pattern: RegExp, replacement: string) {
  return editArchive(backup, async (archive: JSZip) => {
    const text = await archive.files['ownleaf-backup.json'].async('text');
    archive.file('ownleaf-backup.json', text.replace(pattern, replacement));
  });
}

it('accepts a backup to which another file was added', async () => {
  const result = await restoreBackupFile(await startTestRuntime(), await addEntry('notes.txt'));

  expect(result.addedDocumentCount).toBe(2);
});

it.each<[string, string, () => TestFile | Promise<TestFile>]>([
  ['a PDF', 'notBackup', () => createTextPdf(['One'])],
  ['an empty file', 'notBackup', () => ({ ...backup, bytes: Buffer.alloc(0) })],
  [
    'a truncated archive',
    'damagedBackup',
    () => ({ ...backup, bytes: backup.bytes.subarray(0, -99) }),
  ],
  ['a changed byte', 'damagedBackup', flipByteOfLastPdf],
  [
    'a missing PDF',
    'damagedBackup',
    () => editArchive(backup, (archive) => archive.remove('Documents/Two.pdf')),
  ],
  ['an entry in a parent directory', 'damagedBackup', () => addEntry('Documents/../../a.pdf')],
  ['an entry behind backslashes', 'damagedBackup', () => addEntry('Documents\\..\\..\\a.pdf')],
  ['an entry with an absolute path', 'damagedBackup', () => addEntry('/data/a.pdf')],
  ['an id that is a path', 'damagedBackup', () => replaceInManifest(/"id":"/, '"id":"../')],
  ['a wrong size', 'damagedBackup', () => replaceInManifest(/"sizeBytes":/, '"sizeBytes":1')],
  ['a later format', 'newerBackupVersion', () => replaceInManifest(/Version":1/, 'Version":2')],
])('refuses %s with %s and changes nothing', async (_description, code, createFile) => {
  const runtime = await startTestRuntime();
  const storedText = await readStoredText(runtime.services);

  await expect(restoreBackupFile(runtime, await createFile())).rejects.toMatchObject({ code });

  expect(await readStoredText(runtime.services)).toBe(storedText);
});
