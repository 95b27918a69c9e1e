import { screen, userEvent } from 'expo-router/testing-library';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';

it('explains a file that is not a font', async () => {
  const services = createFakeServices();
  services.filePicker.nextFiles = [{ name: 'notes.ttf', bytes: Buffer.from('notes') }];
  await renderApp(services, '/tools/fonts');

  await userEvent.press(screen.getByRole('button', { name: 'Import font' }));

  expect(await screen.findByText(/“notes.ttf” is not a usable font/)).toBeOnTheScreen();
});
