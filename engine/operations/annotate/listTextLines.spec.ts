import { degrees } from '@cantoo/pdf-lib';

import { listTextLines } from '../../../src/core/operations/listTextLines';
import { expect, test } from '../../../test/engine/engineTest';
import { createTextPdf } from '../../../test/fixtures/createTextPdf';

test('groups words by line', { tag: '@webkit' }, async ({ engine }) => {
  const file = await createTextPdf(['One two three\nFour five']);

  const { result } = await engine.run(listTextLines, [file], {});

  expect(result.lines.map((line) => line.map(({ text }) => text).join())).toEqual([
    'One,two,three',
    'Four,five',
  ]);
});

test('gives boxes in the view space of a cropped, rotated and scaled page', async ({ engine }) => {
  const file = await createTextPdf(['HHH'], {
    customize: (document) => {
      document.getPage(0).setCropBox(22, 600, 300, 150);
      document.getPage(0).setRotation(degrees(90));
    },
  });

  const { result } = await engine.run(listTextLines, [file], { pageWidth: 300 });

  const { x, y, width, height } = result.lines[0][0].box;
  expect([Math.round(y), Math.round(height)]).toEqual([100, 78]);
  expect([x < 200, x + width > 225]).toEqual([true, true]);
});
