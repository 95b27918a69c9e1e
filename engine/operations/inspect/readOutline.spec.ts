import { readOutline } from '../../../src/core/operations/readOutline';
import { expect, test } from '../../../test/engine/engineTest';
import { addOutline } from '../../../test/fixtures/addOutline';
import { createTextPdf } from '../../../test/fixtures/createTextPdf';

test('lists nested items in reading order', { tag: '@webkit' }, async ({ engine }) => {
  const file = await createTextPdf(['One', 'Two', 'Three'], {
    customize: (document) =>
      addOutline(document, [
        { title: 'Terms', pageIndex: 0, children: [{ title: 'Rent', pageIndex: 1 }] },
        { title: 'Añadido', pageIndex: 2 },
      ]),
  });

  const { result } = await engine.run(readOutline, [file], {});

  expect(result.items).toEqual([
    { title: 'Terms', depth: 0, pageIndex: 0 },
    { title: 'Rent', depth: 1, pageIndex: 1 },
    { title: 'Añadido', depth: 0, pageIndex: 2 },
  ]);
});

test('returns no items for a PDF without an outline', async ({ engine }) => {
  const { result } = await engine.run(readOutline, [await createTextPdf(['One'])], {});

  expect(result.items).toEqual([]);
});
