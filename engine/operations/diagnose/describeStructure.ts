import { PDFBool, PDFDict, type PDFDocument } from '@cantoo/pdf-lib';
import { groupBy } from 'es-toolkit';

import { getViewSize } from '../../../src/core/geometry/pageGeometry';
import type { PdfStructure } from '../../../src/core/operations/diagnoseDocument';
import { PERMISSION_NAMES } from '../../../src/core/protection/protection';
import { toSingleLine } from '../../../src/core/text/toSingleLine';
import { hasXfa } from '../../pdf/acroForm';
import type { EditablePdf } from '../../pdf/EditablePdf';
import type { Encryption } from '../../pdf/encryption/Encryption';
import { isPermitted } from '../../pdf/encryption/isPermitted';
import { getPageGeometry } from '../../pdf/getPageGeometry';
import {
  lookupDict,
  lookupDicts,
  lookupName,
  lookupNumber,
  lookupText,
  lookupValue,
} from '../../pdf/lookups';
import { readVersion } from '../../pdf/readVersion';
import { lookupInherited } from '../forms/Field';
import { readFields } from '../forms/readFields';

const MAX_PROGRAM_NAME_LENGTH = 200;
const DEFAULT_RC4_KEY_BITS = 40;
const CIPHERS_BY_METHOD = new Map<string | undefined, string>([
  ['V2', 'RC4-128'],
  ['AESV2', 'AES-128'],
  ['AESV3', 'AES-256'],
]);

export function describeStructure({
  document,
  encryption,
}: EditablePdf): Omit<PdfStructure, 'bytesByCategory' | 'revisionCount'> {
  const { catalog } = document;
  const fields = readFields(document);
  return {
    version: readVersion(catalog),
    producer: readInfoText(document, 'Producer'),
    creator: readInfoText(document, 'Creator'),
    pageCount: document.getPageCount(),
    pageSizes: groupPageSizes(document),
    encryption: encryption ? describeEncryption(encryption) : null,
    fieldCount: fields.length,
    hasXfa: hasXfa(document),
    signatureCount: fields.filter((field) =>
      lookupValue(lookupInherited(field, 'V', lookupDict), 'ByteRange'),
    ).length,
    layerCount: lookupDicts(lookupDict(catalog, 'OCProperties'), 'OCGs').length,
    isTagged: lookupValue(lookupDict(catalog, 'MarkInfo'), 'Marked') === PDFBool.True,
  };
}

function readInfoText({ context }: PDFDocument, key: string): string {
  const info = context.lookup(context.trailerInfo.Info);
  const text = info instanceof PDFDict ? lookupText(info, key) : undefined;
  return toSingleLine(text ?? '', MAX_PROGRAM_NAME_LENGTH);
}

function groupPageSizes(document: PDFDocument): PdfStructure['pageSizes'] {
  const pages = document
    .getPages()
    .map((page, pageIndex) => ({ pageIndex, size: getViewSize(getPageGeometry(page)) }));
  const groups = groupBy(
    pages,
    ({ size }) => `${Math.round(size.width)}x${Math.round(size.height)}`,
  );
  return Object.values(groups).map((group) => ({
    ...group[0].size,
    pageIndexes: group.map(({ pageIndex }) => pageIndex),
  }));
}

function describeEncryption(encryption: Encryption): PdfStructure['encryption'] {
  const { dictionary, needsPassword } = encryption;
  const cryptFilter = lookupDict(lookupDict(dictionary, 'CF'), 'StdCF');
  const rc4KeyBits =
    lookupNumber(dictionary, 'V') === 1 ? undefined : lookupNumber(dictionary, 'Length');
  const userAccess = { ...encryption, hasOwnerAccess: false };
  return {
    cipher:
      CIPHERS_BY_METHOD.get(lookupName(cryptFilter, 'CFM')) ??
      `RC4-${rc4KeyBits ?? DEFAULT_RC4_KEY_BITS}`,
    needsPassword,
    withheldPermissions: PERMISSION_NAMES.filter(
      (permission) => !isPermitted(userAccess, permission),
    ),
  };
}
