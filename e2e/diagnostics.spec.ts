import { createRawPdf, MINIMAL_OBJECTS } from '../test/fixtures/createRawPdf';
import { createProtectedPdf, createTextPdf } from '../test/fixtures/createTextPdf';
import { expect, test } from './support/appTest';
import { buyPro } from './support/buyPro';

test.beforeEach(({ app }) => buyPro(app));

test('shares the report of a document', async ({ app }) => {
  await app.importFiles([await createTextPdf(['One', 'Two'], { name: 'Lease.pdf' })]);
  await app.openTool('Diagnostics', ['Lease']);

  const report = await app.receiveSharedFile('Share report');

  expect(report.name).toBe('Lease (diagnostics).txt');
  expect(Buffer.from(report.bytes).toString()).toContain(
    '- Helvetica\n  Type 1 · Not embedded · Pages 1–2',
  );
});

test('explains a file that is too damaged to import', async ({ app }) => {
  const bytes = createRawPdf(MINIMAL_OBJECTS).bytes.subarray(0, 100);
  await app.openTool('Diagnostics');

  await app.pickFiles(/^Choose from Files/, [{ name: 'Download.pdf', bytes }]);

  await expect(app.getByText('The end of the file is missing')).toBeVisible();
});

test('asks for the password of a picked file', async ({ app }) => {
  await app.openTool('Diagnostics');
  await app.pickFiles(/^Choose from Files/, [await createProtectedPdf(['One'])]);

  await app.fillField('Password', 'user');
  await app.tapButton('Unlock');

  await expect(app.getByText('AES-256')).toBeVisible();
});

test('refuses a sixth password for a picked file', async ({ app }) => {
  await app.openTool('Diagnostics');
  await app.pickFiles(/^Choose from Files/, [await createProtectedPdf(['One'])]);
  for (const password of ['one', 'two', 'three', 'four', 'five']) {
    await app.fillField('Password', password);
    await app.tapButton('Unlock');
    await expect(app.getByRole('textbox', 'Password')).toBeEmpty();
  }

  await app.fillField('Password', 'user');
  await app.tapButton('Unlock');

  await expect(app.page.getByRole('alert')).toContainText('Too many tries');
});
