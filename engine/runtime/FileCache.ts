import { LRUCache } from 'lru-cache';

export const CACHE_BUDGET_BYTES = 64_000_000;

type Bytes = Uint8Array<ArrayBuffer>;

/** The files that one thread has read most recently. */
export class FileCache {
  // A file above the budget counts as the whole budget: it evicts the others but stays cached,
  // so paging through it transfers it once.
  private readonly bytesByKey = new LRUCache<string, Bytes>({
    maxSize: CACHE_BUDGET_BYTES,
    sizeCalculation: (bytes) => Math.min(bytes.length + 1, CACHE_BUDGET_BYTES),
  });
  private readonly pendingReadsByKey = new Map<string, Promise<Bytes>>();

  /** Concurrent calls with one `key` share one call of `readFile`. */
  async getBytes(key: string, readFile: () => Promise<Bytes>): Promise<Bytes> {
    const cachedBytes = this.bytesByKey.get(key) ?? this.pendingReadsByKey.get(key);
    if (cachedBytes) {
      return cachedBytes;
    }
    const pendingRead = readFile();
    this.pendingReadsByKey.set(key, pendingRead);
    try {
      const bytes = await pendingRead;
      this.bytesByKey.set(key, bytes);
      return bytes;
    } finally {
      this.pendingReadsByKey.delete(key);
    }
  }
}
