import type { Browser } from '@playwright/test';

import type { EngineHarness, TestFile } from '../../../test/engine/EngineHarness';
import type { PdfManifestEntry } from './pdfManifest';

export interface PdfCheckInput {
  entry: PdfManifestEntry;
  filePath: string;
  /** Carries the owner password where the manifest has one, otherwise the user password. */
  file: TestFile;
  engine: EngineHarness;
  browser: Browser;
  /** Empty, and deleted after the check. */
  tempDirectory: string;
}

/** Each module of scripts/corpus/pdf/checks exports one as `check`. */
export interface PdfCheck {
  /** The lowest acceptable share of assertions that hold, over all files. */
  target: number;
  /** How many assertions the check makes about a file. With 0 the file is skipped. */
  countAssertions(entry: PdfManifestEntry): number;
  /** Returns one description per failed assertion. */
  findProblems(input: PdfCheckInput): Promise<string[]>;
}
