import { PDFName, PDFRawStream, type PDFStream } from '@cantoo/pdf-lib';
import { zlibSync } from 'fflate';

import { decodeStreamIfIntact, getFilterNames } from '../../pdf/decodeStream';
import { describeImage } from '../../pdf/images/describeImage';
import { lookupItems, lookupName } from '../../pdf/lookups';

const WEAK_FILTERS = new Set(['ASCII85Decode', 'ASCIIHexDecode', 'LZWDecode', 'RunLengthDecode']);
// RFC 1951, 3.2.3: these bits are 0 in the header of a block that is stored uncompressed.
const BLOCK_TYPE_BITS = 0b110;
const FIRST_BLOCK_OFFSET = 2;

/**
 * Losslessly recompresses a stream that is uncompressed, or encoded less densely than Flate.
 * Returns `stream` itself when that gains nothing.
 */
export function deflateStream(stream: PDFStream): PDFStream {
  const replacement = isWeaklyEncoded(stream) ? reencodeStream(stream) : undefined;
  return replacement && replacement.sizeInBytes() < stream.sizeInBytes() ? replacement : stream;
}

function isWeaklyEncoded(stream: PDFStream): boolean {
  // PDF/A-1 forbids a filter on metadata, so that programs without a PDF parser can read it.
  if (lookupName(stream.dict, 'Type') === 'Metadata') {
    return false;
  }
  const outerFilter = getFilterNames(stream).at(0);
  if (outerFilter === 'FlateDecode') {
    return (stream.getContents()[FIRST_BLOCK_OFFSET] & BLOCK_TYPE_BITS) === 0;
  }
  return outerFilter === undefined || WEAK_FILTERS.has(outerFilter);
}

function reencodeStream(stream: PDFStream): PDFRawStream | undefined {
  const bytes = decodeStreamIfIntact(stream);
  if (!bytes) {
    return undefined;
  }
  const dict = stream.dict.clone();
  dict.delete(PDFName.of('DecodeParms'));
  if (!describeImage(stream).codec) {
    dict.set(PDFName.of('Filter'), PDFName.FlateDecode);
    return PDFRawStream.of(dict, zlibSync(bytes));
  }
  // Decoding stopped at the image codec, which is the last filter and stays.
  const filterNames = getFilterNames(stream);
  const codecIndex = filterNames.length - 1;
  const parameters = lookupItems(stream.dict, 'DecodeParms')[codecIndex];
  dict.set(PDFName.of('Filter'), PDFName.of(filterNames[codecIndex]));
  if (parameters) {
    dict.set(PDFName.of('DecodeParms'), parameters);
  }
  return PDFRawStream.of(dict, bytes);
}
