import { PDFArray, PDFNumber, type PDFDict, type PDFObject } from '@cantoo/pdf-lib';
import { memoize } from 'es-toolkit';

import { lookupDicts, lookupItems, lookupNumber, lookupNumbers } from '../../lookups';
import { DEFAULT_EXTENT, GLYPH_UNITS_PER_EM, type FontMetrics, type Glyph } from './FontMetrics';
import { readCMap, readCode } from './readCMap';

const VERTICAL_EXTENT: FontMetrics['extent'] = [-0.5, 0.5];

/** Reads a Type 0 font (ISO 32000-2, 9.7). */
export function readCompositeFontMetrics(font: PDFDict | undefined): FontMetrics {
  const cidFont = lookupDicts(font, 'DescendantFonts').at(0);
  const { isVertical, getCodeLength, findCid } = readCMap(font);
  const widthItems = lookupItems(cidFont, isVertical ? 'W2' : 'W');
  const defaultWidth = isVertical
    ? (lookupNumbers(cidFont, 'DW2').at(1) ?? -GLYPH_UNITS_PER_EM)
    : (lookupNumber(cidFont, 'DW') ?? GLYPH_UNITS_PER_EM);
  const maxAdvance = isVertical ? -1 : 1;

  const findAdvance = memoize((code: number): number | undefined => {
    const cid = findCid(code);
    return cid === undefined
      ? undefined
      : (findWidth(widthItems, cid, isVertical ? 3 : 1) ?? defaultWidth) / GLYPH_UNITS_PER_EM;
  });

  function readGlyphs(bytes: Uint8Array): Glyph[] {
    const glyphs: Glyph[] = [];
    let offset = 0;
    while (offset < bytes.length) {
      const byteCount = Math.min(getCodeLength(bytes[offset]), bytes.length - offset);
      const code = readCode(bytes, offset, byteCount);
      const advance = findAdvance(code);
      const isExact = advance !== undefined;
      glyphs.push({ code, byteCount, advance: advance ?? maxAdvance, isExact });
      offset += byteCount;
    }
    return glyphs;
  }
  return { isVertical, extent: isVertical ? VERTICAL_EXTENT : DEFAULT_EXTENT, readGlyphs };
}

/** Each entry is `first [values of each CID]` or `first last values`, and a width comes first. */
function findWidth(
  items: (PDFObject | undefined)[],
  cid: number,
  valuesPerCid: number,
): number | undefined {
  let index = 0;
  while (index + 1 < items.length) {
    const firstCid = toNumber(items[index]) ?? 0;
    const next = items[index + 1];
    if (next instanceof PDFArray) {
      const valueIndex = (cid - firstCid) * valuesPerCid;
      if (valueIndex >= 0 && valueIndex < next.size()) {
        return toNumber(next.lookup(valueIndex));
      }
      index += 2;
    } else if (cid >= firstCid && cid <= (toNumber(next) ?? 0)) {
      return toNumber(items[index + 2]);
    } else {
      index += 2 + valuesPerCid;
    }
  }
  return undefined;
}

function toNumber(item: PDFObject | undefined): number | undefined {
  return item instanceof PDFNumber ? item.asNumber() : undefined;
}
