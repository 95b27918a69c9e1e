import { buildSync } from 'esbuild';

import { ENGINE_THREAD_BUNDLE_PATH, PROJECT_DIRECTORY } from '../scripts/paths';

/**
 * Jest's global setup. Each test file starts its own engine thread, which loads one bundle in a
 * quarter of the time that its modules take.
 */
export default function bundleEngineThread(): void {
  buildSync({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: ['test/engine/nodeEngineThread.ts'],
    outfile: ENGINE_THREAD_BUNDLE_PATH,
    bundle: true,
    platform: 'node',
    // Its loader needs its own file's URL.
    external: ['@embedpdf/pdfium'],
  });
}
