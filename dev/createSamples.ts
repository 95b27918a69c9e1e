/** Writes a few PDFs to dev/samples, for importing into the preview. */
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { range } from 'es-toolkit';

import { PROJECT_DIRECTORY } from '../scripts/paths';
import type { TestFile } from '../test/engine/EngineHarness';
import { addOutline } from '../test/fixtures/addOutline';
import { createProtectedPdf, createTextPdf } from '../test/fixtures/createTextPdf';

const SAMPLE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/samples');

const LEASE_SECTIONS = Object.entries({
  Parties: 'Alder Homes lets the flat at 12 Linden Row to the tenant who signs the last page.',
  Rent: 'The rent is 940 a month, due on the first day. The deposit equals two months of rent.',
  Repairs: 'The landlord repairs the heating, the roof and the pipes within ten working days.',
  Termination: 'Either party may end this agreement with a written notice of ninety days.',
  Signatures: 'Tenant: ______________________     Date: ____________',
});

function createLease(): Promise<TestFile> {
  const outline = LEASE_SECTIONS.map(([title], pageIndex) => ({ title, pageIndex }));
  return createTextPdf(
    LEASE_SECTIONS.map(([title, text], index) => `${index + 1}. ${title}\n\n${text}`),
    { name: 'Rental agreement.pdf', customize: (document) => addOutline(document, outline) },
  );
}

function createForm(): Promise<TestFile> {
  return createTextPdf(['Library card application'], {
    name: 'Application form.pdf',
    customize: (document) => {
      const page = document.getPage(0);
      const form = document.getForm();
      for (const [index, label] of ['Full Name', 'E-mail', 'Phone', 'Address'].entries()) {
        const y = 630 - index * 50;
        page.drawText(label, { x: 72, y: y + 8, size: 12 });
        form.createTextField(label).addToPage(page, { x: 170, y, width: 370, height: 26 });
      }
      form.createCheckBox('Newsletter').addToPage(page, { x: 72, y: 430, width: 16, height: 16 });
      page.drawText('Send me the newsletter', { x: 98, y: 434, size: 12 });
    },
  });
}

async function createSamples(): Promise<void> {
  const pageTexts = range(1, 501).map((pageNumber) => `Logbook entry ${pageNumber}`);
  const samples = await Promise.all([
    createLease(),
    createForm(),
    createTextPdf(pageTexts, { name: 'Logbook, 500 pages.pdf' }),
    createProtectedPdf(['Net pay for January: 2,310'], 'Payslip (password is user).pdf'),
  ]);
  await mkdir(SAMPLE_DIRECTORY, { recursive: true });
  for (const { name, bytes } of samples) {
    await writeFile(path.join(SAMPLE_DIRECTORY, name), bytes);
  }
  console.log(`Sample PDFs to import are in ${SAMPLE_DIRECTORY}`);
}

void createSamples();
