import { createServer, type Server } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { PROJECT_DIRECTORY } from '../scripts/paths';

const EXPORT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/browser/dist');

/** Serves the output of `npm run build:preview` on loopback. */
export function serveExport(port: number): Server {
  const handler = sirv(EXPORT_DIRECTORY, { single: true, etag: true });
  return createServer(handler).listen(port, '127.0.0.1');
}
