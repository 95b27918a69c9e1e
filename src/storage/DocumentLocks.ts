import { Mutex } from 'async-mutex';

/** One lock per document. A lock is not reentrant. */
export class DocumentLocks {
  private readonly mutexesByDocumentId = new Map<string, Mutex>();

  async runExclusive<Result>(documentIds: string[], task: () => Promise<Result>): Promise<Result> {
    // Every caller acquires in the same order, which rules out a deadlock.
    const mutexes = [...new Set(documentIds)].sort().map((id) => this.getMutex(id));
    for (const mutex of mutexes) {
      await mutex.acquire();
    }
    try {
      return await task();
    } finally {
      for (const mutex of mutexes) {
        mutex.release();
      }
    }
  }

  private getMutex(documentId: string): Mutex {
    const mutex = this.mutexesByDocumentId.get(documentId) ?? new Mutex();
    this.mutexesByDocumentId.set(documentId, mutex);
    return mutex;
  }
}
