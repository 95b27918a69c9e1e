import { PDFBool, PDFDocument, PDFName, PDFString } from '@cantoo/pdf-lib';

import type { Annotation } from '../../../src/core/entities/Annotation';
import { flattenDocument, type FlattenScope } from '../../../src/core/operations/flattenDocument';
import { writeAnnotations } from '../../../src/core/operations/writeAnnotations';
import type { EngineHarness, TestFile } from '../../../test/engine/EngineHarness';
import { expect, test } from '../../../test/engine/engineTest';
import { createPlacement, createStroke, createText } from '../../../test/fixtures/annotations';
import { createContentPdf, toFormSyntax } from '../../../test/fixtures/createContentPdf';
import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { readPages, readPageTexts, renderWithPdfjs } from '../../../test/readers/pdfjs';

async function createAnnotatedPdf(
  engine: EngineHarness,
  annotations: Annotation[],
  customize?: (document: PDFDocument) => void,
) {
  const file = await createTextPdf(['Lease'], { customize });
  return (await engine.run(writeAnnotations, [file], { annotations })).outputFiles[0];
}

async function flattenFile(engine: EngineHarness, file: TestFile, scope: FlattenScope) {
  return (await engine.run(flattenDocument, [file], { scope })).outputFiles[0];
}

async function readSubtypes(file: TestFile) {
  const annotations = await (await readPages(file))[0].getAnnotations();
  return annotations.map(({ subtype }) => subtype);
}

async function countChangedSamples(firstFile: TestFile, secondFile: TestFile) {
  const { data: first } = await renderWithPdfjs(firstFile);
  const { data: second } = await renderWithPdfjs(secondFile);
  return first.filter((sample, offset) => Math.abs(sample - second[offset]) > 64).length;
}

function addTextField(document: PDFDocument, y: number) {
  const field = document.getForm().createTextField('tenant.name');
  field.setText('Ada');
  field.addToPage(document.getPage(0), { x: 180, y, width: 250, height: 60 });
}

function createSignedForm(engine: EngineHarness) {
  const annotations = [createStroke(), createPlacement({ rotationDeg: 30 })];
  return createAnnotatedPdf(engine, annotations, (document) => addTextField(document, 20));
}

test('turns only signatures into page content', { tag: '@webkit' }, async ({ engine }) => {
  const file = await createSignedForm(engine);

  const output = await flattenFile(engine, file, 'signatures');

  expect(await readSubtypes(output)).toEqual(['Ink', 'Widget']);
});

test('renders a flattened signature as before', async ({ engine }) => {
  const file = await createSignedForm(engine);

  const output = await flattenFile(engine, file, 'signatures');

  expect(await countChangedSamples(file, output)).toBe(0);
});

test('writes no file when there is no signature', async ({ engine }) => {
  const file = await createAnnotatedPdf(engine, [createStroke()]);

  expect(await flattenFile(engine, file, 'signatures')).toBeUndefined();
});

test('writes no file where that would invalidate a digital signature', async ({ engine }) => {
  const file = await createAnnotatedPdf(engine, [createPlacement()]);
  const document = await PDFDocument.load(file.bytes);
  const widget = { Subtype: 'Widget', FT: 'Sig', V: { ByteRange: [0, 10, 14, 0] } };
  document.getPage(0).node.addAnnot(document.context.register(document.context.obj(widget)));
  const bytes = Buffer.from(await document.save());
  // The comment after the header stands in for the signature's string.
  bytes.write('<00>', 10);

  expect(await flattenFile(engine, { ...file, bytes }, 'signatures')).toBeUndefined();
});

test('flattens an opaque field that would cover a signature', async ({ engine }) => {
  const addCoveringField = (document: PDFDocument) => addTextField(document, 230);
  const file = await createAnnotatedPdf(engine, [createPlacement()], addCoveringField);

  expect(await readSubtypes(await flattenFile(engine, file, 'signatures'))).toEqual([]);
});

for (const content of ['2 0 0 2 0 0 cm q 0 0 1 1 re W n q', 'Q Q 2 0 0 2 0 0 cm']) {
  test(`ignores the graphics state that "${content}" leaves`, async ({ engine }) => {
    const file = await createAnnotatedPdf(engine, [createPlacement()], (document) => {
      const { context } = document;
      document.getPage(0).node.set(PDFName.Contents, context.register(context.stream(content)));
    });

    expect(await countChangedSamples(file, await flattenFile(engine, file, 'signatures'))).toBe(0);
  });
}

test('turns fields and texts into searchable page content', async ({ engine }) => {
  const annotations = [createText({ text: 'Łukasz 山田' })];
  const file = await createAnnotatedPdf(engine, annotations, (document) =>
    addTextField(document, 20),
  );

  const output = await flattenFile(engine, file, 'all');

  expect(await readPageTexts(output)).toEqual(['Lease Ada Łukasz 山田']);
  expect(await readSubtypes(output)).toEqual([]);
});

test('draws a value whose appearance the file leaves to the reader', async ({ engine }) => {
  const file = await createAnnotatedPdf(engine, [], (document) => {
    addTextField(document, 20);
    const form = document.getForm();
    form.updateFieldAppearances();
    form.getField('tenant.name').acroField.dict.set(PDFName.of('V'), PDFString.of('Grace'));
    form.acroForm.dict.set(PDFName.of('NeedAppearances'), PDFBool.True);
  });

  expect(await readPageTexts(await flattenFile(engine, file, 'all'))).toEqual(['Lease Grace']);
});

test('removes the pop-up of a flattened annotation', async ({ engine }) => {
  const file = createContentPdf('', {
    page: '/Annots [5 0 R 6 0 R]',
    objects: {
      5: '<</Subtype /Square /Rect [0 0 50 50] /AP <</N 7 0 R>> /Popup 6 0 R>>',
      6: '<</Subtype /Popup /Rect [60 0 160 50] /Parent 5 0 R>>',
      7: toFormSyntax('0 0 200 200 re f'),
    },
  });

  expect(await readSubtypes(await flattenFile(engine, file, 'all'))).toEqual([]);
});

test('keeps links when it flattens everything', async ({ engine }) => {
  const file = await createAnnotatedPdf(engine, [createStroke()], (document) => {
    const link = document.context.obj({ Subtype: 'Link', Rect: [0, 0, 20, 20] });
    document.getPage(0).node.addAnnot(document.context.register(link));
  });

  expect(await readSubtypes(await flattenFile(engine, file, 'all'))).toEqual(['Link']);
});

test('lists an appearance only in the resources of its own page', async ({ engine }) => {
  const file = createContentPdf('', {
    objects: {
      2: '<</Type /Pages /Kids [3 0 R 5 0 R] /Count 2 /Resources <</XObject <<>>>>>>',
      3: '<</Type /Page /Annots [<</Subtype /Stamp /Rect [0 0 9 9] /AP <</N 6 0 R>>>>]>>',
      5: '<</Type /Page>>',
      6: toFormSyntax('0 0 9 9 re f'),
    },
  });

  const output = await PDFDocument.load((await flattenFile(engine, file, 'all')).bytes);

  const xObjects = output.getPages().map(({ node }) => node.normalizedEntries().XObject);
  expect(xObjects.map((entries) => entries.keys().length)).toEqual([1, 0]);
});
