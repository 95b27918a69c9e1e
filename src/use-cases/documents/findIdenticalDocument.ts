import { isEngineUnavailable } from '../../core/engine/isEngineUnavailable';
import type { Document } from '../../core/entities/Document';
import { computeChecksums } from '../../core/operations/computeChecksums';
import type { LocalFile } from '../../core/ports/FileStore';
import type { DocumentRuntime } from '../Runtime';
import { toEngineInput } from './runOnDocuments';

/** Returns a document with the size and CRC-32 of `file`. Finds none without the engine. */
export async function findIdenticalDocument(
  runtime: DocumentRuntime,
  file: LocalFile,
): Promise<Document | undefined> {
  const candidates = runtime.storage.documents
    .listDocuments()
    .filter(({ sizeBytes }) => sizeBytes === file.sizeBytes);
  if (candidates.length === 0) {
    return undefined;
  }
  const inputFiles = [file, ...candidates.map((document) => toEngineInput(runtime, document))];
  try {
    const { result } = await runtime.engine.run(computeChecksums, { inputFiles, options: {} });
    const [fileChecksum, ...candidateChecksums] = result.checksums;
    return candidates.find((_document, index) => candidateChecksums[index] === fileChecksum);
  } catch (error) {
    if (isEngineUnavailable(error)) {
      return undefined;
    }
    throw error;
  }
}
