const DEFAULT_CAPACITY_BYTES = 4096;

/** A growing byte buffer. */
export class ByteWriter {
  length = 0;
  private buffer: Uint8Array<ArrayBuffer>;

  constructor(capacityBytes = DEFAULT_CAPACITY_BYTES) {
    this.buffer = new Uint8Array(capacityBytes);
  }

  /** Writes one byte per character. */
  writeText(text: string): void {
    const start = this.reserveBytes(text.length);
    const { buffer } = this;
    for (let index = 0; index < text.length; index += 1) {
      buffer[start + index] = text.charCodeAt(index);
    }
  }

  writeBytes(bytes: Uint8Array): void {
    const start = this.reserveBytes(bytes.length);
    this.buffer.set(bytes, start);
  }

  /** Empties the buffer, and returns a view of what it held. The next write overwrites it. */
  takeBytes(): Uint8Array<ArrayBuffer> {
    const bytes = this.buffer.subarray(0, this.length);
    this.length = 0;
    return bytes;
  }

  /** Returns the offset of the reserved range. */
  private reserveBytes(byteCount: number): number {
    const start = this.length;
    this.length += byteCount;
    if (this.length > this.buffer.length) {
      const largerBuffer = new Uint8Array(this.length * 2);
      largerBuffer.set(this.buffer);
      this.buffer = largerBuffer;
    }
    return start;
  }
}
