import { zlibSync } from 'fflate';

import type { ByteWriter } from './ByteWriter';
import { ENTRY_TYPE } from './readCrossReference';

const MIN_COMPRESSED_TABLE_BYTES = 1024;
// The type, the offset or object stream number, and the index in the object stream.
const ENTRY_WIDTHS = '[1 4 2]';
const ENTRY_SIZE_BYTES = 7;

/** Collects where each object of a file is. Object numbers have to run from 1 without a gap. */
export class CrossReferenceWriter {
  private readonly offsetsByObjectNumber = new Map<number, number>();
  private readonly memberNumbersByStreamNumber = new Map<number, number[]>();
  /** Includes the entry of the free object 0. */
  private entryCount = 1;

  addObject(objectNumber: number, offset: number): void {
    this.offsetsByObjectNumber.set(objectNumber, offset);
    this.entryCount += 1;
  }

  addMembers(objectStreamNumber: number, memberNumbers: number[]): void {
    this.memberNumbersByStreamNumber.set(objectStreamNumber, memberNumbers);
    this.entryCount += memberNumbers.length;
  }

  /** Expects that the objects were added in order, and none as a member. */
  writeTable(output: ByteWriter, trailerEntries: string): void {
    output.writeText(`xref\n0 ${this.entryCount}\n0000000000 65535 f \n`);
    for (const offset of this.offsetsByObjectNumber.values()) {
      output.writeText(`${String(offset).padStart(10, '0')} 00000 n \n`);
    }
    output.writeText(`trailer\n<</Size ${this.entryCount}${trailerEntries}>>\n`);
  }

  /** Writes a cross-reference stream as the file's last object, which starts at `offset`. */
  writeStream(output: ByteWriter, trailerEntries: string, offset: number): void {
    const objectNumber = this.entryCount;
    this.addObject(objectNumber, offset);
    const table = this.encodeEntries();
    const isCompressed = table.length >= MIN_COMPRESSED_TABLE_BYTES;
    const bytes = isCompressed ? zlibSync(table, { level: 1 }) : table;
    output.writeText(`${objectNumber} 0 obj\n`);
    output.writeText(`<</Type /XRef/Size ${this.entryCount}/W ${ENTRY_WIDTHS}${trailerEntries}`);
    output.writeText(`${isCompressed ? '/Filter /FlateDecode' : ''}/Length ${bytes.length}>>`);
    output.writeText('\nstream\n');
    output.writeBytes(bytes);
    output.writeText('\nendstream\nendobj\n');
  }

  private encodeEntries(): Uint8Array {
    const entries = new DataView(new ArrayBuffer(this.entryCount * ENTRY_SIZE_BYTES));
    const setEntry = (objectNumber: number, type: number, location: number, index = 0): void => {
      entries.setUint8(objectNumber * ENTRY_SIZE_BYTES, type);
      entries.setUint32(objectNumber * ENTRY_SIZE_BYTES + 1, location);
      entries.setUint16(objectNumber * ENTRY_SIZE_BYTES + 5, index);
    };
    for (const [objectNumber, offset] of this.offsetsByObjectNumber) {
      setEntry(objectNumber, ENTRY_TYPE.uncompressed, offset);
    }
    for (const [streamNumber, memberNumbers] of this.memberNumbersByStreamNumber) {
      for (const [index, objectNumber] of memberNumbers.entries()) {
        setEntry(objectNumber, ENTRY_TYPE.compressed, streamNumber, index);
      }
    }
    return new Uint8Array(entries.buffer);
  }
}
