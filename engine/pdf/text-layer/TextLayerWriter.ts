import {
  beginText,
  endText,
  moveText,
  PDFName,
  popGraphicsState,
  pushGraphicsState,
  setCharacterSqueeze,
  setFontAndSize,
  setTextMatrix,
  setTextRenderingMode,
  showText,
  TextRenderingMode,
  type PDFDocument,
  type PDFOperator,
  type PDFPage,
} from '@cantoo/pdf-lib';
import { round } from 'es-toolkit';

import { multiplyMatrices, type Matrix } from '../../../src/core/geometry/matrix';
import { getViewSize, getViewToPdfMatrix } from '../../../src/core/geometry/pageGeometry';
import type { RecognizedLine } from '../../../src/core/ocr/RecognizedLine';
import { getPageGeometry } from '../getPageGeometry';
import { lookupArray, lookupDict } from '../lookups';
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
    const fontName = this.addFontResource(page);
    const viewToPdf = getViewToPdfMatrix(geometry);
    prependContent(page, [
      pushGraphicsState(),
      beginText(),
      setTextRenderingMode(TextRenderingMode.Invisible),
      ...layouts.flatMap((layout) => this.createLineOperators(layout, fontName, viewToPdf)),
      endText(),
      popGraphicsState(),
    ]);
  }

  /** Call this after the last `addLines` and before saving. */
  embedFont(): void {
    this.font.writeObjects();
  }

  /** Copies the dictionaries that it changes, because other pages may share them. */
  private addFontResource({ node }: PDFPage): PDFName {
    const resources = lookupDict(node, 'Resources')?.clone() ?? node.context.obj({});
    const fonts = lookupDict(resources, 'Font')?.clone() ?? node.context.obj({});
    const fontName = fonts.uniqueKey('TextLayer');
    fonts.set(fontName, this.font.ref);
    resources.set(PDFName.Font, fonts);
    node.set(PDFName.Resources, resources);
    return fontName;
  }

  private createLineOperators(
    { matrix, fontSize, runs }: LineLayout,
    fontName: PDFName,
    viewToPdf: Matrix,
  ): PDFOperator[] {
    const [a, b, c, d, e, f] = multiplyMatrices(matrix, viewToPdf).map((value) => round(value, 5));
    const operators = [
      setFontAndSize(fontName, round(fontSize, 2)),
      setTextMatrix(a, b, c, d, e, f),
    ];
    let position = 0;
    for (const { characters, start, end } of runs) {
      const naturalWidth = (characters.length * fontSize * GLYPH_WIDTH) / UNITS_PER_EM;
      operators.push(
        moveText(round(start - position, 2), 0),
        setCharacterSqueeze(round((100 * (end - start)) / naturalWidth, 1)),
        showText(this.font.encodeCharacters(characters)),
      );
      position = start;
    }
    return operators;
  }
}

/** Content that comes first is not affected by graphics state that the page fails to restore. */
function prependContent({ node }: PDFPage, operators: PDFOperator[]): void {
  const { context } = node;
  const streamRef = context.register(context.flateStream(`${operators.join('\n')}\n`));
  const streams = lookupArray(node, 'Contents')?.asArray() ?? [node.get(PDFName.Contents)];
  const existingStreams = streams.filter((stream) => stream !== undefined);
  node.set(PDFName.Contents, context.obj([streamRef, ...existingStreams]));
}
