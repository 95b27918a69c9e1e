import { spawn } from 'node:child_process';
import { pathToFileURL } from 'node:url';

import { retry } from 'es-toolkit';
import * as z from 'zod';

import { ENGINE_HTML_PATH } from '../../scripts/paths';
import type { EngineConnection, HostMount } from '../../src/engine-client/EngineConnection';
import { findFreePort } from '../findFreePort';

// WebDriver cannot push events, so each call delivers the app's messages and collects the engine's.
const EXCHANGE_SCRIPT = `
  window.outbox ??= [];
  window.ReactNativeWebView ??= { postMessage: (data) => outbox.push(data) };
  for (const data of arguments[0]) dispatchEvent(new MessageEvent('message', { data }));
  return new Promise((resolve) => setTimeout(() => resolve(outbox.splice(0)), 5));`;

/**
 * Plays the part of `EngineHost` in WebKitGTK, which shares its engine with iOS. Needs
 * WebKitWebDriver and a display. Returns the function that stops it.
 */
export function hostEngineInWebKit(connection: EngineConnection): () => Promise<void> {
  let hostRun = Promise.resolve();
  const unsubscribe = connection.hostMount.subscribe(() => {
    const mount = connection.hostMount.getValue();
    if (mount) {
      hostRun = runHost(mount, () => connection.hostMount.getValue() === mount);
    }
  });
  return async () => {
    connection.disconnect();
    unsubscribe();
    await hostRun;
  };
}

async function runHost(mount: HostMount, isMounted: () => boolean): Promise<void> {
  const port = await findFreePort();
  const driver = spawn('WebKitWebDriver', ['--host=127.0.0.1', `--port=${port}`], {
    stdio: 'ignore',
  });
  const driverUrl = `http://127.0.0.1:${port}`;
  try {
    await retry(() => fetch(`${driverUrl}/status`), { retries: 100, delay: 100 });
    const session = await postCommand(`${driverUrl}/session`, {
      capabilities: { alwaysMatch: { timeouts: { script: 140_000 } } },
    });
    const { sessionId } = z.object({ sessionId: z.string() }).parse(session);
    const sessionUrl = `${driverUrl}/session/${sessionId}`;
    await postCommand(`${sessionUrl}/url`, { url: pathToFileURL(ENGINE_HTML_PATH).href });

    const appMessages: string[] = [];
    mount.onConnect((message) => appMessages.push(message));
    while (isMounted()) {
      const engineMessages = await postCommand(`${sessionUrl}/execute/sync`, {
        script: EXCHANGE_SCRIPT,
        args: [appMessages.splice(0)],
      });
      for (const message of z.array(z.string()).parse(engineMessages)) {
        mount.onMessage(message);
      }
    }
    await fetch(sessionUrl, { method: 'DELETE' });
  } finally {
    driver.kill();
  }
}

async function postCommand(url: string, body: object): Promise<unknown> {
  const response = await fetch(url, { method: 'POST', body: JSON.stringify(body) });
  const { value } = z.object({ value: z.unknown() }).parse(await response.json());
  if (!response.ok) {
    throw new Error(`WebDriver command ${url} failed: ${JSON.stringify(value)}`);
  }
  return value;
}
