import { Mutex } from 'async-mutex';
import { union, without } from 'es-toolkit';
import * as SecureStore from 'expo-secure-store';

import type { SecretStore } from '../core/ports/SecretStore';

/** expo-secure-store cannot list its entries, so one entry holds the ids of the others. */
const INDEX_KEY = 'secretIds';

const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
const indexMutex = new Mutex();

async function listSecretIds(): Promise<string[]> {
  const index = await SecureStore.getItemAsync(INDEX_KEY, OPTIONS);
  return index ? index.split(',') : [];
}

function updateIndex(update: (secretIds: string[]) => string[]): Promise<void> {
  return indexMutex.runExclusive(async () => {
    const secretIds = update(await listSecretIds());
    await SecureStore.setItemAsync(INDEX_KEY, secretIds.join(','), OPTIONS);
  });
}

export const expoSecretStore: SecretStore = {
  listSecretIds,

  getSecret: (secretId) => SecureStore.getItemAsync(secretId, OPTIONS),

  async setSecret(secretId, secret) {
    await updateIndex((secretIds) => union(secretIds, [secretId]));
    await SecureStore.setItemAsync(secretId, secret, OPTIONS);
  },

  async deleteSecret(secretId) {
    await SecureStore.deleteItemAsync(secretId, OPTIONS);
    await updateIndex((secretIds) => without(secretIds, secretId));
  },
};
