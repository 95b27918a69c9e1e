import { readFileSync } from 'node:fs';

import { startTestRuntime, type TestRuntime } from '../../test/testRuntime';
import { deleteFont, importFont, listFontFiles } from './fonts';

const FONT_BYTES = readFileSync(
  'node_modules/@expo-google-fonts/caveat/700Bold/Caveat_700Bold.ttf',
);

function importFile(runtime: TestRuntime, name: string, bytes: Uint8Array = FONT_BYTES) {
  return importFont(runtime, runtime.services.filePicker.copyToCache({ name, bytes }));
}

it('accepts an extension in capitals', async () => {
  const runtime = await startTestRuntime();

  await importFile(runtime, 'CAVEAT.TTF');

  expect(runtime.storage.fonts.listRecords()).toMatchObject([{ family: 'Caveat Bold' }]);
});

it('rejects a font with another extension', async () => {
  const runtime = await startTestRuntime();

  await expect(importFile(runtime, 'caveat.woff')).rejects.toMatchObject({ code: 'invalidFont' });
});

it('leaves no file of a font that fails to parse', async () => {
  const runtime = await startTestRuntime();

  await expect(importFile(runtime, 'a.otf', Buffer.from('text'))).rejects.toMatchObject({
    code: 'invalidFont',
  });

  expect(runtime.services.fileStore.listUris()).toEqual([]);
});

it('keeps one copy of a font that is imported twice', async () => {
  const runtime = await startTestRuntime();

  await importFile(runtime, 'a.ttf');
  await importFile(runtime, 'b.ttf');

  expect(runtime.storage.fonts.listRecords()).toHaveLength(1);
});

it('deletes the file of a deleted font', async () => {
  const runtime = await startTestRuntime();
  const font = await importFile(runtime, 'a.ttf');
  const [{ uri }] = listFontFiles(runtime, [font.id]);

  await deleteFont(runtime, font);

  expect(await runtime.services.fileStore.getFileSize(uri)).toBeNull();
});
