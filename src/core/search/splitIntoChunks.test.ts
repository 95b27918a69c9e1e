import fc from 'fast-check';

import { splitIntoChunks } from './splitIntoChunks';

const pageTexts = fc.string({
  unit: fc.constantFrom('word', ' ', '. ', '\n', '漢字', '😀'),
  maxLength: 4000,
  size: 'max',
});

it('covers any text without gaps', () => {
  fc.assert(
    fc.property(pageTexts, (text) => {
      const chunks = splitIntoChunks(text).map(({ start, end }) => text.slice(start, end));

      expect(chunks.join('')).toBe(text);
    }),
    { seed: 1, numRuns: 20 },
  );
});

it('splits text without any boundary into equal chunks of at most 2,000 characters', () => {
  expect(splitIntoChunks('漢'.repeat(4500)).map(({ end }) => end)).toEqual([1500, 3000, 4500]);
});

it('prefers the end of a sentence', () => {
  const text = `${'word '.repeat(280)}end. ${'word '.repeat(320)}`;

  expect(splitIntoChunks(text)[0].end).toBe(1405);
});
