import { PDFNumber, type PDFDict, type PDFObject, type PDFStream } from '@cantoo/pdf-lib';
import { chunk } from 'es-toolkit';

import { decodeStreamIfIntact } from '../../decodeStream';
import { isString, lookupName, lookupNumber, lookupStream } from '../../lookups';
import { parseContent } from '../parseContent';

const FIRST_LEAD_BYTE = 0x81;
const HALF_WIDTH_KATAKANA = { first: 0xa0, last: 0xdf };

/** Splits the strings of a Type 0 font into codes, and maps those to CIDs (ISO 32000-2, 9.7.5). */
interface CMap {
  isVertical: boolean;
  getCodeLength: (firstByte: number) => number;
  /** Gives `undefined` where the mapping is in one of Adobe's tables instead of the file. */
  findCid: (code: number) => number | undefined;
}

interface MappedRange {
  first: number;
  last: number;
  value: number;
}

export function readCMap(font: PDFDict | undefined): CMap {
  const stream = lookupStream(font, 'Encoding');
  if (stream) {
    return readEmbeddedCMap(stream);
  }
  const name = lookupName(font, 'Encoding') ?? '';
  const hasOneByteCodes = /RKSJ|EUC|B5|UHC|GBK/.test(name);
  const isShiftJis = name.includes('RKSJ');
  return {
    isVertical: name.endsWith('V'),
    getCodeLength: (firstByte) => {
      const isKatakana = isShiftJis && isInRange(firstByte, HALF_WIDTH_KATAKANA);
      return hasOneByteCodes && (firstByte < FIRST_LEAD_BYTE || isKatakana) ? 1 : 2;
    },
    findCid: (code) => (name.startsWith('Identity') ? code : undefined),
  };
}

export function readCode(bytes: Uint8Array, offset: number, byteCount: number): number {
  let code = 0;
  for (let index = offset; index < offset + byteCount; index += 1) {
    code = code * 256 + bytes[index];
  }
  return code;
}

function readEmbeddedCMap(stream: PDFStream): CMap {
  const bytes = decodeStreamIfIntact(stream) ?? new Uint8Array();
  const lengthRanges: MappedRange[] = [];
  const cidRanges: MappedRange[] = [];
  for (const { operator, operands } of parseContent(bytes, stream.dict.context, undefined)) {
    if (operator === 'endcodespacerange') {
      const limits = operands.filter(isString).map((limit) => limit.asBytes());
      for (const [low, high = low] of chunk(limits, 2)) {
        lengthRanges.push({ first: low[0], last: high[0], value: low.length });
      }
    } else if (operator === 'endcidrange') {
      for (const [first, last, value = 0] of chunk(operands.map(toCode), 3)) {
        cidRanges.push({ first, last, value });
      }
    } else if (operator === 'endcidchar') {
      for (const [code, value = 0] of chunk(operands.map(toCode), 2)) {
        cidRanges.push({ first: code, last: code, value });
      }
    }
  }
  return {
    isVertical: lookupNumber(stream.dict, 'WMode') === 1,
    getCodeLength: (firstByte) =>
      lengthRanges.find((range) => isInRange(firstByte, range))?.value ?? 2,
    findCid: (code) => {
      const cidRange = cidRanges.find((range) => isInRange(code, range));
      return cidRange && cidRange.value + code - cidRange.first;
    },
  };
}

function toCode(operand: PDFObject): number {
  if (isString(operand)) {
    const bytes = operand.asBytes();
    return readCode(bytes, 0, bytes.length);
  }
  return operand instanceof PDFNumber ? operand.asNumber() : 0;
}

function isInRange(value: number, { first, last }: Omit<MappedRange, 'value'>): boolean {
  return value >= first && value <= last;
}
