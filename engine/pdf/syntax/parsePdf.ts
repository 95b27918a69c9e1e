import { PDFContext, PDFHeader, PDFName, PDFRawStream, PDFRef } from '@cantoo/pdf-lib';

import { decodeStreamIfIntact } from '../decodeStream';
import { decryptObjects } from '../encryption/decryptObjects';
import { readEncryption, type Encryption } from '../encryption/Encryption';
import { lookupName, lookupNumber } from '../lookups';
import type { FileBody } from './FileBody';
import { MAX_OBJECT_NUMBER, ObjectParser } from './ObjectParser';
import { Scanner } from './Scanner';

export interface ParsedPdf {
  context: PDFContext;
  encryption: Encryption | undefined;
}

/** Parses and decrypts every object that `readBody` finds. */
export async function parsePdf(
  bytes: Uint8Array,
  password: string,
  readBody: (parser: ObjectParser) => FileBody,
): Promise<ParsedPdf> {
  const context = PDFContext.create();
  // Offsets count from the header, whatever precedes it.
  const headerOffset = Math.max(0, new Scanner(bytes).findText('%PDF-', 0));
  const parser = new ObjectParser(bytes.subarray(headerOffset), context);
  const [, major = '1', minor = '7'] = /^%PDF-([12])\.(\d)/.exec(parser.getText(0, 8)) ?? [];
  context.header = PDFHeader.forVersion(Number(major), Number(minor));

  const body = readBody(parser);
  for (const trailer of body.trailers) {
    for (const key of ['Root', 'Info', 'Encrypt', 'ID'] as const) {
      context.trailerInfo[key] = trailer.get(PDFName.of(key)) ?? context.trailerInfo[key];
    }
  }
  for (const { ref, value } of body.objects) {
    context.assign(ref, value);
  }
  const encryption = await readEncryption(context, password);
  context.trailerInfo.Encrypt = undefined;

  const objects = encryption ? await decryptObjects(body.objects, encryption.cipher) : body.objects;
  for (const { ref, value } of objects) {
    if (value instanceof PDFRawStream && lookupName(value.dict, 'Type') === 'ObjStm') {
      context.delete(ref);
      unpackObjectStream(ref, value, body);
    } else {
      context.assign(ref, value);
    }
  }
  return { context, encryption };
}

function unpackObjectStream(ref: PDFRef, stream: PDFRawStream, body: FileBody): void {
  const { context } = stream.dict;
  // A viewer treats the members of a corrupt object stream as missing, and shows the rest.
  const parser = new ObjectParser(decodeStreamIfIntact(stream) ?? new Uint8Array(), context);
  const firstOffset = lookupNumber(stream.dict, 'First') ?? 0;
  const memberCount = lookupNumber(stream.dict, 'N') ?? 0;
  const members: { objectNumber: number; offset: number }[] = [];
  while (members.length < memberCount) {
    const objectNumber = parser.readInteger();
    const relativeOffset = parser.readInteger();
    if (relativeOffset === -1 || objectNumber > MAX_OBJECT_NUMBER) {
      break;
    }
    members.push({ objectNumber, offset: firstOffset + relativeOffset });
  }
  members.sort((first, second) => first.offset - second.offset);
  for (const [index, { objectNumber, offset }] of members.entries()) {
    if (body.isCurrentMember(objectNumber, ref.objectNumber)) {
      parser.setRange(offset, members.at(index + 1)?.offset);
      context.assign(PDFRef.of(objectNumber), parser.parseObject());
    }
  }
}
