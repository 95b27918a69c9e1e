import { createProtectedPdf, createTextPdf } from '../../../test/fixtures/createTextPdf';
import { importTestFile, startTestRuntime } from '../../../test/testRuntime';
import { unlockDocument } from '../passwords/unlockDocument';
import { searchLibrary } from './searchLibrary';

const PAGE_TEXTS = [
  'Early termination needs written notice.',
  'The Café on Große Straße has an ofﬁce.',
  'A self-\nemployed person pays the de-\nposit.',
  '国有土地使用权',
  'Use "AND" or 2*3 in a formula.',
  'Give notice. The period is a month.',
  'The notice period is a month, as the landlord and the tenant have agreed in this contract.',
];

/** Adds page texts directly, because the standard fonts cannot write all of them. */
async function createLibrary(pageTexts = PAGE_TEXTS) {
  const runtime = await startTestRuntime();
  const document = await importTestFile(
    runtime,
    await createTextPdf([''], { name: 'Rental Agreement.pdf' }),
  );
  const pages = pageTexts.map((text, pageIndex) => ({ pageIndex, text, fromOcr: false }));
  await runtime.storage.pageTexts.addPages(document, pages);
  return { runtime, document };
}

async function findPageIndexes(runtime, query, options) {
  const { pages } = await searchLibrary(runtime, query, options);
  return pages.matches.map(({ pageIndex }) => pageIndex);
}

it.each([
  ['TERMINATION', [0]],
  ['termnation', [0]],
  ['termniation', [0]],
  ['fomrula', [4]],
  ['earyl termination', [0]],
  ['¿termination?', [0]],
  ['cafe', [1]],
  ['grosse strasse', [1]],
  ['office', [1]],
  ['deposit', [2]],
  ['self-employed', [2]],
  ['土地', [3]],
  ['使用权', [3]],
  ['formula AND', [4]],
  ['2*3', [4]],
  ['*', [4]],
  ['"', [4]],
  ['“written notice”', [0]],
  ['NEAR(a b) OR', []],
  ['termination cafe', []],
  ['zebra', []],
])('finds %j on the pages %j', async (query, expectedPageIndexes) => {
  const { runtime } = await createLibrary();

  expect(await findPageIndexes(runtime, query)).toEqual(expectedPageIndexes);
});

it('ranks the page with the whole phrase first', async () => {
  const { runtime } = await createLibrary();

  expect(await findPageIndexes(runtime, 'notice period')).toEqual([6, 5]);
});

it('ranks a page by how often it holds the word', async () => {
  const { runtime } = await createLibrary(['rent due now', 'rent rent rent', 'rent rent due']);

  expect(await findPageIndexes(runtime, 'rent', { limit: 2 })).toEqual([1, 2]);
});

it('ranks words that are close together above words in different chunks', async () => {
  const { runtime } = await createLibrary([`rent ${'filler '.repeat(400)} due`, 'due, the rent']);

  expect(await findPageIndexes(runtime, 'rent due')).toEqual([1, 0]);
});

it('corrects a typo to the singular, which finds the plural too', async () => {
  const { runtime } = await createLibrary(['attributes', 'attribute']);

  expect(await findPageIndexes(runtime, 'attripute')).toHaveLength(2);
});

it.each(['rental', 'agrement', 'agreement rental', 'home'])(
  'finds the title or tag for %j',
  async (query) => {
    const { runtime, document } = await createLibrary();
    await runtime.storage.documents.updateDocument(document.id, { tags: ['Home'] });

    const { titleMatches } = await searchLibrary(runtime, query);

    expect(titleMatches).toMatchObject([{ title: 'Rental Agreement' }]);
  },
);

it('searches only the documents that pass the filter', async () => {
  const { runtime } = await createLibrary();

  expect(await findPageIndexes(runtime, 'termination', { filter: { tag: 'work' } })).toEqual([]);
});

describe('an unlocked protected document', () => {
  async function createUnlockedLibrary() {
    const runtime = await startTestRuntime();
    const { id } = await importTestFile(runtime, await createProtectedPdf(['Confidential']));
    await unlockDocument(runtime, id, 'user');
    await runtime.indexer.waitUntilIndexed(id);
    return runtime;
  }

  it('is searchable', async () => {
    expect(await findPageIndexes(await createUnlockedLibrary(), 'confidential')).toEqual([0]);
  });

  it('puts no text in the persistent database', async () => {
    const { services } = await createUnlockedLibrary();

    expect(await services.sqlExecutors.persistent('SELECT * FROM page_texts', [])).toEqual([]);
  });
});

it('corrects a typo in a common word when other words share its rare trigrams', async () => {
  const commonPages = Array.from({ length: 30 }, () => 'distribution');
  const rarePages = Array.from({ length: 12 }, () => 'turbulence');
  const { runtime } = await createLibrary([...commonPages, ...rarePages]);

  const { pages } = await searchLibrary(runtime, 'distrbution');

  expect(pages.terms).toEqual(['distribution']);
});
