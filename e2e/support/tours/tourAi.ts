import { createLease } from '../../../dev/sample-documents/sampleDocuments';
import { addProvider } from '../aiTest';
import { buyPro } from '../buyPro';
import type { Tour } from './Tour';

export async function tourAi({ app, provider, inspectScreen }: Tour): Promise<void> {
  await buyPro(app);
  await addProvider(app, provider.baseUrl);
  await app.openFile(await createLease());

  await app.tapButton('AI');
  await app.tapButton(/^Chat/);
  await inspectScreen('empty Chat', app.getByRole('textbox', 'Ask about this document'));
  await app.fillField('Ask about this document', 'When can I end the agreement with notice?');
  await app.tapButton('Send');
  await inspectScreen('AI consent', app.getByRole('button', 'Allow'));
  await app.tapButton('Allow');
  await inspectScreen('Chat', app.getByRole('button', /^Page \d$/));
  await app.tapButton('Back');

  await app.tapButton('AI');
  await app.tapButton(/^Summary/);
  await app.tapButton('Summarize');
  await inspectScreen('Summary', app.getByRole('button', 'Save as PDF'));
  await app.tapButton('Back');

  await app.tapButton('AI');
  await app.tapButton(/^Translate/);
  await app.tapButton('Translate 4 pages');
  await inspectScreen('Translate', app.getByRole('button', 'Save as PDF'));
  await app.relaunch();

  await app.openTool('Auto-tag', ['Rental agreement']);
  await inspectScreen('Auto-tag', app.getByRole('button', 'Suggest tags'));
}
