import { startRuntimeWithoutEngine } from '../../../test/testRuntime';
import { shareText } from './shareText';

it('deletes the copy when the system releases it', async () => {
  const runtime = await startRuntimeWithoutEngine();
  runtime.services.fileSharer.shareFile = async (_uri, _mimeType, onRelease) => onRelease();

  await shareText(runtime, 'Summary.txt', 'Confidential');

  expect(runtime.services.fileStore.listUris()).toEqual([]);
});

it('keeps the copy while the recipient may read it', async () => {
  const runtime = await startRuntimeWithoutEngine();

  await shareText(runtime, 'Summary.txt', 'Confidential');

  expect(runtime.services.fileStore.listUris()).toEqual([expect.stringMatching(/Summary\.txt$/)]);
});

it('deletes the copy when the share sheet fails to open', async () => {
  const runtime = await startRuntimeWithoutEngine();
  runtime.services.fileSharer.shareFile = () => Promise.reject(new Error('no activity'));

  await expect(shareText(runtime, 'Summary.txt', 'Confidential')).rejects.toThrow('no activity');

  expect(runtime.services.fileStore.listUris()).toEqual([]);
});
