import { router } from 'expo-router';
import { act, fireEvent, screen, userEvent, waitFor } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { renderApp } from '../../../test/renderApp';
import { startOcrRuntime } from '../../../test/startOcrRuntime';
import { importTestFile, startTestRuntime } from '../../../test/testRuntime';
import { createFolder } from '../../use-cases/folders';

it('shows the empty state on a fresh install', async () => {
  await renderApp(createFakeServices());

  expect(screen.getByText('No documents yet')).toBeOnTheScreen();
});

it('opens a document in the Viewer', async () => {
  const runtime = await startTestRuntime();
  await importTestFile(runtime, await createTextPdf(['One', 'Two'], { name: 'Lease.pdf' }));
  await renderApp(runtime.services);

  fireEvent.press(await screen.findByRole('button', { name: 'Lease' }));

  expect(await screen.findByRole('button', { name: 'Page 1 of 2' })).toBeOnTheScreen();
});

it('retries failed OCR from the Library', async () => {
  const { runtime, id, recognizeText } = await startOcrRuntime(await createTextPdf(['1']));
  await runtime.storage.documents.updateDocument(id, { ocrStatus: 'failed' });
  await renderApp(runtime.services);

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(recognizeText).toHaveBeenCalledTimes(1));
});

it('proposes the open folder for a scan that starts there', async () => {
  const runtime = await startTestRuntime();
  await createFolder(runtime.storage, 'taxes', 'Taxes');
  await renderApp(runtime.services, '/?folderId=taxes');

  await userEvent.press(await screen.findByRole('button', { name: 'Scan' }));
  await act(async () => router.navigate('/scan/save'));

  expect(await screen.findByRole('button', { name: /Folder/ })).toHaveTextContent(/Taxes/);
});

if (Platform.OS === 'android') {
  it("ends a search on Android's Back", async () => {
    const runtime = await startTestRuntime();
    await createFolder(runtime.storage, 'taxes', 'Taxes');
    await renderApp(runtime.services);
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await userEvent.paste(screen.getByLabelText('Search titles and text'), 'lease');

    const [, pressBack] = addListener.mock.lastCall;
    await act(async () => pressBack());

    expect(screen.getByLabelText('Search titles and text')).toHaveDisplayValue('');
  });
}
