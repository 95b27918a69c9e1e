import { fireEvent, screen } from '@testing-library/react-native';

import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { renderApp } from '../../../test/renderApp';
import { importTestFile, startTestRuntime } from '../../../test/testRuntime';

it('makes one document per page by default', async () => {
  const runtime = await startTestRuntime();
  const { id } = await importTestFile(runtime, await createTextPdf(['One', 'Two']));
  await renderApp(runtime.services, `/tools/split?documentIds=${id}`);

  fireEvent.press(await screen.findByRole('button', { name: 'Run' }));

  expect(await screen.findAllByRole('button', { name: /^document \([12]\)$/ })).toHaveLength(2);
});
