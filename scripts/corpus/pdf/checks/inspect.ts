import { isEqual } from 'es-toolkit';

import { pdfSummarySchema } from '../../../../src/core/entities/Document';
import { inspectDocument } from '../../../../src/core/operations/inspectDocument';
import type { PdfCheck } from '../PdfCheck';

/** The summary that an import stores is right. */
export const check: PdfCheck = {
  target: 1,
  countAssertions: () => 1,
  async findProblems({ entry, file, engine }) {
    const { result } = await engine.run(inspectDocument, [file], {});
    const summary = pdfSummarySchema.parse(result);
    const expectedSummary = {
      pageCount: entry.expected.pageCount,
      encrypted: Boolean(entry.passwords?.user),
      hasDigitalSignature: entry.file.includes('signed'),
    };
    return isEqual(summary, expectedSummary) ? [] : [`summary is ${JSON.stringify(summary)}`];
  },
};
