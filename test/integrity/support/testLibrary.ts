/** A Library with one much-used document, and the actions that the integrity tests run on it. */
import { listPages } from '../../../src/core/pages/pageArrangement';
import { summarizeDocument } from '../../../src/use-cases/ai/summarizeDocument';
import { translateDocument } from '../../../src/use-cases/ai/translateDocument';
import { deleteDocuments } from '../../../src/use-cases/documents/deleteDocuments';
import { createFolder } from '../../../src/use-cases/folders';
import { organizeTool } from '../../../src/use-cases/tools/organizeTool';
import { protectTool } from '../../../src/use-cases/tools/protectTool';
import { runToolJob } from '../../../src/use-cases/tools/runToolJob';
import { sanitizeTool } from '../../../src/use-cases/tools/sanitizeTool';
import { splitTool } from '../../../src/use-cases/tools/splitTool';
import { addTestProvider } from '../../addTestProvider';
import { createRawPdf, toStreamSyntax } from '../../fixtures/createRawPdf';
import { createRecognizedLine } from '../../fixtures/createRecognizedLine';
import { askQuestion } from '../../startAiRuntime';
import { grantPro } from '../../testRuntime';
import { TestDevice } from './TestDevice';

export const DOCUMENT_ID = 'lease';
const PROVIDER_ID = 'provider';
/** On the first page of the original, which a later revision has lost. No other data has it. */
export const UNIQUE_WORD = 'zqxjvkw';

function createUncompressedPdf(pageTexts) {
  const pageRefs = pageTexts.map((_text, index) => `${10 + index} 0 R`).join(' ');
  const objects = {
    1: '<</Type /Catalog /Pages 2 0 R>>',
    2: `<</Type /Pages /Kids [${pageRefs}] /Count ${pageTexts.length} /MediaBox [0 0 600 800]
      /Resources <</Font <</F1 <</Type /Font /Subtype /Type1 /BaseFont /Helvetica>>>>>>>>`,
  };
  for (const [index, text] of pageTexts.entries()) {
    objects[10 + index] = `<</Type /Page /Parent 2 0 R /Contents ${50 + index} 0 R>>`;
    objects[50 + index] = toStreamSyntax(`BT /F1 12 Tf 10 50 Td (${text}) Tj ET`);
  }
  return createRawPdf(objects);
}

/**
 * Stores a document whose pages are now "1", "2" and "3". `UNIQUE_WORD` is in its original, its
 * search index, its cover, its chat, its summary, its translation and a draft.
 */
export async function createTestLibrary(device = new TestDevice()) {
  const runtime = await device.launchApp();
  const { services, storage } = runtime;
  await grantPro(runtime);
  await createFolder(storage, 'home', 'Home');
  const file = createUncompressedPdf([`The code is ${UNIQUE_WORD}.`, '1', '2', '3']);
  const pdfSummary = { pageCount: 4, encrypted: false, hasDigitalSignature: false };
  await storage.documents.createDocument(
    { id: DOCUMENT_ID, title: 'Lease', source: 'scan', folderId: 'home' },
    { ...services.filePicker.copyToCache(file), pdfSummary },
  );

  await addTestProvider(runtime, { id: PROVIDER_ID });
  await askAboutDocument(runtime);
  await createSummary(runtime);
  await createTranslation(runtime);
  await storage.drafts.writeDraft(DOCUMENT_ID, 'fill', { code: UNIQUE_WORD });
  await deleteFirstPage(runtime);
  return { device, runtime };
}

export function askAboutDocument(runtime) {
  const context = { runtime, documentId: DOCUMENT_ID, providerId: PROVIDER_ID };
  return askQuestion(context, 'What is the code?');
}

export function createSummary(runtime) {
  const request = { providerId: PROVIDER_ID, length: 'short', languageCode: null };
  return summarizeDocument(runtime, DOCUMENT_ID, request);
}

export function createTranslation(runtime) {
  const request = { documentId: DOCUMENT_ID, providerId: PROVIDER_ID, languageCode: 'es' };
  return translateDocument(runtime, request);
}

export function runTool(runtime, tool, options, signal?) {
  return runToolJob(runtime, tool, { inputIds: [DOCUMENT_ID], options, signal });
}

export function deleteFirstPage(runtime, signal?) {
  const pages = listPages(runtime.storage.documents.getDocument(DOCUMENT_ID)).slice(1);
  return runTool(runtime, organizeTool, pages, signal);
}

export function splitIntoPages(runtime, signal?) {
  return runTool(runtime, splitTool, {}, signal);
}

/** Runs a job whose outputs are files for sharing, as Extract and Export have. */
export function exportPages(runtime, signal?) {
  const exportTool = {
    id: 'export',
    async execute(job) {
      const { outputs } = await splitTool.execute(job);
      return { outputs: outputs.map(({ file }) => ({ kind: 'export', file })) };
    },
  };
  return runTool(runtime, exportTool, {}, signal);
}

export function protectDocument(runtime, protection = { userPassword: 'abcd' }) {
  return runTool(runtime, protectTool, { protection, replacesOriginal: true });
}

export function sanitizeDocument(runtime) {
  return runTool(runtime, sanitizeTool, { kinds: ['metadata'], replacesOriginal: true });
}

export function revertLastSave({ storage }) {
  return storage.documents.restoreRevision(DOCUMENT_ID, 'previousRevision');
}

export function deleteDocument(runtime) {
  return deleteDocuments(runtime, [DOCUMENT_ID]);
}

/** Runs background OCR, which reads "Invoice" on every page. Rejects unless it finishes. */
export async function runBackgroundOcr({ ocrQueue, services, storage: { documents } }) {
  services.textRecognizer.recognizeText = async () => [createRecognizedLine(['Invoice'])];
  await documents.updateDocument(DOCUMENT_ID, { ocrStatus: 'pending' });
  ocrQueue.start();
  await new Promise((resolve) => {
    ocrQueue.progress.subscribe(() => !ocrQueue.progress.getValue() && resolve());
  });
  const { ocrStatus } = documents.getDocument(DOCUMENT_ID);
  if (ocrStatus !== 'done') {
    throw new Error(`ocrStatus is ${ocrStatus}`);
  }
}

export async function readIndexedTexts({ indexer }, documentId = DOCUMENT_ID) {
  return (await indexer.getPageTexts(documentId)).map(({ text }) => text);
}
