import fc from 'fast-check';

import { AppError } from '../AppError';
import { findProviderError } from './findProviderError';

function findError(status, body, headers = {}) {
  return findProviderError({ status, headers, body }, null, 1_000_000);
}

it.each([
  ['an object', 401, { error: { message: 'Bad key', code: null } }, 401, 'Bad key'],
  ['a string', 401, { error: 'Unauthorized' }, 401, 'Unauthorized'],
  ['an array', 400, [{ error: { code: 400, message: 'Key not valid' } }], 400, 'Key not valid'],
  ['a top-level message', 404, { object: 'error', message: 'No model' }, 404, 'No model'],
  ['plain text', 404, '404 page not found', 404, '404 page not found'],
  ['HTML', 502, '<html>Bad Gateway</html>', 502, ''],
  ['HTTP 200', 200, { error: { code: 429, message: 'Slow down' } }, 429, 'Slow down'],
  ['a choice', 200, { choices: [{ error: { code: 502, message: 'Down' } }] }, 502, 'Down'],
])('reads a refusal in %s', (_name, httpStatus, body, status, reason) => {
  expect(findError(httpStatus, body)).toMatchObject({
    code: 'providerRefused',
    details: { status, reason },
  });
});

it('finds no error in a completion whose error field is null', () => {
  expect(findError(200, { error: null, choices: [{ message: {} }] })).toBeUndefined();
});

it.each([
  { message: 'the input is longer than the context length' },
  { message: 'request exceeds the available context size' },
  { message: 'Too long', code: 'context_length_exceeded' },
  { message: 'Too long', type: 'exceed_context_size_error' },
  { message: "This model's maximum context length is 4096 tokens" },
  { message: 'Your input exceeds the context window' },
  { message: 'The input token count (9000) exceeds the maximum' },
])('recognizes the overflow %j', (error) => {
  expect(findError(400, { error }).code).toBe('contextOverflow');
});

it("recognizes OpenRouter's data policy error", () => {
  const error = { message: 'No endpoints found matching your data policy' };

  expect(findError(404, { error }).code).toBe('providerDataPolicy');
});

it.each([
  [{ 'retry-after': '2' }, {}, 2000],
  [{ 'retry-after-ms': '250' }, {}, 250],
  [{ 'x-ratelimit-reset': '1030000' }, {}, 30_000],
  [{}, { details: [{ reason: 'RATE' }, { retryDelay: '45.5s' }] }, 45_500],
  [{}, {}, undefined],
  [{ 'retry-after': '2' }, { code: 'insufficient_quota' }, undefined],
  [{}, { details: [{ violations: [{ quotaId: 'PerDay' }] }, { retryDelay: '5s' }] }, undefined],
])('reads the retry delay of headers %j and error %j', (headers, error, expectedDelayMs) => {
  expect(findError(429, { error }, headers).details.retryDelayMs).toBe(expectedDelayMs);
});

it('leaves out the input that moderation metadata quotes', () => {
  const error = { message: 'Flagged', metadata: { flagged_input: 'my diagnosis' } };

  expect(JSON.stringify(findError(403, { error }))).not.toContain('diagnosis');
});

it('returns an AppError for any body of a failed response', () => {
  const bodies = fc.oneof(fc.jsonValue(), fc.record({ error: fc.jsonValue() }));

  fc.assert(
    fc.property(bodies, (body) => findError(500, body) instanceof AppError),
    { seed: 1 },
  );
});
