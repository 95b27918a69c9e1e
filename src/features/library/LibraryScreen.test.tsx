import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { renderApp } from '../../../test/renderApp';
import { importTestFile, startTestRuntime } from '../../../test/testRuntime';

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
