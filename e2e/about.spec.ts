import { expect, test } from './support/appTest';

test("shows PDFium's licence among the open-source notices", async ({ app }) => {
  await app.openTab('Settings');
  await app.tapButton('Open-source notices');

  await app.tapButton('@embedpdf/pdfium');

  await expect(app.getByRole('dialog', '@embedpdf/pdfium')).toContainText('PDFium Authors');
});
