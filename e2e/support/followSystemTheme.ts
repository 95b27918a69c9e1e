import type { AppDriver } from './AppDriver';

/** Makes the theme follow `page.emulateMedia`. Starts on any tab and ends in the Library. */
export async function followSystemTheme(app: AppDriver): Promise<void> {
  await app.openTab('Settings');
  await app.tapButton(/^Theme/);
  await app.getByRole('radio', 'System').tap();
  await app.openTab('Library');
}
