import { addTestProvider } from '../../../test/addTestProvider';
import { createFillerPages } from '../../../test/fixtures/createFillerPages';
import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { askQuestion, startAiRuntime } from '../../../test/startAiRuntime';
import { importTestFile, startTestRuntime } from '../../../test/testRuntime';
import { AppError } from '../../core/AppError';
import { addQuestion, answerLastQuestion } from './chat';
import { listPagesWithoutText, locateCitedPage } from './documentText';

const DEPOSIT_QUESTION = 'How much is the deposit?';

function createLeasePages() {
  const pages = createFillerPages(30);
  pages[16] += ' The security deposit is 1,900 euros.';
  return pages;
}

function listSentPages(answer) {
  return answer.sentContent.excerpts.map(({ pageIndex }) => pageIndex + 1);
}

it('cites the page that holds the fact', async () => {
  const context = await startAiRuntime(createLeasePages());

  const answer = await askQuestion(context, DEPOSIT_QUESTION);

  expect(answer.pages).toEqual([17]);
});

it('records the six excerpts exactly as they were sent', async () => {
  const context = await startAiRuntime(createLeasePages());

  const { excerpts } = (await askQuestion(context, DEPOSIT_QUESTION)).sentContent;

  const [prompt] = context.chatProvider.listPrompts();
  const sentTexts = [...prompt.matchAll(/<document>\n(.*?)\n<\/document>/gs)].map(
    ([, text]) => text,
  );
  expect(sentTexts).toHaveLength(6);
  expect(excerpts.map(({ text }) => text)).toEqual(sentTexts);
});

it('sends chunks spread over the document when nothing matches', async () => {
  const context = await startAiRuntime(createFillerPages(26));

  const answer = await askQuestion(context, '"zzz" OR (*?');

  expect(listSentPages(answer)).toEqual([1, 6, 11, 16, 21, 26]);
});

it('retrieves the subject of the previous turn for a follow-up question', async () => {
  const context = await startAiRuntime(createLeasePages());
  await askQuestion(context, DEPOSIT_QUESTION);

  const answer = await askQuestion(context, 'And in general, when?');

  expect(listSentPages(answer)).toContain(17);
});

it('sends the earlier turns before a follow-up question', async () => {
  const context = await startAiRuntime(createLeasePages());
  await askQuestion(context, DEPOSIT_QUESTION);

  await askQuestion(context, 'When?');

  expect(context.chatProvider.requests[1].slice(0, -1)).toEqual([
    { role: 'user', content: DEPOSIT_QUESTION },
    { role: 'assistant', content: 'The security deposit is 1,900 euros. [Page 17]' },
  ]);
});

it('asks for keywords first when the question is in another script', async () => {
  const pages = createFillerPages(30, { sentence: 'Комитет снова рассмотрел общие правила. ' });
  pages[16] += ' Залог составляет 1900 евро.';
  const context = await startAiRuntime(pages);
  context.chatProvider.createReply = (prompt) => (prompt.includes('keywords') ? 'залог' : '1900');

  const answer = await askQuestion(context, DEPOSIT_QUESTION);

  expect(listSentPages(answer)).toContain(17);
});

it('halves the prompt after an overflow', async () => {
  const context = await startAiRuntime(createLeasePages());
  context.chatProvider.createReply = jest
    .fn(context.chatProvider.createReply)
    .mockRejectedValueOnce(new AppError('contextOverflow', 'too long'));

  const answer = await askQuestion(context, DEPOSIT_QUESTION);

  const [firstPrompt, secondPrompt] = context.chatProvider.listPrompts();
  expect(secondPrompt.length).toBeLessThan(firstPrompt.length / 2);
  expect(answer.pages).toEqual([17]);
});

it('sends nothing for a question that is longer than the context', async () => {
  const context = await startAiRuntime(createLeasePages());

  await expect(askQuestion(context, 'Why? '.repeat(3000))).rejects.toMatchObject({
    code: 'contextOverflow',
  });

  expect(context.chatProvider.requests).toEqual([]);
});

it('answers a failed question after a relaunch', async () => {
  const context = await startAiRuntime(createLeasePages());
  const { documentId, providerId, chatProvider } = context;
  chatProvider.createReply = jest
    .fn(() => 'Answer')
    .mockRejectedValueOnce(new AppError('noConnection', 'offline'));
  await expect(askQuestion(context, DEPOSIT_QUESTION)).rejects.toThrow('offline');

  const runtime = await startTestRuntime(context.runtime.services);
  await answerLastQuestion(runtime, documentId, { providerId });

  const { messages } = await runtime.storage.chats.findThread(documentId);
  expect(messages.map(({ text }) => text)).toEqual([DEPOSIT_QUESTION, 'Answer']);
});

it('stores no answer after Stop', async () => {
  const { runtime, documentId, providerId, chatProvider } = await startAiRuntime(['Rent']);
  const controller = new AbortController();
  chatProvider.createReply = () => {
    controller.abort();
    return 'Answer';
  };
  await addQuestion(runtime, documentId, { providerId, text: 'Rent?' });

  await expect(
    answerLastQuestion(runtime, documentId, { providerId, signal: controller.signal }),
  ).rejects.toMatchObject({ code: 'cancelled' });

  expect((await runtime.storage.chats.findThread(documentId)).messages).toHaveLength(1);
});

it('refuses a document without text', async () => {
  const context = await startAiRuntime(['', ' \n']);

  await expect(askQuestion(context, 'Rent?')).rejects.toMatchObject({ code: 'noReadableText' });
});

it('lists the pages without text', async () => {
  const { runtime, documentId } = await startAiRuntime(['Rent', '', 'Deposit', ' \n']);

  expect(await listPagesWithoutText(runtime, documentId)).toEqual([1, 3]);
});

it('deletes the messages with their document', async () => {
  const context = await startAiRuntime(['Rent']);
  await askQuestion(context, 'Rent?');

  await context.runtime.storage.documents.deleteDocuments([context.documentId]);

  const { persistent } = context.runtime.services.sqlExecutors;
  expect(await persistent('SELECT * FROM chat_messages', [])).toEqual([]);
});

it('opens the cited text after its page has moved', async () => {
  const runtime = await startTestRuntime();
  const { id: documentId, revisionId } = await importTestFile(
    runtime,
    await createTextPdf(['The deposit is 1,900 euros.', 'Pets']),
  );
  const providerId = await addTestProvider(runtime);
  const answer = await askQuestion({ runtime, documentId, providerId }, DEPOSIT_QUESTION);
  const reorderedFile = runtime.services.filePicker.copyToCache(
    await createTextPdf(['Pets', 'The deposit is 1,900 euros.']),
  );
  await runtime.storage.documents.commitRevision(
    documentId,
    {
      ...reorderedFile,
      pdfSummary: { pageCount: 2, encrypted: false, hasDigitalSignature: false },
    },
    { expectedRevisionId: revisionId, historyMode: 'save' },
  );

  expect(await locateCitedPage(runtime, documentId, answer, 1)).toBe(1);
});
