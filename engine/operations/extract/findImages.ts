import { arrayAsString, PDFStream, type PDFDict, type PDFDocument } from '@cantoo/pdf-lib';

import { hasErrorCode } from '../../../src/core/AppError';
import { readPageContent } from '../../pdf/content/readPageContent';
import { decodeStream } from '../../pdf/decodeStream';
import type { FillColor } from '../../pdf/images/withImagePage';
import { listAppearanceStreams } from '../../pdf/listAppearanceStreams';
import { lookupDict, lookupName, lookupValues } from '../../pdf/lookups';
import { listPaintedStreams, type PaintedStreams } from './listPaintedStreams';

export interface PaintedImage {
  stream: PDFStream;
  pageIndexes: number[];
  /** What a stencil is first painted with. */
  fillColor: FillColor | undefined;
}

/** What a form takes from the content that paints it. */
interface InheritedState {
  resources: PDFDict | undefined;
  fillColor: FillColor | undefined;
}

/** Returns each image that a page or its annotations paint, once, in page order. */
export function findImages(document: PDFDocument): PaintedImage[] {
  const indirectObjects = new Set(
    document.context.enumerateIndirectObjects().map(([, object]) => object),
  );
  // An inline image has no identity, so its repeats are recognized by their content.
  const getKey = (image: PDFStream): PDFStream | string =>
    indirectObjects.has(image) ? image : image.dict.toString() + arrayAsString(image.getContents());

  const imagesByKey = new Map<PDFStream | string, PaintedImage>();
  const streamsByOwner = new Map<PDFDict | PDFStream, PaintedStreams>();
  for (const [pageIndex, { node }] of document.getPages().entries()) {
    for (const [stream, fillColor] of findPageImages(node, streamsByOwner)) {
      const key = getKey(stream);
      const image = imagesByKey.get(key) ?? { stream, fillColor, pageIndexes: [] };
      imagesByKey.set(key, image);
      if (image.pageIndexes.at(-1) !== pageIndex) {
        image.pageIndexes.push(pageIndex);
      }
    }
  }
  return [...imagesByKey.values()];
}

/** `streamsByOwner` is a cache, so that a form on many pages is parsed once. */
function* findPageImages(
  page: PDFDict,
  streamsByOwner: Map<PDFDict | PDFStream, PaintedStreams>,
): Generator<[PDFStream, FillColor | undefined]> {
  const pageState = { resources: lookupDict(page, 'Resources'), fillColor: undefined };
  const owners = new Map<PDFDict | PDFStream, InheritedState>(
    [page, ...listAppearanceStreams(page)].map((owner) => [owner, pageState]),
  );
  // `owners` grows as its items are read, and holds each only once, which ends cycles.
  for (const [owner, inherited] of owners) {
    const dict = owner instanceof PDFStream ? owner.dict : owner;
    const resources = lookupDict(dict, 'Resources') ?? inherited.resources;
    const streams = streamsByOwner.get(owner) ?? readPaintedStreams(owner, resources);
    streamsByOwner.set(owner, streams);
    for (const [stream, fillColor = inherited.fillColor] of streams) {
      if (lookupName(stream.dict, 'Subtype') === 'Image') {
        yield [stream, fillColor];
      } else if (!owners.has(stream)) {
        owners.set(stream, { resources, fillColor });
      }
    }
  }
}

function readPaintedStreams(
  owner: PDFDict | PDFStream,
  resources: PDFDict | undefined,
): PaintedStreams {
  try {
    return owner instanceof PDFStream
      ? listPaintedStreams(decodeStream(owner), resources, owner.dict.context)
      : listPaintedStreams(readPageContent(owner), resources, owner.context);
  } catch (error) {
    if (!hasErrorCode(error, 'damagedPdf', 'streamTooLarge')) {
      throw error;
    }
    // Content that cannot be read may paint any of its XObjects, which can still be saved.
    const xObjects = lookupValues(lookupDict(resources, 'XObject'));
    return new Map(
      xObjects.filter((value) => value instanceof PDFStream).map((stream) => [stream, undefined]),
    );
  }
}
