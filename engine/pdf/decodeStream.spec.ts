import { deflateSync } from 'node:zlib';

import { PDFContext } from '@cantoo/pdf-lib';
import { expect, test } from '@playwright/test';

import { decodeStream } from './decodeStream';

function decodeBytes(bytes, entries) {
  return Buffer.from(decodeStream(PDFContext.create().stream(bytes, entries)));
}

test('reverses a chain of filters', () => {
  const bytes = `${deflateSync('Hello').toString('hex')}>`;

  expect(decodeBytes(bytes, { Filter: ['AHx', 'FlateDecode'] }).toString()).toBe('Hello');
});

test('stops at an image codec', () => {
  expect(
    decodeBytes(deflateSync('JPEG'), { Filter: ['FlateDecode', 'DCTDecode'] }).toString(),
  ).toBe('JPEG');
});

test('decodes an empty Flate stream', () => {
  expect(decodeBytes('', { Filter: 'FlateDecode' })).toHaveLength(0);
});

test('decodes a Flate stream without its checksum', () => {
  expect(
    decodeBytes(deflateSync('Hello').subarray(0, -4), { Filter: 'FlateDecode' }).toString(),
  ).toBe('Hello');
});

test('reverses each PNG row filter', () => {
  const rows = Uint8Array.of(1, 10, 10, 2, 1, 1, 3, 5, 5, 4, 1, 1);
  const entries = { Filter: 'FlateDecode', DecodeParms: { Predictor: 12, Columns: 2 } };

  expect([...decodeBytes(deflateSync(rows), entries)]).toEqual([10, 20, 11, 21, 10, 20, 11, 21]);
});

for (const [bitsPerComponent, columnCount, expected] of [
  [4, 8, [0x01, 0x0f, 0xff, 0xf1]],
  [8, 4, [0x01, 0x00, 0x00, 0x02]],
  [16, 2, [0x01, 0xff, 0x02, 0x01]],
]) {
  test(`reverses the TIFF predictor for ${bitsPerComponent}-bit samples`, () => {
    const parameters = { Predictor: 2, Columns: columnCount, BitsPerComponent: bitsPerComponent };
    const bytes = deflateSync(Uint8Array.of(0x01, 0xff, 0x00, 0x02));

    expect([...decodeBytes(bytes, { Filter: 'FlateDecode', DecodeParms: parameters })]).toEqual(
      expected,
    );
  });
}

// The lengths lie around the size of the buffer that short streams share.
for (const byteCount of [1000, 1_048_576, 1_048_577]) {
  const data = Buffer.alloc(byteCount, 'Some text. ');

  test(`inflates ${byteCount} bytes in full`, () => {
    expect(decodeBytes(deflateSync(data), { Filter: 'FlateDecode' }).equals(data)).toBe(true);
  });
}

test('keeps a result when it decodes another stream', () => {
  const context = PDFContext.create();

  const first = decodeStream(context.flateStream('first'));
  decodeStream(context.flateStream('other'));

  expect(Buffer.from(first).toString()).toBe('first');
});

test('rejects corrupt data', () => {
  expect(() => decodeBytes('x\x9C\xFF\xFF\xFF', { Filter: 'FlateDecode' })).toThrow(
    expect.objectContaining({ code: 'damagedPdf' }),
  );
});

test('rejects data that decodes to more than 256 MB', () => {
  const bytes = deflateSync(Buffer.alloc(257_000_000), { level: 1 });

  expect(() => decodeBytes(bytes, { Filter: 'FlateDecode' })).toThrow(
    expect.objectContaining({ code: 'streamTooLarge' }),
  );
});
