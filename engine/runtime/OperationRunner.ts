import { clamp } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

import { AppError, toAppError } from '../../src/core/AppError';
import type { RunMessage } from '../../src/core/engine/protocol';
import type { RemoteAppChannel } from './AppChannel';
import { FileTransfer } from './FileTransfer';
import type {
  EnginePlatform,
  InputFile,
  OperationContext,
  OperationHandler,
} from './OperationContext';

const CACHE_BUDGET_BYTES = 64_000_000;
const PROGRESS_INTERVAL_MS = 100;

type Bytes = Uint8Array<ArrayBuffer>;

/** Runs the requests of one thread. The app sends a thread one request at a time. */
export class OperationRunner {
  private readonly handlers: OperationHandler[];
  private readonly platform: EnginePlatform;
  private readonly channel: RemoteAppChannel;
  // A file above the budget counts as the whole budget: it evicts the others but stays cached,
  // so paging through it transfers it once.
  private readonly fileCache = new LRUCache<string, Bytes>({
    maxSize: CACHE_BUDGET_BYTES,
    sizeCalculation: (bytes) => Math.min(bytes.length + 1, CACHE_BUDGET_BYTES),
  });

  constructor(handlers: OperationHandler[], platform: EnginePlatform, channel: RemoteAppChannel) {
    this.handlers = handlers;
    this.platform = platform;
    this.channel = channel;
  }

  /** Reports the outcome, a failure too, to the app. */
  async runRequest(request: RunMessage): Promise<void> {
    const { requestId, operationName } = request;
    const startMs = performance.now();
    const transfer = new FileTransfer(this.channel, requestId);
    try {
      const handler = this.handlers.find(({ operation }) => operation.name === operationName);
      if (!handler) {
        throw new AppError('invalidOptions', `operationName "${operationName}" has no handler`);
      }
      const result = await handler.run(request.options, this.createContext(request, transfer));
      await transfer.flushOutputs();
      const durationMs = performance.now() - startMs - transfer.elapsedMs;
      await this.channel.postMessage({
        type: 'result',
        requestId,
        result,
        outputs: transfer.outputs,
        durationMs,
      });
    } catch (error) {
      const { code, message, details } = toAppError(error);
      if (error instanceof WebAssembly.RuntimeError) {
        // PDFium's heap is corrupt after a trap, so the app has to replace this thread.
        await this.channel.postMessage({ type: 'crashed', thread: request.thread, message });
        return;
      }
      await this.channel.postMessage({ type: 'error', requestId, code, message, details });
    }
  }

  private createContext(request: RunMessage, transfer: FileTransfer): OperationContext {
    const inputFiles = request.inputFiles.map(
      ({ uri, name, sizeBytes, password }, index): InputFile => ({
        index,
        name,
        sizeBytes,
        password,
        readBytes: () => this.readCachedFile(uri, () => transfer.readInput(index, 0, sizeBytes)),
        readRange: (position, length) =>
          transfer.readInput(index, position, clamp(sizeBytes - position, 0, length)),
      }),
    );
    let lastProgressMs = performance.now();
    return {
      ...this.platform,
      inputFiles,
      getInputFile: (index = 0) => {
        if (index >= inputFiles.length) {
          throw new AppError('invalidOptions', `inputFiles has no file at index ${index}`);
        }
        return inputFiles[index];
      },
      readAsset: (assetName) => this.readCachedFile(assetName, () => transfer.readAsset(assetName)),
      writeFile: (name, bytes, pdfSummary) => transfer.writeOutput(name, bytes, pdfSummary),
      appendToLastFile: (bytes) => transfer.appendToLastOutput(bytes),
      reportProgress: (fraction) => {
        // A timer cannot throttle here: synchronous work keeps it from firing.
        if (performance.now() - lastProgressMs >= PROGRESS_INTERVAL_MS) {
          lastProgressMs = performance.now();
          void this.channel.postMessage({
            type: 'progress',
            requestId: request.requestId,
            fraction,
          });
        }
      },
    };
  }

  private async readCachedFile(cacheKey: string, readFile: () => Promise<Bytes>): Promise<Bytes> {
    const bytes = this.fileCache.get(cacheKey) ?? (await readFile());
    this.fileCache.set(cacheKey, bytes);
    return bytes;
  }
}
