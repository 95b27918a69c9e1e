import { PDFContext, PDFRawStream } from '@cantoo/pdf-lib';
import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import { mutateBytes } from '../../../test/fixtures/mutateBytes';
import { listOperators, parseContent } from './parseContent';

const context = PDFContext.create();
const resources = context.obj({ ColorSpace: { Cs1: 'DeviceRGB' } });

function parseText(content: string) {
  return [...parseContent(Buffer.from(content, 'latin1'), context, resources)];
}

function formatOperations(content: string) {
  return parseText(content).map(({ operator, operands }) => [...operands, operator].join(' '));
}

function parseInlineImage(content: string) {
  const images = parseText(content).flatMap(({ operands }) => operands);
  const [image] = images.filter((operand) => operand instanceof PDFRawStream);
  return { dict: String(image.dict), data: Buffer.from(image.contents).toString('latin1') };
}

test('reads operands of every type', () => {
  const content = '/P <</MCID 3 /A true>> BDC [(a\\)) -20 <41>]TJ % note\n-.5 2 Td';

  expect(formatOperations(content)).toEqual([
    '/P <<\n/MCID 3\n/A true\n>> BDC',
    '[ (a\\)) -20 <41> ] TJ',
    '-0.5 2 Td',
  ]);
});

test('does not read the operands of RG as a reference', () => {
  expect(formatOperations('1 0 0 RG')).toEqual(['1 0 0 RG']);
});

test('gives the source range of each operation', () => {
  const ranges = parseText(' q  10 w\nQ').map(({ start, end }) => [start, end]);

  expect(ranges).toEqual([
    [1, 2],
    [4, 8],
    [9, 10],
  ]);
});

test('skips a stray closing parenthesis', () => {
  expect(formatOperations('q ) Q')).toEqual(['q', 'Q']);
});

test('expands the abbreviations of an inline image', () => {
  const { dict } = parseInlineImage('BI /W 1 /H 1 /BPC 8 /CS /G /D [1 0] /F /AHx ID 00> EI');

  expect(dict).toContain('/ColorSpace /DeviceGray\n/Decode [ 1 0 ]\n/Filter /ASCIIHexDecode');
});

test('measures unfiltered image data by its named colour space', () => {
  const { data } = parseInlineImage('BI /W 2 /H 1 /BPC 8 /CS /Cs1 ID  EI Q  EI Q');

  expect(data).toBe(' EI Q ');
});

test('ignores an EI inside compressed image data', () => {
  const { data } = parseInlineImage('BI /W 9 /H 9 /F /Fl ID \x80 EI \x81\x02\nEI Q');

  expect(data).toBe('\x80 EI \x81\x02\n');
});

test('ignores an EI inside ASCII85 image data', () => {
  const { data } = parseInlineImage('BI /W 9 /H 9 /F /A85 ID ab\nEI\ncdefghijklmn~>EI Q');

  expect(data).toBe('ab\nEI\ncdefghijklmn~>');
});

test('lists no operator for text inside an operand, a comment or an inline image', () => {
  const content =
    'q /Q gs [(Q \\) (Q)) -.5 <51>]TJ % Q\n/P <</A (>> Q) /B true>> BDC ' +
    'BI /W 3 /H 1 /BPC 8 /CS /G ID  Q  EI 1 0 0 1 0 0cm Q';

  const operators = listOperators(Buffer.from(content, 'latin1'), context, resources);

  expect(operators).toEqual(['q', 'gs', 'TJ', 'BDC', 'BI', 'cm', 'Q']);
});

test('gives ordered ranges inside the input for mutated content', () => {
  const content =
    'q 1 0 0 RG /OC <</A [1 (x)]>> BDC BT [(a) 2 <41>] TJ ET EMC ' +
    'BI /W 2 /H 1 /BPC 8 /CS /G ID ab EI BI /F [/A85 /Fl] /L 4 ID ab~> EI Q';
  const mutations = fc.array(fc.tuple(fc.nat(content.length - 1), fc.nat(255)), { maxLength: 12 });

  const property = fc.property(mutations, fc.nat(content.length), (changes, length) => {
    const bytes = mutateBytes(Buffer.from(content, 'latin1'), changes);
    const operations = [...parseContent(bytes.subarray(0, length), context, resources)];
    const offsets = [...operations.flatMap(({ start, end }) => [start, end]), length];
    return offsets.every((offset, index) => index === 0 || offsets[index - 1] <= offset);
  });

  expect(fc.check(property, { seed: 1, numRuns: 2000 }).counterexample).toBeNull();
});
