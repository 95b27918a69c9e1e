import { attempt } from 'es-toolkit';
import fc from 'fast-check';

import { AppError } from '../AppError';
import { parseCompletion } from './parseCompletion';

function parseChoice(choice) {
  return parseCompletion({ choices: [choice] });
}

it.each([
  { content: '<think>Hmm</think>\nYes' },
  { content: 'Hmm</think>Yes' },
  { content: '<thought>Hmm</thought>Yes' },
  { content: 'Yes', reasoning: 'Hmm', reasoning_content: 'Hmm' },
  {
    content: [
      { type: 'thinking', text: 'Hmm' },
      { type: 'text', text: 'Yes' },
    ],
  },
])('returns only the answer of %j', (message) => {
  expect(parseChoice({ message }).text).toBe('Yes');
});

it('returns no text for a reply that was cut off during reasoning', () => {
  const choice = { message: { content: '<think>Hmm' }, finish_reason: 'length' };

  expect(parseChoice(choice)).toMatchObject({ text: '', isCutOff: true });
});

it.each([
  [{ message: { content: null, refusal: 'No.' } }, 'replyBlocked'],
  [{ message: { content: 'Part' }, finish_reason: 'content_filter: RECITATION' }, 'replyBlocked'],
  [{ finish_reason: 'SAFETY' }, 'replyBlocked'],
  [{ message: { content: 'Part' }, finish_reason: 'error' }, 'replyInterrupted'],
  [{ message: { reasoning: 'Hmm' }, finish_reason: 'stop' }, 'replyEmpty'],
])('rejects the choice %j', (choice, code) => {
  expect(() => parseChoice(choice)).toThrow(expect.objectContaining({ code }));
});

it('rejects a web page', () => {
  expect(() => parseCompletion('<html></html>')).toThrow(
    expect.objectContaining({ code: 'providerIncompatible' }),
  );
});

it('yields text or an AppError for any mutation of a choice', () => {
  const values = fc.oneof(fc.string(), fc.jsonValue());
  const choices = fc.record({ message: fc.record({ content: values }), finish_reason: values });
  const property = fc.property(choices, (choice) => {
    const [error, completion] = attempt(() => parseChoice(choice));
    return error instanceof AppError || typeof completion.text === 'string';
  });

  fc.assert(property, { seed: 1 });
});
