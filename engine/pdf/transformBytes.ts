// Deflate expands at most 1032:1, so one chunk inflates to at most 68 MB.
export const CODEC_CHUNK_BYTES = 65_536;

/** Streams `bytes` through one of the browser's codecs. An error in `onChunk` stops the stream. */
export async function transformBytes(
  bytes: Uint8Array,
  codec: CompressionStream | DecompressionStream,
  onChunk: (chunk: Uint8Array<ArrayBuffer>) => void,
): Promise<void> {
  await Promise.all([writeChunks(bytes, codec.writable), readChunks(codec.readable, onChunk)]);
}

async function writeChunks(bytes: Uint8Array, stream: WritableStream<BufferSource>): Promise<void> {
  const writer = stream.getWriter();
  for (let offset = 0; offset < bytes.length; offset += CODEC_CHUNK_BYTES) {
    await writer.write(bytes.slice(offset, offset + CODEC_CHUNK_BYTES));
  }
  await writer.close();
}

async function readChunks(
  stream: ReadableStream<Uint8Array<ArrayBuffer>>,
  onChunk: (chunk: Uint8Array<ArrayBuffer>) => void,
): Promise<void> {
  const reader = stream.getReader();
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    onChunk(result.value);
  }
}
