import { screen, userEvent } from 'expo-router/testing-library';

import { renderCanvasEditor } from '../../../test/renderCanvasEditor';
import { startTestRuntime } from '../../../test/testRuntime';

it('keeps a colour for each pen', async () => {
  await renderCanvasEditor(await startTestRuntime(), 'annotate');

  await userEvent.press(screen.getByRole('radio', { name: 'Green' }));
  await userEvent.press(screen.getByRole('radio', { name: 'Highlighter' }));

  expect(screen.getByRole('radio', { name: 'Yellow' })).toBeChecked();
});
