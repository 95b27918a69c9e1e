import { fireEvent, screen } from '@testing-library/react-native';

import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { renderApp } from '../../../test/renderApp';
import { importTestFile, startTestRuntime } from '../../../test/testRuntime';

async function renderSplit() {
  const runtime = await startTestRuntime();
  const { id } = await importTestFile(runtime, await createTextPdf(['One', 'Two']));
  await renderApp(runtime.services, `/tools/split?documentIds=${id}`);
}

it('makes one document per page by default', async () => {
  await renderSplit();

  fireEvent.press(await screen.findByRole('button', { name: 'Run' }));

  expect(await screen.findAllByRole('button', { name: /^document \([12]\)$/ })).toHaveLength(2);
});

it('explains a range past the last page', async () => {
  await renderSplit();

  fireEvent.press(await screen.findByRole('radio', { name: 'Page ranges' }));
  fireEvent.changeText(screen.getByLabelText('Pages'), '1, 2-3');

  expect(screen.getByRole('alert')).toHaveTextContent('There is no page 3. The last page is 2.');
});
