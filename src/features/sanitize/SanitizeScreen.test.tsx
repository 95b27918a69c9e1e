import { fireEvent, screen } from '@testing-library/react-native';

import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { renderProTool } from '../../../test/renderProTool';

it('asks before it erases the original', async () => {
  await renderProTool('/tools/sanitize', [await createTextPdf(['One'])]);
  await screen.findByLabelText('Metadata');

  fireEvent(screen.getByLabelText('Replace original'), 'valueChange', true);
  fireEvent.press(screen.getByRole('button', { name: 'Run' }));

  expect(await screen.findByText('Replace the original?')).toBeOnTheScreen();
});
