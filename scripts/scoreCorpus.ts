/**
 * Scores the app against a corpus, prints one JSON line per file, and exits 1 below a target.
 *
 *   npm run test:corpus -- <corpusName> <directory> [--check <name>] [--file <part of a name>]
 */
import { parseArgs } from 'node:util';

import type { CorpusScorer, FileScore } from './corpus/CorpusScorer';
import { listModules } from './listModules';

function printFileScore({ problems, ...fileScore }: FileScore): void {
  console.log(JSON.stringify(problems?.length ? { ...fileScore, problems } : fileScore));
}

async function scoreCorpus(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { check: { type: 'string' }, file: { type: 'string', default: '' } },
  });
  const [corpusName, directory] = positionals;
  const scorers = listModules<{ scoreCorpus: CorpusScorer }>('scripts/corpus/scorers');
  const scorer = scorers.get(corpusName)?.();
  if (!scorer || !directory) {
    throw new Error(`Usage: test:corpus <${[...scorers.keys()].join('|')}> <directory>`);
  }

  const metrics = await scorer.scoreCorpus({
    directory,
    checkName: values.check,
    fileNameFilter: values.file,
    reportFile: printFileScore,
  });
  for (const { name, value, target } of metrics) {
    const isMet = value >= target;
    console.error(`${isMet ? 'met' : 'MISSED'}: ${name} ${value.toFixed(3)}, target ${target}`);
    if (!isMet) {
      process.exitCode = 1;
    }
  }
}

void scoreCorpus();
