import type { Font } from '@cantoo/fontkit';

import { MAX_FONT_BYTES } from '../../../src/core/entities/FontAsset';
import { splitFileName } from '../../../src/core/files/fileNames';
import { toMegabytes } from '../../../src/core/limits';
import { inspectFont } from '../../../src/core/operations/inspectFont';
import { toSingleLine } from '../../../src/core/text/toSingleLine';
import { parseFont } from '../../pdf/text/parseFont';
import { createFileError } from '../../runtime/createFileError';
import { implementOperation } from '../../runtime/implementOperation';

const SAMPLE_CHARACTER_COUNT = 200;
const MAX_FAMILY_LENGTH = 80;
// The OpenType table directory: a header, then one record per table with its offset and length.
const HEADER_BYTES = 12;
const RECORD_BYTES = 16;
const CFF_SIGNATURE = 'OTTO';

export const inspectFontHandler = implementOperation(inspectFont, async (_options, context) => {
  const file = context.getInputFile();
  if (file.sizeBytes > MAX_FONT_BYTES) {
    const message = `sizeBytes ${file.sizeBytes} exceeds ${MAX_FONT_BYTES}`;
    throw createFileError('fileTooLarge', file, message, { limit: toMegabytes(MAX_FONT_BYTES) });
  }
  const bytes = await file.readBytes();
  try {
    const font = parseFont(bytes);
    assertTablesComplete(bytes);
    assertEmbeddable(font);
    const hasCffOutlines = new TextDecoder().decode(bytes.subarray(0, 4)) === CFF_SIGNATURE;
    return {
      family: toSingleLine(
        getDisplayName(font) || splitFileName(file.name).stem,
        MAX_FAMILY_LENGTH,
      ),
      format: hasCffOutlines ? ('otf' as const) : ('ttf' as const),
    };
  } catch (error) {
    throw createFileError('invalidFont', file, String(error));
  }
});

function getDisplayName(font: Font): string {
  const family = font.getName('preferredFamily') ?? font.familyName ?? '';
  const style = font.getName('preferredSubfamily') ?? font.subfamilyName ?? '';
  return `${family} ${style === 'Regular' ? '' : style}`.trim();
}

/** fontkit treats a table that a truncated file lacks as absent. */
function assertTablesComplete(bytes: Uint8Array): void {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  for (let index = 0; index < view.getUint16(4); index += 1) {
    const recordOffset = HEADER_BYTES + index * RECORD_BYTES;
    const tableEnd = view.getUint32(recordOffset + 8) + view.getUint32(recordOffset + 12);
    if (tableEnd > bytes.length) {
      throw new Error(`table ${index} ends at offset ${tableEnd}, past sizeBytes ${bytes.length}`);
    }
  }
}

/** Lays out and subsets a sample, because fontkit parses a table only when it is used. */
function assertEmbeddable(font: Font): void {
  const sample = String.fromCodePoint(...font.characterSet.slice(0, SAMPLE_CHARACTER_COUNT));
  const { glyphs } = font.layout(sample);
  if (font.unitsPerEm <= 0 || !glyphs.some(({ id, path }) => id > 0 && path.commands.length > 0)) {
    throw new Error(`no glyph has an outline at unitsPerEm ${font.unitsPerEm}`);
  }
  const subset = font.createSubset();
  for (const glyph of glyphs) {
    subset.includeGlyph(glyph);
  }
  subset.encode();
}
