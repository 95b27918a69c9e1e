import { createApplicationForm, createLease } from '../../../dev/sample-documents/sampleDocuments';
import { drawSignature, locatePage, saveEditor } from '../pageCanvas';
import type { Tour } from './Tour';

export async function tourEditors({ app, inspectScreen }: Tour): Promise<void> {
  await app.openFile(await createLease());
  await inspectScreen('Viewer', app.getByRole('button', 'Page 1 of 4'));

  await app.tapButton('Find in document');
  await app.getByRole('searchbox', 'Find in document').fill('tenant');
  await inspectScreen('Find', app.getByRole('button', /^Page 3 Pets/));
  await app.tapButton('Close');

  await app.tapButton('Annotate');
  await inspectScreen('Annotate', app.getByRole('img', 'Page 1'));
  await app.tapButton('Cancel');

  await app.tapButton('Organize');
  await app.getByRole('checkbox', 'Page 2').tap();
  await inspectScreen('Organize', app.getByText('1 of 4 selected'));
  await app.tapButton('Cancel');

  await app.tapButton('Sign');
  await locatePage(app);
  await app.tapButton('Signature');
  await inspectScreen('signature pad', app.getByRole('img', 'Signature pad'));
  await drawSignature(app, 'Ada');
  await inspectScreen('Sign', app.getByRole('button', 'Placed signature'));
  await saveEditor(app);
  await app.tapButton('Back');

  await app.openFile(await createApplicationForm());
  await inspectScreen('Viewer with a form', app.getByRole('button', 'Fill this form'));
  await app.tapButton('Fill this form');
  await inspectScreen('Fill', app.getByRole('textbox', 'Full Name'));
}
