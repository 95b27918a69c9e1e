import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import * as z from 'zod';

import { PROJECT_DIRECTORY } from '../paths';
import { readJsonFile } from '../readJsonFile';
import { runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'];

// Development code, and libraries that belong to the preview or to the engine's WebView.
const FORBIDDEN_SOURCE_PATTERNS = [
  /^\/(dev|test|e2e|scripts|bench|engine)\//,
  /\.(test|spec)\.tsx?$/,
  /\/node_modules\/(react-native-web|pdfjs-dist|tesseract\.js|@sqlite\.org|@cantoo|@embedpdf)\//,
];

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Exports both phone bundles and asserts that they hold only code that should ship. */
export async function checkBundles(outputDirectory: string): Promise<void> {
  // The Hermes compiler has no build for Linux on Arm.
  const isLinuxOnArm = process.platform === 'linux' && process.arch === 'arm64';
  const bytecodeArguments = isLinuxOnArm ? ['--no-bytecode'] : [];
  runExpo(
    ['export', '--source-maps', ...bytecodeArguments, '--output-dir', outputDirectory],
    PROJECT_DIRECTORY,
  );

  for (const platform of PLATFORMS) {
    const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
    const [mapName] = (await readdir(bundleDirectory)).filter((name) => name.endsWith('.map'));
    const { sources } = readJsonFile(path.join(bundleDirectory, mapName), sourceMapSchema);

    assert.ok(
      sources.includes('/src/adapters/createNativeServices.ts'),
      'sources lack the adapters',
    );
    const forbiddenSources = sources.filter((source) =>
      FORBIDDEN_SOURCE_PATTERNS.some((pattern) => pattern.test(source)),
    );
    assert.deepEqual(forbiddenSources, []);
    console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
  }
}
