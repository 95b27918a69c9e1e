/** Bundles engine/ into one HTML asset that can reach no network. */
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { build } from 'esbuild';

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

async function bundleScript(entryPoint: string, globalName?: string): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: [entryPoint],
    bundle: true,
    write: false,
    format: 'iife',
    target: ['safari16.4', 'chrome98'],
    minify: process.env.ENGINE_MINIFY !== 'false',
    legalComments: 'none',
    globalName,
    logOverride: { 'empty-import-meta': 'silent' },
  });
  // HTML, 4.12.1.3: "<!--" inside a script element changes where the parser ends it.
  return outputFiles[0].text.replaceAll('<!--', '\\x3C!--');
}

/** The browser does not compile a data block, so it delays the engine's start very little. */
function createDataBlock(id: string, text: string): string {
  return `<script type="text/plain" id="${id}">${text}</script>`;
}

async function buildEngine(): Promise<void> {
  const [mainSource, workerSource, taskWorkerSource, pageThreadSource, pdfiumBinary] =
    await Promise.all([
      bundleScript('engine/webview/main.ts'),
      bundleScript('engine/webview/worker.ts'),
      bundleScript('engine/webview/taskWorker.ts'),
      bundleScript('engine/webview/pageThread.ts', 'pageThread'),
      readFile(require.resolve('@embedpdf/pdfium/pdfium.wasm')),
    ]);
  const html = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
</head>
<body>
${createDataBlock('workerSource', workerSource)}
${createDataBlock('taskWorkerSource', taskWorkerSource)}
${createDataBlock('pageThreadSource', pageThreadSource)}
${createDataBlock('pdfiumGzipBase64', gzipSync(pdfiumBinary).toString('base64'))}
<script>${mainSource}</script>
</body>
</html>`;
  await mkdir(path.dirname(ENGINE_HTML_PATH), { recursive: true });
  await writeFile(ENGINE_HTML_PATH, html);
}

void buildEngine();
