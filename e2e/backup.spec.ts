import { createTextPdf } from '../test/fixtures/createTextPdf';
import { expect, test } from './support/appTest';

test('restores a backup after all data was deleted', async ({ app }) => {
  const file = await createTextPdf(['The rent is due monthly.'], { name: 'Lease.pdf' });
  await app.importFiles([file]);
  await app.tapButton(/^No backup yet/);
  const backup = await app.receiveSharedFile('Back up now');
  await app.tapButton('Back');
  await app.openTab('Settings');
  await app.tapButton('Manage storage');
  await app.tapButton('Delete all data');
  await app.tapButton('Delete everything');
  await expect(app.getByText('All data deleted')).toBeVisible();
  await app.relaunch();
  await expect(app.getByText('No documents yet')).toBeVisible();

  await app.openTab('Settings');
  await app.tapButton(/^Backup and restore/);
  await app.pickFiles(/^Restore from a backup/, [backup]);

  await expect(app.getByText('1 document restored.')).toBeVisible();
  await app.relaunch();
  await app.tapButton('Lease');
  expect(Buffer.compare((await app.receiveSharedFile()).bytes, file.bytes)).toBe(0);
});

test('records a backup once the user confirms that it is saved', async ({ app }) => {
  await app.importFiles([await createTextPdf(['One'])]);
  await app.tapButton(/^No backup yet/);
  await app.receiveSharedFile('Back up now');

  await app.tapButton('I saved it');

  await expect(app.getByText(/^Last backup: /)).toBeVisible();
});

test('keeps the backup reminder dismissed after a relaunch', async ({ app }) => {
  await app.importFiles([await createTextPdf(['One'], { name: 'Lease.pdf' })]);

  await app.tapButton('Remind me later');
  await expect(app.getByText('No backup yet')).toBeHidden();
  await app.relaunch();

  await expect(app.getByRole('button', 'Lease')).toBeVisible();
  await expect(app.getByText('No backup yet')).toBeHidden();
});
