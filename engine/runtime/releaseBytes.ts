/**
 * Frees the whole buffer behind `bytes` now, and leaves every view of it empty. Left to the garbage
 * collector, tens of megabytes of dead buffers accumulate.
 */
export function releaseBytes(bytes: ArrayBufferView<ArrayBuffer>): void {
  bytes.buffer.transfer(0);
}
