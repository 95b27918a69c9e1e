import fc from 'fast-check';

import { addIndexedDocument } from '../../../test/addIndexedDocument';
import { startRuntimeWithoutEngine } from '../../../test/testRuntime';
import { searchPages } from './searchPages';

// None is long enough to be corrected. The filler splits a page into several chunks.
const wordArbitrary = fc.constantFrom('a', 'of', 'tax', 'rent', 'due', '土地', '"no"', 'or');
const pageArbitrary = fc
  .array(fc.oneof(wordArbitrary, fc.constant('z '.repeat(500))))
  .map((words) => words.join('; '));
const termsArbitrary = fc.uniqueArray(wordArbitrary, { minLength: 1, maxLength: 3 });
const PAGE_TEXTS = fc.sample(pageArbitrary, { seed: 1, numRuns: 40 });

let runtime;
let documentIds;

beforeAll(async () => {
  runtime = await startRuntimeWithoutEngine();
  await addIndexedDocument(runtime, PAGE_TEXTS);
  documentIds = [(await addIndexedDocument(runtime, PAGE_TEXTS)).id];
});

async function findPageIndexes(terms, order, limit) {
  const { matches } = await searchPages(runtime, { terms, documentIds, order, limit });
  return matches.map(({ pageIndex }) => pageIndex);
}

function scanPages(terms) {
  return [...PAGE_TEXTS.keys()].filter((pageIndex) =>
    terms.every((term) => PAGE_TEXTS[pageIndex].includes(term)),
  );
}

it('finds the first pages that a scan finds, in page order', async () => {
  const property = fc.asyncProperty(termsArbitrary, async (terms) => {
    expect(await findPageIndexes(terms, 'pageIndex', 5)).toEqual(scanPages(terms).slice(0, 5));
  });

  await fc.assert(property, { seed: 1 });
});

it('ranks each page that a scan finds once', async () => {
  const property = fc.asyncProperty(termsArbitrary, async (terms) => {
    const pageIndexes = await findPageIndexes(terms, 'relevance', PAGE_TEXTS.length);

    expect(pageIndexes.sort((first, second) => first - second)).toEqual(scanPages(terms));
  });

  await fc.assert(property, { seed: 1 });
});
