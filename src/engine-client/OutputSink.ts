import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';

import { getMimeType } from '../core/files/getMimeType';
import type { FileStore } from '../core/ports/FileStore';

/** Receives the base64 chunks of one request's output files. */
export interface OutputSink {
  appendChunk(outputIndex: number, data: string): Promise<void>;
  getUri(outputIndex: number, fileName: string): string;
  /** Deletes everything that was received. */
  discardOutputs(): Promise<void>;
}

/** Writes each output to its own file. `directoryUri` ends with a slash and is this sink's alone. */
export function createFileSink(fileStore: FileStore, directoryUri: string): OutputSink {
  // Chunks arrive in order but several at a time. Those of different files are written together.
  const writeMutexes: Mutex[] = [];
  const getUri = (outputIndex: number): string => `${directoryUri}${outputIndex}`;
  return {
    getUri,
    appendChunk(outputIndex, data) {
      writeMutexes[outputIndex] ??= new Mutex();
      return writeMutexes[outputIndex].runExclusive(() =>
        fileStore.appendBase64(getUri(outputIndex), data),
      );
    },
    async discardOutputs() {
      await Promise.all(writeMutexes.map((mutex) => mutex.runExclusive(noop)));
      await fileStore.deleteEntry(directoryUri);
    },
  };
}

/** Keeps each output as a `data:` URI, so that it never touches the disk. */
export function createMemorySink(): OutputSink {
  const base64ByOutputIndex = new Map<number, string>();
  const getBase64 = (outputIndex: number): string => base64ByOutputIndex.get(outputIndex) ?? '';
  return {
    getUri: (outputIndex, fileName) =>
      `data:${getMimeType(fileName)};base64,${getBase64(outputIndex)}`,
    async appendChunk(outputIndex, data) {
      base64ByOutputIndex.set(outputIndex, getBase64(outputIndex) + data);
    },
    async discardOutputs() {
      base64ByOutputIndex.clear();
    },
  };
}
