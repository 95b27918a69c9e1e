import { launchImageLibraryAsync } from 'expo-image-picker';

import { MemoryFileStore } from '../../test/fakes/MemoryFileStore';
import { createExpoPhotoPicker } from './createExpoPhotoPicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const pickPhotos = () =>
  createExpoPhotoPicker(new MemoryFileStore()).pickPhotos({ allowsMultiple: true });

beforeEach(() => {
  launchImageLibraryAsync.mockReset().mockResolvedValue({ canceled: true, assets: null });
});

it('returns no photos when the user cancels', async () => {
  expect(await pickPhotos()).toEqual([]);
});

it('asks for the photos in the order of selection', async () => {
  await pickPhotos();

  expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({ orderedSelection: true });
});

it('names a photo without a name after its copy', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///c/7.png', fileName: null }],
  });

  expect(await pickPhotos()).toMatchObject([{ name: '7.png' }]);
});

it('reports a photo that the system withholds as denied', async () => {
  launchImageLibraryAsync.mockRejectedValue(new Error('java.lang.SecurityException: no access'));

  await expect(pickPhotos()).rejects.toMatchObject({ code: 'photosDenied' });
});
