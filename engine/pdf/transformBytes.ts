// Deflate expands at most 1032:1, so one chunk inflates to at most 68 MB.
const CHUNK_SIZE_BYTES = 65_536;

/** Streams `bytes` through one of the browser's codecs. An error in `onChunk` stops the stream. */
export function transformBytes(
  bytes: Uint8Array,
  codec: CompressionStream | DecompressionStream,
  onChunk: (chunk: Uint8Array) => void,
): Promise<void> {
  let offset = 0;
  const source = new ReadableStream<BufferSource>({
    pull(controller) {
      controller.enqueue(bytes.slice(offset, offset + CHUNK_SIZE_BYTES));
      offset += CHUNK_SIZE_BYTES;
      if (offset >= bytes.length) {
        controller.close();
      }
    },
  });
  return source.pipeThrough(codec).pipeTo(new WritableStream({ write: onChunk }));
}
