import { countBy, union } from 'es-toolkit';

import { diagnoseDocument, type FontUsage } from '../../../../src/core/operations/diagnoseDocument';
import type { PdfCheck } from '../PdfCheck';
import type { PdfOnDisk } from '../PdfOnDisk';
import { runPoppler } from '../poppler';

// The columns are name, type, encoding, emb, sub, uni and object ID.
const PDFFONTS_ROW_PATTERN =
  /^(.*?) +((?:CID )?(?:Type \dC?|TrueType))(?: \(OT\))? +\S+ +(yes|no) +(yes|no) +(?:yes|no) /gm;

export const check: PdfCheck = {
  target: 1,
  countAssertions: () => 3,
  async findProblems({ engine, entry, file, source }) {
    const { result } = await engine.run(diagnoseDocument, [file], {});
    const { pageCount, fieldCount, qpdfCheckExitStatus } = entry.expected;
    const problems: string[] = [];

    const expectedFonts = readFontsWithPoppler(source);
    const actualFonts = result.fonts.map(formatFont);
    const [expectedCounts, actualCounts] = [expectedFonts, actualFonts].map((fonts) =>
      countBy(fonts, String),
    );
    const differences = union(expectedFonts, actualFonts)
      .filter((font) => actualCounts[font] !== expectedCounts[font])
      .map(
        (font) => `${font} ${actualCounts[font] ?? 0} times, expected ${expectedCounts[font] ?? 0}`,
      );
    if (differences.length > 0) {
      problems.push(`fonts differ: ${differences.join('; ')}`);
    }

    if (entry.file.startsWith('damaged-xref-') && result.errorCount === 0) {
      problems.push('no error is reported');
    }
    if (qpdfCheckExitStatus === 0 && result.errorCount > 0) {
      problems.push(`qpdf does not confirm ${JSON.stringify(result.problems[0])}`);
    }
    // The manifest leaves out the fields that only a page lists.
    if (result.structure?.pageCount !== pageCount || result.structure.fieldCount < fieldCount) {
      problems.push(
        `pageCount ${result.structure?.pageCount} and fieldCount ${result.structure?.fieldCount}, expected ${pageCount} and ${fieldCount}`,
      );
    }
    return problems;
  },
};

function formatFont({ name, type, isEmbedded, isSubset }: FontUsage): string {
  return [toAscii(name || '[none]'), type, isEmbedded, isSubset].join();
}

function readFontsWithPoppler(pdf: PdfOnDisk): string[] {
  const table = runPoppler('pdffonts', pdf, []).toString('latin1');
  return Array.from(table.matchAll(PDFFONTS_ROW_PATTERN), ([, name, type, embedded, subset]) =>
    [toAscii(name), type, embedded === 'yes', subset === 'yes'].join(),
  );
}

/** pdffonts prints the bytes of a name without decoding them. */
function toAscii(name: string): string {
  return name.replace(/[^!-~]/g, '');
}
