import { PDFDict, PDFName, PDFStream } from '@cantoo/pdf-lib';

import { addResource } from '../../pdf/addResource';
import { ContentEditor } from '../../pdf/content/ContentEditor';
import { decodeStreamIfIntact, getFilterNames } from '../../pdf/decodeStream';
import { deleteEntries } from '../../pdf/deleteEntries';
import { lookupItems, lookupValue } from '../../pdf/lookups';
import { Scanner } from '../../pdf/syntax/Scanner';
import type { SanitizeJob } from './SanitizeJob';
import { stripJpegMetadata, stripJpxMetadata } from './stripImageMetadata';

const STRIPPERS_BY_FILTER = new Map([
  ['DCTDecode', stripJpegMetadata],
  ['DCT', stripJpegMetadata],
  ['JPXDecode', stripJpxMetadata],
]);

/** Removes what cameras and editors store in JPEG and JPEG 2000 images. No pixel changes. */
export function removeImageMetadata(job: SanitizeJob): void {
  const { document, streams } = job;
  streams.forEach((stream) => stripImage(stream, job));
  const pageNodes = document.getPages().map(({ node }) => node);
  const forms = streams.filter(({ dict }) => lookupValue(dict, 'BBox'));
  for (const owner of [...pageNodes, ...forms].filter(mayHaveInlineJpeg)) {
    stripInlineImages(new ContentEditor(owner), job);
  }
}

/** Returns whether the image had metadata. */
function stripImage(image: PDFStream, { addFinding }: SanitizeJob): boolean {
  const filterNames = getFilterNames(image);
  const codecName = filterNames.at(-1) ?? '';
  const stripMetadata = STRIPPERS_BY_FILTER.get(codecName);
  const bytes = stripMetadata && decodeStreamIfIntact(image);
  const strippedBytes = bytes && stripMetadata(bytes);
  if (!strippedBytes || strippedBytes.length >= bytes.length) {
    return false;
  }
  const codecParameters = lookupItems(image.dict, 'DecodeParms').at(filterNames.length - 1);
  deleteEntries(image.dict, ['DecodeParms', 'DL']);
  if (codecParameters instanceof PDFDict) {
    image.dict.set(PDFName.of('DecodeParms'), codecParameters);
  }
  image.dict.set(PDFName.of('Filter'), PDFName.of(codecName));
  image.updateContents(strippedBytes);
  addFinding('exif');
  return true;
}

function mayHaveInlineJpeg(owner: PDFDict | PDFStream): boolean {
  const contents = owner instanceof PDFStream ? [owner] : lookupItems(owner, 'Contents');
  return contents.some((content) => {
    const bytes = content instanceof PDFStream ? decodeStreamIfIntact(content) : undefined;
    return bytes !== undefined && new Scanner(bytes).findText('/DCT', 0) !== -1;
  });
}

function stripInlineImages(editor: ContentEditor, job: SanitizeJob): void {
  for (const operation of editor.operations) {
    const [image] = operation.operands;
    if (image instanceof PDFStream && stripImage(image, job)) {
      const name = addResource(editor.resources, 'XObject', image.dict.context.register(image));
      editor.replaceOperation(operation, `${name} Do`);
    }
  }
  if (editor.hasChanges()) {
    editor.commitChanges();
  }
}
