import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const ENGINE_HTML_PATH = path.join(PROJECT_DIRECTORY, 'assets/generated/engine.html');
export const ENGINE_THREAD_BUNDLE_PATH = path.join(
  PROJECT_DIRECTORY,
  'test-results/engineThread.js',
);
