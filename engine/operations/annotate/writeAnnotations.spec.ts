import { readFileSync } from 'node:fs';

import { degrees, PDFDict, PDFDocument, PDFName, PDFNumber, PDFString } from '@cantoo/pdf-lib';

import type { Annotation } from '../../../src/core/entities/Annotation';
import { listAnnotations } from '../../../src/core/operations/listAnnotations';
import { organizePages } from '../../../src/core/operations/organizePages';
import { renderPages } from '../../../src/core/operations/renderPages';
import { writeAnnotations } from '../../../src/core/operations/writeAnnotations';
import type { EngineHarness, TestFile } from '../../../test/engine/EngineHarness';
import { expect, test } from '../../../test/engine/engineTest';
import { createPlacement, createStroke, createText } from '../../../test/fixtures/annotations';
import { createCffFont } from '../../../test/fixtures/createCffFont';
import { createProtectedPdf, createTextPdf } from '../../../test/fixtures/createTextPdf';
import { countMisplacedPixels } from '../../../test/readers/annotationPreview';
import { dumpObjects } from '../../../test/readers/dumpObjects';
import { countDarkPixels, decodeImage, getPixel } from '../../../test/readers/images';
import { openWithPdfjs, readPages, renderWithPdfjs } from '../../../test/readers/pdfjs';

const IMPORTED_FONT = {
  name: 'imported',
  bytes: readFileSync(require.resolve('@expo-google-fonts/inter/900Black/Inter_900Black.ttf')),
};
const LINE_HIGHLIGHT = createStroke({
  id: 'highlight',
  kind: 'highlight',
  color: '#ffff00',
  width: 20,
  points: [
    [60, 86],
    [300, 86],
  ],
});
const ONE_OF_EACH_KIND = [LINE_HIGHLIGHT, createStroke(), createText(), createPlacement()];

async function annotateFile(engine: EngineHarness, files: TestFile[], annotations: Annotation[]) {
  return (await engine.run(writeAnnotations, files, { annotations })).outputFiles[0];
}

async function readOwn(engine: EngineHarness, file: TestFile) {
  return (await engine.run(listAnnotations, [file], {})).result.annotations;
}

async function readWithPdfjs(file: TestFile, intent = 'display') {
  return (await readPages(file))[0].getAnnotations({ intent });
}

/** Compares pdf.js's rendering of `output` with the preview of `annotations` on a blank page. */
async function compareWithPreview(
  engine: EngineHarness,
  output: TestFile,
  annotations: Annotation[],
  fonts: TestFile[] = [],
) {
  const { data, width, height } = await renderWithPdfjs(output, 0, 2);
  const background = { data: new Uint8Array(data.length).fill(255), width, height };
  const request = { engine, inputFiles: [output, ...fonts], annotations, background };
  return countMisplacedPixels({ data, width, height }, { ...request, pixelsPerPoint: 2 });
}

test('writes printable standard annotations with appearances', async ({ engine }) => {
  const output = await annotateFile(engine, [await createTextPdf([''])], ONE_OF_EACH_KIND);

  expect(await readWithPdfjs(output, 'print')).toMatchObject([
    { subtype: 'Highlight', hasAppearance: true },
    { subtype: 'Ink', hasAppearance: true },
    { subtype: 'FreeText', hasAppearance: true },
    { subtype: 'Stamp', hasAppearance: true },
  ]);
});

for (const angle of [0, 90, 180, 270]) {
  test(`matches the preview on a cropped, scaled page rotated by ${angle}`, async ({ engine }) => {
    const file = await createTextPdf([''], {
      customize: (document) => {
        const page = document.getPage(0);
        page.setRotation(degrees(angle));
        page.setCropBox(40, 70, 320, 330);
        page.node.set(PDFName.of('UserUnit'), PDFNumber.of(2));
      },
    });
    const annotations = [
      createStroke(),
      createText({ rotationDeg: 340 }),
      createPlacement({ rotationDeg: 25 }),
    ];

    const output = await annotateFile(engine, [file], annotations);

    expect(await compareWithPreview(engine, output, annotations)).toBe(0);
  });
}

for (const text of ['Łukasz Петров', '₹', '山田太郎です', 'مرحبا بالعالم']) {
  test(`stores the text "${text}"`, async ({ engine }) => {
    const output = await annotateFile(engine, [await createTextPdf([''])], [createText({ text })]);

    expect(await readWithPdfjs(output)).toMatchObject([{ contentsObj: { str: text } }]);
  });

  test(`draws the text "${text}"`, { tag: '@webkit' }, async ({ engine }) => {
    const annotations = [createText({ text })];

    const output = await annotateFile(engine, [await createTextPdf([''])], annotations);

    expect(await compareWithPreview(engine, output, annotations)).toBe(0);
  });
}

for (const texts of [
  ['Ł', 'П'],
  ['₹', '₽'],
  ['山', 'で'],
]) {
  test(`draws distinct glyphs for ${texts.join(' and ')}`, async ({ engine }) => {
    const file = await createTextPdf(['']);
    const darkPixelCounts = new Set();

    for (const text of texts) {
      const output = await annotateFile(engine, [file], [createText({ text, fontSize: 96 })]);
      darkPixelCounts.add(countDarkPixels(await renderWithPdfjs(output)));
    }

    expect(darkPixelCounts.size).toBe(2);
  });
}

test('draws the outlines of a CFF font', async ({ engine }) => {
  const inputs = [await createTextPdf(['']), { name: 'blocks', bytes: createCffFont() }];
  const text = createText({ text: 'B', fontId: 'blocks', fontSize: 80 });

  const output = await annotateFile(engine, inputs, [text]);

  // A block of 20×40 points.
  expect(countDarkPixels(await renderWithPdfjs(output))).toBe(800);
});

