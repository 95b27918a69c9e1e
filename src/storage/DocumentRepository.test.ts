import { createFakeServices } from '../../test/fakes/createFakeServices';
import { openStorage } from './Storage';

const ID = 'document-1';

/** A document whose "PDFs" are plain text, because the repository never reads them. */
async function createDocument() {
  const services = createFakeServices();
  const storage = await openStorage(services);
  const { documents, files } = storage;

  function createPdf(content, encrypted = false) {
    const file = services.filePicker.copyToCache({ name: 'temp', bytes: Buffer.from(content) });
    return { ...file, pdfSummary: { pageCount: 1, encrypted, hasDigitalSignature: false } };
  }
  await documents.createDocument(
    { id: ID, title: 'Lease', source: 'import', folderId: null },
    createPdf('original'),
  );

  const readText = (uri) => services.fileStore.readBytes(uri).toString();
  return {
    services,
    documents,
    readCurrentContent: () => readText(files.getRevisionUri(documents.getDocument(ID))),
    listStoredContents: () => services.fileStore.listUris().map(readText),
    commitContent: (content, { historyMode = 'save', encrypted = false } = {}) =>
      documents.commitRevision(ID, createPdf(content, encrypted), {
        expectedRevisionId: documents.getDocument(ID).revisionId,
        historyMode,
      }),
  };
}

it('keeps the original, the previous and the current revision', async () => {
  const { commitContent, listStoredContents } = await createDocument();

  await commitContent('first');
  await commitContent('second');
  await commitContent('third');

  expect(listStoredContents()).toEqual(['original', 'second', 'third']);
});

it.each([
  ['previousRevision', 'first'],
  ['originalRevision', 'original'],
])('restores the %s', async (revisionKey, expectedContent) => {
  const { documents, commitContent, readCurrentContent } = await createDocument();
  await commitContent('first');
  await commitContent('second');

  await documents.restoreRevision(ID, revisionKey);

  expect(readCurrentContent()).toBe(expectedContent);
});

it('can revert the restoration of the original', async () => {
  const { documents, commitContent, readCurrentContent } = await createDocument();
  await commitContent('edited');
  await documents.restoreRevision(ID, 'originalRevision');

  await documents.restoreRevision(ID, 'previousRevision');

  expect(readCurrentContent()).toBe('edited');
});

it('does not count an amendment as the last save', async () => {
  const { documents, commitContent, readCurrentContent } = await createDocument();
  await commitContent('edited');
  await commitContent('edited, with OCR', { historyMode: 'amend' });

  await documents.restoreRevision(ID, 'previousRevision');

  expect(readCurrentContent()).toBe('original');
});

it('erases every earlier revision when a document gets a password', async () => {
  const { commitContent, listStoredContents } = await createDocument();
  await commitContent('edited');

  await commitContent('protected', { encrypted: true });

  expect(listStoredContents()).toEqual(['protected']);
});

it('rejects the second of two commits on one revision', async () => {
  const { commitContent } = await createDocument();

  const outcomes = await Promise.allSettled([commitContent('first'), commitContent('second')]);

  expect(outcomes).toMatchObject([
    { status: 'fulfilled' },
    { reason: { code: 'revisionConflict' } },
  ]);
});

it('recovers a document whose record is unreadable', async () => {
  const { services } = await createDocument();
  await services.keyValueStore.setValues([[`document:${ID}`, '{"id":']]);

  const storage = await openStorage(services);
  await storage.recovery.reconcileFiles('Recovered');

  expect(storage.documents.listDocuments()).toMatchObject([
    { id: ID, title: 'Recovered', sizeBytes: 8 },
  ]);
});

it('refuses to open data from a newer format version', async () => {
  const { services } = await createDocument();
  await services.keyValueStore.setValues([['formatVersion', '999']]);

  await expect(openStorage(services)).rejects.toMatchObject({ code: 'newerFormatVersion' });
});
