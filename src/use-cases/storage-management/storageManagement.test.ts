import { randomUUID } from 'node:crypto';

import { addTestProvider } from '../../../test/addTestProvider';
import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { readStoredText } from '../../../test/readStoredText';
import { askQuestion } from '../../../test/startAiRuntime';
import { grantPro, importTestFile, startTestRuntime } from '../../../test/testRuntime';
import { createFolder } from '../folders';
import { saveSignature } from '../saveSignature';
import { deleteAllData } from './deleteAllData';
import { clearCaches, deleteEarlierRevisions } from './freeStorage';
import { measureStorage } from './measureStorage';

/** The document has an original of 100 bytes and a current revision of 300. */
async function startWithEditedDocument() {
  const runtime = await startTestRuntime();
  const { documents, files } = runtime.storage;
  const createPdf = (sizeBytes: number) => ({
    ...runtime.services.filePicker.copyToCache({ name: 'a.pdf', bytes: Buffer.alloc(sizeBytes) }),
    pdfSummary: { pageCount: 1, encrypted: false, hasDigitalSignature: false },
  });
  const fields = { id: randomUUID(), title: 'Lease', source: 'import', folderId: null } as const;
  const { id, revisionId } = await documents.createDocument(fields, createPdf(100));
  const document = await documents.commitRevision(id, createPdf(300), {
    expectedRevisionId: revisionId,
    historyMode: 'save',
  });
  return { runtime, document, documentUri: files.getRevisionUri(document) };
}

it('measures documents, earlier revisions and caches', async () => {
  const { runtime, document } = await startWithEditedDocument();
  const { services, storage } = runtime;
  services.fileStore.writeBytes(storage.files.getCoverUri(document), Buffer.alloc(20));
  services.fileStore.writeBytes(storage.files.createExportUri('Año 1.pdf'), Buffer.alloc(5));

  expect(await measureStorage(runtime)).toMatchObject({
    documents: 300,
    earlierRevisions: 100,
    caches: 25,
  });
});

it('clears the caches and no document', async () => {
  const { runtime, document } = await startWithEditedDocument();
  const { fileStore } = runtime.services;
  const revisionUris = fileStore.listUris();
  fileStore.writeBytes(runtime.storage.files.getCoverUri(document), Buffer.alloc(20));

  await clearCaches(runtime);

  expect(fileStore.listUris()).toEqual(revisionUris);
});

it('keeps only the current revision after deleting the earlier ones', async () => {
  const { runtime, documentUri } = await startWithEditedDocument();

  await deleteEarlierRevisions(runtime);

  expect(runtime.services.fileStore.listUris()).toEqual([documentUri]);
  expect(await measureStorage(runtime)).toMatchObject({ earlierRevisions: 0 });
});

it('leaves nothing that the user entered after deleting all data', async () => {
  const runtime = await startTestRuntime();
  const file = await createTextPdf(['The code is zanzibar.'], { name: 'zanzibar.pdf' });
  const { id: documentId } = await importTestFile(runtime, file);
  const providerId = await addTestProvider(runtime, { label: 'zanzibar' });
  await runtime.services.secretStore.setSecret(providerId, 'zanzibar');
  await askQuestion({ runtime, documentId, providerId }, 'Is the code zanzibar?');
  await createFolder(runtime.storage, randomUUID(), 'zanzibar');
  await saveSignature(runtime, { name: 'zanzibar', svgPath: 'M0 0L9 9', color: '#000000' });
  await runtime.storage.profile.updateValue(() => ({ fields: { company: 'zanzibar' } }));
  await runtime.storage.drafts.writeDraft(documentId, 'annotate', 'zanzibar');

  await deleteAllData(runtime);

  expect(await readStoredText(runtime.services)).not.toContain('zanzibar');
  expect(await runtime.services.secretStore.listSecretIds()).toEqual([]);
  expect(runtime.services.fileStore.listUris()).toEqual([]);
});

it('keeps the purchase after deleting all data', async () => {
  const runtime = await startTestRuntime();
  await grantPro(runtime);

  await deleteAllData(runtime);

  expect(runtime.storage.entitlement.getValue()).toMatchObject({ proUnlocked: true });
});
