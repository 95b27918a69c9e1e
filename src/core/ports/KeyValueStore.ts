/**
 * For small records: Android cannot read a value above 2 MB back. Write many in one call, because
 * iOS rewrites the whole store on each.
 */
export interface KeyValueStore {
  listKeys(): Promise<readonly string[]>;
  /** Returns one value per key, in the same order, with null for a missing key. */
  getValues(keys: string[]): Promise<(string | null)[]>;
  /** Atomic for each entry, but not across entries. */
  setValues(entries: [key: string, value: string][]): Promise<void>;
  deleteValues(keys: string[]): Promise<void>;
}
