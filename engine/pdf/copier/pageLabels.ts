import { PDFDict, PDFHexString, PDFName } from '@cantoo/pdf-lib';
import { range } from 'es-toolkit';

import { lookupDict, lookupName, lookupNumber, lookupText } from '../lookups';
import { readNumberTree } from './keyedTrees';

const DECIMAL_STYLE = 'D';

/** The page number that a viewer shows, such as "iv" or "A-2" (ISO 32000-2, 12.4.2). */
export interface PageLabel {
  style?: string;
  prefix?: string;
  number: number;
}

/** Returns no labels for a document whose labels only count its pages. */
export function readPageLabels(catalog: PDFDict, pageCount: number): PageLabel[] {
  const ranges = readNumberTree(lookupDict(catalog, 'PageLabels'));
  let label: PageLabel = { style: DECIMAL_STYLE, number: 0 };
  const labels = range(pageCount).map((pageIndex) => {
    const labelRange = catalog.context.lookup(ranges.get(pageIndex));
    label =
      labelRange instanceof PDFDict
        ? {
            style: lookupName(labelRange, 'S'),
            prefix: lookupText(labelRange, 'P') || undefined,
            number: lookupNumber(labelRange, 'St') ?? 1,
          }
        : { ...label, number: label.number + 1 };
    return label;
  });
  const isPageNumber = ({ style, prefix, number }: PageLabel, pageIndex: number): boolean =>
    style === DECIMAL_STYLE && !prefix && number === pageIndex + 1;
  return labels.every(isPageNumber) ? [] : labels;
}

/** A page without a label is labelled with its page number. */
export function writePageLabels(catalog: PDFDict, labels: (PageLabel | undefined)[]): void {
  if (labels.every((label) => label === undefined)) {
    return;
  }
  const allLabels = labels.map(
    (label, index) => label ?? { style: DECIMAL_STYLE, number: index + 1 },
  );
  const entries = allLabels.flatMap(({ style, prefix, number }, pageIndex) => {
    const previous = pageIndex > 0 ? allLabels[pageIndex - 1] : undefined;
    if (previous?.number === number - 1 && previous.style === style && previous.prefix === prefix) {
      return [];
    }
    return [
      pageIndex,
      { S: style, P: prefix ? PDFHexString.fromText(prefix) : undefined, St: number },
    ];
  });
  catalog.set(PDFName.of('PageLabels'), catalog.context.obj({ Nums: entries }));
}
