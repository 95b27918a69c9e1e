import { createTextPdf } from '../test/fixtures/createTextPdf';
import { readPageTexts } from '../test/readers/pdfjs';
import { expect, test } from './support/appTest';
import { getCenter, startTouch } from './support/touch';

test.beforeEach(async ({ app }) => {
  await app.importFiles([
    await createTextPdf(['One', 'Two'], { name: 'Lease.pdf' }),
    await createTextPdf(['A', 'B', 'C'], { name: 'Appendix.pdf' }),
  ]);
});

test('acceptance check 7: merges two selected PDFs into a new one in the Library', async ({
  app,
}) => {
  const touch = await startTouch(app.page, await getCenter(app.getByRole('button', 'Lease')));
  await app.getByText('1 selected').waitFor();
  await touch.release();
  await app.getByRole('checkbox', 'Appendix').tap();

  await app.tapButton('Merge');
  await app.tapButton('Move Appendix up');
  await app.tapButton('Run');

  expect(await readPageTexts(await app.receiveSharedFile())).toEqual(['A', 'B', 'C', 'One', 'Two']);
  await app.tapButton('Back');
  await expect(app.getByRole('button', 'Appendix (merged)')).toContainText('5 pages');
});

test('splits page ranges into a new folder', async ({ app }) => {
  await app.openTool('Split', ['Appendix']);

  await app.getByRole('radio', 'Page ranges').tap();
  await app.fillField('Pages', '1, 2-3');
  await app.tapButton('Run');
  await app.tapButton('Open');

  await expect(app.getByRole('button', 'Add to Library')).toBeVisible();
  await expect(app.getByRole('button', /^(Appendix \((1|2-3)\)|Lease)$/)).toHaveCount(2);
});
