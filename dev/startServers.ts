/**
 * Serves the preview on loopback, with its stand-in servers.
 *
 *   tsx dev/startServers.ts            Metro, with Fast Refresh
 *   tsx dev/startServers.ts --export   the output of `npm run build:preview`
 */
import { spawn } from 'node:child_process';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { PROJECT_DIRECTORY } from '../scripts/paths';
import { startFakeProvider } from './fakeProvider';
import { getPreviewPort, getServerPorts } from './ports';
import { startPrintServer } from './startPrintServer';

const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/browser');

function serveExport(port: number): void {
  const handler = sirv(path.join(PREVIEW_DIRECTORY, 'dist'), { single: true, etag: true });
  createServer(handler).listen(port, '127.0.0.1');
}

function startMetro(port: number): void {
  const expoArguments = [
    'start',
    '--web',
    '--localhost',
    '--port',
    String(port),
    PREVIEW_DIRECTORY,
  ];
  const metro = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: 'inherit',
  });
  metro.on('exit', (code) => process.exit(code));
}

const previewPort = getPreviewPort();
startPrintServer(previewPort);
void startFakeProvider(getServerPorts(previewPort).fakeProvider).then(({ baseUrl }) =>
  console.log(`Fake AI provider: ${baseUrl}`),
);
if (process.argv.includes('--export')) {
  serveExport(previewPort);
} else {
  startMetro(previewPort);
}
