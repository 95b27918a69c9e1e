import { mergeUint8Arrays, type PDFContext, type PDFObject, type PDFStream } from '@cantoo/pdf-lib';

import { transformBytes } from '../transformBytes';
import { ByteWriter } from './ByteWriter';
import type { ObjectSerializer } from './ObjectSerializer';

const MAX_MEMBER_COUNT = 500;

interface ObjectStream {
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

  get isFull(): boolean {
    return this.memberNumbers.length >= MAX_MEMBER_COUNT;
  }

  addMember(objectNumber: number, object: PDFObject): void {
    this.memberNumbers.push(objectNumber);
    this.header.writeText(`${objectNumber} ${this.body.length} `);
    this.serializer.writeValue(this.body, object);
    this.body.writeText('\n');
  }

  async finishStreams(): Promise<ObjectStream[]> {
    if (this.memberNumbers.length > 0) {
      await this.closeStream();
    }
    return this.objectStreams;
  }

  /** The next member starts a new stream. */
  async closeStream(): Promise<void> {
    const { header, body, memberNumbers } = this;
    const firstOffset = header.length;
    header.writeBytes(body.takeBytes());
    const chunks: Uint8Array[] = [];
    await transformBytes(header.takeBytes(), new CompressionStream('deflate'), (chunk) =>
      chunks.push(chunk),
    );
    const stream = this.context.stream(mergeUint8Arrays(chunks), {
      Type: 'ObjStm',
      N: memberNumbers.length,
      First: firstOffset,
      Filter: 'FlateDecode',
    });
    this.objectStreams.push({ stream, memberNumbers });
    this.memberNumbers = [];
  }
}
