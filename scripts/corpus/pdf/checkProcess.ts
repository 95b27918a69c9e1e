/** A child process that runs the checks on each file that its parent sends, in its own browser. */
import path from 'node:path';

import { chromium } from '@playwright/test';

import { createEngineHarness, readTestFile } from '../../../test/engine/EngineHarness';
import { hostEngineInChromium } from '../../../test/engine/hostEngineInChromium';
import { getChromiumLaunchOptions } from '../../chromium';
import { listModules } from '../../listModules';
import { withTempDirectory } from '../../withTempDirectory';
import type { PdfCheck, PdfCheckInput } from './PdfCheck';
import type { PdfManifestEntry } from './pdfManifest';

export interface CheckRequest {
  entry: PdfManifestEntry;
  directory: string;
  /** Defaults to every check. */
  checkName?: string;
}

export interface CheckOutcome {
  checkName: string;
  target: number;
  assertionCount: number;
  passedCount: number;
  problems: string[];
  durationMs: number;
}

async function runCheck(
  checkName: string,
  check: PdfCheck,
  input: Omit<PdfCheckInput, 'tempDirectory'>,
): Promise<CheckOutcome> {
  const startMs = performance.now();
  const assertionCount = check.countAssertions(input.entry);
  const createOutcome = (passedCount: number, problems: string[]): CheckOutcome => ({
    checkName,
    target: check.target,
    assertionCount,
    passedCount,
    problems: problems.map((problem) => `${checkName}: ${problem}`),
    durationMs: performance.now() - startMs,
  });
  try {
    const problems = await withTempDirectory((tempDirectory) =>
      check.findProblems({ ...input, tempDirectory }),
    );
    return createOutcome(Math.max(0, assertionCount - problems.length), problems);
  } catch (error) {
    return createOutcome(0, [String(error)]);
  }
}

async function serveRequests(): Promise<void> {
  const modules = listModules<{ check: PdfCheck }>('scripts/corpus/pdf/checks');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const engine = createEngineHarness((connection) => hostEngineInChromium(browser, connection));

  async function checkFile({ entry, directory, checkName }: CheckRequest): Promise<void> {
    const filePath = path.resolve(directory, entry.file);
    const file = await readTestFile(filePath, entry.passwords?.owner ?? entry.passwords?.user);
    const outcomes: CheckOutcome[] = [];
    for (const [name, loadModule] of modules) {
      const { check } = loadModule();
      const isSelected = checkName === undefined || checkName === name;
      if (isSelected && check.countAssertions(entry) > 0) {
        outcomes.push(await runCheck(name, check, { entry, filePath, file, engine, browser }));
      }
    }
    process.send?.(outcomes);
  }

  process.on('message', (request: CheckRequest) => void checkFile(request));
  process.on('disconnect', () => void engine.close().then(() => browser.close()));
  process.send?.('ready');
}

void serveRequests();
