import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { TestFile } from '../../../test/engine/EngineHarness';

/** A PDF that command-line readers can open. */
export interface PdfOnDisk {
  filePath: string;
  /** The user or the owner password. */
  password?: string;
}

export function writeToDisk(file: TestFile, directory: string, password?: string): PdfOnDisk {
  const filePath = path.join(directory, `${randomUUID()}.pdf`);
  writeFileSync(filePath, file.bytes);
  return { filePath, password };
}

/** Makes `readPdf` run once per `PdfOnDisk`, because several checks read the same source. */
export function memoizeByPdf<Result>(readPdf: (pdf: PdfOnDisk) => Result): typeof readPdf {
  const resultsByPdf = new WeakMap<PdfOnDisk, Result>();
  return (pdf) => {
    const result = resultsByPdf.get(pdf) ?? readPdf(pdf);
    resultsByPdf.set(pdf, result);
    return result;
  };
}
