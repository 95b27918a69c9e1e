import { createPagePhoto } from '../../../test/fixtures/createPagePhoto';
import { feedCamera } from '../feedCamera';
import type { Tour } from './Tour';

export async function tourScanner({ app, inspectScreen }: Tour): Promise<void> {
  const photo = createPagePhoto({});
  await app.openTool('Image to PDF');
  await inspectScreen('no photos', app.getByRole('button', 'Choose photos'));
  await app.pickFiles('Choose photos', [photo, photo]);
  await inspectScreen('Image to PDF', app.getByRole('button', 'Move page later'));
  await app.relaunch();

  await app.page.context().grantPermissions([]);
  await app.openTab('Scan');
  await inspectScreen('denied camera', app.getByRole('button', 'Open Settings'));

  await app.relaunch();
  await feedCamera(app.page, photo);
  await app.openTab('Scan');
  await app.tapButton('Take picture');
  await app.getByRole('button', 'Page 1').waitFor();
  await app.tapButton('Take picture');
  await inspectScreen('Scanner', app.getByRole('button', 'Page 2'));
  await app.getByRole('switch', 'ID mode').tap();
  await inspectScreen('ID mode', app.getByRole('radio', 'Passport'));

  await app.tapButton('Page 1');
  await inspectScreen('scan review', app.getByRole('button', 'Retake'));
  await app.tapButton('Filter');
  await inspectScreen('scan filters', app.getByRole('switch', 'Apply to all pages'));
  await app.tapButton('Close');
  await app.tapButton('Crop');
  await inspectScreen('scan corners', app.getByRole('button', 'Bottom right corner'));
  await app.tapButton('Done');
  await app.tapButton('Save');
  await inspectScreen('Save scan', app.getByRole('button', 'Save PDF'));
}
