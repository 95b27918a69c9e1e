import type { Document } from '../../core/entities/Document';
import { renderPages } from '../../core/operations/renderPages';
import type { EngineRequest } from '../../engine-client/EngineClient';
import type { DocumentRuntime } from '../Runtime';
import { renderPageImage } from './renderPageImage';
import { toEngineInput } from './runOnDocuments';

const COVER_WIDTH_PX = 480;

/** Returns the thumbnail of a document's first page, and renders it when it is not cached. */
export async function loadCoverUri(
  runtime: DocumentRuntime,
  document: Document,
  scheduling: Pick<EngineRequest<unknown>, 'thread' | 'isBackground' | 'signal'>,
): Promise<string> {
  const { engine, storage, services } = runtime;
  if (document.encrypted) {
    const request = { pageIndex: 0, widthPx: COVER_WIDTH_PX };
    return (await renderPageImage(runtime, document, request, scheduling.signal)).uri;
  }

  const coverUri = storage.files.getCoverUri(document);
  const isCached = async (): Promise<boolean> =>
    (await services.fileStore.getFileSize(coverUri)) !== null;
  if (await isCached()) {
    return coverUri;
  }
  await storage.files.withTempDirectory(async (outputDirectoryUri) => {
    const { outputFiles } = await engine.run(renderPages, {
      ...scheduling,
      inputFiles: [toEngineInput(runtime, document)],
      options: { pageIndexes: [0], widthPx: COVER_WIDTH_PX },
      outputDirectoryUri,
    });
    const storeCover = async (): Promise<void> => {
      // The indexer and the Library can render the same cover at the same time.
      if (!(await isCached())) {
        await services.fileStore.moveFile(outputFiles[0].uri, coverUri);
      }
    };
    await storage.documents.writeDerivedData(document.id, storeCover, document.revisionId);
  });
  return coverUri;
}
