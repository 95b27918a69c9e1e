import { createPagePhoto } from '../test/fixtures/createPagePhoto';
import { createTextPdf } from '../test/fixtures/createTextPdf';
import { readPageTexts } from '../test/readers/pdfjs';
import { expect, test } from './support/appTest';

test('gives an imported scan its text', async ({ app }) => {
  const photo = createPagePhoto({
    tiltDegrees: 0,
    turnDegrees: 0,
    fontSizeMm: 9,
    lines: ['Residential lease'],
  });
  async function drawPhoto(pdf) {
    const image = await pdf.embedJpg(Uint8Array.from(photo.bytes));
    pdf.getPage(0).drawImage(image, { width: 612, height: 792 });
  }
  await app.importFiles([await createTextPdf([''], { name: 'Scan.pdf', customize: drawPhoto })]);
  await app.openTool('Recognize text', ['Scan']);

  await app.tapButton('Run');

  await app.getByText('words are now searchable').waitFor({ timeout: 90_000 });
  const [text] = await readPageTexts(await app.receiveSharedFile());
  expect(text).toContain('Residential lease');
});
