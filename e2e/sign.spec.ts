import { createTextPdf } from '../test/fixtures/createTextPdf';
import { countDarkPixels } from '../test/readers/images';
import { readPages, renderWithPdfjs } from '../test/readers/pdfjs';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/appTest';
import {
  dragThrough,
  drawSignature,
  locatePage,
  measureBox,
  pinch,
  saveEditor,
} from './support/pageCanvas';

/** Returns a new signature in the middle of page 2. */
async function placeSignature(app: AppDriver) {
  await app.openFile(await createTextPdf(['Lease', '']));
  await app.tapButton('Sign');
  await app.tapButton('Next page');
  await locatePage(app, 2);
  await app.tapButton('Signature');
  await drawSignature(app, 'Ada');
  return app.getByRole('button', 'Placed signature');
}

test('acceptance check 5: a signature keeps its position, size and angle', async ({ app }) => {
  const signature = await placeSignature(app);
  const { x, y } = await measureBox(signature);
  const fingers = [
    { x: x - 20, y },
    { x: x + 20, y },
  ];
  const movedFingers = [
    { x: x - 24, y: y + 82 },
    { x: x + 24, y: y + 118 },
  ];
  await pinch(app, fingers, movedFingers);
  await expect.poll(() => measureBox(signature)).toMatchObject({ x, y: y + 100, rotationDeg: 37 });
  const placedBox = await measureBox(signature);

  await saveEditor(app);
  await app.relaunch();
  await app.tapButton('document');
  await app.tapButton('Sign');

  await expect.poll(() => measureBox(signature)).toEqual(placedBox);
});

test('resizes a signature by its handle', async ({ app }) => {
  const signature = await placeSignature(app);
  const { right, bottom, width } = await signature.evaluate((box) => box.getBoundingClientRect());

  await dragThrough(app, [
    { x: right + 12, y: bottom + 12 },
    { x: right + 72, y: bottom + 36 },
  ]);

  await expect.poll(async () => (await measureBox(signature)).width / width).toBeCloseTo(2, 0);
});

test('shares a signature as page content, with the date beside it', async ({ app }) => {
  await placeSignature(app);
  await app.tapButton('Date');
  await app.getByRole('button', /^\d\d\/\d\d\/\d{4}$/).waitFor();
  await saveEditor(app);

  const file = await app.receiveSharedFile();

  expect(await (await readPages(file))[1].getAnnotations()).toMatchObject([
    { subtype: 'FreeText' },
  ]);
  expect(countDarkPixels(await renderWithPdfjs(file, 1))).toBeGreaterThan(300);
});

test('removes a saved signature', async ({ app }) => {
  const signature = await placeSignature(app);
  await saveEditor(app);
  await app.tapButton('Sign');

  await signature.tap();
  await app.tapButton('Remove');
  await saveEditor(app);

  expect(countDarkPixels(await renderWithPdfjs(await app.receiveSharedFile(), 1))).toBe(0);
});

test('returns to the Viewer at the signed page', async ({ app }) => {
  await placeSignature(app);

  await saveEditor(app);

  await expect(app.getByRole('button', 'Page 2 of 2')).toBeVisible();
});

test('places the only saved signature with one tap on the page', async ({ app, page }) => {
  const signature = await placeSignature(app);
  await app.tapButton('Remove');
  const { x, y } = (await locatePage(app, 2))(300, 600);

  await page.touchscreen.tap(x, y);

  await expect(signature).toBeVisible();
});
