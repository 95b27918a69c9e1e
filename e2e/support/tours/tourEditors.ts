import { createLease } from '../../../dev/sample-documents/sampleDocuments';
import { readTestFile } from '../../../test/engine/EngineHarness';
import { dragThrough, drawSignature, locatePage, saveEditor } from '../pageCanvas';
import type { Tour } from './Tour';

const FONT_PATH = require.resolve('@expo-google-fonts/carlito/700Bold/Carlito_700Bold.ttf');

export async function tourEditors(tour: Tour): Promise<void> {
  const { app, inspectScreen } = tour;
  await app.openTab('Settings');
  await app.tapButton('Signatures');
  await inspectScreen('no signatures', app.getByText('No signatures yet'));
  await app.tapButton('Back');
  await app.tapButton('Fonts');
  await app.pickFiles('Import font', [await readTestFile(FONT_PATH)]);
  await inspectScreen('Fonts', app.getByRole('button', 'Delete Carlito Bold'));
  await app.tapButton('Back');

  await app.openTab('Library');
  await app.openFile(await createLease());
  await tourAnnotate(tour);
  await tourOrganize(tour);
  await tourSign(tour);
}

async function tourAnnotate({ app, inspectScreen }: Tour): Promise<void> {
  await app.tapButton('Annotate');
  const toScreen = await locatePage(app);
  await dragThrough(app, [toScreen(100, 600), toScreen(200, 640), toScreen(400, 590)]);
  await inspectScreen('Annotate', app.getByRole('img', 'Page 1'));
  await app.tapButton('Width');
  await inspectScreen('pen widths', app.getByRole('radio', '4 pt'));
  await app.tapButton('Page 1 of 4');
  await inspectScreen('page chooser', app.getByRole('button', 'Page 4'));
  await app.tapButton('Close');

  await app.getByRole('radio', 'Text').tap();
  await app.tapButton('Add text');
  await app.fillField('Text', 'Check this date');
  await inspectScreen('text form', app.getByRole('button', 'Done'));
  await app.tapButton(/^Font/);
  await inspectScreen('font picker', app.getByRole('radio', 'Handwriting'));
  await app.getByRole('radio', 'Handwriting').tap();
  await app.tapButton('Done');

  await app.tapButton('Cancel');
  await inspectScreen('unsaved changes', app.getByRole('button', 'Keep editing'));
  await app.tapButton('Discard');
}

async function tourOrganize({ app, inspectScreen }: Tour): Promise<void> {
  await app.tapButton('Organize');
  await app.getByRole('checkbox', 'Page 2').tap();
  await inspectScreen('Organize', app.getByText('1 of 4 selected'));
  await app.tapButton('Insert PDF');
  await app.tapButton('Rental agreement');
  await inspectScreen('page picker', app.getByText('Tap the pages to insert.'));
  await app.tapButton('Close');
  await app.tapButton('Cancel');
}

async function tourSign({ app, inspectScreen }: Tour): Promise<void> {
  await app.tapButton('Sign');
  await locatePage(app);
  await app.tapButton('Signature');
  await inspectScreen('signature pad', app.getByRole('img', 'Signature pad'));
  await drawSignature(app, 'Ada Moreno, full name');
  await inspectScreen('Sign', app.getByRole('button', 'Placed signature'));
  await app.tapButton('Signature');
  await inspectScreen('signature list', app.getByRole('button', 'New signature'));
  await app.tapButton('Close');
  await saveEditor(app);
}
