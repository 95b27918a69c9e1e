import { addListener } from 'expo-quick-actions';

import { createExpoScanShortcut } from './createExpoScanShortcut';

jest.mock('expo-quick-actions', () => ({
  initial: { id: 'scan' },
  addListener: jest.fn(() => ({ remove() {} })),
}));

it('reports the launch by the shortcut once', () => {
  const shortcut = createExpoScanShortcut();
  const listener = jest.fn();

  shortcut.subscribe(listener)();
  shortcut.subscribe(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports a use while the app runs', () => {
  const listener = jest.fn();
  createExpoScanShortcut().subscribe(listener);
  listener.mockClear();

  addListener.mock.lastCall[0]({ id: 'scan' });

  expect(listener).toHaveBeenCalledTimes(1);
});
