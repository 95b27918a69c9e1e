/**
 * test/fixtures/library-v1 is what phones hold in format version 1. Never change it to make a test
 * pass: migrate the data instead, and add a fixture for the new version.
 */
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import * as z from 'zod';

import { annotationSchema } from '../../src/core/entities/Annotation';
import { fillStateSchema } from '../../src/core/forms/fillState';
import { pageArrangementSchema } from '../../src/core/pages/pageArrangement';
import { listFontFiles } from '../../src/use-cases/fonts';
import { unlockDocument } from '../../src/use-cases/passwords/unlockDocument';
import { searchLibrary } from '../../src/use-cases/search/searchLibrary';
import valuesByKey from '../fixtures/library-v1/keyValues.json';
import { TestDevice } from './support/TestDevice';
import { readIndexedTexts } from './support/testLibrary';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/library-v1');
const LEASE_ID = '11111111-1111-4111-8111-111111111111';
const PASSPORT_ID = '22222222-2222-4222-8222-222222222222';
const FONT_ID = '55555555-5555-4555-8555-555555555555';

let runtime;

beforeEach(async () => {
  const device = new TestDevice();
  const { fileStore, keyValueStore } = device.services;
  device.database.exec(readFileSync(path.join(FIXTURE_DIRECTORY, 'database.sql'), 'utf8'));
  for (const [key, value] of Object.entries(valuesByKey)) {
    await keyValueStore.setValues([[key, JSON.stringify(value)]]);
  }
  const filesDirectory = path.join(FIXTURE_DIRECTORY, 'files');
  for (const relativePath of readdirSync(filesDirectory, { recursive: true })) {
    const filePath = path.join(filesDirectory, relativePath);
    if (statSync(filePath).isFile()) {
      fileStore.writeBytes(fileStore.documentDirectoryUri + relativePath, readFileSync(filePath));
    }
  }
  runtime = await device.launchApp();
});

it.each([
  ['aiProviders', 'aiProvider:'],
  ['documents', 'document:'],
  ['folders', 'folder:'],
  ['fonts', 'font:'],
  ['passwordAttempts', 'passwordAttempts:'],
  ['signatures', 'signature:'],
])('reads every field of the %s', (storeName, keyPrefix) => {
  const keys = Object.keys(valuesByKey).filter((key) => key.startsWith(keyPrefix));

  expect(runtime.storage[storeName].records.getValue()).toMatchObject(
    keys.map((key) => valuesByKey[key]),
  );
});

it.each(['entitlement', 'profile', 'settings'])('reads every field of the %s', (key) => {
  expect(runtime.storage[key].getValue()).toMatchObject(valuesByKey[key]);
});

it('reads the unsaved scan', () => {
  expect(runtime.storage.scanDraft.draft.getValue()).toMatchObject(valuesByKey.scanDraft);
});

it('finds the photo of the unsaved scan', async () => {
  const { uri, sizeBytes } = runtime.storage.scanDraft.getPhoto(valuesByKey.scanDraft.pages[0]);

  expect(await runtime.services.fileStore.getFileSize(uri)).toBe(sizeBytes);
});

it('finds the file of the imported font', async () => {
  const [{ uri, sizeBytes }] = listFontFiles(runtime, [FONT_ID]);

  expect(await runtime.services.fileStore.getFileSize(uri)).toBe(sizeBytes);
});

it.each([
  ['annotate', z.array(annotationSchema), [{ kind: 'ink' }, { text: 'Paid' }]],
  ['sign', z.array(annotationSchema), [{ svgPath: 'M0 0L40 20' }]],
  ['fill', fillStateSchema, { changes: { tenant: 'Ana Ruiz' } }],
  ['organize', pageArrangementSchema, [{ rotation: 90 }]],
])('reads the draft of the %s editor', async (editorName, schema, expectedDraft) => {
  const { documents, drafts } = runtime.storage;

  const draft = await drafts.readDraft(documents.getDocument(LEASE_ID), editorName, schema);

  expect(draft).toMatchObject(expectedDraft);
});

it.each([
  ['originalRevision', 'The rent is 700.'],
  ['previousRevision', 'The rent is 800.'],
])('restores the %s', async (revisionKey, expectedText) => {
  await runtime.storage.documents.restoreRevision(LEASE_ID, revisionKey);

  expect(await readIndexedTexts(runtime, LEASE_ID)).toEqual([expectedText]);
});

it('unlocks the protected document', async () => {
  await unlockDocument(runtime, PASSPORT_ID, 'user');

  expect(await readIndexedTexts(runtime, PASSPORT_ID)).toEqual(['Passport of Ana Ruiz']);
});

it('searches the stored index', async () => {
  const { pages } = await searchLibrary(runtime, '900');

  expect(pages.matches).toMatchObject([{ document: { title: 'Lease' }, pageIndex: 0 }]);
});

it('reads the chat', async () => {
  const { messages } = await runtime.storage.chats.findThread(LEASE_ID);

  expect(messages).toMatchObject([
    { role: 'user', text: 'What is the rent?' },
    { pages: [1], sentContent: { excerpts: [{ pageIndex: 0, text: 'The rent is 900.' }] } },
  ]);
});

it('reads the summary', async () => {
  expect(await runtime.storage.aiResults.findSummary(LEASE_ID)).toMatchObject({ text: 'A lease.' });
});

it('reads the translation', async () => {
  const key = { documentId: LEASE_ID, languageCode: 'es' };

  expect(await runtime.storage.aiResults.getTranslationsBySourceText(key)).toEqual(
    new Map([['The rent is 900.', 'El alquiler es 900.']]),
  );
});

it('finishes the recorded deletion', async () => {
  expect(await runtime.storage.files.listDocumentDirectories()).toHaveLength(2);
});

it('fails the interrupted job', async () => {
  expect(await runtime.storage.toolJobs.listJobs(['failed'])).toMatchObject([
    { tool: 'split', error: 'jobInterrupted' },
  ]);
});
