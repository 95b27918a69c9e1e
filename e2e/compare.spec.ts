import { createTextPdf } from '../test/fixtures/createTextPdf';
import { expect, test } from './support/appTest';
import { buyPro } from './support/buyPro';

test.beforeEach(async ({ app }) => {
  await buyPro(app);
  await app.importFiles([
    await createTextPdf(['Rent is 900', 'No pets'], { name: 'Draft.pdf' }),
    await createTextPdf(['Rent is 950', 'No pets', 'Parking included'], { name: 'Final.pdf' }),
  ]);
  await app.openTool('Compare', ['Draft', 'Final']);
  await app.tapButton('Run');
});

test('steps past an unchanged page to the next change', async ({ app }) => {
  await app.tapButton('Next change');

  await expect(app.getByText('Page 3: change 1 of 1')).toBeVisible();
});

test('lists the word counts of each page', async ({ app }) => {
  await app.getByRole('radio', 'By page').tap();

  await expect(app.getByRole('button', 'Page 1: 1 inserted, 1 deleted, 2 unchanged')).toBeVisible();
});
