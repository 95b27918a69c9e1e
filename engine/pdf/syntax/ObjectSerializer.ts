import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNumber,
  PDFRef,
  PDFStream,
  type PDFContext,
  type PDFObject,
} from '@cantoo/pdf-lib';

import { isSignatureContents } from '../encryption/ObjectCipher';
import { isString } from '../lookups';
import type { ByteWriter } from './ByteWriter';

export type StringEncrypter = (bytes: Uint8Array) => Uint8Array;

/**
 * Writes objects in PDF syntax. It numbers each indirect object when it first writes a reference
 * to it, so `objects` holds exactly what is reachable from what was written.
 */
export class ObjectSerializer {
  /** The object with number n is at index n - 1. */
  readonly objects: PDFObject[] = [];
  private readonly context: PDFContext;
  private readonly referenceTexts = new Map<PDFObject, string>();

  constructor(context: PDFContext) {
    this.context = context;
  }

  /** Returns "12 0 R" for a reference or a direct object, and "null" for a dangling reference. */
  getReferenceText(target: PDFObject): string {
    let text = this.referenceTexts.get(target);
    if (text === undefined) {
      const object = this.context.lookup(target);
      text = object ? `${this.objects.push(object)} 0 R` : 'null';
      this.referenceTexts.set(target, text);
    }
    return text;
  }

  writeValue(output: ByteWriter, value: PDFObject, encrypt?: StringEncrypter): void {
    if (value instanceof PDFName || value instanceof PDFNumber) {
      output.writeText(value.toString());
    } else if (value instanceof PDFRef || value instanceof PDFStream) {
      output.writeText(this.getReferenceText(value));
    } else if (value instanceof PDFDict) {
      this.writeDict(output, value, encrypt);
    } else if (value instanceof PDFArray) {
      this.writeArray(output, value, encrypt);
    } else if (encrypt && isString(value)) {
      output.writeText(PDFHexString.fromBytes(encrypt(value.asBytes())).toString());
    } else {
      output.writeText(value.toString());
    }
  }

  private writeDict(output: ByteWriter, dict: PDFDict, encrypt?: StringEncrypter): void {
    const keys = dict.keys();
    const values = dict.values();
    output.writeText('<<');
    for (let index = 0; index < keys.length; index += 1) {
      const isExempt = encrypt && isSignatureContents(dict, keys[index]);
      output.writeText(keys[index].asString());
      output.writeText(' ');
      this.writeValue(output, values[index], isExempt ? undefined : encrypt);
    }
    output.writeText('>>');
  }

  private writeArray(output: ByteWriter, array: PDFArray, encrypt?: StringEncrypter): void {
    output.writeText('[');
    for (let index = 0; index < array.size(); index += 1) {
      if (index > 0) {
        output.writeText(' ');
      }
      this.writeValue(output, array.get(index), encrypt);
    }
    output.writeText(']');
  }
}
