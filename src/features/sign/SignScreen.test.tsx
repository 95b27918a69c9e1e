import { screen, userEvent } from 'expo-router/testing-library';
import { Keyboard } from 'react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { SIGNATURE_PATH } from '../../../test/fixtures/annotations';
import { renderApp } from '../../../test/renderApp';
import { renderCanvasEditor } from '../../../test/renderCanvasEditor';
import { startTestRuntime } from '../../../test/testRuntime';
import { saveSignature } from '../../use-cases/saveSignature';

const SIGNATURE = { name: 'Ada', svgPath: SIGNATURE_PATH, color: '#000000' };

it('places a saved signature on the page', async () => {
  const runtime = await startTestRuntime();
  await saveSignature(runtime, SIGNATURE);
  await renderCanvasEditor(runtime, 'sign');

  await userEvent.press(screen.getByRole('button', { name: 'Signature' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Ada' }));

  expect(await screen.findByRole('button', { name: 'Placed signature' })).toBeOnTheScreen();
});

it('keeps the text of a dismissed form when its layout fails', async () => {
  const runtime = await startTestRuntime();
  await renderCanvasEditor(runtime, 'sign');
  jest.spyOn(runtime.services.assetStore, 'getAssetUri').mockRejectedValue(new Error('No font'));
  await userEvent.press(screen.getByRole('button', { name: 'Text' }));
  await userEvent.paste(await screen.findByLabelText('Text'), 'Madrid');

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Keep editing' }));

  expect(await screen.findByDisplayValue('Madrid')).toBeOnTheScreen();
});

it('opens an empty pad from the list of signatures', async () => {
  await renderApp(createFakeServices(), '/settings/signatures');

  await userEvent.press(screen.getByRole('button', { name: 'New signature' }));

  expect(await screen.findByRole('button', { name: 'Save signature' })).toBeDisabled();
});

it('deletes a saved signature after a confirmation', async () => {
  const runtime = await startTestRuntime();
  await saveSignature(runtime, SIGNATURE);
  await renderApp(runtime.services, '/settings/signatures');

  await userEvent.press(screen.getByRole('button', { name: 'More for Ada' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Delete' }));
  await screen.findByText('Delete “Ada”?');
  await userEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('No signatures yet')).toBeOnTheScreen();
});

it('keeps the pad open when a tap outside it puts the keyboard away', async () => {
  await renderApp(createFakeServices(), '/settings/signatures');
  await userEvent.press(screen.getByRole('button', { name: 'New signature' }));
  const backdrop = await screen.findByTestId('sheet-backdrop', { includeHiddenElements: true });
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);

  await userEvent.press(backdrop);

  expect(screen.getByRole('img', { name: 'Signature pad' })).toBeOnTheScreen();
});
