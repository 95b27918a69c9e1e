import { expect, test } from '@playwright/test';

import { writeCsv } from './writeCsv';

test('starts with a byte order mark and quotes what needs it', () => {
  expect(writeCsv([['Año', '1,200', '5" nail']])).toBe('\ufeffAño,"1,200","5"" nail"\r\n');
});

for (const cell of ['=SUM(A1:A2)', '+A1', '-A1', '-2+3', '@name', '+1 555 0100']) {
  test(`keeps ${cell} as text`, () => {
    expect(writeCsv([[cell]])).toBe(`\ufeff"'${cell}"\r\n`);
  });
}

for (const cell of ['-12', '-0.5%', '+3.2', '-$40.00', '-1 200 €', '-1.5E-3', '-']) {
  test(`leaves ${cell} as it is`, () => {
    expect(writeCsv([[cell]])).toBe(`\ufeff${cell}\r\n`);
  });
}

test('writes a typographic minus sign as one that spreadsheets read', () => {
  expect(writeCsv([['−7', '- 8']])).toBe('\ufeff-7,-8\r\n');
});
