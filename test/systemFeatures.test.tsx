import { useKeepAwake } from 'expo-keep-awake';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { redirectSystemPath } from '../app/+native-intent';
import { createFakeServices } from './fakes/createFakeServices';
import { createTextPdf } from './fixtures/createTextPdf';
import { renderApp } from './renderApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

it('keeps the screen awake only once a job runs', async () => {
  await renderApp(createFakeServices(), '/settings/backup');
  expect(useKeepAwake).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Back up now' }));

  await screen.findByText(/^Your backup is ready/);
  expect(useKeepAwake).toHaveBeenCalled();
});

it('shows the space that the app uses', async () => {
  await renderApp(createFakeServices(), '/settings/storage');

  expect(await screen.findByText('used on this phone')).toBeOnTheScreen();
});

it('opens a PDF of another app in the Viewer', async () => {
  const services = createFakeServices();
  services.fileStore.writeBytes('content://mail/7', (await createTextPdf(['One'])).bytes);
  await renderApp(services);

  const file = { uri: 'content://mail/7', name: 'Lease.pdf', mimeType: null };
  act(() => void services.systemEvents.emit('files', [file]));

  await waitFor(() => expect(screen).toHaveSegments(['documents', '[documentId]']));
});

it.each(['/', '/settings/storage'])('opens the scanner by its shortcut from %s', async (url) => {
  const services = createFakeServices();
  await renderApp(services, url);

  act(() => void services.systemEvents.emit('scan'));

  await waitFor(() => expect(screen).toHavePathname('/scan'));
});

it('opens the scanner when its shortcut launches the app', async () => {
  const services = createFakeServices();
  services.scanShortcut.subscribe = (listener) => {
    listener();
    return () => {};
  };

  await renderApp(services);

  await waitFor(() => expect(screen).toHavePathname('/scan'));
});

it.each([
  ['content://mail/7', true, '/'],
  ['file:///Documents/Inbox/a.pdf', false, null],
  ['ownleaf://expo-sharing', false, null],
  ['ownleaf://settings', false, 'ownleaf://settings'],
])('routes the system URL %s (initial: %s) to %s', (path, initial, expectedPath) => {
  expect(redirectSystemPath({ path, initial })).toBe(expectedPath);
});
