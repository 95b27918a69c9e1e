import type { Tour } from './Tour';

const SCREEN_NAMES = ['Signatures', 'Profile', 'Fonts', 'Privacy policy', 'Open-source notices'];

export async function tourSettings({ app, inspectScreen }: Tour): Promise<void> {
  await app.openTab('Settings');
  await inspectScreen('Settings', app.getByRole('heading', 'Appearance'));

  await app.tapButton(/^Ownleaf Pro/);
  await inspectScreen('Paywall', app.getByRole('button', /^Buy for/));
  await app.tapButton('Back');

  for (const screenName of SCREEN_NAMES) {
    await app.tapButton(screenName);
    await inspectScreen(screenName, app.getByRole('heading', screenName));
    await app.tapButton(/^(Back|Cancel)$/);
  }

  await app.tapButton(/^Backup and restore/);
  await inspectScreen('Backup', app.getByRole('heading', 'Backup and restore'));
  await app.tapButton('Back');

  await app.tapButton('Manage storage');
  await inspectScreen('Storage', app.getByRole('button', 'Delete all data'));
  await app.tapButton('Back');

  await app.tapButton(/^AI Providers/);
  await inspectScreen('AI Providers', app.getByRole('heading', 'Add a provider'));
  await app.tapButton(/^LM Studio/);
  await inspectScreen('provider form', app.getByRole('textbox', 'Base URL'));
}
