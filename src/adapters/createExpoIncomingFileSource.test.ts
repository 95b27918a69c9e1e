import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';

import { MemoryFileStore } from '../../test/fakes/MemoryFileStore';
import { createExpoIncomingFileSource } from './createExpoIncomingFileSource';

jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(),
  getInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }));
jest.mock('../../modules/content-info', () => ({
  requireContentInfo: () => ({
    getContentInfo: async () => ({ name: 'Año 1.pdf', mimeType: 'application/pdf' }),
  }),
}));

const INBOX_URI = 'file:///data/Inbox/A%C3%B1o%201.pdf';
const FILE_URI = Platform.OS === 'ios' ? INBOX_URI : 'content://mail/attachments/7';

const flushTasks = () => new Promise(setImmediate);

async function launchApp(launchUrl: string | null, fileStore = new MemoryFileStore()) {
  Linking.getLinkingURL.mockReturnValue(launchUrl);
  Linking.getInitialURL.mockResolvedValue(launchUrl);
  const source = createExpoIncomingFileSource(fileStore);
  const receivedFiles = [];
  const listener = async (files) => receivedFiles.push(...files);
  source.subscribe(listener);
  await flushTasks();
  return { source, listener, receivedFiles };
}

async function openUrl(url: string) {
  Linking.addEventListener.mock.lastCall[1]({ url });
  await flushTasks();
}

beforeEach(() => {
  jest.clearAllMocks();
  getSharedPayloads.mockReturnValue([]);
});

it('delivers the file that launched the app once', async () => {
  const { source, listener, receivedFiles } = await launchApp(FILE_URI);

  source.subscribe(listener);
  await flushTasks();

  expect(receivedFiles).toMatchObject([{ uri: FILE_URI, name: 'Año 1.pdf' }]);
});

it('delivers a file that is opened while the app runs', async () => {
  const { receivedFiles } = await launchApp(null);

  await openUrl(FILE_URI);

  expect(receivedFiles).toMatchObject([{ uri: FILE_URI }]);
});

it('delivers the files of a share without its web address', async () => {
  getSharedPayloads.mockReturnValue([{ value: 'https://example.com' }, { value: FILE_URI }]);

  const { receivedFiles } = await launchApp('ownleaf://expo-sharing');

  expect(receivedFiles).toMatchObject([{ uri: FILE_URI }]);
});

it('clears a share after its delivery', async () => {
  await launchApp('ownleaf://expo-sharing');

  expect(clearSharedPayloads).toHaveBeenCalledTimes(1);
});

it('delivers a share that did not open the app at the next launch', async () => {
  getSharedPayloads.mockReturnValue([{ value: FILE_URI }]);

  const { receivedFiles } = await launchApp(null);

  expect(receivedFiles).toMatchObject([{ uri: FILE_URI }]);
});

it('ignores a link to a screen', async () => {
  const { receivedFiles } = await launchApp('ownleaf://settings');

  expect(receivedFiles).toEqual([]);
});

const itOnIos = Platform.OS === 'ios' ? it : it.skip;

itOnIos.each([
  ['after its delivery', INBOX_URI],
  ['that an earlier launch left', null],
])('deletes a copy in the inbox %s', async (_condition, launchUrl) => {
  const fileStore = new MemoryFileStore();
  await fileStore.writeText(INBOX_URI, 'content');

  await launchApp(launchUrl, fileStore);

  expect(fileStore.listUris()).toEqual([]);
});
