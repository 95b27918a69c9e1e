import type { z } from 'zod';

import type { Operation } from '../../src/core/engine/defineOperation';
import type { PdfSummary } from '../../src/core/entities/Document';
import type { AssetName } from '../../src/core/ports/AssetStore';
import type { ImageCodec } from './ImageCodec';
import type { TaskWorkers } from './tasks/TaskWorkers';

export interface InputFile {
  /** The position among the request's input files. */
  index: number;
  uri: string;
  name: string;
  sizeBytes: number;
  password: string | undefined;
  /** The bytes are cached and shared between requests: never modify or transfer them. */
  readBytes(): Promise<Uint8Array<ArrayBuffer>>;
}

export interface SeekableFile extends InputFile {
  /** Reads without the cache, for a file too large to hold in memory. Stops at the file's end. */
  readRange(position: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
}

/** What the thread that runs an operation provides to it. */
export interface EnginePlatform {
  imageCodec: ImageCodec;
  loadPdfiumBinary(): Promise<ArrayBuffer>;
  /** Absent on a thread that has none. Use them through `runTasks`. */
  taskWorkers?: TaskWorkers;
}

/** What a task can use on any thread. */
export interface TaskContext extends EnginePlatform {
  getInputFile(index?: number): InputFile;
  readAsset(assetName: AssetName): Promise<Uint8Array<ArrayBuffer>>;
}

export interface OperationContext extends TaskContext {
  inputFiles: SeekableFile[];
  /** Throws `invalidOptions` when the request has no input file at `index`. */
  getInputFile(index?: number): SeekableFile;
  /** Adds an output file. Await each call: it holds the operation back while the app catches up. */
  writeFile(name: string, bytes: Uint8Array, pdfSummary?: PdfSummary): Promise<void>;
  /** Extends the latest output file, for an output that is too large to hold in memory. */
  appendToLastFile(bytes: Uint8Array): Promise<void>;
  /** `fraction` is between 0 and 1. Calls are throttled, so report as often as is convenient. */
  reportProgress(fraction: number): void;
}

export interface OperationHandler {
  operation: Operation;
  run(options: unknown, context: OperationContext): Promise<unknown>;
}

export type OperationFunction<OptionsSchema extends z.ZodType, ResultSchema extends z.ZodType> = (
  options: z.output<OptionsSchema>,
  context: OperationContext,
) => Promise<z.input<ResultSchema>>;
