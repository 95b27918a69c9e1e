import { clamp } from 'es-toolkit';

import { AppError } from '../../src/core/AppError';
import type { RunMessage } from '../../src/core/engine/protocol';
import type { AssetName } from '../../src/core/ports/AssetStore';
import type { RemoteAppChannel } from './AppChannel';
import { FileCache } from './FileCache';
import { FileTransfer } from './FileTransfer';
import type {
  EnginePlatform,
  SeekableFile,
  OperationContext,
  OperationHandler,
} from './OperationContext';
import type { FileSource } from './tasks/TaskRunner';
import { toEngineError } from './toEngineError';

const PROGRESS_INTERVAL_MS = 100;

/** Runs the requests of one thread, one at a time, and serves their files to its task Workers. */
export class OperationRunner implements FileSource {
  private readonly handlers: OperationHandler[];
  private readonly platform: EnginePlatform;
  private readonly channel: RemoteAppChannel;
  private readonly fileCache = new FileCache();
  private context: OperationContext | undefined;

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
      this.context = this.createContext(request, transfer);
      const result = await handler.run(request.options, this.context);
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
      const { code, message, details } = toEngineError(error);
      if (code === 'engineCrashed') {
        await this.channel.postMessage({ type: 'crashed', thread: request.thread, message });
        return;
      }
      await this.channel.postMessage({ type: 'error', requestId, code, message, details });
    }
  }

  /** Takes a URI, because a task of a failed request can ask during the next one. */
  async readInput(uri: string): Promise<Uint8Array<ArrayBuffer>> {
    const file = this.getContext().inputFiles.find((inputFile) => inputFile.uri === uri);
    if (!file) {
      throw new Error(`uri "${uri}" is no input of the running request`);
    }
    return file.readBytes();
  }

  readAsset(assetName: AssetName): Promise<Uint8Array<ArrayBuffer>> {
    return this.getContext().readAsset(assetName);
  }

  private getContext(): OperationContext {
    if (!this.context) {
      throw new Error('no request has started');
    }
    return this.context;
  }

  private createContext(request: RunMessage, transfer: FileTransfer): OperationContext {
    const inputFiles = request.inputFiles.map(
      ({ uri, name, sizeBytes, password }, index): SeekableFile => ({
        index,
        uri,
        name,
        sizeBytes,
        password,
        readBytes: () =>
          this.fileCache.getBytes(uri, () => transfer.readInput(index, 0, sizeBytes)),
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
      readAsset: (assetName) =>
        this.fileCache.getBytes(assetName, () => transfer.readAsset(assetName)),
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
}
