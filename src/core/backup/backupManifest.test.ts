import { attempt } from 'es-toolkit';
import fc from 'fast-check';

import { hasErrorCode } from '../AppError';
import { parseBackupManifest } from './backupManifest';

const DATE = '2026-01-02T03:04:05.000Z';
const DOCUMENT = {
  id: '00000000-0000-4000-8000-000000000001',
  entryPath: 'Documents/Taxes/Lease.pdf',
  title: 'Lease',
  folderId: '00000000-0000-4000-8000-000000000002',
  createdAt: DATE,
  updatedAt: DATE,
  source: 'import',
  tags: ['home'],
  ocrStatus: 'none',
  lastPageIndex: 0,
  sizeBytes: 900,
  pageCount: 1,
  encrypted: false,
  hasDigitalSignature: false,
  chat: {
    providerId: 'provider',
    messages: [
      { role: 'user', text: 'Rent?', pages: [], at: DATE, isCutOff: false, sentContent: null },
    ],
  },
};
const MANIFEST = {
  formatVersion: 1,
  createdAt: DATE,
  documents: [DOCUMENT],
  folders: [{ id: DOCUMENT.folderId, name: 'Taxes', createdAt: DATE, sortIndex: 0 }],
  fonts: [
    {
      id: '00000000-0000-4000-8000-000000000003',
      entryPath: 'Fonts/Lato.ttf',
      family: 'Lato',
      format: 'ttf',
      sizeBytes: 70_000,
    },
  ],
  profile: { fields: { fullName: 'Ana Ruiz' } },
  signatures: [
    {
      id: '00000000-0000-4000-8000-000000000004',
      name: 'Ana',
      svgPath: 'M0 0L9 9',
      color: '#000000',
      createdAt: DATE,
    },
  ],
};

it('parses a manifest of format version 1', () => {
  expect(parseBackupManifest(JSON.stringify(MANIFEST))).toEqual(MANIFEST);
});

it('refuses a repeated document', () => {
  const text = JSON.stringify({ ...MANIFEST, documents: [DOCUMENT, DOCUMENT] });

  expect(() => parseBackupManifest(text)).toThrow('an id or entryPath is repeated');
});

it('answers a mutated manifest with a typed error or with ids that are safe in a path', () => {
  const text = JSON.stringify(MANIFEST);
  const mutation = fc.record({
    index: fc.nat(text.length),
    deletedLength: fc.nat(6),
    insertion: fc.oneof(fc.string({ maxLength: 2 }), fc.constantFrom('../', '-1', '1e999', 'null')),
  });

  fc.assert(
    fc.property(mutation, ({ index, deletedLength, insertion }) => {
      const mutatedText = text.slice(0, index) + insertion + text.slice(index + deletedLength);
      const [error, manifest] = attempt(() => parseBackupManifest(mutatedText));
      return manifest
        ? [...manifest.documents, ...manifest.fonts].every(({ id }) => /^[\da-f-]{36}$/i.test(id))
        : hasErrorCode(error, 'damagedBackup', 'newerBackupVersion');
    }),
    { seed: 9, numRuns: 3_000 },
  );
});
