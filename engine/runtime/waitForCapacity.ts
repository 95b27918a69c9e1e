// The WebView bridge has no flow control, so the number of unacknowledged chunks is bounded here.
const MAX_PENDING_CHUNK_COUNT = 8;

/** Waits for and removes the oldest of `pendingChunks` when no further chunk may be sent. */
export async function waitForCapacity(pendingChunks: Promise<unknown>[]): Promise<void> {
  if (pendingChunks.length >= MAX_PENDING_CHUNK_COUNT) {
    await pendingChunks.shift();
  }
}
