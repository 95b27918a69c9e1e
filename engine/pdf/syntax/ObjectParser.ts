import {
  PDFArray,
  PDFBool,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNull,
  PDFNumber,
  PDFRef,
  PDFString,
  type PDFContext,
  type PDFObject,
} from '@cantoo/pdf-lib';

import {
  DIGIT_ZERO,
  GREATER_THAN_SIGN,
  isDigit,
  isRegular,
  LEFT_PARENTHESIS,
  LESS_THAN_SIGN,
  Scanner,
  SLASH,
} from './Scanner';

const PLUS_SIGN = 0x2b;
const MINUS_SIGN = 0x2d;
const PERIOD = 0x2e;
const CAPITAL_R = 0x52;
const LEFT_BRACKET = 0x5b;
const RIGHT_BRACKET = 0x5d;

const MAX_NESTING_DEPTH = 200;
const MAX_FRACTION_SCALE = 1e15;
// ISO 32000-1, annex C.
export const MAX_OBJECT_NUMBER = 8_388_607;

export function isNumberByte(byte: number): boolean {
  return isDigit(byte) || byte === MINUS_SIGN || byte === PERIOD || byte === PLUS_SIGN;
}

/**
 * Parses PDF syntax into pdf-lib's objects. Like a viewer, it never throws: what it cannot read
 * becomes null, and an unclosed container ends with its object.
 */
export class ObjectParser extends Scanner {
  private readonly context: PDFContext;
  // Spares the string that pdf-lib's own pool needs as a key.
  private readonly namesByHash = new Map<number, PDFName>();

  constructor(bytes: Uint8Array, context: PDFContext) {
    super(bytes);
    this.context = context;
  }

  parseObject(depth = 0): PDFObject {
    const byte = this.peekByte();
    if (byte === -1 || depth > MAX_NESTING_DEPTH) {
      this.position = this.end;
      return PDFNull;
    }
    if (isDigit(byte)) {
      return this.parseRef() ?? this.parseNumber();
    }
    switch (byte) {
      case SLASH:
        return this.parseName();
      case LEFT_BRACKET:
        return this.parseArray(depth);
      case LESS_THAN_SIGN:
        return this.skipKeyword('<<') ? this.parseDictEntries(depth) : this.parseHexString();
      case LEFT_PARENTHESIS:
        return this.parseLiteralString();
      case PLUS_SIGN:
      case MINUS_SIGN:
      case PERIOD:
        return this.parseNumber();
      default:
        return this.parseKeyword();
    }
  }

  /** Expects a slash at `position`. */
  parseName(): PDFName {
    const { bytes, end, position: start } = this;
    let position = start + 1;
    let hash = 0;
    for (; position < end && isRegular(bytes[position]); position += 1) {
      hash = (hash * 31 + bytes[position]) & 0xff_ffff;
    }
    this.position = position;
    const cachedName = this.namesByHash.get(hash);
    if (
      cachedName?.sizeInBytes() === position - start &&
      this.hasTextAt(start, cachedName.asString())
    ) {
      return cachedName;
    }
    // PDFName.of decodes only upper-case escapes.
    const text = this.getText(start + 1, position);
    const name = PDFName.of(text.replace(/#[\da-f]{2}/gi, (escape) => escape.toUpperCase()));
    this.namesByHash.set(hash, name);
    return name;
  }

  protected parseRef(): PDFRef | undefined {
    const start = this.position;
    const objectNumber = this.readInteger();
    const generationNumber = this.readInteger();
    if (generationNumber !== -1 && this.peekByte() === CAPITAL_R) {
      this.position += 1;
      // A new object must not take the number of a dangling reference.
      const reservedNumber = Math.min(objectNumber, MAX_OBJECT_NUMBER);
      this.context.largestObjectNumber = Math.max(this.context.largestObjectNumber, reservedNumber);
      return PDFRef.of(objectNumber, generationNumber);
    }
    this.position = start;
    return undefined;
  }

  private parseNumber(): PDFNumber {
    const { bytes, end } = this;
    let { position } = this;
    const sign = bytes[position] === MINUS_SIGN ? -1 : 1;
    while (position < end && (bytes[position] === MINUS_SIGN || bytes[position] === PLUS_SIGN)) {
      position += 1;
    }
    let digits = 0;
    let scale = 1;
    let isInFraction = false;
    for (; position < end; position += 1) {
      const byte = bytes[position];
      if (byte === PERIOD && !isInFraction) {
        isInFraction = true;
      } else if (!isDigit(byte)) {
        break;
      } else if (scale < MAX_FRACTION_SCALE) {
        digits = digits * 10 + byte - DIGIT_ZERO;
        scale *= isInFraction ? 10 : 1;
      }
    }
    this.position = position;
    return PDFNumber.of(Number.isFinite(digits) ? (sign * digits) / scale : 0);
  }

  private parseArray(depth: number): PDFArray {
    const array = PDFArray.withContext(this.context);
    this.position += 1;
    while (this.peekByte() !== RIGHT_BRACKET) {
      if (this.isAtDictEnd()) {
        return array;
      }
      array.push(this.parseObject(depth + 1));
    }
    this.position += 1;
    return array;
  }

  private parseDictEntries(depth: number): PDFDict {
    const entries = new Map<PDFName, PDFObject>();
    while (!this.isAtDictEnd()) {
      const key = this.parseObject(depth + 1);
      if (key instanceof PDFName && !this.isAtDictEnd()) {
        entries.set(key, this.parseObject(depth + 1));
      }
    }
    this.skipKeyword('>>');
    return PDFDict.fromMapWithContext(entries, this.context);
  }

  private isAtDictEnd(): boolean {
    const byte = this.peekByte();
    if (byte < GREATER_THAN_SIGN) {
      return byte === -1;
    }
    const { position } = this;
    return (
      this.hasTextAt(position, '>>') ||
      this.hasTextAt(position, 'endobj') ||
      this.hasTextAt(position, 'stream')
    );
  }

  private parseHexString(): PDFHexString {
    const start = this.position;
    this.skipHexString();
    return PDFHexString.of(this.getText(start, this.position).replace(/[^\da-f]/gi, ''));
  }

  private parseLiteralString(): PDFObject {
    const start = this.position;
    return this.skipLiteralString()
      ? PDFString.of(removeLineContinuations(this.getText(start + 1, this.position - 1)))
      : PDFNull;
  }

  private parseKeyword(): PDFObject {
    if (this.skipKeyword('true')) {
      return PDFBool.True;
    }
    if (this.skipKeyword('false')) {
      return PDFBool.False;
    }
    this.skipToken();
    return PDFNull;
  }
}

/** pdf-lib would keep the line feed of a backslash that is followed by CR LF. */
function removeLineContinuations(text: string): string {
  return text.includes('\\\r\n') ? text.replace(/\\\r\n|(\\.)/gs, '$1') : text;
}
