/** For small records: Android cannot read a value above 2 MB back. */
export interface KeyValueStore {
  listKeys(): Promise<readonly string[]>;
  /** Returns one value per key, in the same order, with null for a missing key. */
  getValues(keys: string[]): Promise<(string | null)[]>;
  setValue(key: string, value: string): Promise<void>;
  deleteValue(key: string): Promise<void>;
}
