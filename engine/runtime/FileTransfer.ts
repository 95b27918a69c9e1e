import { transfer } from 'comlink';

import { CHUNK_SIZE_BYTES, type OutputDescription } from '../../src/core/engine/protocol';
import type { PdfSummary } from '../../src/core/entities/Document';
import type { AssetName } from '../../src/core/ports/AssetStore';
import type { RemoteAppChannel } from './AppChannel';
import { waitForCapacity } from './waitForCapacity';

/** Moves one request's files between the engine and the app. */
export class FileTransfer {
  readonly outputs: OutputDescription[] = [];
  /** Time during which the request waited for at least one transfer. */
  elapsedMs = 0;
  private readonly channel: RemoteAppChannel;
  private readonly requestId: number;
  private readonly pendingWrites: Promise<void>[] = [];
  private measuredUntilMs = 0;

  constructor(channel: RemoteAppChannel, requestId: number) {
    this.channel = channel;
    this.requestId = requestId;
  }

  readInput(
    inputIndex: number,
    position: number,
    length: number,
  ): Promise<Uint8Array<ArrayBuffer>> {
    return this.measureTime(() =>
      this.channel.readInput(this.requestId, inputIndex, position, length),
    );
  }

  readAsset(assetName: AssetName): Promise<Uint8Array<ArrayBuffer>> {
    return this.measureTime(() => this.channel.readAsset(this.requestId, assetName));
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
        const chunk = new Uint8Array(bytes.subarray(position, position + CHUNK_SIZE_BYTES));
        this.pendingWrites.push(
          this.channel.appendOutput(this.requestId, outputIndex, transfer(chunk, [chunk.buffer])),
        );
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
    const endMs = performance.now();
    // A read and a write can overlap.
    this.elapsedMs += endMs - Math.max(startMs, this.measuredUntilMs);
    this.measuredUntilMs = endMs;
    return result;
  }
}
