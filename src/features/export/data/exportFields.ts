import { uniq } from 'es-toolkit';

import type { TextExportOptions } from '../../../core/operations/exportDocument';
import type { ImageExportOptions } from '../../../core/operations/exportPageImages';
import { parsePageRanges } from '../../../core/pages/pageRanges';
import type { ExportOptions } from '../../../use-cases/tools/exportTool';

export interface ExportFields {
  format: TextExportOptions['format'] | 'images';
  imageFormat: ImageExportOptions['format'];
  dpi: number;
  usesLinesAsRows: boolean;
  pageRangeText: string;
}

export const DEFAULT_EXPORT_FIELDS: ExportFields = {
  format: 'txt',
  imageFormat: 'png',
  dpi: 150,
  usesLinesAsRows: false,
  pageRangeText: '',
};

/** Throws the error of `parsePageRanges`. Each page is exported once, in the document's order. */
export function toExportOptions(fields: ExportFields, pageCount: number): ExportOptions {
  const { format, imageFormat, dpi, usesLinesAsRows, pageRangeText } = fields;
  const pageIndexes =
    pageRangeText.trim() === ''
      ? undefined
      : uniq(parsePageRanges(pageRangeText, pageCount).flat()).sort(
          (first, second) => first - second,
        );
  return format === 'images'
    ? { format: imageFormat, pageIndexes, dpi }
    : { format, pageIndexes, usesLinesAsRows };
}
