import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import { attempt } from 'es-toolkit';
import * as z from 'zod';

import { FAKE_MODELS, type FakeResponse } from './fake-provider/fakeModels';

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type',
  'Access-Control-Expose-Headers': '*',
};

const chatRequestSchema = z.object({
  model: z.string(),
  messages: z.array(z.object({ content: z.string() })),
});

interface RecordedRequest {
  path: string;
  authorization: string | undefined;
  body: unknown;
  /** The content of each message of a chat request. */
  contents: string[];
  model: string | undefined;
}

export interface FakeProvider {
  baseUrl: string;
  requests: RecordedRequest[];
  /** Replaces what the server sends for a path. */
  responsesByPath: Map<string, FakeResponse>;
  /** Leaves a closed port at `baseUrl`. */
  close: () => Promise<void>;
}

/** Starts a chat-completions server on loopback. The model's name selects its behaviour. */
export async function startFakeProvider(port = 0): Promise<FakeProvider> {
  const requests: RecordedRequest[] = [];
  const responsesByPath = new Map<string, FakeResponse>();

  async function handleRequest(message: IncomingMessage, response: ServerResponse): Promise<void> {
    if (message.method === 'OPTIONS') {
      response.writeHead(204, CORS_HEADERS).end();
      return;
    }
    const request = await readRequest(message);
    requests.push(request);
    sendResponse(response, responsesByPath.get(request.path) ?? createResponse(request, requests));
  }

  const server = createServer((message, response) => {
    handleRequest(message, response).catch(() => response.destroy());
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const address = z.object({ port: z.int() }).parse(server.address());
  return {
    baseUrl: `http://127.0.0.1:${address.port}/v1`,
    requests,
    responsesByPath,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

async function readRequest(message: IncomingMessage): Promise<RecordedRequest> {
  const bodyText = await text(message);
  const [, body] = attempt((): unknown => JSON.parse(bodyText));
  const chatRequest = chatRequestSchema.safeParse(body).data;
  return {
    path: message.url ?? '',
    authorization: message.headers.authorization,
    body,
    contents: chatRequest?.messages.map(({ content }) => content) ?? [],
    model: chatRequest?.model,
  };
}

function createResponse(request: RecordedRequest, allRequests: RecordedRequest[]): FakeResponse {
  const { path, model = '', contents, authorization } = request;
  if (path === '/v1/models') {
    return { body: { data: Object.keys(FAKE_MODELS).map((id) => ({ id })) } };
  }
  if (path !== '/v1/chat/completions') {
    // LM Studio sends this with status 200.
    return { body: { error: `Unexpected endpoint or method. (${path})` } };
  }
  if (!Object.hasOwn(FAKE_MODELS, model)) {
    return { status: 404, body: { error: { message: `model "${model}" not found`, code: null } } };
  }
  return FAKE_MODELS[model]({
    contents,
    apiKey: authorization?.replace('Bearer ', ''),
    requestNumber: allRequests.filter((other) => other.model === model).length,
  });
}

function sendResponse(response: ServerResponse, fakeResponse: FakeResponse): void {
  const { status = 200, headers, body, delayMs = 0 } = fakeResponse;
  const isHtml = typeof body === 'string';
  const contentType = isHtml ? 'text/html' : 'application/json';
  const timer = setTimeout(() => {
    response.writeHead(status, { ...CORS_HEADERS, 'Content-Type': contentType, ...headers });
    response.end(isHtml ? body : JSON.stringify(body));
  }, delayMs);
  response.on('close', () => clearTimeout(timer));
}
