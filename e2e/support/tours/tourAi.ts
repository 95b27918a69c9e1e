import { createLease } from '../../../dev/sample-documents/sampleDocuments';
import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { addProvider } from '../aiTest';
import type { AppDriver } from '../AppDriver';
import { buyPro } from '../buyPro';
import type { Tour } from './Tour';

const CHAT_PATH = '/v1/chat/completions';
const PENDING_RESPONSE = { body: {}, delayMs: 60_000 };

export async function tourAi(tour: Tour): Promise<void> {
  const { app, provider, inspectScreen } = tour;
  await app.openFile(await createTextPdf([''], { name: 'Scan.pdf' }));
  await openAiFeature(app, 'Chat');
  await inspectScreen('no provider', app.getByRole('heading', 'Connect an AI provider'));
  await returnToLibrary(app);

  await buyPro(app);
  await addProvider(app, provider.baseUrl);
  await app.tapButton('Scan');
  await openAiFeature(app, 'Chat');
  await inspectScreen('no readable text', app.getByRole('button', 'Run OCR'));
  await returnToLibrary(app);

  await app.openFile(await createLease());
  await tourChat(tour);
  await tourSummary(tour);
  await returnToLibrary(app);
  await tourTranslate(tour);
  await returnToLibrary(app);
  await tourAutoTag(tour);
}

async function openAiFeature(app: AppDriver, name: string): Promise<void> {
  await app.tapButton('AI');
  await app.tapButton(new RegExp(`^${name}`));
}

/** Closes an AI screen and the Viewer behind it. */
async function returnToLibrary(app: AppDriver): Promise<void> {
  await app.tapButton('Back');
  await app.getByRole('button', 'AI').waitFor();
  await app.tapButton('Back');
}

async function tourChat({ app, inspectScreen }: Tour): Promise<void> {
  await openAiFeature(app, 'Chat');
  await inspectScreen('empty Chat', app.getByRole('textbox', 'Ask about this document'));
  await app.fillField('Ask about this document', 'When can I end the agreement with notice?');
  await app.tapButton('Send');
  await inspectScreen('AI consent', app.getByRole('button', 'Allow'));
  await app.tapButton('Allow');
  await inspectScreen('Chat', app.getByRole('button', /^Page \d$/));
  await app.tapButton('What was sent');
  await inspectScreen('sent passages', app.getByRole('dialog', 'What was sent'));
  await app.tapButton('Close');
  await app.tapButton(/^AI provider:/);
  await inspectScreen('provider picker', app.getByRole('button', 'Manage providers'));
  await app.tapButton('Close');

  await app.page.route(`**${CHAT_PATH}`, (route) => route.abort('connectionrefused'));
  await app.fillField('Ask about this document', 'Are pets allowed?');
  await app.tapButton('Send');
  await inspectScreen('unreachable provider', app.getByText(/not reachable$/));
  await app.page.unrouteAll();
  await app.tapButton('Back');
}

async function tourSummary({ app, provider, inspectScreen }: Tour): Promise<void> {
  await openAiFeature(app, 'Summary');
  await inspectScreen('Summary options', app.getByRole('button', 'Summarize'));
  provider.responsesByPath.set(CHAT_PATH, PENDING_RESPONSE);
  await app.tapButton('Summarize');
  await inspectScreen('progress', app.getByRole('progressbar', 'Summarizing…'));
  await app.tapButton('Cancel');
  provider.responsesByPath.clear();
  await app.tapButton('Summarize');
  await inspectScreen('Summary', app.getByRole('button', 'Save as PDF'));
}

async function tourTranslate({ app, provider, inspectScreen }: Tour): Promise<void> {
  await app.openFile(await createTextPdf(['El alquiler vence el día 1.', '', 'Sin mascotas.']));
  await openAiFeature(app, 'Translate');
  await app.tapButton(/^Translate into/);
  await inspectScreen('language picker', app.getByRole('searchbox', 'Search'));
  await app.getByRole('searchbox', 'Search').fill('English');
  await app.getByRole('radio', /^English/).tap();
  const body = { error: { message: 'You exceeded your current quota.' } };
  provider.responsesByPath.set(CHAT_PATH, { status: 402, body });
  await app.tapButton('Translate 2 pages');
  await inspectScreen('refused translation', app.getByRole('button', 'Edit provider'));
  provider.responsesByPath.clear();
  await app.tapButton('Retry');
  await inspectScreen('Translate', app.getByRole('button', 'Save as PDF'));
}

async function tourAutoTag({ app, inspectScreen }: Tour): Promise<void> {
  await app.openTool('Auto-tag', ['Rental agreement']);
  await app.tapButton('Suggest tags');
  await inspectScreen('Auto-tag', app.getByRole('heading', 'Suggested tags'));
}
