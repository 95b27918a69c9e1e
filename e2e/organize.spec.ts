import { range } from 'es-toolkit';

import { createTextPdf } from '../test/fixtures/createTextPdf';
import { readPages, readPageTexts } from '../test/readers/pdfjs';
import { expect, test } from './support/appTest';
import { getCenter, startTouch } from './support/touch';

async function openOrganize(app, pageTexts) {
  await app.openFile(await createTextPdf(pageTexts));
  await app.tapButton('Organize');
}

/** Holds a finger on a page until its cell fades, which shows that the drag has started. */
async function liftPage(app, name) {
  const cell = app.getByRole('checkbox', name);
  const touch = await startTouch(app.page, await getCenter(cell));
  await expect(cell.locator('..')).toHaveCSS('opacity', '0.3');
  return touch;
}

async function applyAndShare(app) {
  await app.tapButton('Apply');
  return app.receiveSharedFile();
}

test('acceptance check 4: pages keep their new order, rotation and blank page', async ({ app }) => {
  await openOrganize(app, ['One', 'Two', 'Three']);
  const firstPosition = await getCenter(app.getByRole('checkbox', 'Page 1'));

  const touch = await liftPage(app, 'Page 3');
  await touch.moveTo(firstPosition);
  await touch.release();
  await expect(app.page.getByRole('button', { name: 'Undo' })).toBeEnabled();
  await app.getByRole('checkbox', 'Page 1').tap();
  await app.tapButton('Rotate');
  await app.tapButton('Blank page');
  const file = await applyAndShare(app);

  expect(await readPageTexts(file)).toEqual(['Three', '', 'One', 'Two']);
  expect((await readPages(file)).map((page) => page.rotate)).toEqual([90, 0, 0, 0]);
});

test('scrolls a 500-page document while a page is held at the edge', async ({ app }) => {
  await openOrganize(app, range(500).map(String));
  const toolbarPosition = await getCenter(app.getByRole('button', 'Select all'));

  const touch = await liftPage(app, 'Page 3');
  await touch.moveTo(toolbarPosition);

  const firstMountedCell = app.page.getByRole('checkbox').nth(1);
  await expect.poll(async () => Number(await firstMountedCell.innerText())).toBeGreaterThan(30);
  expect(await app.page.getByRole('checkbox').count()).toBeLessThan(40);
});

test('inserts chosen pages of another PDF after the selected page', async ({ app }) => {
  await app.importFiles([await createTextPdf(['A', 'B', 'C'], { name: 'Appendix.pdf' })]);
  await openOrganize(app, ['One', 'Two']);

  await app.getByRole('checkbox', 'Page 1').tap();
  await app.tapButton('Insert PDF');
  await app.tapButton('Appendix');
  await app.getByRole('checkbox', 'Page 3').tap();
  await app.tapButton('Insert 1 page');

  expect(await readPageTexts(await applyAndShare(app))).toEqual(['One', 'C', 'Two']);
});

test('undoes only the last change', async ({ app }) => {
  await openOrganize(app, ['One', 'Two', 'Three', 'Four']);
  await app.getByRole('checkbox', 'Page 2').tap();
  await app.getByRole('checkbox', 'Page 4').tap();
  await app.tapButton('Move');
  await app.fillField('New position, from 1 to 3', '1');
  await app.tapButton('Move');
  await app.tapButton('Delete');

  await app.tapButton('Undo');

  expect(await readPageTexts(await applyAndShare(app))).toEqual(['Two', 'Four', 'One', 'Three']);
});
