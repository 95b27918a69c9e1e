/** Writes a few PDFs to dev/samples, for importing into the preview. */
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { range } from 'es-toolkit';

import { PROJECT_DIRECTORY } from '../scripts/paths';
import { createProtectedPdf, createTextPdf } from '../test/fixtures/createTextPdf';
import {
  createApplicationForm,
  createGardenReport,
  createInvoice,
  createLease,
} from './sample-documents/sampleDocuments';

const SAMPLE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/samples');

async function createSamples(): Promise<void> {
  const pageTexts = range(1, 501).map((pageNumber) => `Logbook entry ${pageNumber}`);
  const samples = await Promise.all([
    createLease(),
    createApplicationForm(),
    createInvoice(),
    createGardenReport(),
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
