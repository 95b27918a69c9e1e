import { screen } from '@testing-library/react-native';

import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { renderApp } from '../../../test/renderApp';
import { importTestFile, startTestRuntime } from '../../../test/testRuntime';

it('previews the text of the document', async () => {
  const runtime = await startTestRuntime();
  const { id } = await importTestFile(runtime, await createTextPdf(['Rent is due monthly.']));

  await renderApp(runtime.services, `/tools/export?documentIds=${id}`);

  expect(await screen.findByText('Rent is due monthly.')).toBeOnTheScreen();
});
