import { fireEvent, screen } from 'expo-router/testing-library';

import { createApplicationPdf } from '../../../test/fixtures/createFormPdf';
import { renderApp } from '../../../test/renderApp';
import { importTestFile, startTestRuntime } from '../../../test/testRuntime';

async function openFillEditor() {
  const runtime = await startTestRuntime();
  const document = await importTestFile(runtime, await createApplicationPdf());
  await runtime.indexer.waitUntilIndexed(document.id);
  await renderApp(runtime.services, `/documents/${document.id}/fill`);
}

it('undoes the typing in one field as one step', async () => {
  await openFillEditor();
  const input = await screen.findByLabelText('Full Name');
  fireEvent.changeText(input, 'A');
  fireEvent.changeText(input, 'An');

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(input).toHaveDisplayValue('');
});

it('leads to the Profile screen when Autofill has nothing to fill from', async () => {
  await openFillEditor();

  fireEvent.press(await screen.findByRole('button', { name: 'Autofill from profile' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Edit profile' }));

  expect(await screen.findByLabelText('Company')).toBeOnTheScreen();
});
