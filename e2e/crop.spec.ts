import { createTextPdf } from '../test/fixtures/createTextPdf';
import { readPages, readPageTexts } from '../test/readers/pdfjs';
import { expect, test } from './support/appTest';
import { buyPro } from './support/buyPro';
import { getCenter, startTouch } from './support/touch';

test.beforeEach(async ({ app }) => {
  await buyPro(app);
  await app.importFiles([await createTextPdf(['One', 'Two'], { name: 'Lease.pdf' })]);
  await app.openTool('Crop', ['Lease']);
});

test('removes the text above a dragged handle from one page', async ({ app, page }) => {
  await app.getByRole('radio', 'Only page 1').tap();
  const handle = await getCenter(app.getByRole('slider', 'Top edge'));

  const touch = await startTouch(page, handle);
  await touch.moveTo({ x: handle.x, y: handle.y + 100 });
  await touch.release();
  await expect(app.getByRole('textbox', 'Top')).toHaveValue('3.25');
  await app.tapButton('Run');

  expect(await readPageTexts(await app.receiveSharedFile())).toEqual(['', 'Two']);
});

test('takes a margin in millimetres with a decimal comma', async ({ app }) => {
  await app.getByRole('radio', 'mm').tap();
  await app.fillField('Left', '12,5');
  await app.tapButton('Run');

  const pages = await readPages(await app.receiveSharedFile());
  expect(pages.map(({ view }) => view[0].toFixed(2))).toEqual(['35.43', '35.43']);
});
