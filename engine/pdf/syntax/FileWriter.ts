import {
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNumber,
  PDFStream,
  type PDFContext,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { sumBy } from 'es-toolkit';

import { readFileId, type Encryption } from '../encryption/Encryption';
import { ChunkWriter, type ChunkConsumer } from './ChunkWriter';
import { CrossReferenceWriter } from './CrossReferenceWriter';
import { ObjectSerializer, type StringEncrypter } from './ObjectSerializer';
import { ObjectStreamBuilder } from './ObjectStreamBuilder';

const FILE_ID_BYTES = 16;

/** Writes the objects that Root and Info reach as a file with one revision. Use it once. */
export class FileWriter {
  private readonly context: PDFContext;
  private readonly encryption: Encryption | undefined;
  private readonly serializer: ObjectSerializer;
  private readonly output: ChunkWriter;
  private readonly crossReference = new CrossReferenceWriter();

  constructor(
    context: PDFContext,
    encryption: Encryption | undefined,
    consumeChunk: ChunkConsumer,
  ) {
    this.context = context;
    this.encryption = encryption;
    this.serializer = new ObjectSerializer(context);
    this.output = new ChunkWriter(consumeChunk);
  }

  async writeFile(useObjectStreams: boolean): Promise<void> {
    const { output, crossReference } = this;
    const trailerEntries = this.getTrailerEntries();
    output.buffer.writeText(`%PDF-${this.context.header.getVersionString()}\n%\xE2\xE3\xCF\xD3\n`);
    await this.writeBody(useObjectStreams);
    const { offset } = output;
    if (useObjectStreams) {
      crossReference.writeStream(output.buffer, trailerEntries, offset);
    } else {
      crossReference.writeTable(output.buffer, trailerEntries);
    }
    output.buffer.writeText(`startxref\n${offset}\n%%EOF\n`);
    await output.close();
  }

  private async writeBody(useObjectStreams: boolean): Promise<void> {
    const { objects } = this.serializer;
    const objectStreams = new ObjectStreamBuilder(this.context, this.serializer);
    // `objects` grows as its items are written.
    for (let objectNumber = 1; objectNumber <= objects.length; objectNumber += 1) {
      const object = objects[objectNumber - 1];
      if (object instanceof PDFStream) {
        await this.writeStream(objectNumber, object);
      } else if (object === this.encryption?.dictionary) {
        this.writeObject(objectNumber, object);
      } else if (useObjectStreams && !this.isEncryptedCatalog(object)) {
        objectStreams.addMember(objectNumber, object);
      } else {
        this.writeObject(objectNumber, object, this.getStringEncrypter(objectNumber));
      }
      if (objectStreams.isFull) {
        await objectStreams.closeStream();
      }
      if (this.output.isFull) {
        await this.output.flush();
      }
    }
    const finishedStreams = await objectStreams.finishStreams();
    for (const [index, { stream, memberNumbers }] of finishedStreams.entries()) {
      const objectNumber = objects.length + 1 + index;
      this.crossReference.addMembers(objectNumber, memberNumbers);
      await this.writeStream(objectNumber, stream);
    }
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

  private getStringEncrypter(objectNumber: number): StringEncrypter | undefined {
    const cipher = this.encryption?.cipher;
    return (
      cipher && ((bytes) => cipher.encryptString({ objectNumber, generationNumber: 0 }, bytes))
    );
  }

  private beginObject(objectNumber: number, value: PDFObject, encrypt?: StringEncrypter): void {
    const { buffer, offset } = this.output;
    this.crossReference.addObject(objectNumber, offset);
    buffer.writeText(`${objectNumber} 0 obj\n`);
    this.serializer.writeValue(buffer, value, encrypt);
  }

  private writeObject(objectNumber: number, object: PDFObject, encrypt?: StringEncrypter): void {
    this.beginObject(objectNumber, object, encrypt);
    this.output.buffer.writeText('\nendobj\n');
  }

  private async writeStream(objectNumber: number, stream: PDFStream): Promise<void> {
    const parts = this.encryption
      ? await this.encryption.cipher.encryptStream({ objectNumber, generationNumber: 0 }, stream)
      : [stream.getContents()];
    stream.dict.set(PDFName.Length, PDFNumber.of(sumBy(parts, (part) => part.length)));
    this.beginObject(objectNumber, stream.dict, this.getStringEncrypter(objectNumber));
    this.output.buffer.writeText('\nstream\n');
    for (const part of parts) {
      await this.output.writeBytes(part);
    }
    this.output.buffer.writeText('\nendstream\nendobj\n');
  }
}
