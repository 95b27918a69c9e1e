import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFRef,
  PDFStream,
  type PDFContext,
  type PDFDocument,
  type PDFObject,
} from '@cantoo/pdf-lib';
import CRC32 from 'crc-32';
import { groupBy } from 'es-toolkit';

import { findReachableStreams, visitDirectValues } from '../../pdf/findReachableObjects';
import { listAppearanceStreams } from '../../pdf/listAppearanceStreams';
import { lookupName } from '../../pdf/lookups';

// Other indirect dictionaries, such as layers, differ by identity even when their entries match.
const VALUE_DICT_TYPES = new Set(['Font', 'FontDescriptor', 'Encoding', 'ExtGState']);
const MAX_REFERENCE_DEPTH = 16;

/** Points all references to equal streams at one of them. Returns the streams that remain. */
export function mergeDuplicateStreams(document: PDFDocument): [PDFRef, PDFStream][] {
  const { context } = document;
  // Viewers redraw a field's appearance in place, which would change every field that shared it.
  const appearances = new Set(
    document.getPages().flatMap(({ node }) => listAppearanceStreams(node)),
  );
  const streams = findReachableStreams(context);
  const sharableStreams = streams.filter(([, stream]) => !appearances.has(stream));
  const candidates = Object.values(
    groupBy(sharableStreams, ([, stream]) => stream.getContentsSize()),
  )
    .filter((group) => group.length > 1)
    .flat();

  const identifier = new ContentIdentifier(context);
  const refsByContentId = new Map<string, PDFRef>();
  const replacements = new Map<PDFObject, PDFRef>();
  for (const [ref] of candidates) {
    const contentId = identifier.getContentId(ref, 0);
    const firstRef = refsByContentId.get(contentId);
    if (firstRef) {
      replacements.set(ref, firstRef);
    } else {
      refsByContentId.set(contentId, ref);
    }
  }
  if (replacements.size > 0) {
    replaceReferences(context, replacements);
  }
  return streams.filter(([ref]) => !replacements.has(ref));
}

function replaceReferences(context: PDFContext, replacements: Map<PDFObject, PDFRef>): void {
  for (const [, object] of context.enumerateIndirectObjects()) {
    visitDirectValues(object, (container) => {
      if (container instanceof PDFDict) {
        for (const [key, value] of container.entries()) {
          container.set(key, replacements.get(value) ?? value);
        }
      } else if (container instanceof PDFArray) {
        for (const [index, value] of container.asArray().entries()) {
          container.set(index, replacements.get(value) ?? value);
        }
      }
    });
  }
}

/** Gives two objects the same id only if they, and all that they refer to, are interchangeable. */
class ContentIdentifier {
  private readonly context: PDFContext;
  private readonly idsByRef = new Map<PDFRef, string>();
  private readonly firstRefsByDescription = new Map<string, PDFRef>();

  constructor(context: PDFContext) {
    this.context = context;
  }

  getContentId(ref: PDFRef, depth: number): string {
    const object = this.context.lookup(ref);
    if (
      !this.idsByRef.has(ref) &&
      object &&
      isComparedByValue(object) &&
      depth < MAX_REFERENCE_DEPTH
    ) {
      // An object in a cycle meets this entry and so equals only itself.
      this.idsByRef.set(ref, ref.tag);
      const description = this.describeValue(object, depth);
      const firstRef = this.firstRefsByDescription.get(description);
      if (!firstRef) {
        this.firstRefsByDescription.set(description, ref);
      } else if (haveEqualData(object, this.context.lookup(firstRef))) {
        this.idsByRef.set(ref, firstRef.tag);
      }
    }
    return this.idsByRef.get(ref) ?? ref.tag;
  }

  private describeValue(value: PDFObject, depth: number): string {
    if (value instanceof PDFRef) {
      return this.getContentId(value, depth + 1);
    }
    if (value instanceof PDFStream) {
      return `${this.describeValue(value.dict, depth)} stream ${CRC32.buf(value.getContents())}`;
    }
    if (value instanceof PDFArray) {
      return `[${value
        .asArray()
        .map((item) => this.describeValue(item, depth))
        .join(' ')}]`;
    }
    if (value instanceof PDFDict) {
      const entries = value
        .entries()
        .filter(([key]) => key !== PDFName.Length)
        .map(([key, item]) => `${key.asString()} ${this.describeValue(item, depth)}`);
      return `<<${entries.sort().join(' ')}>>`;
    }
    return value.toString();
  }
}

function isComparedByValue(object: PDFObject): boolean {
  return !(object instanceof PDFDict) || VALUE_DICT_TYPES.has(lookupName(object, 'Type') ?? '');
}

/** Rules out a collision of checksums. */
function haveEqualData(first: PDFObject, second: PDFObject | undefined): boolean {
  const [firstBytes, secondBytes] = [first, second].map((object) =>
    object instanceof PDFStream ? object.getContents() : new Uint8Array(),
  );
  let offset = 0;
  while (offset < firstBytes.length && firstBytes[offset] === secondBytes[offset]) {
    offset += 1;
  }
  return offset === firstBytes.length && offset === secondBytes.length;
}
