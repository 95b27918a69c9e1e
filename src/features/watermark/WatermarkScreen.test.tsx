import { fireEvent, screen } from '@testing-library/react-native';

import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { renderProTool } from '../../../test/renderProTool';

it('disables Run for a page that the document lacks', async () => {
  await renderProTool('/tools/watermark', [await createTextPdf(['One'])]);

  fireEvent.changeText(await screen.findByLabelText('Pages'), '2');

  expect(screen.getByRole('button', { name: 'Run' })).toBeDisabled();
});
