import fc from 'fast-check';

import { toSafeFileName, toUniqueFileNames } from './fileNames';

it.each([
  ['Lease 2027.pdf', 'Lease 2027.pdf'],
  ['Año 契約.pdf', 'Año 契約.pdf'],
  ['Q1/Q2: costs?.pdf', 'Q1_Q2_ costs_.pdf'],
  ['../../secret.pdf', '_.._secret.pdf'],
  ['.pdf', 'file.pdf'],
  ['invoice\u202efdp.exe', 'invoicefdp.exe'],
])('turns %j into %j', (fileName, expectedName) => {
  expect(toSafeFileName(fileName)).toBe(expectedName);
});

it('shortens a long name and keeps its extension', () => {
  expect(toSafeFileName(`${'契'.repeat(300)}.pdf`)).toBe(`${'契'.repeat(66)}.pdf`);
});

it('numbers names that differ only in case', () => {
  expect(toUniqueFileNames(['a.pdf', 'A.pdf', 'a.pdf'])).toEqual([
    'a.pdf',
    'A (2).pdf',
    'a (3).pdf',
  ]);
});

it('returns one visible path segment for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary-ascii', maxLength: 400 }), (text) => {
      expect(toSafeFileName(text)).toMatch(/^(?!\.)[^/\\]{1,255}$/);
    }),
    { seed: 1 },
  );
});
