/** Fills dev/browser/public with the Workers and libraries that Metro cannot bundle. */
import { cpSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { PROJECT_DIRECTORY } from '../scripts/paths';

const PUBLIC_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/browser/public');

const SCRIPT_NAMES = [
  'fileServiceWorker',
  'fileWorker',
  'imageWorker',
  'pdfViewer',
  'sqliteWorker',
];

/** Paths in node_modules, by their path in the public directory. */
const COPIED_FILES = {
  'pdfjs/cmaps': 'pdfjs-dist/cmaps',
  'pdfjs/pdf.worker.min.mjs': 'pdfjs-dist/build/pdf.worker.min.mjs',
  'pdfjs/pdf_viewer.css': 'pdfjs-dist/web/pdf_viewer.css',
  'pdfjs/images': 'pdfjs-dist/web/images',
  'pdfjs/standard_fonts': 'pdfjs-dist/standard_fonts',
  'pdfjs/wasm': 'pdfjs-dist/wasm',
  'sqlite3.wasm': '@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.wasm',
  'tesseract/eng.traineddata.gz': '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  'tesseract/spa.traineddata.gz': '@tesseract.js-data/spa/4.0.0_best_int/spa.traineddata.gz',
  'tesseract/tesseract-core-simd-lstm.wasm.js':
    'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'tesseract/worker.min.js': 'tesseract.js/dist/worker.min.js',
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
