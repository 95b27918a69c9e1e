import { addTestProvider } from '../../../test/addTestProvider';
import { createProtectedPdf, createTextPdf } from '../../../test/fixtures/createTextPdf';
import { readStoredText } from '../../../test/readStoredText';
import { askQuestion } from '../../../test/startAiRuntime';
import { importTestFile, startTestRuntime } from '../../../test/testRuntime';
import { unlockDocument } from '../passwords/unlockDocument';
import { saveResultAsPdf } from './saveResult';
import { summarizeDocument } from './summarizeDocument';
import { translateDocument } from './translateDocument';

async function startWithUnlockedDocument() {
  const runtime = await startTestRuntime();
  const file = await createProtectedPdf(['Cover', 'The diagnosis is narcolepsy.']);
  const { id: documentId } = await importTestFile(runtime, file);
  await unlockDocument(runtime, documentId, 'user');
  return { runtime, documentId, providerId: await addTestProvider(runtime) };
}

it('answers a question about an unlocked document', async () => {
  const context = await startWithUnlockedDocument();

  const answer = await askQuestion(context, 'What is the diagnosis?');

  expect(answer).toMatchObject({ text: 'The diagnosis is narcolepsy. [Page 2]', pages: [2] });
});

it('stores nothing of its chat, summary or translation', async () => {
  const context = await startWithUnlockedDocument();
  const { runtime, documentId, providerId } = context;

  await askQuestion(context, 'What is the diagnosis?');
  await summarizeDocument(runtime, documentId, { providerId, length: 'short', languageCode: null });
  await translateDocument(runtime, { documentId, providerId, languageCode: 'es' });

  expect(await readStoredText(runtime.services)).not.toMatch(/diagnosis|narcolepsy/);
});

const SUMMARY = { title: 'Summary', format: 'markdown', languageCode: null, sections: [] };

it('protects a saved result with the password of its source', async () => {
  const { runtime, documentId } = await startWithUnlockedDocument();

  const { id, encrypted } = await saveResultAsPdf(runtime, documentId, SUMMARY);

  expect(encrypted).toBe(true);
  await expect(unlockDocument(runtime, id, 'user')).resolves.toBeUndefined();
});

it('holds no unprotected copy of a result while it asks for the owner password', async () => {
  const runtime = await startTestRuntime();
  const file = await createTextPdf(['No copying'], {
    customize: (document) => document.encrypt({ userPassword: 'user', ownerPassword: 'owner' }),
  });
  const { id } = await importTestFile(runtime, file);
  await unlockDocument(runtime, id, 'user');

  void saveResultAsPdf(runtime, id, SUMMARY);
  await new Promise((resolve) => runtime.passwords.pendingRequest.subscribe(resolve));

  expect(runtime.services.fileStore.listUris().filter((uri) => /cache/.test(uri))).toEqual([]);
});

it('leaves no unprotected copy of a saved result in the cache', async () => {
  const { runtime, documentId } = await startWithUnlockedDocument();

  await saveResultAsPdf(runtime, documentId, SUMMARY);

  expect(runtime.services.fileStore.listUris().filter((uri) => /cache/.test(uri))).toEqual([]);
});
