import fc from 'fast-check';

import { wrapText } from './wrapText';

const countCharacters = (line: string) => line.length;

it('breaks between words and at line breaks', () => {
  expect(wrapText('one two three\n\nfour', 8, countCharacters)).toEqual([
    'one two',
    'three',
    '',
    'four',
  ]);
});

it('breaks inside a word that is wider than the line', () => {
  expect(wrapText('abcdefg', 3, countCharacters)).toEqual(['abc', 'def', 'g']);
});

it('starts no line with Japanese punctuation', () => {
  expect(wrapText('山田です。はい', 4, countCharacters)).toEqual(['山田で', 'す。はい']);
});

it('loses no visible character of any text', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), fc.nat(10), (text, maxWidth) => {
    const lines = wrapText(text, maxWidth, countCharacters);
    return lines.join('').replace(/\s/g, '') === text.replace(/\s/g, '');
  });

  expect(fc.check(property, { seed: 1 }).counterexample).toBeNull();
});
