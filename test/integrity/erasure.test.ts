import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { noop, once } from 'es-toolkit';

import { unlockDocument } from '../../src/use-cases/passwords/unlockDocument';
import { shareDocuments } from '../../src/use-cases/sharing/shareDocuments';
import { findInStorage } from './support/findInStorage';
import { TestDevice } from './support/TestDevice';
import {
  askAboutDocument,
  createSummary,
  createTestLibrary,
  createTranslation,
  deleteDocument,
  deleteFirstPage,
  DOCUMENT_ID,
  protectDocument,
  revertLastSave,
  sanitizeDocument,
  UNIQUE_WORD,
} from './support/testLibrary';

const WORD_PATTERN = new RegExp(UNIQUE_WORD);
// The search index stores a word as its trigrams.
const TRIGRAM_PATTERN = /zqx|qxj|xjv|jvk|vkw/;

let databaseDirectory;
let device;
let runtime;

beforeEach(async () => {
  databaseDirectory = mkdtempSync(path.join(tmpdir(), 'ownleaf-'));
  device = new TestDevice(new Sqlite(path.join(databaseDirectory, 'library.db')));
  ({ runtime } = await createTestLibrary(device));
  await revertLastSave(runtime);
  await shareDocuments(runtime, runtime.storage.documents.listDocuments());
});

afterEach(() => {
  device.database.close();
  rmSync(databaseDirectory, { recursive: true });
});

async function deletePageAndSanitize() {
  await deleteFirstPage(runtime);
  await sanitizeDocument(runtime);
}

it('starts with the word in every kind of store', () => {
  expect(findInStorage(device, WORD_PATTERN).sort()).toEqual([
    expect.stringContaining('/cache/exports/'),
    expect.stringContaining('/data/documents/'),
    expect.stringContaining('/data/drafts/'),
    'library.db-wal',
  ]);
});

describe.each([
  ['Delete', deleteDocument],
  ['Protect', protectDocument],
  ['Sanitize', deletePageAndSanitize],
])('%s', (_actionName, eraseWord) => {
  it('leaves the word in no file, record, database page or log', async () => {
    await eraseWord(runtime);

    expect(findInStorage(device, WORD_PATTERN)).toEqual([]);
  });

  it('leaves no trigram of the word in a database file that held it', async () => {
    device.database.pragma('wal_checkpoint(FULL)');

    await eraseWord(runtime);

    expect(findInStorage(device, TRIGRAM_PATTERN)).not.toContain('library.db');
  });

  it.each([
    ['answer', askAboutDocument],
    ['summary', createSummary],
    ['translation', createTranslation],
  ])('keeps the word out of an AI %s that arrives afterwards', async (_name, requestResult) => {
    const key = { documentId: DOCUMENT_ID, languageCode: 'es' };
    await runtime.storage.aiResults.deleteTranslations(key);
    runtime.services.chatProvider.createReply = once(async () => {
      await eraseWord(runtime);
      return UNIQUE_WORD;
    });

    await requestResult(runtime).catch(noop);

    expect(findInStorage(device, WORD_PATTERN)).toEqual([]);
  });
});

it('stores neither the word nor the password while a protected document is in use', async () => {
  await protectDocument(runtime, { userPassword: 'open-sesame' });
  await unlockDocument(runtime, DOCUMENT_ID, 'open-sesame');

  await askAboutDocument(runtime);
  await runtime.storage.drafts.writeDraft(DOCUMENT_ID, 'fill', { code: UNIQUE_WORD });
  await shareDocuments(runtime, runtime.storage.documents.listDocuments());

  expect(findInStorage(device, /zqxjvkw|open-sesame/)).toEqual([]);
});
