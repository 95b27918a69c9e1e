import { fireEvent, render, screen } from '@testing-library/react-native';

import { MemoryFileStore } from '../../test/fakes/MemoryFileStore';
import { createSharedObject, unreleasedObjects } from '../../test/native/fakeImageManipulator';
import { createExpoCamera } from './createExpoCamera';

jest.mock('expo-image-manipulator', () => require('../../test/native/fakeImageManipulator'));
jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

/** Starts a camera that, like iOS, rejects a capture while another one runs. */
function startSession() {
  let isCapturing = false;
  const takePictureAsync = jest.fn(async () => {
    if (isCapturing) {
      throw new Error('Camera is not ready yet');
    }
    isCapturing = true;
    await new Promise(setImmediate);
    isCapturing = false;
    return createSharedObject({});
  });
  const { Preview } = createExpoCamera(new MemoryFileStore());
  const onReady = jest.fn();
  render(<Preview isTorchOn={false} onReady={onReady} onError={jest.fn()} />, {
    createNodeMock: () => ({ takePictureAsync }),
  });
  fireEvent(screen.root, 'cameraReady');
  return { session: onReady.mock.lastCall[0], takePictureAsync };
}

it('takes a photo before a silent frame that is waiting', async () => {
  const { session, takePictureAsync } = startSession();

  await Promise.all([session.takeFrame(1000), session.takeFrame(1000), session.takePhoto(1000)]);

  const shutterSounds = takePictureAsync.mock.calls.map(([options]) => options.shutterSound);
  expect(shutterSounds).toEqual([false, true, false]);
});

it('scales a frame down natively', async () => {
  const { session } = startSession();

  expect(await session.takeFrame(750_000)).toMatchObject({ width: 1000, height: 750 });
});

it('releases the native picture', async () => {
  await startSession().session.takeFrame(1000);

  expect(unreleasedObjects.size).toBe(0);
});

it('reports a failed capture', async () => {
  const { session, takePictureAsync } = startSession();
  takePictureAsync.mockRejectedValue(new Error('Image could not be captured'));

  await expect(session.takePhoto(1000)).rejects.toMatchObject({ code: 'captureFailed' });
});
