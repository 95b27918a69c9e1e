/** Bundles engine/ into one HTML asset that can reach no network. */
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build, type BuildOptions } from 'esbuild';

import { ENGINE_HTML_PATH, PROJECT_DIRECTORY } from './paths';

// 'unsafe-eval' lets WebAssembly compile in WebViews that predate 'wasm-unsafe-eval'.
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'unsafe-eval' blob:",
  'worker-src blob:',
  "style-src 'unsafe-inline'",
  'img-src data: blob:',
  'font-src data: blob:',
  'connect-src data: blob:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

async function bundleScript(entryPoint: string, define?: BuildOptions['define']): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: [entryPoint],
    bundle: true,
    write: false,
    format: 'iife',
    target: ['safari16.4', 'chrome98'],
    minify: process.env.ENGINE_MINIFY !== 'false',
    legalComments: 'none',
    loader: { '.wasm': 'base64' },
    define,
    logOverride: { 'empty-import-meta': 'silent' },
  });
  return outputFiles[0].text;
}

async function buildEngine(): Promise<void> {
  const workerSource = await bundleScript('engine/webview/worker.ts');
  const pageSource = await bundleScript('engine/webview/main.ts', {
    WORKER_SOURCE: JSON.stringify(workerSource),
  });
  // HTML, 4.12.1.3: "<!--" inside a script element changes where the parser ends it.
  const inlineSource = pageSource.replaceAll('<!--', '\\x3C!--');
  const html = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
</head>
<body><script>${inlineSource}</script></body>
</html>`;
  await mkdir(path.dirname(ENGINE_HTML_PATH), { recursive: true });
  await writeFile(ENGINE_HTML_PATH, html);
}

void buildEngine();
