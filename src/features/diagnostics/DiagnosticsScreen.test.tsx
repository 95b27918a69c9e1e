import { screen } from 'expo-router/testing-library';

import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { renderProTool } from '../../../test/renderProTool';

it('reports on the document that it is opened with', async () => {
  await renderProTool('/tools/diagnostics', [await createTextPdf(['One'])]);

  expect(await screen.findByText('No problems found.')).toBeOnTheScreen();
});
