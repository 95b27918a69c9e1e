import { PDFHexString } from '@cantoo/pdf-lib';

import { createApplicationForm } from '../../../dev/sample-documents/sampleDocuments';
import type { TestFile } from '../../../test/engine/EngineHarness';
import { createFormPdf } from '../../../test/fixtures/createFormPdf';
import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { addProvider } from '../aiTest';
import { buyPro } from '../buyPro';
import type { Tour } from './Tour';

// ISO 32000-2, tables 227 and 233.
const FIELD_FLAGS = { readOnly: 1, required: 2, combo: 1 << 17 };

function createMixedForm(): Promise<TestFile> {
  const options = ['Portugal', 'Spain'].map((country) => PDFHexString.fromText(country));
  const entriesByLabel = {
    'Best phone to reach you': { Ff: FIELD_FLAGS.required, MaxLen: 20 },
    Country: { FT: 'Ch', Ff: FIELD_FLAGS.combo, Opt: options },
    'Case number': { Ff: FIELD_FLAGS.readOnly, V: PDFHexString.fromText('2027-114') },
    Signature: { FT: 'Sig' },
  };
  return createFormPdf((builder) => {
    for (const [index, [label, entries]] of Object.entries(entriesByLabel).entries()) {
      const y = 700 - index * 40;
      builder.printText(label, 72, y + 6);
      builder.addField(label, { Rect: [200, y, 400, y + 20], ...entries });
    }
  });
}

export async function tourForms({ app, provider, inspectScreen }: Tour): Promise<void> {
  await buyPro(app);
  await addProvider(app, provider.baseUrl);
  await app.openFile(await createApplicationForm());
  await inspectScreen('Viewer with a form', app.getByRole('button', 'Fill this form'));
  await app.tapButton('Fill this form');
  await inspectScreen('Fill', app.getByRole('textbox', 'Full Name'));

  await app.tapButton('Profile');
  await app.fillField('Phone', '555 010 2030');
  await app.fillField('Full name', 'Ada Moreno');
  await inspectScreen('Profile', app.getByRole('heading', 'About you'));
  await app.fillField('Day', '31');
  await app.tapButton('Save');
  await inspectScreen('invalid profile', app.getByText('Enter a real date of birth').first());
  await app.fillField('Day', '');
  await app.tapButton('Save');

  await app.tapButton('Autofill from profile');
  await inspectScreen('autofilled form', app.getByText('filled from your profile'));
  await app.tapButton('Save');
  await inspectScreen('next steps', app.getByText('Your form is filled in'));
  await app.tapButton('Done');
  await app.tapButton('Back');

  await app.openFile(await createMixedForm());
  await app.tapButton('Fill');
  await inspectScreen('field types', app.getByText('Read-only'));
  await app.tapButton('AI match');
  await inspectScreen('AI match', app.getByRole('button', 'Find matches'));
  await app.tapButton('Find matches');
  await app.tapButton('Allow');
  await inspectScreen('AI suggestion', app.getByRole('button', 'Accept'));
  await app.relaunch();

  await app.openFile(await createTextPdf(['No fields']));
  await app.tapButton('Fill');
  await inspectScreen('no fields', app.getByRole('button', 'Use the Text tool'));
}
