import { createTextPdf } from '../test/fixtures/createTextPdf';
import { readPages } from '../test/readers/pdfjs';
import { expect, test } from './support/appTest';

/** Both presses arrive before React renders again, as they can on a busy phone. */
async function doubleTapButton(app, name) {
  const button = app.getByRole('button', name);
  await expect(button).toBeEnabled();
  await button.evaluate((element) => {
    element.click();
    element.click();
  });
}

test('a double tap on Run creates one document', async ({ app }) => {
  await app.importFiles([
    await createTextPdf(['One'], { name: 'Lease.pdf' }),
    await createTextPdf(['Two'], { name: 'Appendix.pdf' }),
  ]);
  await app.openTool('Merge', ['Lease', 'Appendix']);

  await doubleTapButton(app, 'Run');

  await app.getByText('Saved in your Library').waitFor();
  await app.relaunch();
  await expect(app.getByRole('button', /^Lease \(merged\)/)).toHaveCount(1);
});

test("a double tap on an editor's save button applies the edit once", async ({ app }) => {
  await app.openFile(await createTextPdf(['One']));
  await app.tapButton('Organize');
  await app.getByRole('checkbox', 'Page 1').tap();
  await app.tapButton('Rotate');

  await doubleTapButton(app, 'Apply');

  const [page] = await readPages(await app.receiveSharedFile());
  expect(page.rotate).toBe(90);
});

test('a double tap on a document opens one Viewer', async ({ app }) => {
  await app.importFiles([await createTextPdf(['One'])]);

  await doubleTapButton(app, 'document');

  await app.tapButton('Back');
  await expect(app.getByRole('heading', 'Library')).toBeVisible();
});

test('a double tap in the toolbar opens one editor', async ({ app }) => {
  await app.openFile(await createTextPdf(['One']));

  await doubleTapButton(app, 'Organize');

  await app.tapButton('Cancel');
  await expect(app.getByRole('button', 'Annotate')).toBeVisible();
});
