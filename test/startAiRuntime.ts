import type { ProviderDraft } from '../src/core/ai/providerDraft';
import { addQuestion, answerLastQuestion } from '../src/use-cases/ai/chat';
import { addIndexedDocument } from './addIndexedDocument';
import { addTestProvider } from './addTestProvider';
import { createFakeServices } from './fakes/createFakeServices';
import { startRuntimeWithoutEngine, startTestRuntime, type TestRuntime } from './testRuntime';

interface AiTestContext {
  runtime: TestRuntime;
  documentId: string;
  providerId: string;
}

/** Starts a runtime that has one indexed document and one provider. */
export async function startAiRuntime(
  pageTexts: string[],
  providerFields: Partial<ProviderDraft> = {},
  services = createFakeServices(),
) {
  const document = await addIndexedDocument(await startRuntimeWithoutEngine(services), pageTexts);
  const runtime = await startTestRuntime(services);
  const providerId = await addTestProvider(runtime, providerFields);
  return { runtime, documentId: document.id, providerId, chatProvider: services.chatProvider };
}

/** Asks a question and returns the stored answer. */
export async function askQuestion(
  { runtime, documentId, providerId }: AiTestContext,
  text: string,
) {
  await addQuestion(runtime, documentId, { providerId, text });
  await answerLastQuestion(runtime, documentId, { providerId });
  const thread = await runtime.storage.chats.findThread(documentId);
  return thread?.messages.at(-1);
}
