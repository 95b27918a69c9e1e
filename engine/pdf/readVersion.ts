import type { PDFDict } from '@cantoo/pdf-lib';

import { lookupName } from './lookups';

const VERSION_PATTERN = /^[12]\.\d$/;

/** Returns, for example, "1.7". ISO 32000-2, 7.5.2: the catalog can override the header. */
export function readVersion(catalog: PDFDict): string {
  const headerVersion = catalog.context.header.getVersionString();
  const catalogVersion = lookupName(catalog, 'Version') ?? '';
  return VERSION_PATTERN.test(catalogVersion) && catalogVersion > headerVersion
    ? catalogVersion
    : headerVersion;
}
