import {
  createApplicationForm,
  createGardenReport,
  createInvoice,
  createLease,
} from '../../../dev/sample-documents/sampleDocuments';
import { createProtectedPdf } from '../../../test/fixtures/createTextPdf';
import { selectDocument } from '../selectDocument';
import { LONG_TITLE, type Tour } from './Tour';

export async function tourLibrary({ app, inspectScreen }: Tour): Promise<void> {
  await inspectScreen('empty Library', app.getByText('No documents yet'));
  await app.tapButton('Add to Library');
  await inspectScreen('add menu', app.getByRole('button', 'New folder'));
  await app.pickFiles('Import from Files', [
    await createApplicationForm(),
    await createGardenReport(),
    await createLease(),
    await createProtectedPdf(['Net pay'], `${LONG_TITLE}.pdf`),
    await createInvoice(),
    { name: 'Ticket.pdf', bytes: Buffer.from('<html></html>') },
  ]);
  await inspectScreen('failed import', app.getByRole('button', 'OK'));
  await app.tapButton('OK');

  await app.tapButton(`More for ${LONG_TITLE}`);
  await inspectScreen('document menu', app.getByRole('button', 'Edit tags'));
  await app.tapButton('Edit tags');
  await app.fillField('New tag', 'work, 2027');
  await app.tapButton('Add');
  await inspectScreen('tag editor', app.getByRole('checkbox', 'work'));
  await app.tapButton('Save');

  await selectDocument(app, LONG_TITLE);
  await inspectScreen('selection', app.getByRole('button', 'Move'));
  await app.tapButton('Delete');
  await inspectScreen('deletion', app.getByText('This cannot be undone'));
  await app.tapButton('Close');
  await app.tapButton('Move');
  await app.getByRole('radio', 'New folder').tap();
  await app.fillField('Folder name', 'Work');
  await inspectScreen('folder name', app.getByRole('button', 'Create'));
  await app.tapButton('Create');
  await inspectScreen('grid', app.getByRole('radio', 'Work 1 document'));
  await app.tapButton('Show as list');
  await inspectScreen('list', app.getByRole('button', 'Show as grid'));

  await app.search('rent');
  await inspectScreen('search results', app.getByRole('button', /Page 1/).first());
  await app.search('zeppelin');
  await inspectScreen('no search results', app.getByText('No results'));
  await app.tapButton('Clear');

  await app.tapButton('Add to Library');
  await app.tapButton('New folder');
  await app.fillField('Folder name', 'Letters from the tax office and the pension fund');
  await app.tapButton('Create');
  await app.getByRole('radio', /^Letters/).tap();
  await inspectScreen('empty folder', app.getByText('Nothing here yet'));
}
