import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { MemoryFileStore } from '../../test/fakes/MemoryFileStore';
import { createExpoFilePicker } from './createExpoFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const OPTIONS = { mimeTypes: ['application/pdf'], allowsMultiple: true };

beforeEach(() => {
  getDocumentAsync.mockReset().mockResolvedValue({ canceled: true, assets: null });
});

it('returns no files when the user cancels', async () => {
  expect(await createExpoFilePicker(new MemoryFileStore()).pickFiles(OPTIONS)).toEqual([]);
});

it('measures a file whose provider reports no size', async () => {
  const fileStore = new MemoryFileStore();
  await fileStore.writeText('file:///cache/copy', '12345');
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///cache/copy', name: 'Lease.pdf' }],
  });

  const files = await createExpoFilePicker(fileStore).pickFiles(OPTIONS);

  expect(files).toEqual([{ uri: 'file:///cache/copy', name: 'Lease.pdf', sizeBytes: 5 }]);
});

it('deletes the second copy that iOS makes of a picked file', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const fileStore = new MemoryFileStore();
  await fileStore.writeText('file:///tmp/app.ownleaf.pdf-Inbox/Lease.pdf', '12345');
  await fileStore.writeText('file:///cache/copy', '12345');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/copy' }] });

  await createExpoFilePicker(fileStore).pickFiles(OPTIONS);

  expect(fileStore.listUris()).toEqual(['file:///cache/copy']);
});

it('opens one picker on a double tap', async () => {
  const picker = createExpoFilePicker(new MemoryFileStore());

  await Promise.all([picker.pickFiles(OPTIONS), picker.pickFiles(OPTIONS)]);

  expect(getDocumentAsync).toHaveBeenCalledTimes(1);
});
