import type { AppDriver } from './AppDriver';

/** Makes the test purchase in Settings. Starts on any tab and ends in the Library. */
export async function buyPro(app: AppDriver): Promise<void> {
  await app.openTab('Settings');
  await app.tapButton(/^Ownleaf Pro/);
  await app.tapButton(/^Buy for/);
  await app.tapButton('Done');
  await app.openTab('Library');
}
