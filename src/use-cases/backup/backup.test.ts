import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { omit, range } from 'es-toolkit';
import JSZip from 'jszip';

import { addTestProvider } from '../../../test/addTestProvider';
import { createBackupFile, restoreBackupFile } from '../../../test/backups';
import { createProtectedPdf, createTextPdf } from '../../../test/fixtures/createTextPdf';
import { askQuestion } from '../../../test/startAiRuntime';
import {
  grantPro,
  importTestFile,
  readDocumentFile,
  startTestRuntime,
  type TestRuntime,
} from '../../../test/testRuntime';
import type { NewDocument } from '../../core/library/createDocumentRecord';
import { deleteDocuments } from '../documents/deleteDocuments';
import { createFolder } from '../folders';
import { importFont, listFontFiles } from '../fonts';
import { unlockDocument } from '../passwords/unlockDocument';
import { saveSignature } from '../saveSignature';
import { confirmBackupSaved, createBackup, shareBackup } from './createBackup';

function createPendingPdf({ services }: TestRuntime, bytes: Uint8Array) {
  const pdfSummary = { pageCount: 1, encrypted: false, hasDigitalSignature: false };
  return { ...services.filePicker.copyToCache({ name: 'a.pdf', bytes }), pdfSummary };
}

function addDocument(runtime: TestRuntime, fields: Partial<NewDocument>, bytes = randomBytes(900)) {
  return runtime.storage.documents.createDocument(
    { id: randomUUID(), title: 'Lease', source: 'import', folderId: null, ...fields },
    createPendingPdf(runtime, bytes),
  );
}

function saveRevision(runtime: TestRuntime, documentId: string, text: string) {
  const { documents } = runtime.storage;
  return documents.commitRevision(documentId, createPendingPdf(runtime, Buffer.from(text)), {
    expectedRevisionId: documents.getDocument(documentId).revisionId,
    historyMode: 'save',
  });
}

function readLibrary(runtime: TestRuntime) {
  return runtime.storage.documents.listDocuments().map((document) => ({
    ...omit(document, ['revisionId', 'filePath']),
    content: Buffer.from(readDocumentFile(runtime, document.id).bytes).toString('latin1'),
  }));
}

async function restoreOnEmptyInstall(source: TestRuntime) {
  const target = await startTestRuntime();
  await restoreBackupFile(target, await createBackupFile(source));
  return target;
}

const PAST_DATE = '2020-01-02T03:04:05.000Z';

describe('a backup', () => {
  it('holds the PDFs under their folder and title', async () => {
    const runtime = await startTestRuntime();
    const { id: folderId } = await createFolder(runtime.storage, randomUUID(), 'Año 2026/27');
    await addDocument(runtime, { title: 'Lease', folderId });
    await addDocument(runtime, { title: 'lease', folderId });
    await addDocument(runtime, { title: '../Passport' });

    const { bytes } = await createBackupFile(runtime);

    expect(Object.keys((await JSZip.loadAsync(bytes, { checkCRC32: true })).files)).toEqual([
      'ownleaf-backup.json',
      'Documents/Año 2026_27/Lease.pdf',
      'Documents/Año 2026_27/lease (2).pdf',
      'Documents/_Passport.pdf',
    ]);
  });

  it('holds neither an API key nor the Entitlement', async () => {
    const runtime = await startTestRuntime();
    await addTestProvider(runtime, { kind: 'openaiCompatible', typedKey: 'sk-secret-key' });
    await grantPro(runtime);

    const { bytes } = await createBackupFile(runtime);

    expect(bytes.toString()).not.toMatch(/sk-secret-key|test-transaction|proUnlocked/);
  });

  it('holds no text of a protected document', async () => {
    const runtime = await startTestRuntime();
    const { id } = await importTestFile(runtime, await createProtectedPdf(['It is narcolepsy.']));
    await unlockDocument(runtime, id, 'user');
    const providerId = await addTestProvider(runtime);
    await askQuestion({ runtime, documentId: id, providerId }, 'Is it narcolepsy?');

    const { bytes } = await createBackupFile(runtime);

    expect(bytes.toString()).not.toContain('narcolepsy');
  });

  it('is not recorded when the share sheet closes', async () => {
    const runtime = await startTestRuntime();

    await shareBackup(runtime, await createBackup(runtime));

    expect(runtime.storage.settings.getValue().lastBackupAt).toBeNull();
  });

  it('is recorded with the time of its creation when the user confirms it', async () => {
    const runtime = await startTestRuntime();

    await confirmBackupSaved(runtime, { ...(await createBackup(runtime)), createdAt: PAST_DATE });

    expect(runtime.storage.settings.getValue().lastBackupAt).toBe(PAST_DATE);
  });
});

