/** Fills dev/browser/public with the Workers and libraries that Metro cannot bundle. */
import { cpSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { PROJECT_DIRECTORY } from '../scripts/paths';

const PUBLIC_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/browser/public');

const SCRIPT_NAMES = ['fileServiceWorker', 'fileWorker', 'pdfViewer', 'sqliteWorker'];

/** Paths in node_modules, by their path in the public directory. */
const COPIED_FILES = {
  'pdfjs/cmaps': 'pdfjs-dist/cmaps',
  'pdfjs/pdf.worker.min.mjs': 'pdfjs-dist/build/pdf.worker.min.mjs',
  'pdfjs/pdf_viewer.css': 'pdfjs-dist/web/pdf_viewer.css',
  'pdfjs/images': 'pdfjs-dist/web/images',
  'pdfjs/standard_fonts': 'pdfjs-dist/standard_fonts',
  'pdfjs/wasm': 'pdfjs-dist/wasm',
  'sqlite3.wasm': '@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.wasm',
};

buildSync({
  absWorkingDir: PROJECT_DIRECTORY,
  entryPoints: SCRIPT_NAMES.map((name) => `dev/browser/scripts/${name}.ts`),
  outdir: PUBLIC_DIRECTORY,
  bundle: true,
  format: 'esm',
  logLevel: 'error',
});

for (const [publicPath, modulePath] of Object.entries(COPIED_FILES)) {
  const sourcePath = path.join(PROJECT_DIRECTORY, 'node_modules', modulePath);
  cpSync(sourcePath, path.join(PUBLIC_DIRECTORY, publicPath), { recursive: true });
}
