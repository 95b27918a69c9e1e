import { Mutex } from 'async-mutex';
import type { z } from 'zod';

import { AppError, throwIfCancelled, toAppError } from '../core/AppError';
import { rejectOnAbort } from '../core/async/rejectOnAbort';
import type { Operation } from '../core/engine/defineOperation';
import {
  CHUNK_SIZE_BYTES,
  type EngineInputFile,
  type EngineMessage,
  type EngineThread,
  type OutputDescription,
  type RunMessage,
} from '../core/engine/protocol';
import type { Services } from '../core/ports/Services';
import { EngineConnection } from './EngineConnection';
import { createFileSink, createMemorySink, type OutputSink } from './OutputSink';

export interface EngineRequest<Options> {
  inputFiles: EngineInputFile[];
  options: Options;
  /** Where to write output files. Without it, each output is returned as a `data:` URI. */
  outputDirectoryUri?: string;
  /** Overrides the operation's thread. */
  thread?: EngineThread;
  /** A background request waits until its thread has no other request queued. */
  isBackground?: boolean;
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

export interface OutputFile extends OutputDescription {
  uri: string;
}

export interface EngineResponse<Result> {
  result: Result;
  outputFiles: OutputFile[];
  /** Time in the operation, without file transfer. */
  durationMs: number;
}

type EngineServices = Pick<Services, 'assetStore' | 'createId' | 'fileStore'>;
type CallMessage = Extract<EngineMessage, { type: 'call' }>;
type ResultMessage = Extract<EngineMessage, { type: 'result' }>;

/** Runs engine operations, one at a time per thread. */
export class EngineClient {
  readonly connection: EngineConnection;
  private readonly services: EngineServices;
  private readonly queues = { render: new Mutex(), job: new Mutex(), page: new Mutex() };
  private requestCount = 0;

  constructor(services: EngineServices, handshakeTimeoutMs?: number) {
    this.connection = new EngineConnection(handshakeTimeoutMs);
    this.services = services;
  }

  /** Rejects with an `AppError`. A failed or cancelled request leaves no output file. */
  async run<OptionsSchema extends z.ZodType, ResultSchema extends z.ZodType>(
    operation: Operation<OptionsSchema, ResultSchema>,
    request: EngineRequest<z.input<OptionsSchema>>,
  ): Promise<EngineResponse<z.output<ResultSchema>>> {
    this.requestCount += 1;
    const message: RunMessage = {
      type: 'run',
      requestId: this.requestCount,
      thread: request.thread ?? operation.thread,
      operationName: operation.name,
      inputFiles: request.inputFiles,
      options: request.options,
    };
    const sink = this.createSink(request.outputDirectoryUri);
    const priority = request.isBackground ? 0 : 1;
    const completion = this.queues[message.thread].runExclusive(async () => {
      throwIfCancelled(request.signal);
      await this.connection.connect();
      throwIfCancelled(request.signal);
      return this.exchangeMessages(message, request, sink);
    }, priority);

    try {
      const { result, outputs, durationMs } = await rejectOnAbort(completion, request.signal);
      return {
        result: operation.resultSchema.parse(result),
        outputFiles: outputs.map((output, index) => ({
          ...output,
          uri: sink.getUri(index, output.name),
        })),
        durationMs,
      };
    } catch (error) {
      await sink.discardOutputs();
      throw toAppError(error);
    }
  }

  private createSink(outputDirectoryUri: string | undefined): OutputSink {
    const { fileStore, createId } = this.services;
    return outputDirectoryUri === undefined
      ? createMemorySink()
      : createFileSink(fileStore, `${outputDirectoryUri}${createId()}/`);
  }

  /** Sends `message` and serves the engine's calls until the request ends. */
  private exchangeMessages(
    message: RunMessage,
    { signal, onProgress, outputDirectoryUri }: EngineRequest<unknown>,
    sink: OutputSink,
  ): Promise<ResultMessage> {
    const { thread, requestId } = message;
    return new Promise((resolve, reject) => {
      let isRunning = true;
      const stopListening = (): void => {
        isRunning = false;
        unsubscribe();
        signal?.removeEventListener('abort', cancelRequest);
      };
      const abortRequest = (error: unknown): void => {
        if (isRunning) {
          stopListening();
          this.terminateThread(thread);
          reject(toAppError(error));
        }
      };
      const cancelRequest = (): void =>
        abortRequest(new AppError('cancelled', 'signal is aborted'));
      const postReply = (callId: number, data: string): void => {
        if (isRunning) {
          this.connection.postMessage({ type: 'reply', thread, callId, data });
        }
      };

      const unsubscribe = this.connection.subscribe((event) => {
        if (event.type === 'disconnected') {
          abortRequest(new AppError('engineCrashed', `the host ended during request ${requestId}`));
        } else if (event.type === 'crashed' && event.thread === thread) {
          abortRequest(new AppError('engineCrashed', event.message));
        } else if (event.type === 'call' && event.requestId === requestId) {
          const reply = this.serveCall(event, message.inputFiles, sink);
          reply.then((data) => postReply(event.callId, data), abortRequest);
        } else if (event.type === 'progress' && event.requestId === requestId) {
          onProgress?.(event.fraction);
        } else if (event.type === 'error' && event.requestId === requestId) {
          stopListening();
          reject(new AppError(event.code, event.message, event.details));
        } else if (event.type === 'result' && event.requestId === requestId) {
          stopListening();
          resolve(event);
        }
      });

      // Letting a page image finish is cheaper than restarting the Worker that has its PDF open.
      const isPageImage = thread === 'render' && outputDirectoryUri === undefined;
      if (!isPageImage) {
        signal?.addEventListener('abort', cancelRequest);
      }
      this.connection.postMessage(message);
    });
  }

  private async serveCall(
    { call, data }: CallMessage,
    inputFiles: EngineInputFile[],
    sink: OutputSink,
  ): Promise<string> {
    if (call.method === 'appendOutput') {
      await sink.appendChunk(call.outputIndex, data);
      return '';
    }
    if (call.method === 'readAsset') {
      const uri = await this.services.assetStore.getAssetUri(call.assetName);
      const sizeBytes = (await this.services.fileStore.getFileSize(uri)) ?? 0;
      return this.readChunk(uri, call.position, sizeBytes);
    }
    const { uri, name } = inputFiles[call.inputIndex];
    const endPosition = call.position + call.length;
    return this.readChunk(uri, call.position, endPosition).catch((error: unknown) => {
      throw new AppError('fileUnreadable', String(error), { fileName: name });
    });
  }

  /** Returns an empty string when `position` is not below `endPosition`. */
  private async readChunk(uri: string, position: number, endPosition: number): Promise<string> {
    const length = Math.min(CHUNK_SIZE_BYTES, endPosition - position);
    return length > 0 ? this.services.fileStore.readBase64(uri, position, length) : '';
  }

  private terminateThread(thread: EngineThread): void {
    if (thread === 'page') {
      this.connection.disconnect();
    } else {
      this.connection.postMessage({ type: 'terminate', thread });
    }
  }
}
