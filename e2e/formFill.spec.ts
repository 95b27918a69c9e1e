import { createApplicationPdf } from '../test/fixtures/createFormPdf';
import { createTextPdf } from '../test/fixtures/createTextPdf';
import { readFieldValues } from '../test/readers/readFieldValues';
import { expect, test } from './support/appTest';
import { getCenter } from './support/touch';

async function openFormWithProfile(app, profileValues) {
  await app.openFile(await createApplicationPdf());
  await app.tapButton('Fill this form');
  await app.tapButton('Profile');
  for (const [label, value] of Object.entries(profileValues)) {
    await app.fillField(label, value);
  }
  await app.tapButton('Save');
}

test('acceptance check 6: Autofill fills the name, and a checkbox is toggled and saved', async ({
  app,
}) => {
  await openFormWithProfile(app, { 'Full name': 'Łukasz Петров' });

  await app.tapButton('Autofill from profile');
  await expect(app.getByRole('textbox', 'Full Name')).toHaveValue('Łukasz Петров');
  await expect(app.getByText('1 field filled from your profile')).toBeVisible();
  await app.getByRole('checkbox', 'I agree to the terms').tap();
  await app.tapButton('Save');
  await app.getByText('Your form is filled in').waitFor();

  expect(await readFieldValues(await app.receiveSharedFile())).toMatchObject({
    'Full Name': 'Łukasz Петров',
    "Spouse's name": '',
    agreement: 'Yes',
  });
});

test('a PDF without fields leads to the Text tool on the same page', async ({ app }) => {
  await app.openFile(await createTextPdf(['One', 'Two', 'Three']));
  await app.getByRole('radio', 'Page 2').tap();

  await app.tapButton('Fill');
  await app.tapButton('Use the Text tool');

  await expect(app.getByRole('img', 'Page 2')).toBeVisible();
});

test('leaving the Paywall of AI match keeps the typed values', async ({ app }) => {
  await app.openFile(await createApplicationPdf());
  await app.tapButton('Fill');
  await app.fillField('Full Name', 'Ana');

  await app.tapButton('AI match');
  await app.getByRole('button', 'Buy for $14.99').waitFor();
  await app.tapButton('Back');

  await expect(app.getByRole('textbox', 'Full Name')).toHaveValue('Ana');
});

test('a tap on a field in the page preview focuses it', async ({ app, page }) => {
  await app.openFile(await createApplicationPdf());
  await app.tapButton('Fill');
  // The preview centres the first field at about one pixel per point. The second is 40 points lower.
  const { x, y } = await getCenter(app.getByRole('button', 'Zoom the page preview'));

  await page.touchscreen.tap(x, y + 40);

  await expect(app.getByRole('textbox', "Spouse's name")).toBeFocused();
});
