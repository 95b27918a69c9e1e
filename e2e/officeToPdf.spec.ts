import { strToU8 } from 'fflate';

import { createDocx, createParagraph } from '../test/fixtures/office/createDocx';
import { readPageTexts } from '../test/readers/pdfjs';
import { expect, test } from './support/appTest';

test('converts a Word file with portrait and landscape pages into one PDF', async ({ app }) => {
  const landscape = '<w:sectPr><w:pgSz w:w="15840" w:h="12240"/></w:sectPr>';
  await app.openTool('Office to PDF');
  await app.pickFiles(/^Choose a file/, [
    createDocx(createParagraph('Wide table', landscape) + createParagraph('Closing words')),
  ]);

  await app.tapButton('Run');

  const pdf = await app.receiveSharedFile();
  expect(pdf.name).toBe('Letter.pdf');
  expect(await readPageTexts(pdf)).toEqual(['Wide table', 'Closing words']);
});

test('lists an object that could not be converted', async ({ app }) => {
  await app.openTool('Office to PDF');
  await app.pickFiles(/^Choose a file/, [createDocx('<w:altChunk r:id="imported"/>')]);

  await app.tapButton('Run');

  await expect(app.getByRole('button', /^Object not converted/)).toContainText('Page 1');
});

test('names an unsupported format and the one to save it as', async ({ app }) => {
  await app.openTool('Office to PDF');
  await app.pickFiles(/^Choose a file/, [{ name: 'Notes.rtf', bytes: strToU8('{\\rtf1 Text}') }]);

  await app.tapButton('Run');

  await expect(app.page.getByRole('alert')).toContainText(/Rich Text \(\.rtf\).*\.docx/);
});
