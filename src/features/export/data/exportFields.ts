import type { TextExportOptions } from '../../../core/operations/exportDocument';
import type { ImageExportOptions } from '../../../core/operations/exportPageImages';
import { parsePageSelection } from '../../../core/pages/parsePageSelection';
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

/** Throws the errors of `parsePageSelection`. */
export function toExportOptions(fields: ExportFields, pageCount: number): ExportOptions {
  const { format, imageFormat, dpi, usesLinesAsRows, pageRangeText } = fields;
  const pageIndexes = parsePageSelection(pageRangeText, pageCount);
  return format === 'images'
    ? { format: imageFormat, pageIndexes, dpi }
    : { format, pageIndexes, usesLinesAsRows };
}
