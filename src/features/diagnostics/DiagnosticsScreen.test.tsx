import { screen } from 'expo-router/testing-library';

import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { renderApp } from '../../../test/renderApp';
import { importTestFile, startTestRuntime } from '../../../test/testRuntime';

it('reports on the document that it is opened with', async () => {
  const runtime = await startTestRuntime();
  const { id } = await importTestFile(runtime, await createTextPdf(['One']));
  await runtime.services.billing.buy();

  await renderApp(runtime.services, `/tools/diagnostics?documentIds=${id}`);

  expect(await screen.findByText('No problems found.')).toBeOnTheScreen();
});
