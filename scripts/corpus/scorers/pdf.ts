import path from 'node:path';

import { chromium } from '@playwright/test';
import { groupBy, meanBy, sumBy } from 'es-toolkit';

import { createEngineHarness, readTestFile } from '../../../test/engine/EngineHarness';
import { hostEngineInChromium } from '../../../test/engine/hostEngineInChromium';
import { getChromiumLaunchOptions } from '../../chromium';
import { importDirectory } from '../../importDirectory';
import { withTempDirectory } from '../../withTempDirectory';
import type { CorpusScorer } from '../CorpusScorer';
import type { PdfCheck, PdfCheckInput } from '../pdf/PdfCheck';
import { readPdfManifest } from '../pdf/pdfManifest';

interface CheckOutcome {
  checkName: string;
  target: number;
  assertionCount: number;
  passedCount: number;
  problems: string[];
}

export const scoreCorpus: CorpusScorer = async (run) => {
  const modules = await importDirectory<{ check: PdfCheck }>('scripts/corpus/pdf/checks');
  const entries = await readPdfManifest(run.directory);
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const engine = createEngineHarness((connection) => hostEngineInChromium(browser, connection));

  const allOutcomes: CheckOutcome[] = [];
  for (const entry of entries.filter(({ file }) => file.includes(run.fileNameFilter))) {
    const filePath = path.resolve(run.directory, entry.file);
    const file = await readTestFile(filePath, entry.passwords?.owner ?? entry.passwords?.user);
    const outcomes: CheckOutcome[] = [];
    for (const [checkName, { check }] of modules) {
      const isSelected = run.checkName === undefined || run.checkName === checkName;
      if (isSelected && check.countAssertions(entry) > 0) {
        outcomes.push(await runCheck(checkName, check, { entry, filePath, file, engine, browser }));
      }
    }
    if (outcomes.length > 0) {
      const problems = outcomes.flatMap((outcome) => outcome.problems);
      run.reportFile({
        fileName: entry.file,
        score: meanBy(outcomes, (outcome) => outcome.passedCount / outcome.assertionCount),
        problems: problems.length > 0 ? problems : undefined,
      });
    }
    allOutcomes.push(...outcomes);
  }
  await engine.close();
  await browser.close();

  const outcomesByCheck = groupBy(allOutcomes, (outcome) => outcome.checkName);
  return Object.entries(outcomesByCheck).map(([name, outcomes]) => ({
    name,
    target: outcomes[0].target,
    value:
      sumBy(outcomes, (outcome) => outcome.passedCount) /
      sumBy(outcomes, (outcome) => outcome.assertionCount),
  }));
};

async function runCheck(
  checkName: string,
  check: PdfCheck,
  input: Omit<PdfCheckInput, 'tempDirectory'>,
): Promise<CheckOutcome> {
  const assertionCount = check.countAssertions(input.entry);
  const outcome = { checkName, target: check.target, assertionCount };
  try {
    const problems = await withTempDirectory((tempDirectory) =>
      check.findProblems({ ...input, tempDirectory }),
    );
    return {
      ...outcome,
      passedCount: Math.max(0, assertionCount - problems.length),
      problems: problems.map((problem) => `${checkName}: ${problem}`),
    };
  } catch (error) {
    return { ...outcome, passedCount: 0, problems: [`${checkName}: ${String(error)}`] };
  }
}
