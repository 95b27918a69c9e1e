import { PDFHexString, PDFName, PDFNumber, PDFRef, PDFString } from '@cantoo/pdf-lib';
import { expect, test } from '@playwright/test';

test('decodes UTF-8 strings', () => {
  const strings = [PDFHexString.of('EFBBBFC3B1'), PDFString.of('\xEF\xBB\xBF\xC3\xB1')];

  expect(strings.map((string) => string.decodeText())).toEqual(['ñ', 'ñ']);
});

test('still writes numbers without an exponent', () => {
  expect([1.5, 1e21].map((value) => PDFNumber.of(value).toString())).toEqual([
    '1.5',
    '1000000000000000000000',
  ]);
});

test('still pools a name with its escaped spelling', () => {
  expect(PDFName.of('A#20B')).toBe(PDFName.of('A B'));
});

test('still pools references by object and generation number', () => {
  expect(new Set([PDFRef.of(7), PDFRef.of(7, 0), PDFRef.of(7, 1)]).size).toBe(2);
});
