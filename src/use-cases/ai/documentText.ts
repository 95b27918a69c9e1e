import { AppError } from '../../core/AppError';
import type { ChatMessage } from '../../core/entities/ChatThread';
import type { PageText } from '../../core/operations/extractText';
import type { Database } from '../../storage/database/openDatabase';
import {
  findExcerptPageIndex,
  listEmptyPageIndexes,
  loadDocumentChunks,
  type DocumentChunks,
} from '../../storage/database/retrievalQueries';
import type { Runtime } from '../Runtime';

export async function listPagesWithoutText(
  runtime: Runtime,
  documentId: string,
): Promise<number[]> {
  return listEmptyPageIndexes(await getIndexedDatabase(runtime, documentId), documentId);
}

/** Returns the trimmed text of every page. Throws `noReadableText` when all of them are empty. */
export async function loadReadablePages(runtime: Runtime, documentId: string): Promise<PageText[]> {
  const pageTexts = await runtime.indexer.getPageTexts(documentId);
  const pages = pageTexts.map((page) => ({ ...page, text: page.text.trim() }));
  if (pages.every(({ text }) => text === '')) {
    throw createNoTextError(documentId);
  }
  return pages;
}

/** Throws `noReadableText` when the document has no chunk. */
export async function loadReadableChunks(
  runtime: Runtime,
  documentId: string,
): Promise<DocumentChunks> {
  const database = await getIndexedDatabase(runtime, documentId);
  const chunks = await loadDocumentChunks(database, documentId);
  if (chunks.chunkIds.length === 0) {
    throw createNoTextError(documentId);
  }
  return chunks;
}

/** Returns the index of the page that a citation opens, also after the pages were reordered. */
export async function locateCitedPage(
  runtime: Runtime,
  documentId: string,
  answer: ChatMessage,
  pageNumber: number,
): Promise<number> {
  const citedPageIndex = pageNumber - 1;
  const excerpt = answer.sentContent?.excerpts.find(
    ({ pageIndex }) => pageIndex === citedPageIndex,
  );
  const database = await getIndexedDatabase(runtime, documentId);
  const currentPageIndex = excerpt && (await findExcerptPageIndex(database, documentId, excerpt));
  return currentPageIndex ?? citedPageIndex;
}

async function getIndexedDatabase(runtime: Runtime, documentId: string): Promise<Database> {
  return runtime.storage.databases.getDatabase(await runtime.indexer.waitUntilIndexed(documentId));
}

function createNoTextError(documentId: string): AppError {
  return new AppError('noReadableText', `documentId ${documentId} has no text`);
}
