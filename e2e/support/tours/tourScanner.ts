import { noop } from 'es-toolkit';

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
  await app.page.context().grantPermissions(['camera']);
  await app.page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('The camera is in use'));
  });
  await app.openTab('Scan');
  await inspectScreen('failed camera', app.getByRole('button', 'Retry'));

  await feedCamera(app.page, photo);
  await app.tapButton('Retry');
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

  // A request for the language model that never ends keeps the recognition running.
  await app.page.context().route('**/*.traineddata*', noop);
  await app.tapButton('Save PDF');
  await inspectScreen('text recognition', app.getByRole('button', 'Open now'));
  await app.tapButton('Open now');
  await app.tapButton('Back');
  await inspectScreen(
    'Library during recognition',
    app.getByRole('progressbar', 'Recognizing text…'),
  );
}
