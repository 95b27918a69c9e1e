import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import { REGULAR_STYLE } from '../read/PageContent';
import { writeText } from '../write/writeText';
import { analyzePage } from './analyzePage';

// A coarse lattice, so that columns, rows and grids arise by chance.
const x = fc.nat(6).map((step) => 50 * step);
const y = fc.nat(14).map((step) => 7 * step);
const wordBox = fc.record({
  left: x,
  top: y,
  width: fc.constantFrom(10, 45, 140),
  fontSize: fc.constantFrom(6, 10, 10, 24),
});
const ruling = fc.oneof(
  x.map((left) => ({ left, top: 0, right: left, bottom: 90 })),
  y.map((top) => ({ left: 0, top, right: 300, bottom: top })),
);

test('every word of any page appears exactly once', () => {
  fc.assert(
    fc.property(
      fc.array(wordBox, { maxLength: 40, size: 'max' }),
      fc.array(ruling),
      (boxes, rulings) => {
        const words = boxes.map((box, paintIndex) => ({
          ...box,
          right: box.left + box.width,
          bottom: box.top + box.fontSize,
          text: String.fromCodePoint(0x4_10 + paintIndex),
          style: REGULAR_STYLE,
          paintIndex,
          isUpright: true,
        }));

        const blocks = analyzePage({
          box: { left: 0, top: 0, right: 500, bottom: 200 },
          words,
          rulings,
        });

        const letters = writeText([{ blocks }]).match(/\S/g) ?? [];
        expect(letters.sort()).toEqual(words.map(({ text }) => text));
      },
    ),
    { seed: 7, numRuns: 1000 },
  );
});
