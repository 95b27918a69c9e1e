import { router } from 'expo-router';
import { act, screen, userEvent, waitFor } from 'expo-router/testing-library';

import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { renderApp } from '../../../test/renderApp';
import { importTestFile, startTestRuntime } from '../../../test/testRuntime';

async function renderTool(pathname) {
  const runtime = await startTestRuntime();
  await importTestFile(runtime, await createTextPdf(['One'], { name: 'Lease.pdf' }));
  await renderApp(runtime.services, pathname);
  await userEvent.press(await screen.findByRole('button', { name: 'Lease' }));
  return runtime.services;
}

it('takes a recent document as its source', async () => {
  await renderTool('/tools/split');

  expect(await screen.findByRole('button', { name: 'Run' })).toBeEnabled();
});

it('hides the error of a job once the options change', async () => {
  await renderTool('/tools/export');
  await userEvent.press(screen.getByRole('radio', { name: 'CSV' }));
  await userEvent.press(screen.getByRole('button', { name: 'Run' }));
  const error = await screen.findByText('No table was found. Export every line as a row instead.');

  await userEvent.press(screen.getByRole('radio', { name: 'Text' }));

  expect(error).not.toBeOnTheScreen();
});

it('asks before Back cancels a running job', async () => {
  const { fileStore } = await renderTool('/tools/split');
  jest.spyOn(fileStore, 'appendBase64').mockReturnValue(new Promise(() => {}));
  await userEvent.press(screen.getByRole('button', { name: 'Run' }));
  await screen.findByRole('progressbar', { name: 'Working…' });

  act(() => router.back());

  expect(await screen.findByText('Stop the work and leave?')).toBeOnTheScreen();
});

it('deletes the exported files when the result closes', async () => {
  const { fileStore } = await renderTool('/tools/export');
  const listExports = () => fileStore.listUris().filter((uri) => uri.endsWith('.txt'));
  await userEvent.press(screen.getByRole('button', { name: 'Run' }));
  await screen.findByText('Lease.txt');
  expect(listExports()).toHaveLength(1);

  await userEvent.press(screen.getByRole('button', { name: 'Back to options' }));

  await waitFor(() => expect(listExports()).toEqual([]));
});

it('refuses a document past the size limit before Run', async () => {
  const runtime = await startTestRuntime();
  const { id } = await importTestFile(runtime, await createTextPdf(['One']));
  await runtime.storage.documents.updateDocument(id, { sizeBytes: 150_000_001 });

  await renderApp(runtime.services, `/tools/compress?documentIds=${id}`);

  expect(await screen.findByText('This tool works on up to 150 MB at a time.')).toBeOnTheScreen();
});
