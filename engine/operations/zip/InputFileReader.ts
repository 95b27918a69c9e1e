import { configure, Reader } from '@zip.js/zip.js/index-native.js';

import { CHUNK_SIZE_BYTES } from '../../../src/core/engine/protocol';
import type { InputFile } from '../../runtime/OperationContext';

/** Spans several bridge chunks, so that they are in flight together. */
export const READ_SIZE_BYTES = 8 * CHUNK_SIZE_BYTES;

// Operations run in a Worker already.
configure({ useWebWorkers: false, chunkSize: READ_SIZE_BYTES });

/** Lets zip.js read an input file by range. Its own readers use Blobs or hold the whole file. */
export class InputFileReader extends Reader<InputFile> {
  private readonly file: InputFile;

  constructor(file: InputFile) {
    super(file);
    this.file = file;
    this.size = file.sizeBytes;
  }

  override readUint8Array(position: number, length: number): Promise<Uint8Array<ArrayBuffer>> {
    return this.file.readRange(position, length);
  }
}
