import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { createExpoFileStore } from './createExpoFileStore';

jest.mock('expo-file-system', () => ({ Paths: {} }));
jest.mock('expo-file-system/legacy', () => require('../../test/native/fakeLegacyFileSystem'));
jest.mock('react-native-blob-util', () => ({ fs: { slice: jest.fn() } }));

const fileStore = createExpoFileStore();

beforeEach(() => {
  Paths.availableDiskSpace = 1_000_000_000;
});

it('appends chunks to a file in a new directory', async () => {
  await fileStore.appendBase64('file:///cache/a/b/output', btoa('one'));
  await fileStore.appendBase64('file:///cache/a/b/output', btoa('two'));

  expect(await fileStore.readText('file:///cache/a/b/output')).toBe('onetwo');
});

it('reads only the requested range', async () => {
  await fileStore.writeText('file:///cache/range', 'abcdef');

  expect(await fileStore.readBase64('file:///cache/range', 0, 3)).toBe('YWJj');
});

it('reads a range beyond 2 GiB on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  BlobUtil.fs.slice.mockImplementation((_uri, sliceUri, start, end) =>
    fileStore.writeText(sliceUri, `${start}-${end}`),
  );

  const data = await fileStore.readBase64('file:///cache/backup.zip', 5_000_000_000, 3);

  platform.restore();
  expect(atob(data)).toBe('5000000000-5000000003');
});

it('moves a file into a new directory', async () => {
  await fileStore.writeText('file:///cache/source', 'content');

  await fileStore.moveFile('file:///cache/source', 'file:///data/documents/1/revision.pdf');

  expect(await fileStore.listDirectory('file:///data/documents/1/')).toEqual(['revision.pdf']);
});

it('lists a missing directory as empty', async () => {
  expect(await fileStore.listDirectory('file:///data/missing/')).toEqual([]);
});

it('deletes a missing entry without an error', async () => {
  await expect(fileStore.deleteEntry('file:///data/missing')).resolves.toBeUndefined();
});

it('refuses to append when the disk is nearly full', async () => {
  Paths.availableDiskSpace = 1000;

  await expect(fileStore.appendBase64('file:///cache/output', 'AAAA')).rejects.toMatchObject({
    code: 'diskFull',
  });
});

it('names a full disk as the cause of a failed move', async () => {
  Paths.availableDiskSpace = 0;

  const moving = fileStore.moveFile('file:///cache/missing', 'file:///data/moved');

  await expect(moving).rejects.toMatchObject({ code: 'diskFull' });
});
