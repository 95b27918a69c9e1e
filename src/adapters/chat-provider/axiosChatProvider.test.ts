/** Runs axios on React Native's `Request` and on expo/fetch, down to the native module. */
import { fetch as expoFetch } from 'expo/fetch';

const { Headers, Request, Response } = jest.requireActual('whatwg-fetch');
Object.assign(globalThis, { fetch: expoFetch, Headers, Request, Response });
const { axiosChatProvider } = require('./axiosChatProvider');
const { NativeRequest, NativeResponse } = globalThis.expo.modules.ExpoFetchModule;

const CONNECTION = { kind: 'ollama', baseUrl: 'http://127.0.0.1:9/v1', model: 'm', apiKey: 'key' };
const MESSAGES = [{ role: 'user', content: '你好' }];

function mockNativeResponse(status, body, headers = []) {
  Object.assign(NativeResponse.prototype, {
    status,
    _rawHeaders: headers,
    text: async () => JSON.stringify(body),
  });
  return jest.spyOn(NativeRequest.prototype, 'start').mockClear();
}

it('tells the native module not to follow redirects', async () => {
  const startSpy = mockNativeResponse(200, { choices: [{ message: { content: 'OK' } }] });

  await axiosChatProvider.requestCompletion(CONNECTION, MESSAGES);

  expect(startSpy.mock.calls[0][1]).toMatchObject({ method: 'POST', redirect: 'manual' });
});

it('passes the key and the UTF-8 body to the native module', async () => {
  const startSpy = mockNativeResponse(200, { choices: [{ message: { content: 'OK' } }] });

  await axiosChatProvider.requestCompletion(CONNECTION, MESSAGES);

  const [, { headers }, body] = startSpy.mock.calls[0];
  expect(headers).toContainEqual(['authorization', 'Bearer key']);
  expect(JSON.parse(Buffer.from(body).toString())).toEqual({ model: 'm', messages: MESSAGES });
});

it('reads the headers of a native response', async () => {
  mockNativeResponse(429, { error: 'Slow down' }, [['Retry-After', '3']]);

  await expect(axiosChatProvider.requestCompletion(CONNECTION, MESSAGES)).rejects.toMatchObject({
    details: { status: 429, retryDelayMs: 3000 },
  });
});
