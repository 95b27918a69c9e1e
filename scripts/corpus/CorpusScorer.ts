export interface FileScore {
  fileName: string;
  /** Between 0 and 1. */
  score: number;
  /** What lowered the score. */
  problems?: string[];
}

export interface CorpusMetric {
  name: string;
  value: number;
  /** The lowest acceptable value. */
  target: number;
}

export interface CorpusRun {
  directory: string;
  /** Runs only this check of a corpus that has several. */
  checkName: string | undefined;
  /** Scores only the files whose name contains this text. */
  fileNameFilter: string;
  reportFile: (fileScore: FileScore) => void;
}

/** Each module of scripts/corpus/scorers exports one as `scoreCorpus`. */
export type CorpusScorer = (run: CorpusRun) => Promise<CorpusMetric[]>;
