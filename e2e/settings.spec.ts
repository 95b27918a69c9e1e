import { expect, test } from './support/appTest';

test('toggles a switch by its label', async ({ app }) => {
  await app.openTab('Settings');

  await app.getByText('Live edge outline').tap();

  await expect(app.getByRole('switch', 'Live edge outline')).not.toBeChecked();
});

test('switches to Spanish', async ({ app }) => {
  await app.openTab('Settings');
  await app.tapButton(/^Language/);
  await app.getByRole('radio', 'Español').tap();

  await app.openTab('Biblioteca');

  await expect(app.getByText('Aún no hay documentos')).toBeVisible();
});
