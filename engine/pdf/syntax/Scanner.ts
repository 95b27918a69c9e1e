const REGULAR = 0;
const WHITESPACE = 1;
const DELIMITER = 2;
const BYTE_CLASSES = new Uint8Array(256);
for (const character of '\0\t\n\f\r ') {
  BYTE_CLASSES[character.charCodeAt(0)] = WHITESPACE;
}
for (const character of '()<>[]{}/%') {
  BYTE_CLASSES[character.charCodeAt(0)] = DELIMITER;
}

export const LINE_FEED = 0x0a;
export const CARRIAGE_RETURN = 0x0d;
export const SPACE = 0x20;
export const SLASH = 0x2f;
export const DIGIT_ZERO = 0x30;
export const LEFT_PARENTHESIS = 0x28;
export const LESS_THAN_SIGN = 0x3c;
export const GREATER_THAN_SIGN = 0x3e;
const PERCENT_SIGN = 0x25;
const RIGHT_PARENTHESIS = 0x29;
const BACKSLASH = 0x5c;
const MAX_CALL_ARGUMENTS = 8192;
// Up to this length, appending characters is faster than creating a view of the bytes.
const MAX_SHORT_TEXT_LENGTH = 12;

export function isWhitespace(byte: number): boolean {
  return BYTE_CLASSES[byte] === WHITESPACE;
}

/** ISO 32000-2, 7.2.3: a regular character is neither whitespace nor a delimiter. */
export function isRegular(byte: number): boolean {
  return BYTE_CLASSES[byte] === REGULAR;
}

export function isDigit(byte: number): boolean {
  return byte >= DIGIT_ZERO && byte <= DIGIT_ZERO + 9;
}

/** Reads the lexical elements of PDF syntax between `position` and `end`. */
export class Scanner {
  readonly bytes: Uint8Array;
  position = 0;
  end: number;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
    this.end = bytes.length;
  }

  setRange(position: number, end = this.bytes.length): void {
    this.position = Math.max(0, Math.trunc(position));
    this.end = Math.min(end, this.bytes.length);
  }

  /** Skips whitespace and comments, and returns the next byte or, at the end, -1. */
  peekByte(): number {
    const { bytes, end } = this;
    let isInComment = false;
    for (let { position } = this; position < end; position += 1) {
      const byte = bytes[position];
      if (isInComment || byte === PERCENT_SIGN) {
        isInComment = byte !== LINE_FEED && byte !== CARRIAGE_RETURN;
      } else if (!isWhitespace(byte)) {
        this.position = position;
        return byte;
      }
    }
    this.position = end;
    return -1;
  }

  hasTextAt(position: number, text: string): boolean {
    for (let index = 0; index < text.length; index += 1) {
      if (position + index >= this.end || this.bytes[position + index] !== text.charCodeAt(index)) {
        return false;
      }
    }
    return true;
  }

  /** Consumes `keyword` if it is next. */
  skipKeyword(keyword: string): boolean {
    this.peekByte();
    const isNext = this.hasTextAt(this.position, keyword);
    if (isNext) {
      this.position += keyword.length;
    }
    return isNext;
  }

  /** Consumes the byte at `position` and the regular characters after it. */
  skipToken(): void {
    do {
      this.position += 1;
    } while (this.position < this.end && isRegular(this.bytes[this.position]));
  }

  /** Expects a left parenthesis at `position`. Returns false for a string that is never closed. */
  skipLiteralString(): boolean {
    const { bytes, end } = this;
    let openCount = 0;
    for (let { position } = this; position < end; position += 1) {
      const byte = bytes[position];
      if (byte === BACKSLASH) {
        position += 1;
      } else if (byte === LEFT_PARENTHESIS) {
        openCount += 1;
      } else if (byte === RIGHT_PARENTHESIS) {
        openCount -= 1;
      }
      if (openCount === 0) {
        this.position = position + 1;
        return true;
      }
    }
    this.position = end;
    return false;
  }

  /** Consumes everything up to and including the next greater-than sign. */
  skipHexString(): void {
    const { bytes, end } = this;
    let { position } = this;
    while (position < end && bytes[position] !== GREATER_THAN_SIGN) {
      position += 1;
    }
    this.position = Math.min(position + 1, end);
  }

  /** Returns the first position of `text` from `start` on, or -1. */
  findText(text: string, start: number): number {
    const bytes = this.bytes.subarray(0, this.end);
    let position = bytes.indexOf(text.charCodeAt(0), start);
    while (position !== -1 && !this.hasTextAt(position, text)) {
      position = bytes.indexOf(text.charCodeAt(0), position + 1);
    }
    return position;
  }

  /** Returns the last position of `text`, or -1. */
  findLastText(text: string): number {
    let position = this.end - 1;
    while (position >= 0 && !this.hasTextAt(position, text)) {
      position -= 1;
    }
    return position;
  }

  /** Consumes an unsigned integer. Returns -1 if none is next. */
  readInteger(): number {
    if (!isDigit(this.peekByte())) {
      return -1;
    }
    const { bytes, end } = this;
    let { position } = this;
    let value = 0;
    for (; position < end && isDigit(bytes[position]); position += 1) {
      value = value * 10 + bytes[position] - DIGIT_ZERO;
    }
    this.position = position;
    return value;
  }

  /** Returns one character per byte. TextDecoder cannot: its "latin1" is Windows-1252. */
  getText(start: number, end: number): string {
    let text = '';
    if (end - start <= MAX_SHORT_TEXT_LENGTH) {
      for (let offset = start; offset < Math.min(end, this.bytes.length); offset += 1) {
        text += String.fromCharCode(this.bytes[offset]);
      }
      return text;
    }
    for (let offset = start; offset < end; offset += MAX_CALL_ARGUMENTS) {
      const chunk = this.bytes.subarray(offset, Math.min(offset + MAX_CALL_ARGUMENTS, end));
      text += String(Reflect.apply(String.fromCharCode, undefined, chunk));
    }
    return text;
  }
}
