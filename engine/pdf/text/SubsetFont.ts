import type { Font } from '@cantoo/fontkit';
import type { PDFDict, PDFDocument, PDFFont } from '@cantoo/pdf-lib';
import { randomInt, range } from 'es-toolkit';

import { addResource } from '../addResource';
import { formatNumbers } from '../formatNumbers';
import { parseFont } from './parseFont';

const GLYPH_SPACE_UNITS = 1000;
const HEX_DIGITS_PER_GLYPH = 4;
const SUBSET_TAG_LENGTH = 6;

// Parsing a font's layout tables takes longer than most edits, so documents share the result.
const layoutFontsByBytes = new WeakMap<Uint8Array, Font>();

/** A font of which a document embeds the glyphs that were shown. Sizes are in em. */
export class SubsetFont {
  readonly bytes: Uint8Array<ArrayBuffer>;
  readonly ascent: number;
  /** Positive below the baseline. */
  readonly descent: number;
  private readonly document: PDFDocument;
  private readonly font: Font;
  private embeddedFont: Promise<PDFFont> | undefined;

  constructor(document: PDFDocument, bytes: Uint8Array<ArrayBuffer>) {
    this.document = document;
    this.bytes = bytes;
    this.font = layoutFontsByBytes.get(bytes) ?? parseFont(bytes);
    layoutFontsByBytes.set(bytes, this.font);
    this.ascent = this.font.ascent / this.font.unitsPerEm;
    this.descent = Math.abs(this.font.descent) / this.font.unitsPerEm;
  }

  hasGlyph(character: string): boolean {
    return this.font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
  }

  measureText(text: string): number {
    return this.font.layout(text).advanceWidth / this.font.unitsPerEm;
  }

  /** Returns the operators that select the font and show kerned `text` in a text object. */
  async showText(text: string, fontSize: number, resources: PDFDict): Promise<string> {
    this.embeddedFont ??= this.embedFont();
    const embeddedFont = await this.embeddedFont;
    const codes = embeddedFont.encodeText(text).asString();
    const { glyphs, positions } = this.font.layout(text);
    let elements = '';
    for (const [index, { advanceWidth }] of glyphs.entries()) {
      elements += codes.slice(index * HEX_DIGITS_PER_GLYPH, (index + 1) * HEX_DIGITS_PER_GLYPH);
      const kerning = advanceWidth - (positions?.[index].xAdvance ?? advanceWidth);
      if (kerning !== 0) {
        elements += `>${formatNumbers((kerning * GLYPH_SPACE_UNITS) / this.font.unitsPerEm)}<`;
      }
    }
    const fontName = addResource(resources, 'Font', embeddedFont.ref);
    return `${fontName} ${formatNumbers(fontSize)} Tf [<${elements}>] TJ`;
  }

  private embedFont(): Promise<PDFFont> {
    // ISO 32000-2, 9.9.2: six capital letters tell the subsets of one font apart.
    const tag = String.fromCharCode(...range(SUBSET_TAG_LENGTH).map(() => randomInt(0x41, 0x5b)));
    const baseName = this.font.postscriptName?.replace(/[^\w-]/g, '') ?? 'Font';
    // Subsetting needs an instance of its own: it caches the parts of composite glyphs without
    // their code points, which would leave those characters out of a later document's text.
    const subsettingFont = Object.assign(parseFont(this.bytes), {
      layout: (text: string) => this.font.layout(text),
    });
    this.document.registerFontkit({ create: () => subsettingFont });
    return this.document.embedFont(this.bytes, { subset: true, customName: `${tag}+${baseName}` });
  }
}
