import { PDFArray, PDFDict, PDFName, PDFNull, type PDFObject } from '@cantoo/pdf-lib';

import { ObjectParser } from '../../pdf/syntax/ObjectParser';

const TRAILER_KEYS = ['Size', 'Root'];
const OBJECT_TERMINATORS = ['endobj', 'stream'];

/** Records the first error in each top-level object, which `ObjectParser` passes over. */
export class CheckingParser extends ObjectParser {
  readonly errorOffsets = new Set<number>();
  private firstErrorOffset: number | undefined;

  override parseObject(depth = 0): PDFObject {
    this.peekByte();
    const start = this.position;
    const value = super.parseObject(depth);
    if (!this.isWellFormed(value, start)) {
      this.firstErrorOffset ??= start;
    }
    if (depth === 0) {
      this.finishObject(value);
    }
    return value;
  }

  private isWellFormed(value: PDFObject, start: number): boolean {
    if (value instanceof PDFDict) {
      return this.hasTextAt(this.position - '>>'.length, '>>');
    }
    if (value instanceof PDFArray) {
      return this.hasTextAt(this.position - ']'.length, ']');
    }
    return value !== PDFNull || this.hasTextAt(start, 'null');
  }

  private finishObject(value: PDFObject): void {
    const isTrailer =
      value instanceof PDFDict && TRAILER_KEYS.some((key) => value.has(PDFName.of(key)));
    this.peekByte();
    if (
      !isTrailer &&
      !OBJECT_TERMINATORS.some((keyword) => this.hasTextAt(this.position, keyword))
    ) {
      this.firstErrorOffset ??= this.position;
    }
    if (this.firstErrorOffset !== undefined) {
      this.errorOffsets.add(this.firstErrorOffset);
    }
    this.firstErrorOffset = undefined;
  }
}
