import { degrees, PDFBool, PDFHexString, PDFName } from '@cantoo/pdf-lib';
import fc from 'fast-check';

import { createReadOnlyCopy } from '../../../src/core/operations/createReadOnlyCopy';
import { encryptDocument } from '../../../src/core/operations/encryptDocument';
import { fillForm } from '../../../src/core/operations/fillForm';
import { listFormFields } from '../../../src/core/operations/listFormFields';
import { expect, test } from '../../../test/engine/engineTest';
import { createFormPdf } from '../../../test/fixtures/createFormPdf';
import { getPixel } from '../../../test/readers/images';
import { openWithPdfjs, readPages, renderWithPdfjs } from '../../../test/readers/pdfjs';
import { readFieldValues } from '../../../test/readers/readFieldValues';
import { FIELD_FLAGS } from './Field';

const toText = (text) => PDFHexString.fromText(text);
const COLORS = ['red', 'green', 'blue'].map(toText);

async function fillFile(engine, file, values) {
  return (await engine.run(fillForm, [file], { values })).outputFiles[0];
}

/** Fills a form of one field, which spans x 200-400 and y 172-192 of view space by default. */
async function fillField(engine, entries, value) {
  return fillFile(engine, await createFormPdf((form) => form.addField('field', entries)), {
    field: value,
  });
}

/** Returns the bounds of all ink on the page, and how many runs of inked pixel columns it has. */
async function measureInk(file) {
  const scale = 2;
  const { data, width } = await renderWithPdfjs(file, 0, scale);
  const [columns, rows] = [new Set(), new Set()];
  for (let index = 0; index < data.length / 4; index += 1) {
    if (data[index * 4 + 1] < 150) {
      columns.add(index % width);
      rows.add(Math.floor(index / width));
    }
  }
  return {
    left: Math.min(...columns) / scale,
    right: Math.max(...columns) / scale,
    top: Math.min(...rows) / scale,
    bottom: Math.max(...rows) / scale,
    runCount: [...columns].filter((x) => !columns.has(x - 1)).length,
  };
}

test(
  'writes a text value that another reader reads back',
  { tag: '@webkit' },
  async ({ engine }) => {
    const file = await fillField(engine, {}, 'Łukasz Петров ₹ 山田 محمد');

    expect(await readFieldValues(file)).toEqual({ field: 'Łukasz Петров ₹ 山田 محمد' });
  },
);

for (const characters of ['Ł ą П т', '₹', '山 田 あ', 'م ح د']) {
  test(`draws each of the characters "${characters}"`, async ({ engine }) => {
    const file = await fillField(engine, { DA: toText('/Helv 16 Tf 0 g') }, characters);

    expect((await measureInk(file)).runCount).toBe(characters.split(' ').length);
  });
}

test('shrinks a long line so that all of it shows', async ({ engine }) => {
  const file = await fillField(engine, { DA: toText('/Helv 16 Tf 0 g') }, '• '.repeat(29) + '•');

  expect((await measureInk(file)).runCount).toBe(30);
});

test('wraps the text of a multiline field', async ({ engine }) => {
  const entries = { Ff: FIELD_FLAGS.multiline, Rect: [200, 520, 400, 620] };

  const { top, bottom } = await measureInk(await fillField(engine, entries, 'word '.repeat(20)));

  expect(bottom - top).toBeGreaterThan(40);
});

test('centres each character of a comb field in its cell', async ({ engine }) => {
  const file = await fillField(engine, { Ff: FIELD_FLAGS.comb, MaxLen: 4 }, 'llll');

  const { left, right } = await measureInk(file);

  expect([left, right]).toEqual([expect.closeTo(225, -0.5), expect.closeTo(375, -0.5)]);
});

test('aligns text to the right', async ({ engine }) => {
  const { left } = await measureInk(await fillField(engine, { Q: 2 }, '42'));

  expect(left).toBeGreaterThan(380);
});

test('draws the text of a rotated widget upright on its rotated page', async ({ engine }) => {
  const source = await createFormPdf((form) => {
    form.document.getPage(0).setRotation(degrees(90));
    form.addField('field', { Rect: [100, 300, 120, 500], MK: { R: 90 } });
  });

  const ink = await measureInk(await fillFile(engine, source, { field: 'H H H' }));

  expect(ink).toMatchObject({ left: expect.closeTo(303, -0.5), runCount: 3 });
});

test("keeps the widget's background colour", async ({ engine }) => {
  const file = await fillField(engine, { MK: { BG: [1, 1, 0] } }, 'x');

  expect(getPixel(await renderWithPdfjs(file), 390, 180)).toEqual([255, 255, 0, 255]);
});

test('erases the old text of a cleared field', async ({ engine }) => {
  const file = await fillFile(engine, await fillField(engine, {}, 'secret'), { field: '' });

  expect((await measureInk(file)).runCount).toBe(0);
});

test('checks only the widget with the chosen export value', async ({ engine }) => {
  const source = await createFormPdf((form) =>
    form.addField('size', { FT: 'Btn' }, [
      form.createToggleWidget('S', 100),
      form.createToggleWidget('L', 300),
    ]),
  );

  const ink = await measureInk(await fillFile(engine, source, { size: 'L' }));

  expect(ink).toMatchObject({ left: 302, runCount: 1 });
});

