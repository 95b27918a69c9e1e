import { createInvoice, createLease } from '../../../dev/sample-documents/sampleDocuments';
import { createProtectedPdf } from '../../../test/fixtures/createTextPdf';
import { getCenter, startTouch } from '../touch';
import type { Tour } from './Tour';

const LONG_TITLE =
  'Payslip for January with the corrected overtime, holiday allowance and pension contributions (final)';

export async function tourLibrary({ app, inspectScreen }: Tour): Promise<void> {
  await inspectScreen('empty Library', app.getByText('No documents yet'));
  await app.importFiles([
    await createLease(),
    await createInvoice(),
    await createProtectedPdf(['Net pay'], `${LONG_TITLE}.pdf`),
  ]);

  await app.tapButton(`More for ${LONG_TITLE}`);
  await inspectScreen('document menu', app.getByRole('button', 'Edit tags'));
  await app.tapButton('Edit tags');
  await app.fillField('New tag', 'work, 2027');
  await inspectScreen('tag editor', app.getByRole('button', 'Save'));
  await app.tapButton('Save');

  const touch = await startTouch(app.page, await getCenter(app.getByRole('button', LONG_TITLE)));
  await app.getByText('1 selected').waitFor();
  await touch.release();
  await inspectScreen('selection', app.getByRole('button', 'Move'));
  await app.tapButton('Move');
  await app.getByRole('radio', 'New folder').tap();
  await app.fillField('Folder name', 'Work');
  await app.tapButton('Create');
  await inspectScreen('Library', app.getByRole('radio', 'Work 1 document'));

  await app.tapButton(LONG_TITLE);
  await inspectScreen('password prompt', app.getByRole('textbox', 'Password'));
  await app.relaunch();

  await app.search('rent');
  await inspectScreen('search results', app.getByRole('button', /Page 1/));
}
