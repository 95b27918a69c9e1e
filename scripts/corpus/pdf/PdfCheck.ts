import type { TestFile } from '../../../test/engine/EngineHarness';
import type { EngineSession } from '../../withEngine';
import type { PdfManifestEntry } from './pdfManifest';
import type { PdfOnDisk } from './PdfOnDisk';

export interface PdfCheckInput extends EngineSession {
  entry: PdfManifestEntry;
  /** Carries the owner password where the manifest has one, otherwise the user password. */
  file: TestFile;
  /** `file` for command-line readers. Every check of a file gets the same object. */
  source: PdfOnDisk;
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
