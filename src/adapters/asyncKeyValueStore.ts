import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../core/ports/KeyValueStore';

export const asyncKeyValueStore: KeyValueStore = {
  listKeys: () => AsyncStorage.getAllKeys(),
  async getValues(keys) {
    // Android rejects an empty list of keys.
    const entries = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
    return entries.map(([, value]) => value ?? null);
  },
  setValue: (key, value) => AsyncStorage.setItem(key, value),
  deleteValue: (key) => AsyncStorage.removeItem(key),
};
