import { PDFString, type PDFContext, type PDFRef } from '@cantoo/pdf-lib';
import { chunk } from 'es-toolkit';

import {
  ASCENT,
  createGlyphlessFontFile,
  DESCENT,
  FONT_BOX,
  GLYPH_WIDTH,
} from './createGlyphlessFontFile';

const FONT_NAME = 'OwnleafGlyphless';
const FIXED_PITCH_AND_SYMBOLIC_FLAGS = 0b101;
/** Adobe Technical Note 5014 allows this many mappings between `beginbfchar` and `endbfchar`. */
const MAX_MAPPINGS_PER_BLOCK = 100;

/** A font for text in any script that is never drawn: every character has the same blank glyph. */
export class GlyphlessFont {
  readonly ref: PDFRef;
  private readonly context: PDFContext;
  private readonly codesByCharacter = new Map<string, string>();

  constructor(context: PDFContext) {
    this.context = context;
    this.ref = context.nextRef();
  }

  /** Returns the string operand that shows `characters`. */
  encodeCharacters(characters: string[]): string {
    const codes = characters.map((character) => {
      const code = this.codesByCharacter.get(character) ?? toHex(this.codesByCharacter.size + 1);
      this.codesByCharacter.set(character, code);
      return code;
    });
    return `<${codes.join('')}>`;
  }

  /** Writes the font with the characters that have been encoded so far. */
  writeObjects(): void {
    const { context } = this;
    const fontFile = createGlyphlessFontFile();
    const descriptor = context.obj({
      Type: 'FontDescriptor',
      FontName: FONT_NAME,
      Flags: FIXED_PITCH_AND_SYMBOLIC_FLAGS,
      FontBBox: FONT_BOX,
      ItalicAngle: 0,
      Ascent: ASCENT,
      Descent: DESCENT,
      CapHeight: ASCENT,
      StemV: 0,
      FontFile2: context.register(context.flateStream(fontFile, { Length1: fontFile.length })),
    });
    // Glyph 1 for every code, as 16-bit big-endian numbers.
    const glyphIds = new Uint8Array(2 * (this.codesByCharacter.size + 1)).map(
      (_byte, index) => index % 2,
    );
    const cidFont = context.obj({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: FONT_NAME,
      CIDSystemInfo: {
        Registry: PDFString.of('Adobe'),
        Ordering: PDFString.of('Identity'),
        Supplement: 0,
      },
      FontDescriptor: context.register(descriptor),
      DW: GLYPH_WIDTH,
      CIDToGIDMap: context.register(context.flateStream(glyphIds)),
    });
    const font = context.obj({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: FONT_NAME,
      Encoding: 'Identity-H',
      DescendantFonts: [context.register(cidFont)],
      ToUnicode: context.register(context.flateStream(this.createUnicodeMap())),
    });
    context.assign(this.ref, font);
  }

  private createUnicodeMap(): string {
    const mappings = [...this.codesByCharacter].map(([character, code]) => {
      const codeUnits = character.split('').map((unit) => toHex(unit.charCodeAt(0)));
      return `<${code}> <${codeUnits.join('')}>`;
    });
    return [
      '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
      '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
      '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
      '1 begincodespacerange <0000> <ffff> endcodespacerange',
      ...chunk(mappings, MAX_MAPPINGS_PER_BLOCK).map(
        (block) => `${block.length} beginbfchar\n${block.join('\n')}\nendbfchar`,
      ),
      'endcmap CMapName currentdict /CMap defineresource pop end end',
    ].join('\n');
  }
}

function toHex(value: number): string {
  return value.toString(16).padStart(4, '0');
}
