/**
 * Serves the preview on loopback, with its stand-in servers.
 *
 *   tsx dev/startServers.ts            Metro, with Fast Refresh
 *   tsx dev/startServers.ts --export   the output of `npm run build:preview`
 */
import { spawn } from 'node:child_process';
import path from 'node:path';

import { chromium } from '@playwright/test';
import { once } from 'es-toolkit';

import { getChromiumLaunchOptions } from '../scripts/chromium';
import { PROJECT_DIRECTORY } from '../scripts/paths';
import { startFakeProvider } from './fakeProvider';
import { getPreviewPort, getServerPorts } from './ports';
import { serveExport } from './serveExport';
import { startPrintServer } from './startPrintServer';

const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/browser');

// Playwright's own signal handlers would close the browser and leave this process running.
const launchPrinterBrowser = once(async () =>
  chromium.launch({ ...getChromiumLaunchOptions(), handleSIGTERM: false, handleSIGHUP: false }),
);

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
startPrintServer(previewPort, launchPrinterBrowser);
void startFakeProvider(getServerPorts(previewPort).fakeProvider).then(({ baseUrl }) =>
  console.log(`Fake AI provider: ${baseUrl}`),
);
if (process.argv.includes('--export')) {
  serveExport(previewPort);
} else {
  startMetro(previewPort);
}
