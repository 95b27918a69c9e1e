import type { PDFDocument } from '@cantoo/pdf-lib';

import type { AssetName } from '../../../src/core/ports/AssetStore';
import type { OperationContext } from '../../runtime/OperationContext';
import { CanvasFont } from './CanvasFont';
import { needsShaping, normalizeLine, splitIntoRuns } from './splitIntoRuns';
import { SubsetFont } from './SubsetFont';
import { Typeface } from './Typeface';

const FALLBACK_FONTS: AssetName[] = ['sansFont', 'cjkFallbackFont'];

/** A bundled font, or the bytes of an imported one. */
export type FontSource = AssetName | Uint8Array<ArrayBuffer>;

/** The one way to draw a user's text. Use one per document, so that texts share font subsets. */
export class FontEmbedder {
  private readonly document: PDFDocument;
  private readonly context: OperationContext;
  private readonly fontsBySource = new Map<FontSource, SubsetFont>();

  constructor(document: PDFDocument, context: OperationContext) {
    this.document = document;
    this.context = context;
  }

  /** Loads `preferredFont` and the fallbacks that the characters of `text` need. */
  async loadTypeface(text: string, preferredFont: FontSource = 'sansFont'): Promise<Typeface> {
    const line = normalizeLine(text);
    const simpleText = Array.from(new Set(line))
      .filter((character) => !needsShaping(character))
      .join('');
    const fonts = [await this.loadFont(preferredFont)];
    for (const assetName of FALLBACK_FONTS) {
      if (!splitIntoRuns(simpleText, fonts)) {
        fonts.push(await this.loadFont(assetName));
      }
    }
    const needsCanvas = !splitIntoRuns(line, fonts);
    return new Typeface(fonts, needsCanvas ? await CanvasFont.load(fonts[0].bytes) : undefined);
  }

  private async loadFont(source: FontSource): Promise<SubsetFont> {
    let font = this.fontsBySource.get(source);
    if (!font) {
      const bytes = typeof source === 'string' ? await this.context.readAsset(source) : source;
      font = new SubsetFont(this.document, bytes);
      this.fontsBySource.set(source, font);
    }
    return font;
  }
}
