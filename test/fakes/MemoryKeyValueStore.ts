import type { KeyValueStore } from '../../src/core/ports/KeyValueStore';

export class MemoryKeyValueStore implements KeyValueStore {
  readonly valuesByKey = new Map<string, string>();

  async listKeys(): Promise<string[]> {
    return [...this.valuesByKey.keys()];
  }

  async getValues(keys: string[]): Promise<(string | null)[]> {
    return keys.map((key) => this.valuesByKey.get(key) ?? null);
  }

  async setValues(entries: [string, string][]): Promise<void> {
    for (const [key, value] of entries) {
      this.valuesByKey.set(key, value);
    }
  }

  async deleteValues(keys: string[]): Promise<void> {
    for (const key of keys) {
      this.valuesByKey.delete(key);
    }
  }
}
