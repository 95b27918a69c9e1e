import type { Document } from '../src/core/entities/Document';
import type { Runtime } from '../src/use-cases/Runtime';

/**
 * Adds a document whose pages are indexed already, so that text in any script needs neither a PDF
 * nor the engine. A runtime that starts afterwards on the same services sees it as indexed.
 */
export async function addIndexedDocument(
  { services, storage }: Pick<Runtime, 'services' | 'storage'>,
  pageTexts: string[],
): Promise<Document> {
  const uri = `${services.fileStore.cacheDirectoryUri}placeholder.pdf`;
  await services.fileStore.writeText(uri, '%PDF');
  const pdfSummary = { pageCount: pageTexts.length, encrypted: false, hasDigitalSignature: false };
  const document = await storage.documents.createDocument(
    { id: services.createId(), title: 'Document', source: 'import', folderId: null },
    { uri, sizeBytes: 4, pdfSummary },
  );
  for (const [pageIndex, text] of pageTexts.entries()) {
    await storage.pageTexts.addPages(document, [{ pageIndex, text, fromOcr: false }]);
  }
  return document;
}
