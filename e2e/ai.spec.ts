import { FAKE_API_KEY } from '../dev/fake-provider/fakeModels';
import { findFreePort } from '../test/findFreePort';
import { createPagePhoto } from '../test/fixtures/createPagePhoto';
import { createTextPdf } from '../test/fixtures/createTextPdf';
import { readPageTexts } from '../test/readers/pdfjs';
import { addProvider, expect, test } from './support/aiTest';
import { buyPro } from './support/buyPro';

const CHAT_PATH = '/v1/chat/completions';

// With eleven pages, the chunks that are sent for a question without a match leave out page 4.
const LEASE_PAGES = Array.from({ length: 11 }, (_, index) =>
  index === 3 ? 'The security deposit is 1,900 euros.' : `Residential clause ${index + 1}.`,
);

async function openAiFeature(app, name, pages = LEASE_PAGES) {
  await app.openFile(await createTextPdf(pages, { name: 'Lease.pdf' }));
  await app.tapButton('AI');
  await app.tapButton(new RegExp(`^${name}`));
}

async function sendQuestion(app, question) {
  await app.fillField('Ask about this document', question);
  await app.tapButton('Send');
}

function setReply(provider, content) {
  provider.responsesByPath.set(CHAT_PATH, { body: { choices: [{ message: { content } }] } });
}

test('acceptance check 9: chat without a provider asks to connect one', async ({ app }) => {
  await openAiFeature(app, 'Chat');

  await expect(app.getByRole('heading', 'Connect an AI provider')).toBeVisible();
  await app.tapButton('AI Providers');
  await expect(app.getByRole('heading', 'Add a provider')).toBeVisible();
});

test('saving the first provider returns to the chat', async ({ app, provider }) => {
  await openAiFeature(app, 'Chat');
  await app.tapButton('AI Providers');
  await app.tapButton(/^Ollama/);
  await app.fillField('Base URL', provider.baseUrl);
  await app.fillField('Model', 'fake-chat');

  await app.tapButton('Save');

  await expect(app.getByRole('textbox', 'Ask about this document')).toBeVisible();
});

test("a provider's error is hidden once its model changes", async ({ app, provider }) => {
  await addProvider(app, provider.baseUrl, 'unknown-model');
  await openAiFeature(app, 'Chat');
  await sendQuestion(app, 'How much is the deposit?');
  await app.tapButton('Allow');

  await app.tapButton('Edit provider');
  await app.fillField('Model', 'fake-chat');
  await app.tapButton('Save');

  await expect(app.getByText('This question has no answer yet.')).toBeVisible();
});

test('a table in an answer fits the width of the chat', async ({ app, page, provider }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  setReply(provider, '| Item | Amount |\n| - | -: |\n| Deposit | **1,900** euros |');
  await addProvider(app, provider.baseUrl);
  await openAiFeature(app, 'Chat');

  await sendQuestion(app, 'How much is the deposit?');
  await app.tapButton('Allow');

  await expect(app.getByRole('cell', '1,900 euros')).toBeInViewport({ ratio: 0.95 });
});

test('acceptance check 10: a local server that is down is not reachable', async ({ app }) => {
  const port = await findFreePort();
  await addProvider(app, `127.0.0.1:${port}`);
  await openAiFeature(app, 'Chat');

  await sendQuestion(app, 'How much is the deposit?');
  await app.tapButton('Allow');

  await expect(app.getByText(`Server at http://127.0.0.1:${port}/v1 not reachable`)).toBeVisible();
  await expect(app.getByRole('button', 'Retry')).toBeVisible();
});

test('acceptance check 11: an answer cites page 4 and opens it', async ({ app, provider }) => {
  await addProvider(app, provider.baseUrl);
  await openAiFeature(app, 'Chat');

  await sendQuestion(app, 'How much is the deposit?');
  await app.tapButton('Allow');

  await expect(app.getByText('The security deposit is 1,900 euros. [Page 4]')).toBeVisible();
  await app.tapButton('Page 4');
  await expect(app.getByRole('button', 'Page 4 of 11')).toBeVisible();
});

test('without consent nothing is sent and the question stays', async ({ app, provider }) => {
  await addProvider(app, provider.baseUrl);
  await openAiFeature(app, 'Chat');

  await sendQuestion(app, 'How much is the deposit?');
  await app.tapButton('Cancel');

  await expect(app.getByRole('textbox', 'Ask about this document')).toHaveValue(/deposit/);
  expect(provider.requests).toEqual([]);
});

