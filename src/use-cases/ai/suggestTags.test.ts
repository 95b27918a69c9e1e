import { startAiRuntime } from '../../../test/startAiRuntime';
import { grantPro } from '../../../test/testRuntime';
import { suggestTags } from './suggestTags';

async function startWithReply(reply, tags = []) {
  const context = await startAiRuntime(['A residential lease']);
  await grantPro(context.runtime);
  await context.runtime.storage.documents.updateDocument(context.documentId, { tags });
  context.chatProvider.createReply = () => reply;
  return context;
}

function requestTags({ runtime, documentId, providerId }) {
  return suggestTags(runtime, documentId, { providerId });
}

it('returns at most five distinct tags from fenced JSON', async () => {
  const context = await startWithReply('```json\n["#a", "A", " b ", "", "c", "d", "e", "f"]\n```');

  expect(await requestTags(context)).toEqual(['a', 'b', 'c', 'd', 'e']);
});

it("offers the Library's tags to the model", async () => {
  const context = await startWithReply('{"tags": ["lease"]}', ['Home', 'Taxes']);

  await requestTags(context);

  expect(context.chatProvider.listPrompts()[0]).toContain('["Home","Taxes"]');
});

it("gives a suggestion the Library's spelling", async () => {
  const context = await startWithReply('{"tags": ["nomina"]}', ['Nómina']);

  expect(await requestTags(context)).toEqual(['Nómina']);
});

it('rejects prose and changes nothing', async () => {
  const context = await startWithReply('This is a lease [Page 1].', ['Home']);

  await expect(requestTags(context)).rejects.toMatchObject({ code: 'replyNotJson' });

  expect(context.runtime.storage.documents.getDocument(context.documentId).tags).toEqual(['Home']);
});

it('requires Pro', async () => {
  const context = await startAiRuntime(['A residential lease']);

  await expect(requestTags(context)).rejects.toMatchObject({ code: 'proRequired' });
});
