import {
  decodePDFRawStream,
  mergeUint8Arrays,
  PDFDict,
  PDFName,
  type PDFRawStream,
  type PDFStream,
} from '@cantoo/pdf-lib';
import { Inflate } from 'fflate';

import { AppError, hasErrorCode, toAppError } from '../../src/core/AppError';
import { MAX_DECODED_STREAM_BYTES, toMegabytes } from '../../src/core/limits';
import { lookupItems } from './lookups';
import { reversePredictor } from './syntax/reversePredictor';

// Deflate expands at most 1032:1, so a chunk of this size overshoots the limit by at most 68 MB.
const CHUNK_SIZE_BYTES = 65_536;
const ZLIB_HEADER_BYTES = 2;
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
 * codec, so a DCTDecode stream gives its JPEG. Truncated data decodes as far as it goes, and
 * corrupt data throws `damagedPdf`. The result may share memory with the input: do not modify it.
 */
export function decodeStream(stream: PDFStream): Uint8Array {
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
        ? inflateChunks(bytes)
        : decodeChunks(dict.context.stream(bytes, entries));
    bytes = reversePredictor(joinChunks(chunks, filterName), parameters);
  }
  return bytes;
}

/** Like `decodeStream`, but corrupt data gives `undefined`. */
export function decodeStreamIfIntact(stream: PDFStream): Uint8Array | undefined {
  try {
    return decodeStream(stream);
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
    .map((item) => item.decodeText())
    .map((name) => FILTERS_BY_ABBREVIATION.get(name) ?? name);
}

/** Skips the zlib header and checksum, which many producers get wrong. */
function* inflateChunks(bytes: Uint8Array): Generator<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const inflater = new Inflate((chunk) => chunks.push(chunk));
  for (let offset = ZLIB_HEADER_BYTES; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    inflater.push(bytes.subarray(offset, offset + CHUNK_SIZE_BYTES));
    yield* chunks.splice(0);
  }
}

function* decodeChunks(stream: PDFRawStream): Generator<Uint8Array> {
  const decoder = decodePDFRawStream(stream);
  let chunk = decoder.getBytes(CHUNK_SIZE_BYTES);
  while (chunk.length > 0) {
    yield new Uint8Array(chunk);
    chunk = decoder.getBytes(CHUNK_SIZE_BYTES);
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
