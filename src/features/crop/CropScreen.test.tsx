import { fireEvent, screen } from '@testing-library/react-native';

import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { renderProTool } from '../../../test/renderProTool';

it('disables Run while a margin is not a number', async () => {
  await renderProTool('/tools/crop', [await createTextPdf(['One'])]);

  fireEvent.changeText(await screen.findByLabelText('Left'), '1,2,3');

  expect(screen.getByText('Enter a length, such as 12.5.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Run' })).toBeDisabled();
});
