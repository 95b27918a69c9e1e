import { attempt } from 'es-toolkit';
import { Inflate, inflateSync } from 'fflate';

import { CODEC_CHUNK_BYTES } from '../transformBytes';

const ZLIB_HEADER_BYTES = 2;
// Without an output buffer, fflate allocates about 300 kB for even the shortest stream.
const sharedOutput = new Uint8Array(1_048_576);

/**
 * Inflates as far as the data goes, and calls `onTruncation` if it ends before its last block.
 * Skips the zlib header and checksum, which many producers get wrong.
 */
export function* inflateChunks(
  zlibBytes: Uint8Array,
  onTruncation?: () => void,
): Generator<Uint8Array> {
  const bytes = zlibBytes.subarray(ZLIB_HEADER_BYTES);
  if (bytes.length <= CODEC_CHUNK_BYTES) {
    const [, output] = attempt(() => inflateSync(bytes, { out: sharedOutput }));
    if (output && output.length < sharedOutput.length) {
      yield output.slice();
      return;
    }
  }
  const chunks: Uint8Array[] = [];
  const inflater = new Inflate((chunk) => chunks.push(chunk));
  for (let offset = 0; offset < bytes.length; offset += CODEC_CHUNK_BYTES) {
    inflater.push(bytes.subarray(offset, offset + CODEC_CHUNK_BYTES));
    yield* chunks.splice(0);
  }
  // Only the one-shot decoder reports every truncation. The consumer has accepted the size by now.
  if (onTruncation && attempt(() => inflateSync(bytes))[0] !== null) {
    onTruncation();
  }
}
