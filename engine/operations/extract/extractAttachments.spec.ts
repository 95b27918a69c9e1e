import { deflateSync } from 'node:zlib';

import { extractEmbeddedResources } from '../../../src/core/operations/extractEmbeddedResources';
import { listEmbeddedResources } from '../../../src/core/operations/listEmbeddedResources';
import type { EngineHarness, TestFile } from '../../../test/engine/EngineHarness';
import { expect, test } from '../../../test/engine/engineTest';
import { toPageSyntax } from '../../../test/fixtures/createImagePdf';
import { createRawPdf, MINIMAL_OBJECTS, toStreamSyntax } from '../../../test/fixtures/createRawPdf';

/** Puts a file specification for each of `entries` in a nested name tree. The data is object 9. */
function createAttachmentPdf(entries: string[], objects: Record<number, string> = {}) {
  const names = entries.map((text, index) => `(key ${index}) <<${text} /EF <</F 9 0 R>>>>`);
  return createRawPdf({
    ...MINIMAL_OBJECTS,
    1: '<</Type /Catalog /Pages 2 0 R /Names <</EmbeddedFiles <</Kids [8 0 R]>>>>>>',
    8: `<</Kids [8 0 R <</Names [${names.join(' ')}]>>]>>`,
    9: toStreamSyntax('a,b'),
    ...objects,
  });
}

async function listFileNames(engine: EngineHarness, file: TestFile) {
  const { result } = await engine.run(listEmbeddedResources, [file], {});
  return result.attachments.map(({ fileName }) => fileName);
}

test('extracts an attachment byte for byte', async ({ engine }) => {
  const data = deflateSync(Uint8Array.of(0, 255, 13, 10)).toString('latin1');
  const file = createAttachmentPdf(['/F (data.bin)'], {
    9: toStreamSyntax(data, '/Filter /FlateDecode'),
  });

  const { outputFiles } = await engine.run(extractEmbeddedResources, [file], {});

  expect([...outputFiles[0].bytes]).toEqual([0, 255, 13, 10]);
});

test('describes an attachment', async ({ engine }) => {
  const file = createAttachmentPdf(['/F (costs.csv) /Desc (Monthly costs)'], {
    9: toStreamSyntax('a,b', "/Params <</Size 3 /ModDate (D:20260304120000+01'00')>>"),
  });

  const { result } = await engine.run(listEmbeddedResources, [file], {});

  expect(result.attachments).toEqual([
    {
      fileName: 'costs.csv',
      mimeType: 'text/csv',
      sizeBytes: 3,
      modifiedAt: '2026-03-04T11:00:00.000Z',
      description: 'Monthly costs',
      pageIndexes: [],
    },
  ]);
});

const NAME_CASES = [
  ['prefers the Unicode name', '/F (a.txt) /UF <FEFF00F1002E007400780074>', 'ñ.txt'],
  ['reads a name in UTF-8 without a byte order mark', '/F <C3B12E747874>', 'ñ.txt'],
  ['drops the directories of a name', '/F (../../etc/notes.txt)', 'notes.txt'],
  ['drops the directories of a Windows path', '/F (C:\\\\Users\\\\notes.txt)', 'notes.txt'],
  ['replaces control characters in a name', '/F (a\\000b\\n.txt)', 'a_b_.txt'],
  ['shortens a long name', `/F (${'a'.repeat(900)}.txt)`, `${'a'.repeat(200)}.txt`],
  ['never names a file after its tree key', '', 'attachment'],
];
for (const [title, entries, expectedName] of NAME_CASES) {
  test(title, async ({ engine }) => {
    expect(await listFileNames(engine, createAttachmentPdf([entries]))).toEqual([expectedName]);
  });
}

test('adds the extension of the declared type to a name without one', async ({ engine }) => {
  const file = createAttachmentPdf(['/F (costs)'], {
    9: toStreamSyntax('a,b', '/Subtype /text#2Fcsv'),
  });

  expect(await listFileNames(engine, file)).toEqual(['costs.csv']);
});

test('makes equal names unique', async ({ engine }) => {
  const file = createAttachmentPdf(['/F (2025/costs.csv)', '/F (2026/Costs.csv)']);

  expect(await listFileNames(engine, file)).toEqual(['costs.csv', 'Costs (2).csv']);
});

test('lists a file of both the name tree and an annotation once', async ({ engine }) => {
  const annotation = '<</Subtype /FileAttachment /FS <</F (costs.csv) /EF <</F 9 0 R>>>>>>';
  const file = createAttachmentPdf(['/F (costs.csv)'], {
    3: toPageSyntax('', `/Annots [${annotation}]`),
  });

  const { result } = await engine.run(listEmbeddedResources, [file], {});

  expect(result.attachments).toMatchObject([{ fileName: 'costs.csv', pageIndexes: [0] }]);
});

test('finds a file that is only associated with a page', async ({ engine }) => {
  const file = createAttachmentPdf([], {
    3: toPageSyntax('', '/AF [<</F (chart.csv) /EF <</F 9 0 R>>>>]'),
  });

  expect(await listFileNames(engine, file)).toEqual(['chart.csv']);
});

test('reports a truncated attachment instead of saving a part of it', async ({ engine }) => {
  const data = deflateSync('The rent is due on the first day.').toString('latin1', 0, 20);
  const file = createAttachmentPdf(['/F (terms.txt)'], {
    9: toStreamSyntax(data, '/Filter /FlateDecode'),
  });

  const { result } = await engine.run(extractEmbeddedResources, [file], {});

  expect(result).toMatchObject({
    attachments: [],
    failures: [{ fileName: 'terms.txt', error: { code: 'damagedAttachment' } }],
  });
});
