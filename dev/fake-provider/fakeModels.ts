import { composeReply } from './composeReply';

const FAKE_CONTEXT_LENGTH = 4096;
export const FAKE_API_KEY = 'fake-key-0123456789';

interface ModelInput {
  /** The content of each message. */
  contents: string[];
  apiKey: string | undefined;
  /** How many requests this model has received, including this one. */
  requestNumber: number;
}

export interface FakeResponse {
  status?: number;
  headers?: Record<string, string>;
  body: unknown;
  delayMs?: number;
}

/** Counts as cl100k_base does: 0.25 tokens per ASCII character and 1.1 per Chinese character. */
function countTokens(text: string): number {
  const otherText = text.replace(/[\n -~]/g, '');
  return Math.ceil((text.length - otherText.length) / 4 + Buffer.byteLength(otherText) * 0.37);
}

export function isOverflowing(contents: string[]): boolean {
  return countTokens(contents.join('\n')) > FAKE_CONTEXT_LENGTH;
}

/** Like Ollama, keeps only the tail of a prompt that is too long, and reports no error. */
function readPrompt(contents: string[]): { prompt: string; tokenCount: number } {
  let prompt = contents.at(-1) ?? '';
  if (!isOverflowing(contents)) {
    return { prompt, tokenCount: countTokens(contents.join('\n')) };
  }
  while (countTokens(prompt) > FAKE_CONTEXT_LENGTH / 2) {
    prompt = prompt.slice(Math.ceil(prompt.length / 20));
  }
  return { prompt, tokenCount: countTokens(prompt) };
}

function createCompletion(
  { contents }: ModelInput,
  createChoice: (reply: string) => object = (content) => ({ message: { content } }),
): FakeResponse {
  const { prompt, tokenCount } = readPrompt(contents);
  const choice = { index: 0, finish_reason: 'stop', ...createChoice(composeReply(prompt)) };
  return { body: { choices: [choice], usage: { prompt_tokens: tokenCount } } };
}

function createRefusal(status: number, message: string, code?: string): FakeResponse {
  return { status, body: { error: { message, code: code ?? status } } };
}

/** Each model has one behaviour of a real provider. */
export const FAKE_MODELS: Record<string, (input: ModelInput) => FakeResponse> = {
  'fake-chat': (input) => createCompletion(input),

  'fake-needs-key': (input) =>
    input.apiKey === FAKE_API_KEY
      ? createCompletion(input)
      : createRefusal(401, `Incorrect API key provided: ${input.apiKey ?? 'none'}`),

  'fake-slow': (input) => ({ ...createCompletion(input), delayMs: 2000 }),

  'fake-timeout': (input) => ({ ...createCompletion(input), delayMs: 90_000 }),

  'fake-reasoning': (input) =>
    createCompletion(input, (reply) => ({
      message: { content: `I should check [Page 1].</think>${reply}`, reasoning: 'Let me think.' },
    })),

  'fake-cut-off': (input) =>
    createCompletion(input, (reply) => ({
      message: { content: reply.slice(0, reply.length / 2) },
      finish_reason: 'length',
    })),

  'fake-empty': (input) => createCompletion(input, () => ({ message: { content: null } })),

  'fake-filtered': (input) =>
    createCompletion(input, () => ({ finish_reason: 'content_filter: RECITATION' })),

  'fake-error-in-200': (input) =>
    createCompletion(input, (reply) => ({
      message: { content: reply.slice(0, 10) },
      finish_reason: 'error',
      error: { code: 502, message: 'Provider disconnected' },
    })),

  'fake-strict-context': (input) =>
    isOverflowing(input.contents)
      ? createRefusal(400, 'The request is too long.', 'context_length_exceeded')
      : createCompletion(input),

  'fake-rate-limit': (input) =>
    input.requestNumber % 3 === 0
      ? { ...createRefusal(429, 'Rate limit exceeded'), headers: { 'Retry-After': '1' } }
      : createCompletion(input),

  'fake-quota': (input) =>
    input.requestNumber % 3 === 0
      ? createRefusal(429, 'You exceeded your current quota.', 'insufficient_quota')
      : createCompletion(input),

  'fake-data-policy': () => createRefusal(404, 'No endpoints found matching your data policy'),

  'fake-gemini-bad-key': () => ({
    status: 400,
    body: [{ error: { code: 400, message: 'API key not valid.', status: 'INVALID_ARGUMENT' } }],
  }),

  'fake-proxy-error': () => ({ status: 502, body: '<html><h1>502 Bad Gateway</h1></html>' }),
};
