import type { Document } from '../../core/entities/Document';
import { MAX_JOB_INPUT_BYTES } from '../../core/limits';
import { createReadOnlyCopy } from '../../core/operations/createReadOnlyCopy';
import { inspectDocument } from '../../core/operations/inspectDocument';
import type { DocumentRuntime } from '../Runtime';
import { toEngineInput } from './runOnDocuments';

/**
 * Calls `callback` with the URI of a copy whose fields are read-only, and deletes the copy when the
 * callback ends. It is not called for a document that cannot be filled. The copy keeps the
 * document's encryption.
 */
export async function withReadOnlyCopy(
  runtime: DocumentRuntime,
  document: Document,
  signal: AbortSignal,
  callback: (uri: string) => Promise<void>,
): Promise<void> {
  if (document.sizeBytes > MAX_JOB_INPUT_BYTES) {
    return;
  }
  const request = { inputFiles: [toEngineInput(runtime, document)], options: {}, signal };
  const inspection = await runtime.engine.run(inspectDocument, request);
  if (!inspection.result.hasForm) {
    return;
  }
  await runtime.storage.files.withTempDirectory(async (outputDirectoryUri) => {
    const { outputFiles } = await runtime.engine.run(createReadOnlyCopy, {
      ...request,
      outputDirectoryUri,
    });
    if (outputFiles.length > 0) {
      await callback(outputFiles[0].uri);
    }
  });
}
