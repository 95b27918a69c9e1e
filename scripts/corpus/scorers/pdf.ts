import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';

import { groupBy, meanBy, range, sumBy } from 'es-toolkit';

import type { CorpusRun, CorpusScorer } from '../CorpusScorer';
import type { CheckOutcome, CheckRequest } from '../pdf/checkProcess';
import { readPdfManifest, type PdfManifestEntry } from '../pdf/pdfManifest';

const MAX_PROCESS_COUNT = 4;

export const scoreCorpus: CorpusScorer = async (run) => {
  const entries = readPdfManifest(run.directory);
  const queue = entries.filter(({ file }) => file.includes(run.fileNameFilter));
  const processCount = Math.min(availableParallelism(), MAX_PROCESS_COUNT, queue.length);
  const outcomesByProcess = await Promise.all(
    range(processCount).map(() => drainQueue(queue, run)),
  );

  const outcomesByCheck = groupBy(outcomesByProcess.flat(), (outcome) => outcome.checkName);
  return Object.entries(outcomesByCheck).map(([checkName, outcomes]) => {
    const seconds = Math.round(sumBy(outcomes, (outcome) => outcome.durationMs) / 1000);
    return {
      name: `${checkName} (${outcomes.length} files, ${seconds} s)`,
      target: outcomes[0].target,
      value:
        sumBy(outcomes, (outcome) => outcome.passedCount) /
        sumBy(outcomes, (outcome) => outcome.assertionCount),
    };
  });
};

/** Checks files from the shared queue in one child process until none is left. */
async function drainQueue(queue: PdfManifestEntry[], run: CorpusRun): Promise<CheckOutcome[]> {
  const child = fork(require.resolve('../pdf/checkProcess'));
  child.on('exit', (code) => assert.equal(code, 0, 'the check process failed'));
  await once(child, 'message');

  const allOutcomes: CheckOutcome[] = [];
  for (let entry = queue.shift(); entry; entry = queue.shift()) {
    const request: CheckRequest = { entry, directory: run.directory, checkName: run.checkName };
    child.send(request);
    const [outcomes]: CheckOutcome[][] = await once(child, 'message');
    if (outcomes.length > 0) {
      run.reportFile({
        fileName: entry.file,
        score: meanBy(outcomes, (outcome) => outcome.passedCount / outcome.assertionCount),
        problems: outcomes.flatMap((outcome) => outcome.problems),
      });
    }
    allOutcomes.push(...outcomes);
  }
  child.disconnect();
  return allOutcomes;
}
