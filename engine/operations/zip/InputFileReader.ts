import { configure, Reader } from '@zip.js/zip.js/index-native.js';

import { CHUNK_SIZE_BYTES } from '../../../src/core/engine/protocol';
import type { SeekableFile } from '../../runtime/OperationContext';

/** Spans several bridge chunks, so that they are in flight together. */
export const READ_SIZE_BYTES = 8 * CHUNK_SIZE_BYTES;

// zip.js reads each entry's header in pieces of a few bytes, each a round trip to the app.
const MIN_READ_SIZE_BYTES = 64 * 1024;

// Operations run in a Worker already.
configure({ useWebWorkers: false, chunkSize: READ_SIZE_BYTES });

/** Lets zip.js read an input file by range. Its own readers use Blobs or hold the whole file. */
export class InputFileReader extends Reader<SeekableFile> {
  private readonly file: SeekableFile;
  private block = { position: 0, bytes: new Uint8Array() };

  constructor(file: SeekableFile) {
    super(file);
    this.file = file;
    this.size = file.sizeBytes;
  }

  override async readUint8Array(
    position: number,
    length: number,
  ): Promise<Uint8Array<ArrayBuffer>> {
    if (length >= MIN_READ_SIZE_BYTES) {
      return this.file.readRange(position, length);
    }
    let { block } = this;
    if (position < block.position || position + length > block.position + block.bytes.length) {
      block = { position, bytes: await this.file.readRange(position, MIN_READ_SIZE_BYTES) };
      this.block = block;
    }
    const offset = position - block.position;
    return block.bytes.slice(offset, offset + length);
  }
}
