import type { PDFContext, PDFObject, PDFStream } from '@cantoo/pdf-lib';
import { zlibSync } from 'fflate';

import { ByteWriter } from './ByteWriter';
import type { ObjectSerializer } from './ObjectSerializer';

const MAX_MEMBER_COUNT = 500;

export interface ObjectStream {
  stream: PDFStream;
  memberNumbers: number[];
}

/** Packs objects into compressed object streams (ISO 32000-2, 7.5.7). */
export class ObjectStreamBuilder {
  private readonly context: PDFContext;
  private readonly serializer: ObjectSerializer;
  private readonly objectStreams: ObjectStream[] = [];
  private readonly header = new ByteWriter();
  private readonly body = new ByteWriter();
  private memberNumbers: number[] = [];

  constructor(context: PDFContext, serializer: ObjectSerializer) {
    this.context = context;
    this.serializer = serializer;
  }

  addMember(objectNumber: number, object: PDFObject): void {
    this.memberNumbers.push(objectNumber);
    this.header.writeText(`${objectNumber} ${this.body.length} `);
    this.serializer.writeValue(this.body, object);
    this.body.writeText('\n');
    if (this.memberNumbers.length === MAX_MEMBER_COUNT) {
      this.closeStream();
    }
  }

  finishStreams(): ObjectStream[] {
    if (this.memberNumbers.length > 0) {
      this.closeStream();
    }
    return this.objectStreams;
  }

  private closeStream(): void {
    const { header, body, memberNumbers } = this;
    const firstOffset = header.length;
    header.writeBytes(body.takeBytes());
    const stream = this.context.stream(zlibSync(header.takeBytes(), { level: 1 }), {
      Type: 'ObjStm',
      N: memberNumbers.length,
      First: firstOffset,
      Filter: 'FlateDecode',
    });
    this.objectStreams.push({ stream, memberNumbers });
    this.memberNumbers = [];
  }
}
