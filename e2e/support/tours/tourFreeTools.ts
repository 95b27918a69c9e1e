import { strToU8 } from 'fflate';

import { createGardenReport, createLease } from '../../../dev/sample-documents/sampleDocuments';
import { createBrochurePdf } from '../../../test/fixtures/createBrochurePdf';
import { createDocx } from '../../../test/fixtures/office/createDocx';
import type { Tour } from './Tour';

const LEASE_TITLE = 'Rental agreement';
const LONG_TITLE =
  'Minutes of the annual general meeting of the Linden Row residents, with the accounts for last year';

export async function tourFreeTools(tour: Tour): Promise<void> {
  const { app, inspectScreen } = tour;
  await app.importFiles([
    await createLease(),
    await createBrochurePdf(),
    { ...(await createGardenReport()), name: `${LONG_TITLE}.pdf` },
  ]);
  await app.openTab('Tools');
  await inspectScreen('Tools', app.getByRole('heading', 'Convert'));

  await tourOfficeToPdf(tour);
  await tourExport(tour);
  await tourMerge(tour);
  await tourSplit(tour);
  await tourOptimizers(tour);
  await tourExtract(tour);
}

async function tourOfficeToPdf({ app, inspectScreen }: Tour): Promise<void> {
  await app.openTool('Office to PDF');
  await inspectScreen('Office to PDF', app.getByRole('button', 'Choose a file'));
  await app.pickFiles('Choose a file', [{ name: 'Notes.rtf', bytes: strToU8('{\\rtf1 Text}') }]);
  await app.tapButton('Run');
  await inspectScreen('failed job', app.page.getByRole('alert'));
  await app.pickFiles('Change file', [createDocx('<w:altChunk r:id="imported"/>')]);
  await app.getByText('Letter.docx').waitFor();
  await app.tapButton('Run');
  await inspectScreen('Office result', app.getByRole('button', /^Object not converted/));
  await app.tapButton('Back');
}

async function tourExport({ app, inspectScreen }: Tour): Promise<void> {
  await app.openTool('Export', [LEASE_TITLE]);
  await app.getByRole('radio', 'Markdown').tap();
  await inspectScreen('Markdown export', app.getByText(/Alder Homes/));
  await app.getByRole('radio', 'CSV').tap();
  await inspectScreen('CSV export', app.getByRole('cell', '940.00'));
  await app.getByRole('radio', 'Images').tap();
  await inspectScreen('image export', app.getByText(/^4 images/));
  await app.tapButton('Run');
  await inspectScreen('Export result', app.getByRole('heading', 'Ready to share'));
  await app.tapButton('Back');
}

/** Starts from the most recent document, the result of `tourOfficeToPdf`. */
async function tourMerge({ app, inspectScreen }: Tour): Promise<void> {
  await app.openTool('Merge');
  await inspectScreen('tool without a source', app.getByRole('heading', 'Recent'));
  await app.tapButton('Letter');
  await inspectScreen('incomplete source', app.getByText('Choose at least 2 documents.'));
  await app.tapButton('Add documents');
  await app.getByRole('checkbox', LONG_TITLE).tap();
  await inspectScreen('document picker', app.getByRole('button', 'Add 1 document'));
  await app.tapButton('Add 1 document');
  await inspectScreen('Merge', app.getByRole('textbox', 'Name of the new PDF'));
  await app.tapButton('Back');
}

async function tourSplit({ app, inspectScreen }: Tour): Promise<void> {
  await app.openTool('Split', [LONG_TITLE]);
  await inspectScreen('Split', app.getByText('5 new files'));
  await app.getByRole('radio', 'Page ranges').tap();
  await app.fillField('Pages', '2-9');
  await inspectScreen('invalid page range', app.page.getByRole('alert'));
  await app.tapButton('Back');
}

async function tourOptimizers({ app, inspectScreen }: Tour): Promise<void> {
  await app.openTool('Recognize text', [LEASE_TITLE]);
  await inspectScreen('Recognize text', app.getByRole('button', 'Run'));
  await app.tapButton('Run');
  await inspectScreen('result without output', app.getByRole('heading', 'Nothing was changed'));
  await app.tapButton('Back');

  await app.openTool('Compress', ['Brochure']);
  await inspectScreen('Compress', app.getByRole('img', 'After'));
  await app.tapButton('Run');
  await inspectScreen('Compress result', app.getByRole('button', 'Open'));
  await app.tapButton('Continue with another tool');
  await inspectScreen('tool menu', app.getByRole('dialog', 'Use a tool'));
  await app.tapButton('Close');
  await app.tapButton('Back');
}

async function tourExtract({ app, inspectScreen }: Tour): Promise<void> {
  await app.openTool('Extract', [LEASE_TITLE]);
  await inspectScreen('empty Extract', app.getByRole('heading', 'No images'));
  await app.tapButton('Choose another document');
  await app.tapButton('Brochure');
  await inspectScreen('Extract', app.getByRole('button', 'Image 1'));
  await app.tapButton('Image 1');
  await inspectScreen('image preview', app.getByRole('button', 'Next image'));
  await app.tapButton('Back');
  await app.getByRole('radio', 'Attachments (2)').tap();
  await app.getByRole('checkbox', 'Select Prices.csv').tap();
  await inspectScreen('attachments', app.getByRole('button', 'Share 1 selected'));
}
