import { FILE_URI_PREFIX, ignoreMissingEntry, readFile } from './opfs';

interface FetchEvent {
  request: Request;
  respondWith(response: Promise<Response>): void;
}

declare const self: {
  clients: { claim(): Promise<void> };
  addEventListener(type: 'fetch' | 'message', listener: (event: FetchEvent) => void): void;
};

async function serveFile(uri: string): Promise<Response> {
  const file = await ignoreMissingEntry(readFile(uri));
  if (!file) {
    return new Response(null, { status: 404 });
  }
  // The bytes are copied, because the app may move or delete the file during the response.
  return new Response(await file.arrayBuffer(), { headers: { 'Content-Type': file.type } });
}

self.addEventListener('message', () => void self.clients.claim());

self.addEventListener('fetch', (event) => {
  if (new URL(event.request.url).pathname.startsWith(FILE_URI_PREFIX)) {
    event.respondWith(serveFile(event.request.url));
  }
});