test('a stopped question can be retried', async ({ app, provider }) => {
  await addProvider(app, provider.baseUrl, 'fake-timeout');
  await openAiFeature(app, 'Chat');
  await sendQuestion(app, 'How much is the deposit?');
  await app.tapButton('Allow');

  await app.tapButton('Stop');
  await app.getByText('This question has no answer yet.').waitFor();
  setReply(provider, 'It is 1,900 euros.');
  await app.tapButton('Retry');

  await expect(app.getByText('It is 1,900 euros.')).toBeVisible();
});

test('a scan can be asked about after Run OCR', async ({ app, provider }) => {
  const photo = createPagePhoto({
    tiltDegrees: 0,
    turnDegrees: 0,
    fontSizeMm: 8,
    lines: ['The deposit is refundable.'],
  });
  const scan = await createTextPdf([''], {
    customize: async (pdf) =>
      pdf
        .getPage(0)
        .drawImage(await pdf.embedJpg(Uint8Array.from(photo.bytes)), { width: 612, height: 792 }),
  });
  await addProvider(app, provider.baseUrl);
  await app.openFile(scan);
  await app.tapButton('AI');
  await app.tapButton(/^Chat/);
  await app.getByText('No readable text; run OCR first').waitFor();

  await app.tapButton('Run OCR');
  await sendQuestion(app, 'What about the deposit?');
  await app.tapButton('Allow');

  await expect(app.getByText(/deposit is refundable/)).toBeVisible();
});

test('a provider passes Test with a key and a model from its list', async ({ app, provider }) => {
  await app.openTab('Settings');
  await app.tapButton(/^AI Providers/);
  await app.tapButton(/^LM Studio/);
  await app.fillField('Base URL', `${provider.baseUrl}/chat/completions`);
  await app.fillField('API key', FAKE_API_KEY);

  await app.tapButton('Choose a model');
  await app.getByRole('searchbox', 'Search').fill('needs');
  await app.getByRole('radio', 'fake-needs-key').tap();
  await app.tapButton('Test');

  await expect(app.getByText('Connected. The model answered.')).toBeVisible();
});

test('a summary in another script is saved as a PDF', async ({ app, provider }) => {
  setReply(provider, 'Залог <b>1900</b> ευρώ');
  await addProvider(app, provider.baseUrl);
  await openAiFeature(app, 'Summary');
  await app.tapButton('Summarize');
  await app.tapButton('Allow');

  await app.tapButton('Save as PDF');

  const [pageText] = await readPageTexts(await app.receiveSharedFile());
  expect(pageText.replace(/\s/g, '')).toContain('Залог<b>1900</b>ευρώ');
});

test('a translation resumes after a quota error and a relaunch', async ({ app, provider }) => {
  await addProvider(app, provider.baseUrl, 'fake-quota');
  await openAiFeature(app, 'Translate', ['Uno', 'Dos', '', 'Cuatro']);
  await app.tapButton('Translate 3 pages');
  await app.tapButton('Allow');
  await app.getByText(/429\. You exceeded your current quota/).waitFor();

  await app.page.reload();
  await app.tapButton('Translate the remaining page');
  await app.getByText('(English) Cuatro').waitFor();

  const { bytes } = await app.receiveSharedFile('Save as text');
  expect(bytes.toString()).toMatch(/\) Uno.*\) Dos.*Page 3\s+\[No readable text\].*\) Cuatro/s);
  expect(provider.requests.filter(({ path }) => path === CHAT_PATH)).toHaveLength(4);
});

test('a tag from auto-tagging finds its document in search', async ({ app, provider }) => {
  setReply(provider, '```json\n{"tags": ["housing"]}\n```');
  await app.importFiles([await createTextPdf(LEASE_PAGES, { name: 'Lease.pdf' })]);
  await buyPro(app);
  await addProvider(app, provider.baseUrl);
  await app.openTool('Auto-tag', ['Lease']);

  await app.tapButton('Suggest tags');
  await app.tapButton('Allow');
  await app.tapButton('Save');

  await app.openTab('Library');
  await app.search('housing');
  await expect(app.getByRole('heading', 'Titles and tags')).toBeVisible();
  await expect(app.getByRole('button', 'Lease')).toBeVisible();
});
