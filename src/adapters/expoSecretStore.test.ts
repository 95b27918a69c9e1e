import { setItemAsync } from 'expo-secure-store';

import { expoSecretStore } from './expoSecretStore';

const mockItems = new Map();
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  getItemAsync: async (key) => mockItems.get(key) ?? null,
  setItemAsync: jest.fn(async (key, value) => void mockItems.set(key, value)),
  deleteItemAsync: async (key) => void mockItems.delete(key),
}));

beforeEach(() => mockItems.clear());

it('stores a secret under its id, for this device only', async () => {
  await expoSecretStore.setSecret('provider-1', 'key');

  expect(setItemAsync).toHaveBeenLastCalledWith('provider-1', 'key', {
    keychainAccessible: 'whenUnlockedThisDeviceOnly',
  });
});

it('lists secrets that were stored concurrently', async () => {
  await Promise.all([expoSecretStore.setSecret('a', '1'), expoSecretStore.setSecret('b', '2')]);

  expect(await expoSecretStore.listSecretIds()).toEqual(['a', 'b']);
});

it('neither returns nor lists a deleted secret', async () => {
  await expoSecretStore.setSecret('a', '1');

  await expoSecretStore.deleteSecret('a');

  expect(await expoSecretStore.getSecret('a')).toBeNull();
  expect(await expoSecretStore.listSecretIds()).toEqual([]);
});
