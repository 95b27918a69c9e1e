import { createApplicationPdf } from '../test/fixtures/createFormPdf';
import { addProvider, expect, test } from './support/aiTest';

/** Buys Pro on the way, and stops at the first of two suggestions. */
async function startAiMatch(app, provider) {
  await addProvider(app, provider.baseUrl);
  await app.importFiles([await createApplicationPdf()]);
  await app.openTool('AI autofill');
  await app.tapButton(/^Buy for/);
  await app.tapButton('Choose a document');
  await app.tapButton('form');
  await app.tapButton('Open the form');
  await app.tapButton('Edit profile');
  await app.fillField('Phone', '555 010 2030');
  await app.fillField('Email', 'zofia@example.com');
  await app.tapButton('Save');
  await app.tapButton('Find matches');
  await app.tapButton('Allow');
  await app.getByText('Suggestion 1 of 2').waitFor();
}

test('AI match fills the accepted field and not the skipped one', async ({ app, provider }) => {
  await startAiMatch(app, provider);

  await app.tapButton('Accept');
  await app.tapButton('Skip');

  await expect(app.getByRole('textbox', 'Best phone to reach you')).toHaveValue('555 010 2030');
  await expect(app.getByRole('textbox', 'Email for receipts')).toHaveValue('');
});

test("AI match's request holds field names and no profile value", async ({ app, provider }) => {
  await startAiMatch(app, provider);

  const traffic = JSON.stringify(provider.requests);

  expect(traffic).toContain('Best phone to reach you');
  expect(traffic).not.toMatch(/555 010|zofia/);
});
