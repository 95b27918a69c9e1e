import type { KeyValueStore } from '../../src/core/ports/KeyValueStore';

export class MemoryKeyValueStore implements KeyValueStore {
  readonly valuesByKey = new Map<string, string>();

  async listKeys(): Promise<string[]> {
    return [...this.valuesByKey.keys()];
  }

  async getValues(keys: string[]): Promise<(string | null)[]> {
    return keys.map((key) => this.valuesByKey.get(key) ?? null);
  }

  async setValue(key: string, value: string): Promise<void> {
    this.valuesByKey.set(key, value);
  }

  async deleteValue(key: string): Promise<void> {
    this.valuesByKey.delete(key);
  }
}
