import { createTextPdf } from '../test/fixtures/createTextPdf';
import { readPageTexts } from '../test/readers/pdfjs';
import { expect, test } from './support/appTest';
import { buyPro } from './support/buyPro';

test('acceptance check 12: a protected PDF asks for its password and rejects a wrong one', async ({
  app,
}) => {
  await app.importFiles([await createTextPdf(['Secret'], { name: 'Lease.pdf' })]);
  await buyPro(app);
  await app.openTool('Protect', ['Lease']);
  await app.fillField('Password', 'abcd');
  await app.fillField('Repeat password', 'abcd');
  await app.tapButton('Run');
  await app.tapButton('Protect this document');

  await app.tapButton('Open');
  await app.fillField('Password', 'abce');
  await app.tapButton('Unlock');
  await expect(app.page.getByRole('alert')).toContainText('password');
  await app.fillField('Password', 'abcd');
  await app.tapButton('Unlock');

  const file = await app.receiveSharedFile();
  await expect(readPageTexts(file)).rejects.toThrow('No password given');
  expect(await readPageTexts({ ...file, password: 'abcd' })).toEqual(['Secret']);
});
