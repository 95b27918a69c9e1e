import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';

it('starts with the file that another app shared', async () => {
  await renderApp(
    createFakeServices(),
    '/tools/office-to-pdf?uri=file%3A%2F%2F%2Fcache%2F1&name=Plan.docx&sizeBytes=2000',
  );

  expect(screen.getByText('Plan.docx')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Run' })).toBeEnabled();
});

it("deletes the picker's copy of a file that is replaced", async () => {
  const services = createFakeServices();
  const listCopies = () =>
    services.fileStore.listUris().filter((uri) => uri.includes('DocumentPicker'));
  await renderApp(services, '/tools/office-to-pdf');
  services.filePicker.nextFiles = [{ name: 'First.docx', bytes: new Uint8Array(1) }];
  await userEvent.press(screen.getByRole('button', { name: /^Choose a file/ }));

  services.filePicker.nextFiles = [{ name: 'Second.xlsx', bytes: new Uint8Array(1) }];
  await userEvent.press(await screen.findByRole('button', { name: 'Change file' }));

  await screen.findByText('Second.xlsx');
  await waitFor(() => expect(listCopies()).toHaveLength(1));
});
