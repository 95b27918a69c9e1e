import { range } from 'es-toolkit';

import { createLease } from '../../../dev/sample-documents/sampleDocuments';
import { addOutline } from '../../../test/fixtures/addOutline';
import { createProtectedPdf, createTextPdf } from '../../../test/fixtures/createTextPdf';
import { LONG_TITLE, type Tour } from './Tour';

const OUTLINE = [
  { title: 'Safety', pageIndex: 0 },
  { title: 'Care', pageIndex: 7, children: [{ title: LONG_TITLE, pageIndex: 11 }] },
  { title: 'Warranty', pageIndex: 29 },
];

export async function tourViewer({ app, inspectScreen }: Tour): Promise<void> {
  await app.importFiles([
    await createLease(),
    await createProtectedPdf(['Net pay'], `${LONG_TITLE}.pdf`),
    await createTextPdf(range(1, 41).map(String), {
      name: 'Manual.pdf',
      customize: (document) => addOutline(document, OUTLINE),
    }),
  ]);

  await app.tapButton('Rental agreement');
  const firstPage = app.page.frameLocator('iframe[title="PDF"]').locator('canvas').first();
  await inspectScreen('Viewer', firstPage);
  await app.tapButton('Find in document');
  await app.getByRole('searchbox', 'Find in document').fill('zeppelin');
  await inspectScreen('no matches', app.getByText('No matches'));
  await app.getByRole('searchbox', 'Find in document').fill('tenant');
  await inspectScreen('Find', app.getByRole('button', /^Page 3 Pets/));
  await app.tapButton(/^Page 3 Pets/);
  await inspectScreen('found page', app.getByRole('button', 'Page 3 of 4'));
  await app.tapButton('Back');

  await app.tapButton('Manual');
  await app.tapButton('Page 1 of 40');
  await app.fillField('Page number', '90');
  await inspectScreen('Go to page', app.getByText('Enter a number from 1 to 40.'));
  await app.fillField('Page number', '9');
  await app.tapButton('Go');
  await app.tapButton('More');
  await app.tapButton('Table of contents');
  await inspectScreen('table of contents', app.getByRole('button', 'Care 8'));
  await app.tapButton('Close');
  await app.tapButton('Back');

  await app.tapButton(LONG_TITLE);
  await app.fillField('Password', 'guess');
  await app.tapButton('Unlock');
  await inspectScreen('password prompt', app.getByText('Wrong password'));
  await app.tapButton('Close');
  await inspectScreen('locked document', app.getByText('This document is locked'));

  await app.page.goto('/documents/deleted');
  await inspectScreen('missing document', app.getByText('Document not found'));
}
