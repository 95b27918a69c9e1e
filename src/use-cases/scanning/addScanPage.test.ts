import { startTestRuntime } from '../../../test/testRuntime';
import { AppError } from '../../core/AppError';
import { addScanPage, addScanPagesFromPhotos } from './addScanPage';
import { saveScan } from './saveScan';

/** The engine cannot decode this photo. */
function createPhoto(runtime, content = 'photo') {
  const file = { name: 'photo.jpg', bytes: Buffer.from(content) };
  return { ...runtime.services.photoPicker.copyToCache(file), width: 600, height: 800 };
}

function addPage(runtime, content, options = {}) {
  return addScanPage(runtime, createPhoto(runtime, content), { idFormat: null, ...options });
}

function readPhotos({ storage: { scanDraft }, services: { fileStore } }) {
  const { pages } = scanDraft.draft.getValue();
  return pages.map((page) => fileStore.readBytes(scanDraft.getPhoto(page).uri).toString());
}

it('keeps the whole photo when detection fails', async () => {
  expect(await addPage(await startTestRuntime())).toMatchObject({ corners: null, filter: 'auto' });
});

it('crops an undetected ID to the guide', async () => {
  const options = { idFormat: 'card', isFromCamera: true };

  const { corners } = await addPage(await startTestRuntime(), 'front', options);

  expect(corners[0]).toEqual([expect.closeTo(0.08), expect.closeTo(0.3)]);
});

it('keeps pages across a relaunch', async () => {
  const runtime = await startTestRuntime();

  await addPage(runtime, 'first');

  expect(readPhotos(await startTestRuntime(runtime.services))).toEqual(['first']);
});

it('puts a retake at the index of the page that it replaces', async () => {
  const runtime = await startTestRuntime();
  const { id } = await addPage(runtime, 'blurred');
  await addPage(runtime, 'second');

  await addPage(runtime, 'sharp', { replacedPageId: id });

  expect(readPhotos(runtime)).toEqual(['sharp', 'second']);
});

it('erases the photo of a deleted page', async () => {
  const runtime = await startTestRuntime();
  const { id } = await addPage(runtime);

  await runtime.storage.scanDraft.deletePages([id]);

  expect(runtime.services.fileStore.listUris()).toEqual([]);
});

it('adds the other photos when one is unreadable', async () => {
  const runtime = await startTestRuntime();
  const photos = [createPhoto(runtime, 'damaged'), createPhoto(runtime, 'intact')];
  jest
    .spyOn(runtime.services.imageScaler, 'scaleImage')
    .mockRejectedValueOnce(new AppError('unreadableImage', 'no decoder'));

  await addScanPagesFromPhotos(runtime, photos, { idFormat: null });

  expect(readPhotos(runtime)).toEqual(['intact']);
});

it('keeps the pages when saving fails', async () => {
  const runtime = await startTestRuntime();
  await addPage(runtime, 'first');

  const saving = saveScan(runtime, { title: 'Scan', folderId: null, pageSize: 'a4' });

  await expect(saving).rejects.toMatchObject({ code: 'unreadableImage' });
  expect(readPhotos(runtime)).toEqual(['first']);
});
