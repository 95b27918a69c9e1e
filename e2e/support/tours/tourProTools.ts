import { createInvoice, createLease } from '../../../dev/sample-documents/sampleDocuments';
import { createLogoImage } from '../../../test/fixtures/createLogoImage';
import { createProtectedPdf } from '../../../test/fixtures/createTextPdf';
import { buyPro } from '../buyPro';
import type { Tour } from './Tour';

const LEASE_TITLE = 'Rental agreement';
const INVOICE_TITLE = 'Bike repair invoice';

export async function tourProTools(tour: Tour): Promise<void> {
  const { app, inspectScreen } = tour;
  await app.importFiles([await createLease(), await createInvoice()]);
  await buyPro(app);

  await app.openTool('AI autofill', [LEASE_TITLE]);
  await inspectScreen('AI autofill', app.getByRole('button', 'Open the form'));
  await app.tapButton('Back');

  await tourWatermark(tour);
  await tourCrop(tour);
  await tourSanitize(tour);
  await tourDiagnostics(tour);
  await tourBatch(tour);
  await tourCompare(tour);
  await tourProtect(tour);
}

async function tourWatermark({ app, inspectScreen }: Tour): Promise<void> {
  await app.openTool('Watermark', [LEASE_TITLE]);
  await inspectScreen('Watermark', app.getByRole('img', 'Preview of the watermark'));
  await app.getByRole('radio', 'Image').tap();
  await app.pickFiles('Choose from Photos', [createLogoImage()]);
  await inspectScreen('image watermark', app.getByText('logo.png'));
  await app.tapButton('Back');
}

async function tourCrop({ app, inspectScreen }: Tour): Promise<void> {
  await app.openTool('Crop', [LEASE_TITLE]);
  await app.fillField('Bottom', '3');
  await inspectScreen('Crop', app.getByRole('slider', 'Top edge'));
  await app.getByRole('radio', 'Page size').tap();
  await app.fillField('Width', '0');
  await inspectScreen('invalid crop size', app.page.getByRole('alert'));
  await app.tapButton('Back');
}

async function tourSanitize({ app, inspectScreen }: Tour): Promise<void> {
  await app.openTool('Sanitize', [LEASE_TITLE]);
  await inspectScreen('Sanitize', app.getByRole('switch', 'Attachments'));
  await app.tapButton('Run');
  await inspectScreen('Sanitize result', app.getByRole('heading', 'Removed'));
  await app.tapButton('Back');
}

async function tourDiagnostics({ app, inspectScreen }: Tour): Promise<void> {
  await app.openTool('Diagnostics');
  await inspectScreen('Diagnostics start', app.getByRole('heading', 'Recent'));
  await app.pickFiles(/^Choose from Files/, [await createProtectedPdf(['One'])]);
  await inspectScreen('Diagnostics password', app.getByRole('textbox', 'Password'));
  const lease = await createLease();
  await app.pickFiles('Change file', [{ ...lease, bytes: lease.bytes.subarray(0, -30) }]);
  await inspectScreen('Diagnostics report', app.getByRole('heading', 'Errors'));
  await app.tapButton('Back');
}

async function tourBatch({ app, inspectScreen }: Tour): Promise<void> {
  await app.openTool('Batch', [LEASE_TITLE, INVOICE_TITLE]);
  await inspectScreen('Batch', app.getByRole('img', 'After'));
  await app.getByRole('radio', 'Watermark').tap();
  // The invoice has one page, so it fails.
  await app.fillField('Pages', '2');
  await app.tapButton('Run');
  await inspectScreen('batch summary', app.getByRole('button', 'Back to options'));
  await app.tapButton('Back');
}

async function tourCompare({ app, inspectScreen }: Tour): Promise<void> {
  await app.openTool('Compare', [LEASE_TITLE, INVOICE_TITLE]);
  await inspectScreen('Compare', app.getByRole('button', 'Run'));
  await app.tapButton('Run');
  await inspectScreen('comparison', app.getByText(/^Page 1: change 1/));
  await app.getByRole('radio', 'By page').tap();
  await inspectScreen('comparison table', app.getByRole('button', /^Page 4:/));
  await app.tapButton('Back');
}

async function tourProtect({ app, inspectScreen }: Tour): Promise<void> {
  await app.openTool('Protect', [LEASE_TITLE]);
  await app.fillField('Password', 'abcd');
  await app.fillField('Repeat password', 'abce');
  await inspectScreen('Protect', app.getByText('The passwords do not match.'));
  await app.fillField('Repeat password', 'abcd');
  await app.tapButton('Run');
  await inspectScreen('Protect confirmation', app.getByRole('button', 'Protect this document'));
  await app.tapButton('Protect this document');
  await app.tapButton('Back to options');
  await inspectScreen('locked source', app.getByRole('button', 'Enter password'));
  await app.tapButton('Enter password');
  await app.fillField('Password', 'abcd');
  await app.tapButton('Unlock');
  await inspectScreen('Remove protection', app.getByText('Opens without a password'));
}
