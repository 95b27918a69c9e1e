import { range } from 'es-toolkit';

import { addTestProvider } from '../../../test/addTestProvider';
import { createFormFields } from '../../../test/fixtures/createFormFields';
import { grantPro, startRuntimeWithoutEngine } from '../../../test/testRuntime';
import { proposeFieldMatches } from './proposeFieldMatches';

const PROFILE_FIELDS = {
  fullName: 'Zofia Wrona',
  phone: '555 010 2030',
  address: '9 Quince Row, Tucson, AZ 85701',
  dateOfBirth: '1984-11-23',
  'Tax ID': 'QX-7781',
};

async function requestMatches(fields, reply) {
  const runtime = await startRuntimeWithoutEngine();
  await grantPro(runtime);
  await runtime.storage.profile.updateValue(() => ({ fields: PROFILE_FIELDS }));
  const { chatProvider } = runtime.services;
  chatProvider.createReply = () => reply;
  const providerId = await addTestProvider(runtime);
  const matches = await proposeFieldMatches(runtime, { providerId, fields, changes: {} });
  return { matches, prompts: chatProvider.listPrompts() };
}

it('proposes the value of the key that the model chose', async () => {
  const { matches } = await requestMatches(
    createFormFields('Color', 'TIN'),
    '```json\n{"2": "Tax ID"}\n```',
  );

  expect(matches).toMatchObject([{ field: { label: 'TIN' }, key: 'Tax ID', value: 'QX-7781' }]);
});

it('sends no profile value, even where a label quotes one', async () => {
  const { prompts } = await requestMatches(createFormFields('How can we reach Ms WRONA?'), '{}');

  expect(prompts).toEqual([expect.stringContaining('How can we reach Ms …?')]);
  expect(prompts[0]).not.toMatch(/Zofia|Wrona|555|Quince|Tucson|85701|1984|QX-7781/i);
});

it('sends nothing about a field that is filled or that Autofill matches', async () => {
  const fields = createFormFields({ label: 'Diagnosis', value: 'Asthma' }, 'Surname', 'TIN');

  const { prompts } = await requestMatches(fields, '{}');

  expect(prompts[0]).toMatch(/Form fields:\n1\. TIN$/);
});

it('ignores keys and field numbers that the model invents', async () => {
  const reply = '{"1": "iban", "2": null, "3": "constructor", "9": "phone"}';

  const { matches } = await requestMatches(createFormFields('Account', 'Color', 'Size'), reply);

  expect(matches).toEqual([]);
});

it("ignores a proposal of the user's name for someone else's", async () => {
  const { matches } = await requestMatches(createFormFields("Spouse's name"), '{"1": "fullName"}');

  expect(matches).toEqual([]);
});

it('splits a form that exceeds the context into several requests', async () => {
  const labels = range(1500).map(
    (index) => `Quantity ${index} of the monthly inventory, in kilograms`,
  );

  const { prompts } = await requestMatches(createFormFields(...labels), '{}');

  expect(prompts.length).toBeGreaterThan(1);
  expect(prompts.join('\n').match(/Quantity/g)).toHaveLength(1500);
});

it('rejects a reply in prose', async () => {
  await expect(requestMatches(createFormFields('TIN'), 'I cannot help.')).rejects.toMatchObject({
    code: 'replyNotJson',
  });
});

it('requires Pro', async () => {
  const request = { providerId: 'unused', fields: [], changes: {} };

  await expect(
    proposeFieldMatches(await startRuntimeWithoutEngine(), request),
  ).rejects.toMatchObject({ code: 'proRequired' });
});