test('leaves the text under a highlight dark', async ({ engine }) => {
  const file = await createTextPdf([''], {
    customize: (document) => document.getPage(0).drawSquare({ x: 70, y: 700, size: 12 }),
  });

  const image = await renderWithPdfjs(await annotateFile(engine, [file], [LINE_HIGHLIGHT]));

  expect(getPixel(image, 76, 86)).toEqual([0, 0, 0, 255]);
  expect(getPixel(image, 200, 86)).toEqual([255, 255, 128, 255]);
});

test('lists what it wrote', { tag: '@webkit' }, async ({ engine }) => {
  const placement = createPlacement({ rotationDeg: 25 });
  const annotations = [LINE_HIGHLIGHT, createStroke(), createText(), placement];

  const output = await annotateFile(engine, [await createTextPdf([''])], annotations);

  const { closeTo } = expect;
  expect(await readOwn(engine, output)).toMatchObject([
    LINE_HIGHLIGHT,
    createStroke(),
    { id: 'text', text: 'Approved', x: closeTo(100), y: closeTo(300), fontSize: closeTo(24) },
    { svgPath: placement.svgPath, x: closeTo(200), width: closeTo(200), rotationDeg: 25 },
  ]);
});

test('lists annotations where they are after their page was rotated', async ({ engine }) => {
  const annotations = [createStroke(), createText(), createPlacement({ rotationDeg: 25 })];
  const file = await annotateFile(engine, [await createTextPdf([''])], annotations);

  const { outputFiles } = await engine.run(organizePages, [file], { pages: [{ rotation: 90 }] });

  const listedAnnotations = await readOwn(engine, outputFiles[0]);
  expect(await compareWithPreview(engine, outputFiles[0], listedAnnotations)).toBe(0);
});

test('lists a signature where another program moved it', async ({ engine }) => {
  const file = await annotateFile(engine, [await createTextPdf([''])], [createPlacement()]);
  const document = await PDFDocument.load(file.bytes);
  const stamp = document.getPage(0).node.Annots()?.lookup(0, PDFDict);
  stamp?.set(PDFName.of('Rect'), document.context.obj([10, 0, 110, 33]));

  const annotations = await readOwn(engine, { ...file, bytes: await document.save() });

  expect(annotations).toMatchObject([{ x: 10, y: 759, width: 100, height: 33 }]);
});

test('removes the rich text that another program added when the text changes', async ({
  engine,
}) => {
  const file = await annotateFile(
    engine,
    [await createTextPdf([''])],
    [createText({ text: 'Secret' })],
  );
  const document = await PDFDocument.load(file.bytes);
  const freeText = document.getPage(0).node.Annots()?.lookup(0, PDFDict);
  freeText?.set(PDFName.of('RC'), PDFString.of('<p>Secret</p>'));

  const output = await annotateFile(
    engine,
    [{ ...file, bytes: await document.save() }],
    [createText()],
  );

  expect(await dumpObjects(output)).not.toContain('Secret');
});

test('removes its own annotation and keeps that of another program', async ({ engine }) => {
  const source = await createTextPdf([''], {
    customize: (document) => {
      const note = { Subtype: 'Text', Rect: [0, 0, 20, 20], NM: PDFString.of('note') };
      document.getPage(0).node.addAnnot(document.context.register(document.context.obj(note)));
    },
  });
  const file = await annotateFile(engine, [source], [createText()]);

  const options = { removedIds: ['text', 'note'] };
  const { outputFiles } = await engine.run(writeAnnotations, [file], options);

  expect(await readWithPdfjs(outputFiles[0])).toMatchObject([{ subtype: 'Text' }]);
});

test('keeps the font of a text that is moved after the font was deleted', async ({ engine }) => {
  const inputs = [await createTextPdf(['']), IMPORTED_FONT];
  const file = await annotateFile(engine, inputs, [createText({ fontId: 'imported' })]);
  const movedTexts = (await readOwn(engine, file)).map((text) => ({ ...text, x: 30 }));

  const output = await annotateFile(engine, [file], movedTexts);

  expect(await compareWithPreview(engine, output, movedTexts, [IMPORTED_FONT])).toBe(0);
});

test('previews a saved text whose font was deleted', async ({ engine }) => {
  const inputs = [await createTextPdf(['']), IMPORTED_FONT];

  const output = await annotateFile(engine, inputs, [createText({ fontId: 'imported' })]);

  expect(await compareWithPreview(engine, output, await readOwn(engine, output))).toBe(0);
});

test('grows the file by less than 1% in twenty saves', async ({ engine }) => {
  const firstOutput = await annotateFile(
    engine,
    [await createTextPdf(['Lease'])],
    ONE_OF_EACH_KIND,
  );

  let file = firstOutput;
  for (let saveCount = 0; saveCount < 20; saveCount += 1) {
    file = await annotateFile(engine, [file], await readOwn(engine, file));
  }

  expect(file.bytes.length / firstOutput.bytes.length).toBeLessThan(1.01);
});

test('keeps the password of a protected document', async ({ engine }) => {
  const file = { ...(await createProtectedPdf([''])), password: 'user' };

  const output = await annotateFile(engine, [file], [createText()]);

  await expect(openWithPdfjs(output)).rejects.toThrow('No password given');
  expect(await readOwn(engine, { ...output, password: 'user' })).toMatchObject([{ id: 'text' }]);
});

test('renders a page without the annotations that an editor draws', async ({ engine }) => {
  const file = await annotateFile(engine, [await createTextPdf([''])], [createText()]);

  const { outputFiles } = await engine.run(renderPages, [file], { hiddenAnnotationIds: ['text'] });

  expect(countDarkPixels(await decodeImage(outputFiles[0].bytes))).toBe(0);
});