test('draws a mark for a checkbox that has no appearance', async ({ engine }) => {
  const file = await fillField(engine, { FT: 'Btn' }, true);

  expect((await measureInk(file)).runCount).toBe(1);
});

test("shows a dropdown's label and not its export value", async ({ engine }) => {
  const entries = { FT: 'Ch', Ff: FIELD_FLAGS.combo, Opt: [[toText('x'), toText('H H H')]] };

  expect((await measureInk(await fillField(engine, entries, 'x'))).runCount).toBe(3);
});

test('writes several selections of a list', async ({ engine }) => {
  const file = await fillField(engine, { FT: 'Ch', Ff: FIELD_FLAGS.multiSelect, Opt: COLORS }, [
    'red',
    'blue',
  ]);

  expect(await readFieldValues(file)).toEqual({ field: ['red', 'blue'] });
});

test('draws the unchanged values of a form that left appearances to the reader', async ({
  engine,
}) => {
  const source = await createFormPdf((form) => {
    form.addField('field', { V: toText('Петров') });
    form.form.set(PDFName.of('NeedAppearances'), PDFBool.True);
  });

  const [page] = await readPages(await fillFile(engine, source, {}));

  expect(await page.getAnnotations()).toMatchObject([{ hasAppearance: true }]);
});

test('drops the XFA of a hybrid form and keeps its labels', async ({ engine }) => {
  const source = await createFormPdf((form) => {
    form.addField('f1[0]');
    form.setXfaTemplate(
      '<template><field name="f1"><assist><speak>Wages</speak></assist></field></template>',
    );
  });

  const { result } = await engine.run(
    listFormFields,
    [await fillFile(engine, source, { 'f1[0]': '1' })],
    {},
  );

  expect(result).toMatchObject({ hasXfa: false, fields: [{ label: 'Wages' }] });
});

test('keeps the password of a protected form', async ({ engine }) => {
  const source = await createFormPdf((form) => form.addField('field'));
  const { outputFiles } = await engine.run(encryptDocument, [source], { userPassword: 'abcd' });

  const file = await fillFile(engine, { ...outputFiles[0], password: 'abcd' }, { field: 'Ana' });

  await expect(openWithPdfjs(file)).rejects.toThrow(/password/i);
  expect(await readFieldValues({ ...file, password: 'abcd' })).toEqual({ field: 'Ana' });
});

test('grows by at most 1% over twenty saves of the same value', async ({ engine }) => {
  const firstFile = await fillField(engine, {}, 'Łukasz');

  let file = firstFile;
  for (let saveCount = 0; saveCount < 20; saveCount += 1) {
    file = await fillFile(engine, file, { field: 'Łukasz' });
  }

  expect(file.bytes.length).toBeLessThanOrEqual(firstFile.bytes.length * 1.01);
});

for (const [problem, entries, value] of [
  ['a read-only field', { Ff: FIELD_FLAGS.readOnly }, 'x'],
  ['text beyond the maximum length', { MaxLen: 2 }, 'abc'],
  ['an option that the list lacks', { FT: 'Ch', Opt: COLORS }, 'pink'],
  ['an unknown field name', { T: toText('other') }, 'x'],
]) {
  test(`rejects ${problem}`, async ({ engine }) => {
    await expect(fillField(engine, entries, value)).rejects.toMatchObject({
      code: 'invalidOptions',
    });
  });
}

test('fills fields whose appearance entries are malformed', async ({ engine }) => {
  const token = fc.constantFrom('/Helv', '/', 'Tf', 'g', 'rg', 'k', '-3', '1e99', '0', '(', 'NaN');
  const number = fc.integer({ min: -50, max: 700 });
  const entries = fc.record({
    DA: fc.array(token).map((tokens) => toText(tokens.join(' '))),
    Q: number,
    Ff: fc.constantFrom(0, FIELD_FLAGS.multiline, FIELD_FLAGS.comb),
    Rect: fc.array(number, { minLength: 3, maxLength: 5 }),
    BS: fc.record({ W: number }),
    MK: fc.record({ R: number, BC: fc.array(number, { maxLength: 5 }) }),
  });
  const samples = fc.sample(entries, { seed: 3, numRuns: 100 });
  const source = await createFormPdf((form) =>
    samples.forEach((sample, index) => form.addField(`f${index}`, sample)),
  );
  const values = Object.fromEntries(samples.map((_sample, index) => [`f${index}`, 'two words']));

  const { result } = await engine.run(listFormFields, [await fillFile(engine, source, values)], {});

  expect(result.fields.filter(({ value }) => value === 'two words')).toHaveLength(100);
});

test.describe('createReadOnlyCopy', () => {
  test('makes the fields read-only', { tag: '@webkit' }, async ({ engine }) => {
    const source = await createFormPdf((form) =>
      form.addField('field', { Ff: FIELD_FLAGS.multiline }),
    );

    const { outputFiles } = await engine.run(createReadOnlyCopy, [source], {});

    const [page] = await readPages(outputFiles[0]);
    expect(await page.getAnnotations()).toMatchObject([{ readOnly: true, multiLine: true }]);
  });

  test('writes nothing for a form with only a signature field', async ({ engine }) => {
    const source = await createFormPdf((form) => form.addField('field', { FT: 'Sig' }));

    expect((await engine.run(createReadOnlyCopy, [source], {})).outputFiles).toEqual([]);
  });
});
