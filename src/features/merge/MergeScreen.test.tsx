import { fireEvent, screen } from '@testing-library/react-native';

import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { renderApp } from '../../../test/renderApp';
import { importTestFile, startTestRuntime } from '../../../test/testRuntime';

it('saves the merged PDF under the typed name', async () => {
  const runtime = await startTestRuntime();
  const first = await importTestFile(runtime, await createTextPdf(['One']));
  const second = await importTestFile(runtime, await createTextPdf(['Two']));
  await renderApp(runtime.services, `/tools/merge?documentIds=${first.id},${second.id}`);

  fireEvent.changeText(await screen.findByLabelText('Name of the new PDF'), 'Application');
  fireEvent.press(screen.getByRole('button', { name: 'Run' }));

  expect(await screen.findByRole('button', { name: 'Application' })).toHaveTextContent(/2 pages/);
});
