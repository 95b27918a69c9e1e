import { pathToFileURL } from 'node:url';

import type { Browser, Page } from '@playwright/test';

import { ENGINE_HTML_PATH } from '../../scripts/paths';
import type { EngineConnection, HostMount } from '../../src/engine-client/EngineConnection';

/**
 * Plays the part of `EngineHost` for a client in Node: loads the built engine from `file://` with
 * a `ReactNativeWebView` bridge, as a phone does. Returns the function that stops it.
 */
export function hostEngineInChromium(
  browser: Browser,
  connection: EngineConnection,
): () => Promise<void> {
  let page: Promise<Page | undefined> = Promise.resolve(undefined);
  const unsubscribe = connection.hostMount.subscribe(() => {
    const mount = connection.hostMount.getValue();
    page = page.then(async (previousPage) => {
      await previousPage?.close();
      return mount ? openEnginePage(browser, mount) : undefined;
    });
  });
  return async () => {
    connection.disconnect();
    unsubscribe();
    await page;
  };
}

async function openEnginePage(browser: Browser, mount: HostMount): Promise<Page> {
  const page = await browser.newPage({ viewport: { width: 1, height: 1 } });
  page.on('crash', mount.onTerminate);
  page.on('pageerror', (error) => console.error('[engine]', error));
  page.on('console', (message) => console.error('[engine]', message.text()));
  await page.goto(pathToFileURL(ENGINE_HTML_PATH).href);

  // The DevTools protocol carries large strings several times faster than `page.evaluate`.
  const session = await page.context().newCDPSession(page);
  session.on('Runtime.bindingCalled', ({ payload }) => mount.onMessage(payload));
  await session.send('Runtime.enable');
  await session.send('Runtime.addBinding', { name: 'postToApp' });
  const { result: bridge } = await session.send('Runtime.evaluate', {
    expression: 'window.ReactNativeWebView = { postMessage: (data) => postToApp(data) }',
  });
  mount.onConnect((message) => {
    session
      .send('Runtime.callFunctionOn', {
        objectId: bridge.objectId,
        functionDeclaration: "(data) => { dispatchEvent(new MessageEvent('message', { data })); }",
        arguments: [{ value: message }],
      })
      .catch(mount.onTerminate);
  });
  return page;
}
