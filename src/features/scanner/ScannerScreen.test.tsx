import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AppState, View } from 'react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { renderApp } from '../../../test/renderApp';
import { startOcrRuntime } from '../../../test/startOcrRuntime';
import { MeasuredView } from '../../components/MeasuredView';
import { AppError } from '../../core/AppError';

const appStateListeners = new Set();
jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

async function leaveAndReturn() {
  for (const state of ['background', 'active']) {
    await act(async () => appStateListeners.forEach((listener) => listener(state)));
  }
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

it('starts the camera on return from Settings once access is allowed', async () => {
  const services = createFakeServices();
  jest.spyOn(services.camera, 'getPermission').mockResolvedValueOnce('denied');
  await renderApp(services, '/scan');
  await pressButton('Open Settings');

  await leaveAndReturn();

  expect(await screen.findByRole('button', { name: 'Take picture' })).toBeOnTheScreen();
});

it('offers a photo import when the camera does not start', async () => {
  const services = createFakeServices();
  services.camera.Preview = ({ onError }) => <View testID="camera" onLayout={onError} />;
  await renderApp(services, '/scan');
  await layOutViews('Take picture');

  fireEvent(await screen.findByTestId('camera'), 'layout');

  expect(screen.getByRole('button', { name: 'Import photo instead' })).toBeOnTheScreen();
});

it('moves a crop corner with an accessibility action', async () => {
  const services = createFakeServices();
  await renderApp(services, '/scan');
  await layOutViews('Take picture');
  await pressButton('Take picture');
  await pressButton('Page 1');
  await pressButton('Crop');
  await layOutViews('Done');

  fireEvent(screen.getByRole('button', { name: 'Top left corner' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveRight' },
  });

  await waitFor(() => {
    const { pages } = JSON.parse(services.keyValueStore.valuesByKey.get('scanDraft'));
    expect(pages[0].corners[0]).toEqual([0.02, 0]);
  });
});

it('proposes a title with the date and the time', async () => {
  await renderApp(createFakeServices(), '/scan/save');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue(/^Scan \d{4}-\d\d-\d\d \d\d\.\d\d$/);
});

it('opens Photos again on return from Settings after a denial', async () => {
  const services = createFakeServices();
  services.photoPicker.nextFiles = [{ name: 'photo.jpg', bytes: new Uint8Array(1) }];
  jest
    .spyOn(services.photoPicker, 'pickPhotos')
    .mockRejectedValueOnce(new AppError('photosDenied', 'restricted'));
  await renderApp(services, '/tools/image-to-pdf?start=picker');
  await pressButton('Open Settings');

  await leaveAndReturn();

  expect(await screen.findByText('Page 1 of 1')).toBeOnTheScreen();
});

it('turns the torch off when the user leaves', async () => {
  await renderApp(createFakeServices(), '/scan');
  fireEvent.press(await screen.findByRole('switch', { name: 'Torch' }));

  fireEvent.press(screen.getByRole('tab', { name: 'Library' }));
  fireEvent.press(screen.getByRole('tab', { name: 'Scan' }));

  expect(await screen.findByRole('switch', { name: 'Torch' })).not.toBeChecked();
});

it('says how many words the OCR tool added', async () => {
  const { runtime, id } = await startOcrRuntime(await createTextPdf(['1']));
  await renderApp(runtime.services, `/tools/ocr?documentIds=${id}`);

  await pressButton('Run');

  expect(await screen.findByText('1 word is now searchable.')).toBeOnTheScreen();
});

/** Waits for a screen's button, then gives its measured views a size, because Jest has no layout. */
async function layOutViews(buttonName) {
  await screen.findByRole('button', { name: buttonName });
  for (const view of screen.UNSAFE_getAllByType(MeasuredView)) {
    fireEvent(view.children[0], 'layout', { nativeEvent: { layout: { width: 390, height: 520 } } });
  }
}
