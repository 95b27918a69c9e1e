import {
  CHUNK_SIZE_BYTES,
  type FileCall,
  type OutputDescription,
} from '../../src/core/engine/protocol';
import type { PdfSummary } from '../../src/core/entities/Document';
import type { AssetName } from '../../src/core/ports/AssetStore';

// The WebView bridge has no flow control, so the number of unacknowledged chunks is bounded here.
const MAX_PENDING_CHUNK_COUNT = 8;

/** Moves one request's files between the engine and the app. */
export class FileTransfer {
  readonly outputs: OutputDescription[] = [];
  elapsedMs = 0;
  private readonly pendingWrites: Promise<string>[] = [];
  private readonly callApp: (call: FileCall) => Promise<string>;

  constructor(callApp: (call: FileCall) => Promise<string>) {
    this.callApp = callApp;
  }

  readInput(
    inputIndex: number,
    position: number,
    length: number,
  ): Promise<Uint8Array<ArrayBuffer>> {
    return this.measureTime(async () => {
      const bytes = new Uint8Array(length);
      const pendingReads: Promise<unknown>[] = [];
      for (let offset = 0; offset < length; offset += CHUNK_SIZE_BYTES) {
        const reply = this.callApp({
          method: 'readInput',
          inputIndex,
          position: position + offset,
          length: Math.min(CHUNK_SIZE_BYTES, length - offset),
        });
        pendingReads.push(reply.then((data) => bytes.set(Uint8Array.fromBase64(data), offset)));
        await waitForCapacity(pendingReads);
      }
      await Promise.all(pendingReads);
      return bytes;
    });
  }

  readAsset(assetName: AssetName): Promise<Uint8Array<ArrayBuffer>> {
    return this.measureTime(async () => {
      let base64 = '';
      for (let position = 0; ; position += CHUNK_SIZE_BYTES) {
        const data = await this.callApp({ method: 'readAsset', assetName, position });
        if (data === '') {
          return Uint8Array.fromBase64(base64);
        }
        base64 += data;
      }
    });
  }

  writeOutput(name: string, bytes: Uint8Array, pdfSummary?: PdfSummary): Promise<void> {
    this.outputs.push({ name, sizeBytes: 0, pdfSummary });
    return this.appendToLastOutput(bytes);
  }

  appendToLastOutput(bytes: Uint8Array): Promise<void> {
    const outputIndex = this.outputs.length - 1;
    this.outputs[outputIndex].sizeBytes += bytes.length;
    return this.measureTime(async () => {
      // An empty output takes one empty chunk, which creates its file.
      let position = 0;
      do {
        const data = bytes.subarray(position, position + CHUNK_SIZE_BYTES).toBase64();
        this.pendingWrites.push(this.callApp({ method: 'appendOutput', outputIndex, data }));
        await waitForCapacity(this.pendingWrites);
        position += CHUNK_SIZE_BYTES;
      } while (position < bytes.length);
    });
  }

  async flushOutputs(): Promise<void> {
    await this.measureTime(() => Promise.all(this.pendingWrites));
  }

  private async measureTime<Result>(task: () => Promise<Result>): Promise<Result> {
    const startMs = performance.now();
    const result = await task();
    this.elapsedMs += performance.now() - startMs;
    return result;
  }
}

async function waitForCapacity(pendingChunks: Promise<unknown>[]): Promise<void> {
  if (pendingChunks.length >= MAX_PENDING_CHUNK_COUNT) {
    await pendingChunks.shift();
  }
}
