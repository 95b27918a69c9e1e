/** A child process that runs the checks on each file that its parent sends, in its own browser. */
import { once } from 'node:events';
import path from 'node:path';

import { readTestFile } from '../../../test/engine/EngineHarness';
import { listModules } from '../../listModules';
import { withEngine, type EngineSession } from '../../withEngine';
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

async function checkFile(
  session: EngineSession,
  { entry, directory, checkName }: CheckRequest,
): Promise<void> {
  const password = entry.passwords?.owner ?? entry.passwords?.user;
  const source = { filePath: path.resolve(directory, entry.file), password };
  const input = { ...session, entry, source, file: await readTestFile(source.filePath, password) };
  const outcomes: CheckOutcome[] = [];
  for (const [name, loadModule] of listModules<{ check: PdfCheck }>('scripts/corpus/pdf/checks')) {
    const isSelected = checkName === undefined || checkName === name;
    if (isSelected && loadModule().check.countAssertions(entry) > 0) {
      outcomes.push(await runCheck(name, loadModule().check, input));
    }
  }
  process.send?.(outcomes);
}

void withEngine(async (session) => {
  process.on('message', (request: CheckRequest) => void checkFile(session, request));
  process.send?.('ready');
  await once(process, 'disconnect');
});
