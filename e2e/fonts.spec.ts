import { readTestFile } from '../test/engine/EngineHarness';
import { expect, test } from './support/appTest';

test('keeps an imported font over a relaunch', async ({ app }) => {
  const fontPath = require.resolve('@expo-google-fonts/carlito/700Bold/Carlito_700Bold.ttf');
  await app.openTool('Fonts');
  await app.pickFiles('Import font', [await readTestFile(fontPath)]);
  await app.getByRole('button', /Carlito Bold/).waitFor();

  await app.relaunch();

  await app.openTool('Fonts');
  await expect(app.getByRole('button', /Carlito Bold/)).toBeVisible();
});
