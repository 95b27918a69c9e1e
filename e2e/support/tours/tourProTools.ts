import { createInvoice, createLease } from '../../../dev/sample-documents/sampleDocuments';
import { buyPro } from '../buyPro';
import type { Tour } from './Tour';

const TITLES = ['Rental agreement', 'Bike repair invoice'];

export async function tourProTools({ app, inspectScreen }: Tour): Promise<void> {
  await app.importFiles([await createLease(), await createInvoice()]);
  await buyPro(app);

  const contentByToolName = {
    Watermark: app.getByRole('img', 'Preview of the watermark'),
    Crop: app.getByRole('slider', 'Top edge'),
    Protect: app.getByRole('textbox', 'Repeat password'),
    Sanitize: app.getByRole('switch', 'Attachments'),
    Diagnostics: app.getByRole('button', 'Share report'),
    'AI autofill': app.getByRole('button', 'Open the form'),
  };
  for (const [toolName, content] of Object.entries(contentByToolName)) {
    await app.openTool(toolName, [TITLES[0]]);
    await inspectScreen(toolName, content);
    await app.tapButton('Back');
  }

  await app.openTool('Batch', TITLES);
  await inspectScreen('Batch', app.getByRole('img', 'After'));
  await app.tapButton('Run');
  await inspectScreen('batch summary', app.getByRole('button', 'Back to options'));
  await app.tapButton('Back');

  await app.openTool('Compare', TITLES);
  await app.tapButton('Run');
  await inspectScreen('Compare', app.getByText(/^Page 1: change 1/));
  await app.getByRole('radio', 'By page').tap();
  await inspectScreen('comparison table', app.getByRole('button', /^Page 4:/));
}
