import { CHUNK_SIZE_BYTES } from '../../../src/core/engine/protocol';
import { ByteWriter } from './ByteWriter';

/** Has to copy or encode `chunk` before it resolves, because the next chunk reuses the memory. */
export type ChunkConsumer = (chunk: Uint8Array) => Promise<void> | void;

// Split writes thousands of files, and a buffer for each would be most of its garbage.
const idleBuffers: ByteWriter[] = [];

/** Passes a file on in chunks, so that it is never in memory as a whole. */
export class ChunkWriter {
  /** Holds what has not been passed on yet. */
  readonly buffer = idleBuffers.pop() ?? new ByteWriter();
  private readonly consumeChunk: ChunkConsumer;
  private flushedByteCount = 0;

  constructor(consumeChunk: ChunkConsumer) {
    this.consumeChunk = consumeChunk;
  }

  /** The file offset of the next byte. */
  get offset(): number {
    return this.flushedByteCount + this.buffer.length;
  }

  get isFull(): boolean {
    return this.buffer.length >= CHUNK_SIZE_BYTES;
  }

  async writeBytes(bytes: Uint8Array): Promise<void> {
    let start = 0;
    while (start < bytes.length) {
      if (this.isFull) {
        await this.flush();
      }
      const end = start + CHUNK_SIZE_BYTES - this.buffer.length;
      this.buffer.writeBytes(bytes.subarray(start, end));
      start = end;
    }
  }

  async flush(): Promise<void> {
    this.flushedByteCount += this.buffer.length;
    await this.consumeChunk(this.buffer.takeBytes());
  }

  /** Passes on the last chunk. The writer is unusable afterwards. */
  async close(): Promise<void> {
    await this.flush();
    idleBuffers.push(this.buffer);
  }
}
