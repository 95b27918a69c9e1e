import { fireEvent, screen } from '@testing-library/react-native';

import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { renderApp } from '../../../test/renderApp';
import { importTestFile, startTestRuntime } from '../../../test/testRuntime';

it('rotates the selected page', async () => {
  const runtime = await startTestRuntime();
  const { id } = await importTestFile(runtime, await createTextPdf(['One', 'Two']));
  await renderApp(runtime.services, `/documents/${id}/organize`);
  const layout = { width: 390, height: 600 };
  fireEvent(await screen.findByLabelText('Pages'), 'layout', { nativeEvent: { layout } });

  fireEvent.press(screen.getByRole('checkbox', { name: 'Page 2' }));
  fireEvent.press(screen.getByRole('button', { name: 'Rotate' }));

  expect(screen.getByRole('checkbox', { name: 'Page 2, Rotated 90°' })).toBeChecked();
});
