import type { SecretStore } from '../../../src/core/ports/SecretStore';

const CACHE_NAME = 'secrets';

/** Cache Storage keeps keys apart from the app's records and files, as the keystore does. */
export const cacheSecretStore: SecretStore = {
  async listSecretIds() {
    const cache = await caches.open(CACHE_NAME);
    const requests = await cache.keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },

  async getSecret(secretId) {
    const response = await caches.match(`/${secretId}`, { cacheName: CACHE_NAME });
    return response ? response.text() : null;
  },

  async setSecret(secretId, secret) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${secretId}`, new Response(secret));
  },

  async deleteSecret(secretId) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(`/${secretId}`);
  },
};
