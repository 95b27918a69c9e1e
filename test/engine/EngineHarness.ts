import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { z } from 'zod';

import type { Operation } from '../../src/core/engine/defineOperation';
import type { PdfSummary } from '../../src/core/entities/Document';
import { EngineClient } from '../../src/engine-client/EngineClient';
import type { EngineConnection } from '../../src/engine-client/EngineConnection';
import { createFakeAssetStore } from '../fakes/createFakeAssetStore';
import { MemoryFileStore } from '../fakes/MemoryFileStore';

export interface TestFile {
  name: string;
  bytes: Uint8Array;
  password?: string;
  pdfSummary?: PdfSummary;
}

export interface HarnessResponse<Result> {
  result: Result;
  outputFiles: TestFile[];
  /** Time in the operation. */
  durationMs: number;
  /** The rest of the request's time: file transfer, messages and, once, the engine's start. */
  transferMs: number;
}

export interface EngineHarness {
  /** An output file is a valid input of the next request. */
  run<OptionsSchema extends z.ZodType, ResultSchema extends z.ZodType>(
    operation: Operation<OptionsSchema, ResultSchema>,
    inputFiles: TestFile[],
    options: z.input<OptionsSchema>,
  ): Promise<HarnessResponse<z.output<ResultSchema>>>;
  close(): Promise<void>;
}

export async function readTestFile(filePath: string, password?: string): Promise<TestFile> {
  return { name: path.basename(filePath), bytes: await readFile(filePath), password };
}

/** `startHost` serves the connection and returns the function that stops doing so. */
export function createEngineHarness(
  startHost: (connection: EngineConnection) => () => Promise<void>,
): EngineHarness {
  const fileStore = new MemoryFileStore();
  const assetStore = createFakeAssetStore(fileStore);
  // The handshake includes the browser's start here, so it gets no timeout of its own.
  const client = new EngineClient({ fileStore, assetStore, createId: randomUUID }, Infinity);

  return {
    close: startHost(client.connection),
    async run(operation, testFiles, options) {
      const directoryUri = `${fileStore.cacheDirectoryUri}${randomUUID()}/`;
      const inputFiles = testFiles.map(({ name, bytes, password }, index) => {
        const uri = `${directoryUri}input-${index}`;
        fileStore.writeBytes(uri, bytes);
        return { uri, name, password, sizeBytes: bytes.length };
      });
      try {
        const startMs = performance.now();
        const request = { inputFiles, options, outputDirectoryUri: directoryUri };
        const { result, outputFiles, durationMs } = await client.run(operation, request);
        return {
          result,
          durationMs,
          transferMs: performance.now() - startMs - durationMs,
          outputFiles: outputFiles.map(({ name, uri, pdfSummary }) => ({
            name,
            pdfSummary,
            bytes: fileStore.readBytes(uri),
          })),
        };
      } finally {
        await fileStore.deleteEntry(directoryUri);
      }
    },
  };
}
