import type { PDFDocument, PDFPage } from '@cantoo/pdf-lib';

import { multiplyMatrices, type Matrix } from '../../../src/core/geometry/matrix';
import { getViewSize, getViewToPdfMatrix } from '../../../src/core/geometry/pageGeometry';
import type { RecognizedLine } from '../../../src/core/ocr/RecognizedLine';
import { addPageResource } from '../addResource';
import { formatNumbers } from '../formatNumbers';
import { getPageGeometry } from '../getPageGeometry';
import { prependPageContent } from '../pageContent';
import { GLYPH_WIDTH, UNITS_PER_EM } from './createGlyphlessFontFile';
import { GlyphlessFont } from './GlyphlessFont';
import { layOutLine, type LineLayout } from './layOutLine';

/** Adds invisible, searchable text to the pages of one document. */
export class TextLayerWriter {
  private readonly font: GlyphlessFont;

  constructor(document: PDFDocument) {
    this.font = new GlyphlessFont(document.context);
  }

  /** Corners are in fractions of the displayed page, and no word is blank. */
  addLines(page: PDFPage, lines: RecognizedLine[]): void {
    const geometry = getPageGeometry(page);
    const layouts = lines
      .filter((line) => line.words.length > 0)
      .map((line) => layOutLine(line, getViewSize(geometry)));
    if (layouts.length === 0) {
      return;
    }
    const fontName = addPageResource(page, 'Font', this.font.ref);
    const viewToPdf = getViewToPdfMatrix(geometry);
    const operators = layouts.flatMap((layout) =>
      this.createLineOperators(layout, fontName, viewToPdf),
    );
    // Text rendering mode 3 neither fills nor strokes. Content that comes first is not affected by
    // graphics state that the page fails to restore.
    prependPageContent(page, ['q BT 3 Tr', ...operators, 'ET Q'].join('\n'));
  }

  /** Call this after the last `addLines` and before saving. */
  embedFont(): void {
    this.font.writeObjects();
  }

  private createLineOperators(
    { matrix, fontSize, runs }: LineLayout,
    fontName: string,
    viewToPdf: Matrix,
  ): string[] {
    const operators = [
      `${fontName} ${formatNumbers(fontSize)} Tf`,
      `${formatNumbers(...multiplyMatrices(matrix, viewToPdf))} Tm`,
    ];
    let position = 0;
    for (const { characters, start, end } of runs) {
      const naturalWidth = (characters.length * fontSize * GLYPH_WIDTH) / UNITS_PER_EM;
      const widthPercent = (100 * (end - start)) / naturalWidth;
      operators.push(
        `${(start - position).toFixed(2)} 0 Td ${widthPercent.toFixed(1)} Tz`,
        `${this.font.encodeCharacters(characters)} Tj`,
      );
      position = start;
    }
    return operators;
  }
}
