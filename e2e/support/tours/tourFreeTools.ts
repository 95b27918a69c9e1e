import { createLease } from '../../../dev/sample-documents/sampleDocuments';
import { createBrochurePdf } from '../../../test/fixtures/createBrochurePdf';
import type { Tour } from './Tour';

export async function tourFreeTools({ app, inspectScreen }: Tour): Promise<void> {
  await app.importFiles([await createLease(), await createBrochurePdf()]);
  await app.openTab('Tools');
  await inspectScreen('Tools', app.getByRole('heading', 'Convert'));

  await app.openTool('Office to PDF');
  await inspectScreen('Office to PDF', app.getByRole('button', /^Choose a file/));
  await app.tapButton('Back');

  await app.openTool('Split');
  await inspectScreen('tool without a source', app.getByRole('button', 'Choose a document'));
  await app.tapButton('Back');

  for (const toolName of ['Split', 'Recognize text']) {
    await app.openTool(toolName, ['Rental agreement']);
    await inspectScreen(toolName, app.getByRole('button', 'Run'));
    await app.tapButton('Back');
  }

  await app.openTool('Export', ['Rental agreement']);
  await inspectScreen('Export', app.getByText(/Alder Homes/));
  await app.getByRole('radio', 'CSV').tap();
  await inspectScreen('CSV export', app.getByRole('cell', '940.00'));
  await app.tapButton('Back');

  await app.openTool('Merge', ['Rental agreement', 'Brochure']);
  await inspectScreen('Merge', app.getByRole('button', 'Run'));
  await app.tapButton('Add documents');
  await inspectScreen('document picker', app.getByRole('checkbox', 'Brochure'));
  await app.tapButton('Close');
  await app.tapButton('Back');

  await app.openTool('Compress', ['Brochure']);
  await inspectScreen('Compress', app.getByRole('img', 'After'));
  await app.tapButton('Run');
  await inspectScreen('tool result', app.getByRole('button', 'Open'));
  await app.tapButton('Back');

  await app.openTool('Extract', ['Brochure']);
  await inspectScreen('Extract', app.getByRole('button', 'Image 1'));
  await app.tapButton('Image 1');
  await inspectScreen('image preview', app.getByRole('button', 'Next image'));
}