describe('a restore on an empty install', () => {
  it('returns 500 documents byte for byte, with their records', async () => {
    const source = await startTestRuntime();
    const folder = await createFolder(source.storage, randomUUID(), 'Taxes');
    for (const index of range(500)) {
      const fields = {
        title: `Receipt ${index % 400}`,
        folderId: index % 2 === 0 ? folder.id : null,
        tags: [`tag ${index}`],
        createdAt: PAST_DATE,
      };
      await addDocument(source, fields, randomBytes(index === 7 ? 4_000_001 : 1_000 + index));
    }

    const target = await restoreOnEmptyInstall(source);

    const relaunchedTarget = await startTestRuntime(target.services);
    expect(readLibrary(relaunchedTarget)).toHaveLength(500);
    expect(readLibrary(relaunchedTarget)).toEqual(readLibrary(source));
    expect(relaunchedTarget.storage.folders.listRecords()).toEqual([folder]);
  });

  it('returns signatures, fonts and the profile', async () => {
    const source = await startTestRuntime();
    const bytes = readFileSync('node_modules/@expo-google-fonts/caveat/700Bold/Caveat_700Bold.ttf');
    const fontFile = source.services.filePicker.copyToCache({ name: 'a.ttf', bytes });
    const font = await importFont(source, fontFile);
    const signature = await saveSignature(source, {
      name: 'Ana',
      svgPath: 'M0 0L9 9',
      color: '#000000',
    });
    await source.storage.profile.updateValue(() => ({ fields: { fullName: 'Ana Ruiz' } }));

    const target = await restoreOnEmptyInstall(source);

    const [restoredFont] = listFontFiles(target, [font.id]);
    expect(bytes.equals(target.services.fileStore.readBytes(restoredFont.uri))).toBe(true);
    expect(target.storage.signatures.listRecords()).toEqual([signature]);
    expect(target.storage.profile.getValue()).toEqual({ fields: { fullName: 'Ana Ruiz' } });
  });

  it('returns chats', async () => {
    const source = await startTestRuntime();
    const { id } = await importTestFile(source, await createTextPdf(['The rent is 900 euros.']));
    const providerId = await addTestProvider(source);
    await askQuestion({ runtime: source, documentId: id, providerId }, 'What is the rent?');

    const target = await restoreOnEmptyInstall(source);

    expect((await target.storage.chats.findThread(id))?.messages).toMatchObject([
      { role: 'user', text: 'What is the rent?' },
      { role: 'assistant', text: 'The rent is 900 euros. [Page 1]', pages: [1] },
    ]);
  });
});

describe('a restore into a Library', () => {
  it('adds only the documents that are missing', async () => {
    const runtime = await startTestRuntime();
    const bytes = randomBytes(900);
    await addDocument(runtime, { title: 'Kept' }, bytes);
    const { id } = await addDocument(runtime, { title: 'Identical copy' }, bytes);
    const backup = await createBackupFile(runtime);
    await deleteDocuments(runtime, [id]);

    const result = await restoreBackupFile(runtime, backup);

    expect(result).toEqual({ addedDocumentCount: 1, skippedDocumentCount: 1 });
    expect(readLibrary(runtime)).toMatchObject([{ title: 'Kept' }, { title: 'Identical copy' }]);
  });

  it('keeps a document that was changed after the backup', async () => {
    const runtime = await startTestRuntime();
    const { id } = await addDocument(runtime, { updatedAt: PAST_DATE });
    const backup = await createBackupFile(runtime);
    await saveRevision(runtime, id, 'edited');

    await restoreBackupFile(runtime, backup);

    expect(readLibrary(runtime)).toMatchObject([{ content: 'edited' }]);
  });

  it('adds a later save from another phone beside the document, once', async () => {
    const source = await startTestRuntime();
    const { id } = await addDocument(source, { updatedAt: PAST_DATE }, Buffer.from('draft'));
    const target = await restoreOnEmptyInstall(source);
    await saveRevision(source, id, 'signed');
    const backup = await createBackupFile(source);

    await restoreBackupFile(target, backup);
    await restoreBackupFile(target, backup);

    expect(readLibrary(target)).toMatchObject([
      { title: 'Lease', content: 'draft' },
      { title: 'Lease (2)', content: 'signed' },
    ]);
  });

  it('skips a file that was imported on both phones', async () => {
    const [source, target] = [await startTestRuntime(), await startTestRuntime()];
    const bytes = randomBytes(4_000_000);
    await addDocument(source, {}, bytes);
    await addDocument(target, {}, bytes);

    const result = await restoreBackupFile(target, await createBackupFile(source));

    expect(result).toEqual({ addedDocumentCount: 0, skippedDocumentCount: 1 });
  });

  it('uses an existing folder of the same name', async () => {
    const [source, target] = [await startTestRuntime(), await startTestRuntime()];
    const sourceFolder = await createFolder(source.storage, randomUUID(), 'Taxes');
    const targetFolder = await createFolder(target.storage, randomUUID(), 'taxes');
    await addDocument(source, { folderId: sourceFolder.id });

    await restoreBackupFile(target, await createBackupFile(source));

    expect(target.storage.folders.listRecords()).toEqual([targetFolder]);
    expect(readLibrary(target)).toMatchObject([{ folderId: targetFolder.id }]);
  });

  it('fills only the empty fields of the profile', async () => {
    const [source, target] = [await startTestRuntime(), await startTestRuntime()];
    await source.storage.profile.updateValue(() => ({ fields: { phone: '1', company: 'Acme' } }));
    await target.storage.profile.updateValue(() => ({ fields: { phone: '2', company: '' } }));

    await restoreBackupFile(target, await createBackupFile(source));

    expect(target.storage.profile.getValue()).toEqual({ fields: { phone: '2', company: 'Acme' } });
  });

  it('adds nothing when it is cancelled after the first document', async () => {
    const [source, target] = [await startTestRuntime(), await startTestRuntime()];
    await addDocument(source, {});
    await addDocument(source, {});
    const controller = new AbortController();
    target.storage.documents.records.subscribe(() => controller.abort());

    const restore = restoreBackupFile(target, await createBackupFile(source), controller);

    await expect(restore).rejects.toMatchObject({ code: 'cancelled' });
    expect(readLibrary(target)).toEqual([]);
    expect(target.services.fileStore.listUris()).toEqual([]);
  });
});
