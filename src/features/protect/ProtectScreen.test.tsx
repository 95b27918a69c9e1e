import { fireEvent, screen } from '@testing-library/react-native';

import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { renderProTool } from '../../../test/renderProTool';

it('does not run while the repeated password differs', async () => {
  await renderProTool('/tools/protect', [await createTextPdf(['One'])]);

  fireEvent.changeText(await screen.findByLabelText('Password'), 'abcd');
  fireEvent.changeText(screen.getByLabelText('Repeat password'), 'abce');

  expect(screen.getByRole('alert')).toHaveTextContent('The passwords do not match.');
  expect(screen.getByRole('button', { name: 'Run' })).toBeDisabled();
});
