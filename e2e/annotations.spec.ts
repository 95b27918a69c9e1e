import { readFileSync } from 'node:fs';

import { createTextPdf } from '../test/fixtures/createTextPdf';
import { getPixel } from '../test/readers/images';
import { readPages, renderWithPdfjs } from '../test/readers/pdfjs';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/appTest';
import { dragThrough, locatePage, pinch, saveEditor } from './support/pageCanvas';

async function openAnnotate(app: AppDriver) {
  await app.openFile(await createTextPdf(['The tenant pays the rent monthly']));
  await app.tapButton('Annotate');
  return locatePage(app);
}

async function saveAndReadAnnotations(app: AppDriver) {
  await saveEditor(app);
  return (await readPages(await app.receiveSharedFile()))[0].getAnnotations();
}

test('saves ink where it was drawn on a zoomed page', async ({ app }) => {
  const toScreen = await openAnnotate(app);
  await pinch(
    app,
    [toScreen(250, 400), toScreen(350, 400)],
    [toScreen(150, 400), toScreen(450, 400)],
  );
  await expect
    .poll(async () => (await locatePage(app))(250, 0).x)
    .toBeCloseTo(toScreen(150, 0).x, 0);
  const toZoomedScreen = await locatePage(app);

  await app.getByRole('radio', 'Red').tap();
  await dragThrough(app, [toZoomedScreen(260, 420), toZoomedScreen(340, 420)]);
  await saveEditor(app);

  const image = await renderWithPdfjs(await app.receiveSharedFile(), 0, 2);
  expect(getPixel(image, 600, 840)).toEqual([220, 38, 38, 255]);
});

test('snaps the highlighter to a line of text', async ({ app }) => {
  const toScreen = await openAnnotate(app);
  await app.getByRole('radio', 'Highlighter').tap();

  await dragThrough(app, [toScreen(85, 82), toScreen(150, 92), toScreen(220, 84)]);

  const [highlight] = await saveAndReadAnnotations(app);
  expect([highlight.subtype, Math.round(highlight.quadPoints[0])]).toEqual(['Highlight', 72]);
});

test('erases a saved stroke after reopening', async ({ app }) => {
  const toScreen = await openAnnotate(app);
  await dragThrough(app, [toScreen(100, 300), toScreen(300, 300)]);
  await dragThrough(app, [toScreen(100, 500), toScreen(300, 500)]);
  await saveEditor(app);
  await app.tapButton('Annotate');
  await locatePage(app);

  await app.getByRole('radio', 'Eraser').tap();
  await dragThrough(app, [toScreen(200, 250), toScreen(200, 350)]);

  expect(await saveAndReadAnnotations(app)).toMatchObject([{ subtype: 'Ink' }]);
});

test('edits a saved text and gives it an imported font', async ({ app }) => {
  const fontPath = require.resolve('@expo-google-fonts/carlito/700Bold/Carlito_700Bold.ttf');
  const { x, y } = (await openAnnotate(app))(100, 300);
  await app.getByRole('radio', 'Text').tap();
  await app.page.touchscreen.tap(x, y);
  await app.fillField('Text', 'Draft');
  await app.tapButton('Done');
  await saveEditor(app);
  await app.tapButton('Annotate');
  await app.getByRole('radio', 'Text').tap();

  await app.tapButton('Draft');
  await app.tapButton('Edit text');
  await app.fillField('Text', 'Łukasz Петров');
  await app.tapButton(/^Font/);
  await app.pickFiles('Import font', [{ name: 'BOLD.TTF', bytes: readFileSync(fontPath) }]);
  await app.getByRole('radio', 'Carlito Bold').tap();
  await app.tapButton('Done');

  expect(await saveAndReadAnnotations(app)).toMatchObject([
    { contentsObj: { str: 'Łukasz Петров' } },
  ]);
});
