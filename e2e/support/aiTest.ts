import { startFakeProvider, type FakeProvider } from '../../dev/fakeProvider';
import type { AppDriver } from './AppDriver';
import { test as appTest } from './appTest';

export { expect } from './appTest';

/** Adds the `provider` fixture: a fake AI provider of the test's own, on loopback. */
export const test = appTest.extend<{ provider: FakeProvider }>({
  // Depending on `app` closes the server before the page.
  provider: async ({ app: _app }, provide) => {
    const provider = await startFakeProvider();
    await provide(provider);
    await provider.close();
  },
});

/** Adds a local server in Settings. Starts on any tab and ends in the Library. */
export async function addProvider(
  app: AppDriver,
  address: string,
  model = 'fake-chat',
): Promise<void> {
  await app.openTab('Settings');
  await app.tapButton(/^AI Providers/);
  await app.tapButton(/^Ollama A model/);
  await app.fillField('Base URL', address);
  await app.fillField('Model', model);
  await app.tapButton('Save');
  await app.getByRole('heading', 'Your providers').waitFor();
  await app.tapButton('Back');
  await app.openTab('Library');
}
