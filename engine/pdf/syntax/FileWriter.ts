import {
  mergeUint8Arrays,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNumber,
  PDFStream,
  type PDFContext,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { zlibSync } from 'fflate';

import { readFileId, type Encryption } from '../encryption/Encryption';
import { ByteWriter } from './ByteWriter';
import { ObjectSerializer, type StringEncrypter } from './ObjectSerializer';

const OBJECTS_PER_OBJECT_STREAM = 500;
const FAST_DEFLATE = { level: 1 } as const;
const MIN_COMPRESSED_TABLE_BYTES = 1024;
const FILE_ID_BYTES = 16;
const ENTRY_TYPE = { uncompressed: 1, compressed: 2 };
// The type, the offset or object stream number, and the index in the object stream.
const ENTRY_WIDTHS = '[1 4 2]';
const ENTRY_SIZE_BYTES = 7;

interface ObjectStream {
  stream: PDFStream;
  memberNumbers: number[];
}

/** Writes the objects that Root and Info reach as a file with one revision. Use it once. */
export class FileWriter {
  private readonly context: PDFContext;
  private readonly encryption: Encryption | undefined;
  private readonly serializer: ObjectSerializer;
  /** Everything but stream data, which is copied only once, into the finished file. */
  private readonly syntax = new ByteWriter();
  private readonly streamData: { syntaxOffset: number; bytes: Uint8Array }[] = [];
  private streamByteCount = 0;
  private readonly offsetsByObjectNumber = new Map<number, number>();
  private readonly objectStreams: ObjectStream[] = [];
  private readonly memberSyntax = new ByteWriter();
  private readonly memberIndex = new ByteWriter();
  private memberNumbers: number[] = [];

  constructor(context: PDFContext, encryption: Encryption | undefined) {
    this.context = context;
    this.encryption = encryption;
    this.serializer = new ObjectSerializer(context);
  }

  async writeFile(useObjectStreams: boolean): Promise<Uint8Array<ArrayBuffer>> {
    const { objects } = this.serializer;
    const trailerEntries = this.getTrailerEntries();
    this.syntax.writeText(`%PDF-${this.context.header.getVersionString()}\n%\xE2\xE3\xCF\xD3\n`);
    // `objects` grows as its items are written.
    for (let objectNumber = 1; objectNumber <= objects.length; objectNumber += 1) {
      const object = objects[objectNumber - 1];
      if (object instanceof PDFStream) {
        await this.writeStream(objectNumber, object);
      } else if (object === this.encryption?.dictionary) {
        this.writeObject(objectNumber, object);
      } else if (useObjectStreams && !this.isEncryptedCatalog(object)) {
        this.addMember(objectNumber, object);
      } else {
        this.writeObject(objectNumber, object, this.getStringEncrypter(objectNumber));
      }
    }
    this.closeObjectStream();
    for (const [index, { stream }] of this.objectStreams.entries()) {
      await this.writeStream(objects.length + 1 + index, stream);
    }

    const crossReferenceOffset = this.getOffset();
    if (useObjectStreams) {
      this.writeCrossReferenceStream(trailerEntries);
    } else {
      this.writeCrossReferenceTable(trailerEntries);
    }
    this.syntax.writeText(`startxref\n${crossReferenceOffset}\n%%EOF\n`);
    return this.joinParts();
  }

  private getTrailerEntries(): string {
    const { context, encryption, serializer } = this;
    const { Root, Info } = context.trailerInfo;
    const revisionId = crypto.getRandomValues(new Uint8Array(FILE_ID_BYTES));
    const fileId = encryption?.fileId ?? readFileId(context) ?? revisionId;
    const ids = [fileId, revisionId].map((id) => PDFHexString.fromBytes(id).toString());
    let text = `/ID [${ids.join(' ')}]`;
    for (const [key, value] of Object.entries({ Root, Info, Encrypt: encryption?.dictionary })) {
      if (value && context.lookup(value) instanceof PDFDict) {
        text += `/${key} ${serializer.getReferenceText(value)}`;
      }
    }
    return text;
  }

  /** Acrobat cannot open an encrypted file whose catalog is in an object stream. */
  private isEncryptedCatalog(object: PDFObject): boolean {
    const { context, encryption } = this;
    return encryption !== undefined && object === context.lookup(context.trailerInfo.Root);
  }

  private getOffset(): number {
    return this.syntax.length + this.streamByteCount;
  }

  private getStringEncrypter(objectNumber: number): StringEncrypter | undefined {
    const cipher = this.encryption?.cipher;
    return (
      cipher && ((bytes) => cipher.encryptString({ objectNumber, generationNumber: 0 }, bytes))
    );
  }

  private beginObject(objectNumber: number): void {
    this.offsetsByObjectNumber.set(objectNumber, this.getOffset());
    this.syntax.writeText(`${objectNumber} 0 obj\n`);
  }

  private writeObject(objectNumber: number, object: PDFObject, encrypt?: StringEncrypter): void {
    this.beginObject(objectNumber);
    this.serializer.writeValue(this.syntax, object, encrypt);
    this.syntax.writeText('\nendobj\n');
  }

  private async writeStream(objectNumber: number, stream: PDFStream): Promise<void> {
    const bytes = this.encryption
      ? await this.encryption.cipher.encryptStream({ objectNumber, generationNumber: 0 }, stream)
      : stream.getContents();
    stream.dict.set(PDFName.Length, PDFNumber.of(bytes.length));
    this.beginObject(objectNumber);
    this.serializer.writeValue(this.syntax, stream.dict, this.getStringEncrypter(objectNumber));
    this.writeStreamData(bytes);
  }

  private writeStreamData(bytes: Uint8Array): void {
    this.syntax.writeText('\nstream\n');
    this.streamData.push({ syntaxOffset: this.syntax.length, bytes });
    this.streamByteCount += bytes.length;
    this.syntax.writeText('\nendstream\nendobj\n');
  }

  private addMember(objectNumber: number, object: PDFObject): void {
    this.memberNumbers.push(objectNumber);
    this.memberIndex.writeText(`${objectNumber} ${this.memberSyntax.length} `);
    this.serializer.writeValue(this.memberSyntax, object);
    this.memberSyntax.writeText('\n');
    if (this.memberNumbers.length === OBJECTS_PER_OBJECT_STREAM) {
      this.closeObjectStream();
    }
  }

  private closeObjectStream(): void {
    const { memberNumbers } = this;
    if (memberNumbers.length === 0) {
      return;
    }
    const index = this.memberIndex.takeBytes();
    const bytes = zlibSync(mergeUint8Arrays([index, this.memberSyntax.takeBytes()]), FAST_DEFLATE);
    const stream = this.context.stream(bytes, {
      Type: 'ObjStm',
      N: memberNumbers.length,
      First: index.length,
      Filter: 'FlateDecode',
    });
    this.objectStreams.push({ stream, memberNumbers });
    this.memberNumbers = [];
  }

  private writeCrossReferenceTable(trailerEntries: string): void {
    const size = this.serializer.objects.length + 1;
    this.syntax.writeText(`xref\n0 ${size}\n0000000000 65535 f \n`);
    for (const offset of this.offsetsByObjectNumber.values()) {
      this.syntax.writeText(`${String(offset).padStart(10, '0')} 00000 n \n`);
    }
    this.syntax.writeText(`trailer\n<</Size ${size}${trailerEntries}>>\n`);
  }

  private writeCrossReferenceStream(trailerEntries: string): void {
    const firstStreamNumber = this.serializer.objects.length + 1;
    const size = firstStreamNumber + this.objectStreams.length + 1;
    this.beginObject(size - 1);

    const entries = new DataView(new ArrayBuffer(size * ENTRY_SIZE_BYTES));
    const setEntry = (objectNumber: number, type: number, location: number, index = 0): void => {
      entries.setUint8(objectNumber * ENTRY_SIZE_BYTES, type);
      entries.setUint32(objectNumber * ENTRY_SIZE_BYTES + 1, location);
      entries.setUint16(objectNumber * ENTRY_SIZE_BYTES + 5, index);
    };
    for (const [objectNumber, offset] of this.offsetsByObjectNumber) {
      setEntry(objectNumber, ENTRY_TYPE.uncompressed, offset);
    }
    for (const [streamIndex, { memberNumbers }] of this.objectStreams.entries()) {
      for (const [index, objectNumber] of memberNumbers.entries()) {
        setEntry(objectNumber, ENTRY_TYPE.compressed, firstStreamNumber + streamIndex, index);
      }
    }

    const table = new Uint8Array(entries.buffer);
    const isCompressed = table.length >= MIN_COMPRESSED_TABLE_BYTES;
    const bytes = isCompressed ? zlibSync(table, FAST_DEFLATE) : table;
    this.syntax.writeText(`<</Type /XRef/Size ${size}/W ${ENTRY_WIDTHS}${trailerEntries}`);
    this.syntax.writeText(`${isCompressed ? '/Filter /FlateDecode' : ''}/Length ${bytes.length}>>`);
    this.writeStreamData(bytes);
  }

  private joinParts(): Uint8Array<ArrayBuffer> {
    const file = new Uint8Array(this.getOffset());
    const syntax = this.syntax.takeBytes();
    let syntaxStart = 0;
    let streamByteCount = 0;
    for (const { syntaxOffset, bytes } of this.streamData) {
      file.set(syntax.subarray(syntaxStart, syntaxOffset), syntaxStart + streamByteCount);
      file.set(bytes, syntaxOffset + streamByteCount);
      syntaxStart = syntaxOffset;
      streamByteCount += bytes.length;
    }
    file.set(syntax.subarray(syntaxStart), syntaxStart + streamByteCount);
    return file;
  }
}
