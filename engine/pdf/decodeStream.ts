import {
  decodePDFRawStream,
  mergeUint8Arrays,
  PDFDict,
  PDFName,
  type PDFRawStream,
  type PDFStream,
} from '@cantoo/pdf-lib';

import { AppError, hasErrorCode, toAppError } from '../../src/core/AppError';
import { MAX_DECODED_STREAM_BYTES, toMegabytes } from '../../src/core/limits';
import { decodeName, lookupItems } from './lookups';
import { inflateChunks } from './syntax/inflateChunks';
import { reversePredictor } from './syntax/reversePredictor';

const DECODED_CHUNK_BYTES = 65_536;
const FILTERS_BY_ABBREVIATION = new Map([
  ['Fl', 'FlateDecode'],
  ['LZW', 'LZWDecode'],
  ['A85', 'ASCII85Decode'],
  ['AHx', 'ASCIIHexDecode'],
  ['RL', 'RunLengthDecode'],
]);
const IMAGE_CODECS = ['DCTDecode', 'DCT', 'JPXDecode', 'JBIG2Decode', 'CCITTFaxDecode', 'CCF'];

/**
 * Returns a stream's data with its filters and predictors reversed. Decoding stops at an image
 * codec, so a DCTDecode stream gives its JPEG. Corrupt data throws `damagedPdf`. Truncated data
 * decodes as far as it goes and, for Flate, calls `onTruncation`. The result may share memory with
 * the input: do not modify it.
 */
export function decodeStream(stream: PDFStream, onTruncation?: () => void): Uint8Array {
  const { dict } = stream;
  const allParameters = lookupItems(dict, 'DecodeParms');
  let bytes = stream.getContents();
  for (const [index, filterName] of getFilterNames(stream).entries()) {
    if (IMAGE_CODECS.includes(filterName)) {
      break;
    }
    const item = allParameters[index];
    const parameters = item instanceof PDFDict ? item : undefined;
    const entries = { Filter: filterName, DecodeParms: parameters };
    const chunks =
      filterName === 'FlateDecode'
        ? inflateChunks(bytes, onTruncation)
        : decodeChunks(dict.context.stream(bytes, entries));
    bytes = reversePredictor(joinChunks(chunks, filterName), parameters);
  }
  return bytes;
}

/** Like `decodeStream`, but corrupt data gives `undefined`. */
export function decodeStreamIfIntact(
  stream: PDFStream,
  onTruncation?: () => void,
): Uint8Array | undefined {
  try {
    return decodeStream(stream, onTruncation);
  } catch (error) {
    if (hasErrorCode(error, 'damagedPdf')) {
      return undefined;
    }
    throw error;
  }
}

export function getFilterNames({ dict }: PDFStream): string[] {
  return lookupItems(dict, 'Filter')
    .filter((item) => item instanceof PDFName)
    .map((item) => decodeName(item))
    .map((name) => FILTERS_BY_ABBREVIATION.get(name) ?? name);
}

function* decodeChunks(stream: PDFRawStream): Generator<Uint8Array> {
  const decoder = decodePDFRawStream(stream);
  let chunk = decoder.getBytes(DECODED_CHUNK_BYTES);
  while (chunk.length > 0) {
    yield new Uint8Array(chunk);
    chunk = decoder.getBytes(DECODED_CHUNK_BYTES);
  }
}

function joinChunks(decodedChunks: Iterable<Uint8Array>, filterName: string): Uint8Array {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  try {
    for (const chunk of decodedChunks) {
      chunks.push(chunk);
      byteCount += chunk.length;
      if (byteCount > MAX_DECODED_STREAM_BYTES) {
        const message = `decoded byteCount exceeds ${MAX_DECODED_STREAM_BYTES}`;
        throw new AppError('streamTooLarge', message, {
          limit: toMegabytes(MAX_DECODED_STREAM_BYTES),
        });
      }
    }
  } catch (error) {
    const { code, message } = toAppError(error);
    throw code === 'unexpected' ? new AppError('damagedPdf', `${filterName}: ${message}`) : error;
  }
  return chunks.length === 1 ? chunks[0] : mergeUint8Arrays(chunks);
}
