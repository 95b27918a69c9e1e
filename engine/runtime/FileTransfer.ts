import { transfer } from 'comlink';

import {
  CHUNK_SIZE_BYTES,
  MAX_PENDING_CHUNK_COUNT,
  type OutputDescription,
} from '../../src/core/engine/protocol';
import type { PdfSummary } from '../../src/core/entities/Document';
import type { AssetName } from '../../src/core/ports/AssetStore';
import type { RemoteAppChannel } from './AppChannel';

/** Moves one request's files between the engine and the app. */
export class FileTransfer {
  readonly outputs: OutputDescription[] = [];
  /** Time during which the request waited for at least one transfer. */
  elapsedMs = 0;
  private readonly channel: RemoteAppChannel;
  private readonly requestId: number;
  private readonly pendingWrites = new Set<Promise<unknown>>();
  // Filling new memory takes several times as long as filling a used buffer.
  private readonly idleBuffers: ArrayBuffer[] = [];
  private buffer = new Uint8Array(CHUNK_SIZE_BYTES);
  private bufferedByteCount = 0;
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

  async writeOutput(name: string, bytes: Uint8Array, pdfSummary?: PdfSummary): Promise<void> {
    await this.sendBufferedBytes();
    this.outputs.push({ name, sizeBytes: 0, pdfSummary });
    await this.appendToLastOutput(bytes);
  }

  /** Every chunk but an output's last is full, however small the pieces are. */
  async appendToLastOutput(bytes: Uint8Array): Promise<void> {
    this.outputs[this.outputs.length - 1].sizeBytes += bytes.length;
    let remainingBytes = bytes;
    while (remainingBytes.length > 0) {
      if (this.bufferedByteCount === CHUNK_SIZE_BYTES) {
        await this.sendBufferedBytes();
      }
      const piece = remainingBytes.subarray(0, CHUNK_SIZE_BYTES - this.bufferedByteCount);
      this.buffer.set(piece, this.bufferedByteCount);
      this.bufferedByteCount += piece.length;
      remainingBytes = remainingBytes.subarray(piece.length);
    }
  }

  async flushOutputs(): Promise<void> {
    await this.sendBufferedBytes();
    await this.measureTime(() => Promise.all(this.pendingWrites));
  }

  /** An empty output takes one empty chunk, which creates its file. */
  private async sendBufferedBytes(): Promise<void> {
    if (this.outputs.length === 0) {
      return;
    }
    const chunk = this.buffer.subarray(0, this.bufferedByteCount);
    this.buffer = new Uint8Array(this.idleBuffers.pop() ?? new ArrayBuffer(CHUNK_SIZE_BYTES));
    this.bufferedByteCount = 0;
    const write: Promise<unknown> = this.channel
      .appendOutput(this.requestId, this.outputs.length - 1, transfer(chunk, [chunk.buffer]))
      .then((buffer) => this.idleBuffers.push(buffer))
      .then(() => this.pendingWrites.delete(write));
    this.pendingWrites.add(write);
    if (this.pendingWrites.size >= MAX_PENDING_CHUNK_COUNT) {
      await this.measureTime(() => Promise.race(this.pendingWrites));
    }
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
