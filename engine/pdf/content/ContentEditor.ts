import {
  mergeUint8Arrays,
  PDFDict,
  PDFName,
  PDFStream,
  typedArrayFor,
  type PDFObject,
  type PDFRawStream,
} from '@cantoo/pdf-lib';
import { zlibSync } from 'fflate';

import { decodeStream } from '../decodeStream';
import { deleteEntries } from '../deleteEntries';
import { lookupDict, lookupNumber } from '../lookups';
import { findUnusedOperations } from './findUnusedOperations';
import { parseContent, type ContentOperation } from './parseContent';
import { readPageContent } from './readPageContent';

/** The entries of marked content and of structure elements that repeat or describe content. */
export const ALTERNATE_TEXT_KEYS = ['ActualText', 'Alt', 'E'];

/** Edits the content of a page or a stream. Operations that are not edited keep their bytes. */
export class ContentEditor {
  readonly operations: ContentOperation[];
  /** A copy of the owner's resources, to which edits may add. */
  readonly resources: PDFDict;
  private readonly owner: PDFDict | PDFStream;
  private readonly parent: ContentEditor | undefined;
  private readonly bytes: Uint8Array;
  private readonly replacements = new Map<ContentOperation, string>();
  private readonly removedOperations = new Set<ContentOperation>();

  /** `parent` edits the content that uses `owner`. Throws `damagedPdf` for corrupt content. */
  constructor(owner: PDFDict | PDFStream, parent?: ContentEditor) {
    const dict = owner instanceof PDFStream ? owner.dict : owner;
    const resources = lookupDict(dict, 'Resources') ?? parent?.resources;
    this.owner = owner;
    this.parent = parent;
    this.resources = resources?.clone() ?? dict.context.obj({});
    this.bytes = owner instanceof PDFStream ? decodeStream(owner) : readPageContent(owner);
    this.operations = [...parseContent(this.bytes, dict.context, resources)];
  }

  /** As viewers do, it asks the enclosing content for a name that is not defined here. */
  lookupResource(category: string, name: PDFObject | undefined): PDFObject | undefined {
    if (!(name instanceof PDFName)) {
      return undefined;
    }
    const resource = lookupDict(this.resources, category)?.lookup(name);
    return resource ?? this.parent?.lookupResource(category, name);
  }

  /** Returns the property list of a `BDC` operation. */
  lookupProperties({ operands }: ContentOperation): PDFDict | undefined {
    const properties = this.lookupResource('Properties', operands.at(1)) ?? operands.at(1);
    return properties instanceof PDFDict ? properties : undefined;
  }

  replaceOperation(operation: ContentOperation, operators: string): void {
    this.replacements.set(operation, operators);
  }

  /** `stateOperators` take the operation's position, and must paint nothing. */
  removeOperation(operation: ContentOperation, stateOperators = ''): void {
    this.replacements.set(operation, stateOperators);
    this.removedOperations.add(operation);
  }

  hasChanges(): boolean {
    return this.replacements.size > 0;
  }

  /** Returns the identifiers by which the structure tree refers to edited content. */
  findChangedContentIds(): number[] {
    return this.findChangedSections().flatMap(
      (section) => lookupNumber(this.lookupProperties(section), 'MCID') ?? [],
    );
  }

  /** Returns the edited content as a new stream, and leaves the owner as it is. */
  createStream(): PDFRawStream {
    const { owner, resources } = this;
    const stream = resources.context.stream(zlibSync(this.serializeContent(), { level: 3 }));
    if (owner instanceof PDFStream) {
      for (const [key, value] of owner.dict.entries()) {
        stream.dict.set(key, value);
      }
      stream.dict.set(PDFName.Resources, resources);
    }
    setFlateFilter(stream.dict);
    return stream;
  }

  /** Writes the edited content to the owner. */
  commitChanges(): void {
    const { owner, resources } = this;
    const stream = this.createStream();
    if (owner instanceof PDFStream) {
      owner.updateContents(stream.contents);
      owner.dict.set(PDFName.Resources, resources);
      setFlateFilter(owner.dict);
    } else {
      owner.set(PDFName.Contents, resources.context.register(stream));
      owner.set(PDFName.Resources, resources);
    }
  }

  private serializeContent(): Uint8Array {
    const replacements = new Map(this.replacements);
    for (const section of this.findChangedSections()) {
      const properties = this.lookupProperties(section)?.clone();
      if (!replacements.has(section) && deleteEntries(properties, ALTERNATE_TEXT_KEYS) > 0) {
        const contentId = lookupNumber(properties, 'MCID');
        const entries = contentId === undefined ? '' : `/MCID ${contentId}`;
        replacements.set(section, `${section.operands[0].toString()} <<${entries}>> BDC`);
      }
    }
    for (const operation of findUnusedOperations(this.operations, this.removedOperations)) {
      replacements.set(operation, '');
    }

    const chunks: Uint8Array[] = [];
    let keptStart: number | undefined;
    for (const operation of this.operations) {
      const replacement = replacements.get(operation);
      if (replacement === undefined) {
        keptStart ??= operation.start;
      } else if (keptStart !== undefined || replacement !== '') {
        chunks.push(this.bytes.subarray(keptStart ?? operation.start, operation.start));
        chunks.push(typedArrayFor(` ${replacement}\n`));
        keptStart = undefined;
      }
    }
    chunks.push(this.bytes.subarray(keptStart ?? this.bytes.length));
    return mergeUint8Arrays(chunks);
  }

  /** Returns the operations that begin a marked-content section with an edit in it. */
  private findChangedSections(): ContentOperation[] {
    const changedSections: ContentOperation[] = [];
    // The innermost open sections. An edit changes all that are open, and so empties the stack.
    const unchangedSections: ContentOperation[] = [];
    for (const operation of this.operations) {
      if (operation.operator === 'BDC' || operation.operator === 'BMC') {
        unchangedSections.push(operation);
      } else if (operation.operator === 'EMC') {
        unchangedSections.pop();
      } else if (unchangedSections.length > 0 && this.replacements.has(operation)) {
        unchangedSections.splice(0).forEach((section) => changedSections.push(section));
      }
    }
    return changedSections;
  }
}

function setFlateFilter(dict: PDFDict): void {
  deleteEntries(dict, ['DecodeParms', 'DL']);
  dict.set(PDFName.of('Filter'), PDFName.FlateDecode);
}
