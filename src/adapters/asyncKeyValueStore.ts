import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../core/ports/KeyValueStore';

/** AsyncStorage rejects an empty list, so none is passed on. */
export const asyncKeyValueStore: KeyValueStore = {
  listKeys: () => AsyncStorage.getAllKeys(),

  async getValues(keys) {
    const entries = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
    return entries.map(([, value]) => value ?? null);
  },

  async setValues(entries) {
    if (entries.length > 0) {
      await AsyncStorage.multiSet(entries);
    }
  },

  async deleteValues(keys) {
    if (keys.length > 0) {
      await AsyncStorage.multiRemove(keys);
    }
  },
};
