import { once } from 'node:events';
import { createServer } from 'node:http';
import { pathToFileURL } from 'node:url';

import { expect, test } from '@playwright/test';

import { ENGINE_HTML_PATH } from '../../scripts/paths';

let server;
let requestedPaths;

const getOrigin = () => `http://127.0.0.1:${server.address().port}`;

test.beforeEach(async () => {
  requestedPaths = [];
  server = createServer((request, response) => {
    requestedPaths.push(request.url);
    response.setHeader('Content-Type', 'text/html').end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

test.afterEach(() => {
  server.close().closeAllConnections();
});

/** Runs in the page. Resolves when every request has ended or been blocked. */
async function sendRequests(origin) {
  const waitForEnd = (target) =>
    new Promise((resolve) => {
      for (const eventName of ['load', 'error', 'message']) {
        target.addEventListener(eventName, resolve);
      }
    });
  const appendElement = (tagName, properties) =>
    document.body.appendChild(Object.assign(document.createElement(tagName), properties));
  const workerSource = `fetch('${origin}/worker').catch(() => {}).then(() => postMessage(null))`;

  await Promise.allSettled([
    fetch(`${origin}/fetch`),
    new FontFace('Remote', `url(${origin}/font)`).load(),
    waitForEnd(appendElement('iframe', { src: `${origin}/frame` })),
    waitForEnd(appendElement('img', { src: `${origin}/image` })),
    waitForEnd(appendElement('script', { src: `${origin}/script` })),
    waitForEnd(appendElement('link', { rel: 'stylesheet', href: `${origin}/style` })),
    waitForEnd(new WebSocket(`${origin}/socket`)),
    waitForEnd(new Worker(URL.createObjectURL(new Blob([workerSource])))),
  ]);
}

test('the engine page and its Workers reach no server', async ({ page }) => {
  await page.goto(pathToFileURL(ENGINE_HTML_PATH).href);

  await page.evaluate(sendRequests, getOrigin());

  expect(requestedPaths).toEqual([]);
});

test('the same requests arrive when the policy is off', async ({ browser }) => {
  const page = await browser.newPage({ bypassCSP: true });
  await page.goto(pathToFileURL(ENGINE_HTML_PATH).href);

  await page.evaluate(sendRequests, getOrigin());

  await page.close();
  expect(requestedPaths.sort().join(' ')).toBe(
    '/fetch /font /frame /image /script /socket /style /worker',
  );
});
