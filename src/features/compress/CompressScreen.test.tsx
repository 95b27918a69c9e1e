import { fireEvent, screen } from 'expo-router/testing-library';

import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { renderApp } from '../../../test/renderApp';
import { importTestFile, startTestRuntime } from '../../../test/testRuntime';

it('describes the level that the slider selects', async () => {
  const runtime = await startTestRuntime();
  const { id } = await importTestFile(runtime, await createTextPdf(['One']));
  await renderApp(runtime.services, `/tools/compress?documentIds=${id}`);

  fireEvent(await screen.findByLabelText('Compression'), 'valueChange', 2);

  expect(await screen.findByText('Smallest file. Photos up to 1000 px.')).toBeOnTheScreen();
});
