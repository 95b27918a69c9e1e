import { MemoryFileStore } from '../../test/fakes/MemoryFileStore';
import { unreleasedObjects } from '../../test/native/fakeImageManipulator';
import { createExpoImageScaler } from './createExpoImageScaler';

jest.mock('expo-image-manipulator', () => require('../../test/native/fakeImageManipulator'));

function scaleImage(name, maxPixelCount = 3_000_000) {
  const file = { uri: `file:///cache/${name}`, name, sizeBytes: 1 };
  return createExpoImageScaler(new MemoryFileStore()).scaleImage(file, maxPixelCount);
}

it('scales a photo down to the pixel count', async () => {
  expect(await scaleImage('a.jpg', 3_000_000)).toMatchObject({ width: 2000, height: 1500 });
});

it('does not enlarge a photo', async () => {
  expect(await scaleImage('a.jpg', 16_000_000)).toMatchObject({ width: 4000, height: 3000 });
});

it('converts HEIC to JPEG', async () => {
  expect(await scaleImage('IMG_1.HEIC')).toMatchObject({ uri: 'file:///cache/scaled.jpeg' });
});

it('converts WebP to PNG, which keeps its transparency', async () => {
  expect(await scaleImage('logo.webp')).toMatchObject({ uri: 'file:///cache/scaled.png' });
});

it('releases its native bitmaps', async () => {
  await scaleImage('a.jpg');

  expect(unreleasedObjects.size).toBe(0);
});

it('names a file that the system cannot read', async () => {
  await expect(scaleImage('notes.txt')).rejects.toMatchObject({
    code: 'unreadableImage',
    details: { fileName: 'notes.txt' },
  });
});
