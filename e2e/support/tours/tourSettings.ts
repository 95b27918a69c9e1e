import { createLease } from '../../../dev/sample-documents/sampleDocuments';
import { findFreePort } from '../../../test/findFreePort';
import type { Tour } from './Tour';

export async function tourSettings(tour: Tour): Promise<void> {
  const { app, inspectScreen } = tour;
  await app.importFiles([await createLease()]);
  await app.openTab('Settings');
  await inspectScreen('Settings', app.getByRole('heading', 'Appearance'));

  await tourPaywall(tour);
  await tourAbout(tour);
  await tourStorage(tour);
  await tourProviders(tour);
}

async function tourPaywall({ app, inspectScreen }: Tour): Promise<void> {
  await app.openTool('Watermark');
  await inspectScreen('Paywall', app.getByRole('button', /^Buy for/));
  await app.tapButton('Back');

  await app.openTab('Settings');
  await app.tapButton(/^Ownleaf Pro/);
  await app.tapButton('Restore purchase');
  await inspectScreen('failed restore', app.getByText(/has not bought Pro/));
  await app.tapButton(/^Buy for/);
  await inspectScreen('unlocked Paywall', app.getByRole('button', 'Done'));
  await app.tapButton('Done');
}

async function tourAbout({ app, inspectScreen }: Tour): Promise<void> {
  for (const screenName of ['Privacy policy', 'Open-source notices']) {
    await app.tapButton(screenName);
    await inspectScreen(screenName, app.getByRole('heading', screenName));
    await app.tapButton('Back');
  }
}

async function tourStorage({ app, inspectScreen }: Tour): Promise<void> {
  await app.tapButton(/^Backup and restore/);
  await inspectScreen('Backup', app.getByRole('heading', 'Backup and restore'));
  await app.receiveSharedFile('Back up now');
  await inspectScreen('unconfirmed backup', app.getByRole('button', 'I saved it'));
  await app.tapButton('Back');

  await app.tapButton('Manage storage');
  await inspectScreen('Storage', app.getByText('used on this phone'));
  await app.tapButton('Delete all data');
  await inspectScreen('Delete all data', app.getByRole('button', 'Delete everything'));
  await app.tapButton('Cancel');
  await app.tapButton('Back');
}

async function tourProviders({ app, provider, inspectScreen }: Tour): Promise<void> {
  await app.tapButton(/^AI Providers/);
  await app.tapButton(/^OpenRouter/);
  await app.tapButton('Save');
  await inspectScreen('incomplete provider', app.getByText('Enter the key for this address.'));
  await app.tapButton('Back');

  await app.tapButton(/^LM Studio/);
  await inspectScreen('provider form', app.getByRole('textbox', 'Base URL'));
  await app.fillField('Base URL', provider.baseUrl);
  await app.tapButton('Choose a model');
  await inspectScreen('model list', app.getByRole('radio', 'fake-chat'));
  await app.getByRole('radio', 'fake-chat').tap();
  await app.fillField('Base URL', `127.0.0.1:${await findFreePort()}`);
  await app.tapButton('Test');
  await inspectScreen('unreachable server', app.getByText(/not reachable$/));
  await app.tapButton('Save');
  await inspectScreen('AI Providers', app.getByRole('heading', 'Your providers'));
}
