import { fireEvent, screen } from 'expo-router/testing-library';

import { createPhotoAlbumPdf } from '../../../test/fixtures/createPhotoAlbumPdf';
import { renderApp } from '../../../test/renderApp';
import { importTestFile, startTestRuntime } from '../../../test/testRuntime';

it('opens the preview of a listed image', async () => {
  const runtime = await startTestRuntime();
  const { id } = await importTestFile(runtime, await createPhotoAlbumPdf());
  await renderApp(runtime.services, `/tools/extract?documentIds=${id}`);

  fireEvent.press(await screen.findByRole('button', { name: 'Image 1' }));

  expect(await screen.findByText('Image 1 of 10')).toBeOnTheScreen();
});
