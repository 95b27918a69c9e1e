const INITIAL_CAPACITY_BYTES = 4096;

/** A growing byte buffer. */
export class ByteWriter {
  length = 0;
  private buffer = new Uint8Array(INITIAL_CAPACITY_BYTES);

  /** Writes one byte per character. */
  writeText(text: string): void {
    const start = this.length;
    this.length += text.length;
    if (this.length > this.buffer.length) {
      const largerBuffer = new Uint8Array(this.length * 2);
      largerBuffer.set(this.buffer);
      this.buffer = largerBuffer;
    }
    const { buffer } = this;
    for (let index = 0; index < text.length; index += 1) {
      buffer[start + index] = text.charCodeAt(index);
    }
  }

  /** Returns what was written, and empties the buffer. */
  takeBytes(): Uint8Array {
    const bytes = this.buffer.slice(0, this.length);
    this.length = 0;
    return bytes;
  }
}
