import { PDFDict, PDFName, type PDFContext, type PDFObject } from '@cantoo/pdf-lib';

import { isNumberByte, ObjectParser } from '../syntax/ObjectParser';
import { isDigit, isRegular, LEFT_PARENTHESIS, LESS_THAN_SIGN, SLASH } from '../syntax/Scanner';

const OPERAND_START_BYTES = new Set(Array.from('/[<(+-.', (text) => text.charCodeAt(0)));
const OPERAND_KEYWORDS = new Set(['true', 'false', 'null']);
const MAX_OPERATOR_LENGTH = 3;

/** Reads the operands and operators of a content stream. */
export class ContentParser extends ObjectParser {
  private readonly operatorsByCode = new Map<number, string>();

  /** Appends to `operands`, and returns the operator after them or, at the end, `undefined`. */
  readOperation(operands: PDFObject[]): string | undefined {
    for (let byte = this.peekByte(); byte !== -1; byte = this.peekByte()) {
      if (isDigit(byte) || OPERAND_START_BYTES.has(byte)) {
        operands.push(this.parseObject());
      } else if (isRegular(byte)) {
        const keyword = this.peekKeyword();
        if (isOperator(keyword)) {
          this.position += keyword.length;
          return keyword;
        }
        operands.push(this.parseObject());
      } else {
        // Viewers skip a closing delimiter that closes nothing.
        this.position += 1;
      }
    }
    return undefined;
  }

  /** Skips the operands, and returns the operator after them or, at the end, `undefined`. */
  readOperator(): string | undefined {
    for (let byte = this.peekByte(); byte !== -1; byte = this.peekByte()) {
      if (isNumberByte(byte)) {
        this.position += 1;
      } else if (byte === LEFT_PARENTHESIS) {
        this.skipLiteralString();
      } else if (byte === SLASH) {
        this.skipToken();
      } else if (byte === LESS_THAN_SIGN) {
        this.skipHexStringOrDict();
      } else if (isRegular(byte)) {
        const keyword = this.peekKeyword();
        this.position += keyword.length;
        if (isOperator(keyword)) {
          return keyword;
        }
      } else {
        this.position += 1;
      }
    }
    return undefined;
  }

  /** Reads the key and value pairs between an inline image's `BI` and `ID`. */
  readInlineImageEntries(context: PDFContext): PDFDict {
    const items: PDFObject[] = [];
    this.readOperation(items);
    const entries = PDFDict.withContext(context);
    for (let index = 0; index + 1 < items.length; index += 2) {
      const key = items[index];
      if (key instanceof PDFName) {
        entries.set(key, items[index + 1]);
      }
    }
    return entries;
  }

  /** Content has no references, and the end of `1 0 0 RG` looks like one. */
  protected override parseRef(): undefined {
    return undefined;
  }

  private skipHexStringOrDict(): void {
    if (this.hasTextAt(this.position, '<<')) {
      this.parseObject();
    } else {
      this.skipHexString();
    }
  }

  private peekKeyword(): string {
    const { bytes, end, position: start } = this;
    let position = start;
    let code = 0;
    for (; position < end && isRegular(bytes[position]); position += 1) {
      code = (code << 8) | bytes[position];
    }
    if (position - start > MAX_OPERATOR_LENGTH) {
      return this.getText(start, position);
    }
    let operator = this.operatorsByCode.get(code);
    if (operator === undefined) {
      operator = this.getText(start, position);
      this.operatorsByCode.set(code, operator);
    }
    return operator;
  }
}

function isOperator(keyword: string): boolean {
  return keyword.length <= MAX_OPERATOR_LENGTH || !OPERAND_KEYWORDS.has(keyword);
}
