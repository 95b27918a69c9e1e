import { listTextLines } from '../../../src/core/operations/listTextLines';
import { assertPageIndex } from '../../../src/core/pages/pageRanges';
import { openWithPdfium } from '../../pdf/pdfium/openWithPdfium';
import { groupIntoLines, readPageWords } from '../../pdf/pdfium/readPageWords';
import { implementOperation } from '../../runtime/implementOperation';

export const listTextLinesHandler = implementOperation(
  listTextLines,
  async ({ pageIndex, pageWidth }, context) => {
    const document = await openWithPdfium(context.getInputFile(), context);
    assertPageIndex(pageIndex, document.pageCount);
    const words = document.withPage(pageIndex, (page) =>
      readPageWords(page, pageWidth && pageWidth / page.pdfium.FPDF_GetPageWidthF(page.handle)),
    );
    return {
      lines: groupIntoLines(words ?? []).map((line) =>
        line.map(({ text, box }) => ({ text, box })),
      ),
    };
  },
);
