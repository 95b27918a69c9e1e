import { PDFHexString, PDFName } from '@cantoo/pdf-lib';

import { listFormFields } from '../../../src/core/operations/listFormFields';
import { expect, test } from '../../../test/engine/engineTest';
import { createFormPdf } from '../../../test/fixtures/createFormPdf';
import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { FIELD_FLAGS } from './Field';

const toText = (text) => PDFHexString.fromText(text);

async function listFields(engine, build) {
  const { result } = await engine.run(listFormFields, [await createFormPdf(build)], {});
  return result.fields;
}

test('describes a text field', { tag: '@webkit' }, async ({ engine }) => {
  const fields = await listFields(engine, (form) =>
    form.addField('f1', {
      TU: toText('Postal code'),
      V: toText('123'),
      MaxLen: 5,
      Ff: FIELD_FLAGS.readOnly,
    }),
  );

  expect(fields).toMatchObject([
    {
      name: 'f1',
      label: 'Postal code',
      type: 'text',
      value: '123',
      isReadOnly: true,
      maxLength: 5,
    },
  ]);
});

test('lists no field for a PDF without a form', async ({ engine }) => {
  const { result } = await engine.run(listFormFields, [await createTextPdf(['Text'])], {});

  expect(result).toEqual({ fields: [], hasXfa: false });
});

test('lists fields row by row, and hidden ones last', async ({ engine }) => {
  const fields = await listFields(engine, (form) => {
    form.addField('hidden', { Rect: [72, 740, 200, 760], F: 2 });
    form.addField('bottom', { Rect: [72, 500, 200, 520] });
    form.addField('right', { Rect: [300, 602, 400, 622] });
    form.addField('left', { Rect: [72, 600, 200, 620] });
  });

  expect(fields.map(({ name }) => name)).toEqual(['left', 'right', 'bottom', 'hidden']);
});

test('lists a field that only its page refers to', async ({ engine }) => {
  const fields = await listFields(engine, (form) => {
    form.addField('orphan');
    form.document.catalog.delete(PDFName.of('AcroForm'));
  });

  expect(fields).toMatchObject([{ name: 'orphan' }]);
});

test('stops at a cycle in the field tree', async ({ engine }) => {
  const fields = await listFields(engine, (form) => {
    form.addField('parent', {}, [{}]);
    const [[parent, parentRef]] = form.document.catalog.getAcroForm().getFields();
    parent.Kids().push(parentRef);
  });

  expect(fields).toMatchObject([{ name: 'parent' }]);
});

for (const [side, x, y] of [
  ['left of', 90, 606],
  ['above', 200, 624],
  ['below', 200, 590],
]) {
  test(`labels a field with the text printed ${side} it`, async ({ engine }) => {
    const [field] = await listFields(engine, (form) => {
      form.printText('Rental application', 200, 700);
      form.printText('Monthly income', x, y);
      form.addField('f1_01[0]');
    });

    expect(field.label).toBe('Monthly income');
  });
}

test('labels a table cell with its row and column', async ({ engine }) => {
  const fields = await listFields(engine, (form) => {
    form.printText('Price', 300, 624);
    form.printText('Chairs', 100, 586);
    for (const [x, y] of [
      [200, 600],
      [300, 600],
      [200, 580],
      [300, 580],
    ]) {
      form.addField(`c${x}_${y}`, { Rect: [x, y, x + 90, y + 18] });
    }
  });

  expect(fields[3].label).toBe('Chairs – Price');
});

test('labels a field with its tidied name when nothing is printed near it', async ({ engine }) => {
  const [field] = await listFields(engine, (form) => form.addField('txtBilling_zipCode[0]'));

  expect(field.label).toBe('Billing zip Code');
});

test('labels a radio group with its question and its options with their text', async ({
  engine,
}) => {
  const [field] = await listFields(engine, (form) => {
    const kids = [form.createToggleWidget('1', 200), form.createToggleWidget('2', 300)];
    form.addField('r1', { FT: 'Btn', Ff: FIELD_FLAGS.radio }, kids);
    form.printText('Delivery:', 100, 602);
    form.printText('Post', 216, 602);
    form.printText('Courier', 316, 602);
  });

  expect(field).toMatchObject({
    label: 'Delivery',
    options: [
      { value: '1', label: 'Post' },
      { value: '2', label: 'Courier' },
    ],
  });
});

test('keeps the export values of a radio group that lost its first button', async ({ engine }) => {
  const [field] = await listFields(engine, (form) => {
    const kids = [form.createToggleWidget('1', 200), form.createToggleWidget('2', 300)];
    const Opt = ['Post', 'Courier', 'Pickup'].map(toText);
    form.addField('r1', { FT: 'Btn', Ff: FIELD_FLAGS.radio, Opt }, kids);
  });

  expect(field.options).toEqual([
    { value: '1', label: 'Courier' },
    { value: '2', label: 'Pickup' },
  ]);
});

test('takes the label and the date format from the XFA template', async ({ engine }) => {
  const [field] = await listFields(engine, (form) => {
    form.addField('top[0].#subform[0].f1[1]');
    form.setXfaTemplate(`<template><subform name="top"><field name="f1"/><subform><field name="f1">
      <assist><speak>Page 1. D O B</speak></assist><format><picture>date{YYYYMMDD}</picture></format>
      </field></subform></subform></template>`);
  });

  expect(field).toMatchObject({ label: 'DOB (YYYYMMDD)', dateFormat: 'yyyymmdd' });
});

test('ignores a malformed XFA template', async ({ engine }) => {
  const [field] = await listFields(engine, (form) => {
    form.addField('City');
    form.setXfaTemplate('<template><subform');
  });

  expect(field.label).toBe('City');
});

test('reads the date format from the format script', async ({ engine }) => {
  const [field] = await listFields(engine, (form) =>
    form.addField('date', {
      AA: { F: { S: 'JavaScript', JS: toText('AFDate_FormatEx("dd.mm.yyyy");') } },
    }),
  );

  expect(field.dateFormat).toBe('dd.mm.yyyy');
});

test('groups only the indexed checkboxes whose export values differ', async ({ engine }) => {
  const fields = await listFields(engine, (form) => {
    form.addField('status[0]', { FT: 'Btn', ...form.createToggleWidget('1', 100) });
    form.addField('status[1]', { FT: 'Btn', ...form.createToggleWidget('2', 200) });
    form.addField('extra[0]', { FT: 'Btn', ...form.createToggleWidget('1', 300) });
    form.addField('extra[1]', { FT: 'Btn', ...form.createToggleWidget('1', 400) });
  });

  expect(fields.map((field) => field.exclusiveGroup)).toEqual([
    'status[*]',
    'status[*]',
    null,
    null,
  ]);
});
