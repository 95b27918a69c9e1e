import { fireEvent, screen } from '@testing-library/react-native';

import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { renderProTool } from '../../../test/renderProTool';

it('lists the result of each file', async () => {
  await renderProTool('/tools/batch', [await createTextPdf(['One']), await createTextPdf(['Two'])]);

  fireEvent.press(await screen.findByRole('radio', { name: 'Watermark' }));
  fireEvent.press(screen.getByRole('button', { name: 'Run' }));

  expect(await screen.findAllByText('Watermark added')).toHaveLength(2);
});
