import {
  PDFArray,
  PDFName,
  PDFRawStream,
  type PDFContext,
  type PDFDict,
  type PDFObject,
} from '@cantoo/pdf-lib';

import { getBitsPerPixel } from '../images/getBitsPerPixel';
import { lookupDict, lookupItems, lookupNumber } from '../lookups';
import { CARRIAGE_RETURN, isRegular, isWhitespace, LINE_FEED, SPACE } from '../syntax/Scanner';
import type { ContentParser } from './ContentParser';

const TILDE = 0x7e;
const TEXT_LOOKAHEAD_BYTES = 10;

// ISO 32000-2, tables 91 and 92.
const KEYS = createNameMap({
  BPC: 'BitsPerComponent',
  CS: 'ColorSpace',
  D: 'Decode',
  DP: 'DecodeParms',
  F: 'Filter',
  H: 'Height',
  I: 'Interpolate',
  IM: 'ImageMask',
  L: 'Length',
  W: 'Width',
});
const VALUES = createNameMap({
  G: 'DeviceGray',
  RGB: 'DeviceRGB',
  CMYK: 'DeviceCMYK',
  I: 'Indexed',
  AHx: 'ASCIIHexDecode',
  A85: 'ASCII85Decode',
  LZW: 'LZWDecode',
  Fl: 'FlateDecode',
  RL: 'RunLengthDecode',
  CCF: 'CCITTFaxDecode',
  DCT: 'DCTDecode',
});

/** Reads from after `BI` to after `EI`, and returns the image as an XObject. */
export function readInlineImage(
  parser: ContentParser,
  context: PDFContext,
  resources: PDFDict | undefined,
): PDFRawStream {
  const dict = context.obj({ Type: 'XObject', Subtype: 'Image' });
  for (const [abbreviatedKey, value] of parser.readInlineImageEntries(context).entries()) {
    const key = KEYS.get(abbreviatedKey) ?? abbreviatedKey;
    const isColorSpace = key === PDFName.of('ColorSpace');
    const colorSpaces = isColorSpace ? lookupDict(resources, 'ColorSpace') : undefined;
    dict.set(key, expandValue(value, colorSpaces, context));
  }
  const [start, end] = findDataRange(parser, dict);
  parser.position = end;
  parser.skipKeyword('EI');
  return PDFRawStream.of(dict, parser.bytes.subarray(start, end));
}

function createNameMap(names: Record<string, string>): Map<PDFName, PDFName> {
  return new Map(Object.entries(names).map(([key, name]) => [PDFName.of(key), PDFName.of(name)]));
}

function expandValue(
  value: PDFObject,
  colorSpaces: PDFDict | undefined,
  context: PDFContext,
): PDFObject {
  if (value instanceof PDFArray) {
    return context.obj(value.asArray().map((item) => expandValue(item, colorSpaces, context)));
  }
  return value instanceof PDFName ? (VALUES.get(value) ?? colorSpaces?.get(value) ?? value) : value;
}

function findDataRange(parser: ContentParser, dict: PDFDict): [start: number, end: number] {
  const { bytes, position } = parser;
  const start = Math.min(position + 1, parser.end);
  // One whitespace byte follows `ID`, but some producers write CR LF.
  const hasLineBreak = bytes[position] === CARRIAGE_RETURN && bytes[start] === LINE_FEED;
  const startAfterLineBreak = hasLineBreak ? start + 1 : start;
  const [firstFilter] = lookupItems(dict, 'Filter');
  const byteCount = firstFilter ? lookupNumber(dict, 'Length') : getSampleByteCount(dict);
  if (byteCount !== undefined && Number.isInteger(byteCount) && byteCount > 0) {
    for (const dataStart of [start, startAfterLineBreak]) {
      parser.position = dataStart + byteCount;
      if (parser.skipKeyword('EI')) {
        return [dataStart, dataStart + byteCount];
      }
    }
  }
  if (firstFilter === PDFName.of('ASCII85Decode')) {
    const terminatorOffset = bytes.indexOf(TILDE, start);
    return [start, terminatorOffset === -1 ? parser.end : findEndKeyword(parser, terminatorOffset)];
  }
  return [startAfterLineBreak, findEndKeyword(parser, startAfterLineBreak)];
}

function getSampleByteCount(dict: PDFDict): number {
  const bytesPerRow = Math.ceil(((lookupNumber(dict, 'Width') ?? 0) * getBitsPerPixel(dict)) / 8);
  return bytesPerRow * (lookupNumber(dict, 'Height') ?? 0);
}

/** Compressed data can contain "EI" too, but only the keyword is followed by text. */
function findEndKeyword(parser: ContentParser, start: number): number {
  let offset = parser.findText('EI', start);
  while (offset !== -1 && !isFollowedByText(parser.bytes, offset + 'EI'.length)) {
    offset = parser.findText('EI', offset + 1);
  }
  return offset === -1 ? parser.end : offset;
}

function isFollowedByText(bytes: Uint8Array, offset: number): boolean {
  if (offset < bytes.length && isRegular(bytes[offset])) {
    return false;
  }
  return bytes.subarray(offset, offset + TEXT_LOOKAHEAD_BYTES).every(isTextByte);
}

function isTextByte(byte: number): boolean {
  return byte < SPACE ? byte !== 0 && isWhitespace(byte) : byte <= TILDE;
}
