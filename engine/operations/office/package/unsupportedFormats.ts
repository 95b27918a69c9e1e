import type { AppError } from '../../../../src/core/AppError';
import { createFileError } from '../../../runtime/createFileError';
import type { InputFile } from '../../../runtime/OperationContext';
import type { OfficePackage } from './OfficePackage';

interface UnsupportedFormat {
  /** The stream name or media type that identifies the format. */
  marker: string;
  format: string;
  supportedFormat: string;
}

const COMPOUND_FILE_FORMATS: UnsupportedFormat[] = [
  { marker: 'WordDocument', format: 'Word 97–2003 (.doc)', supportedFormat: '.docx' },
  { marker: 'PowerPoint Document', format: 'PowerPoint 97–2003 (.ppt)', supportedFormat: '.pptx' },
  { marker: 'Workbook', format: 'Excel 97–2003 (.xls)', supportedFormat: '.xlsx' },
  { marker: 'Book', format: 'Excel 95 (.xls)', supportedFormat: '.xlsx' },
];
const OPEN_DOCUMENT_FORMATS: UnsupportedFormat[] = [
  { marker: 'opendocument.text', format: 'OpenDocument (.odt)', supportedFormat: '.docx' },
  { marker: 'opendocument.spreadsheet', format: 'OpenDocument (.ods)', supportedFormat: '.xlsx' },
  { marker: 'opendocument.presentation', format: 'OpenDocument (.odp)', supportedFormat: '.pptx' },
];
const RICH_TEXT_FORMAT = { marker: '{\\rtf', format: 'Rich Text (.rtf)', supportedFormat: '.docx' };
const BINARY_WORKBOOK_FORMAT = {
  marker: 'xl/workbook.bin',
  format: 'Excel Binary (.xlsb)',
  supportedFormat: '.xlsx',
};

// [MS-CFB] 2.2 and 2.6.1: directory entries are 128-byte aligned and start with a UTF-16 name.
const COMPOUND_FILE_SIGNATURE = '\xD0\xCF\x11\xE0';
const DIRECTORY_ENTRY_BYTES = 128;
const NAME_LENGTH_OFFSET = 64;
const OBJECT_TYPE_OFFSET = 66;
const STREAM_OBJECT_TYPE = 2;

function readStreamNames(bytes: Uint8Array): Set<string> {
  const decoder = new TextDecoder('utf-16le');
  const names = new Set<string>();
  for (let offset = 0; offset < bytes.length; offset += DIRECTORY_ENTRY_BYTES) {
    if (bytes[offset + OBJECT_TYPE_OFFSET] === STREAM_OBJECT_TYPE) {
      // The length includes a two-byte terminator.
      const nameBytes = Math.max(0, bytes[offset + NAME_LENGTH_OFFSET] - 2);
      names.add(decoder.decode(bytes.subarray(offset, offset + nameBytes)));
    }
  }
  return names;
}

function createFormatError(file: InputFile, match: UnsupportedFormat | undefined): AppError {
  if (!match) {
    return createFileError('notOfficeFile', file, 'no known file signature');
  }
  const { format, supportedFormat } = match;
  return createFileError('unsupportedOfficeFormat', file, `format is ${format}`, {
    format,
    supportedFormat,
  });
}

export function createNonZipError(file: InputFile, bytes: Uint8Array): AppError {
  const signature = String.fromCharCode(...bytes.subarray(0, RICH_TEXT_FORMAT.marker.length));
  if (!signature.startsWith(COMPOUND_FILE_SIGNATURE)) {
    return createFormatError(
      file,
      signature === RICH_TEXT_FORMAT.marker ? RICH_TEXT_FORMAT : undefined,
    );
  }
  const streamNames = readStreamNames(bytes);
  if (streamNames.has('EncryptedPackage')) {
    return createFileError('encryptedOfficeFile', file, 'has an EncryptedPackage stream');
  }
  const matches = COMPOUND_FILE_FORMATS.filter(({ marker }) => streamNames.has(marker));
  // Embedded objects add the streams of their own formats, so the extension breaks a tie.
  const extension = file.name.slice(file.name.lastIndexOf('.')).toLowerCase();
  return createFormatError(
    file,
    matches.find(({ format }) => format.includes(`(${extension})`)) ?? matches.at(0),
  );
}

export function createUnsupportedZipError(file: InputFile, officePackage: OfficePackage): AppError {
  if (officePackage.findBytes(BINARY_WORKBOOK_FORMAT.marker)) {
    return createFormatError(file, BINARY_WORKBOOK_FORMAT);
  }
  if (officePackage.findBytes('[Content_Types].xml')) {
    return createFileError('damagedOfficeFile', file, 'the package has no main part');
  }
  const mediaType = new TextDecoder().decode(officePackage.findBytes('mimetype'));
  return createFormatError(
    file,
    OPEN_DOCUMENT_FORMATS.find(({ marker }) => mediaType.includes(marker)),
  );
}
