import { attempt } from 'es-toolkit';
import { useState } from 'react';

import {
  DEFAULT_WATERMARK_COLOR,
  watermarkStyleSchema,
  type WatermarkStyle,
} from '../../../core/operations/addWatermark';
import { parsePageSelection } from '../../../core/pages/parsePageSelection';
import type { LocalFile } from '../../../core/ports/FileStore';
import type { WatermarkOptions, WatermarkSource } from '../../../use-cases/tools/watermarkTool';
import { useWatermarkMessages } from './useWatermarkMessages';

const DEFAULT_STYLES = {
  text: watermarkStyleSchema.parse({}),
  image: watermarkStyleSchema.parse({ rotationDeg: 0, scale: 0.6 }),
};

interface WatermarkFields {
  kind: keyof typeof DEFAULT_STYLES;
  text: string;
  color: string;
  imageFile?: LocalFile;
  pageRangeText: string;
}

export interface WatermarkForm {
  fields: WatermarkFields;
  style: WatermarkStyle;
  pageRangeError: Error | null;
  /** Undefined while the form is incomplete or invalid. */
  options: Omit<WatermarkOptions, 'replacesOriginal'> | undefined;
  updateFields: (changes: Partial<WatermarkFields>) => void;
  updateStyle: (changes: Partial<WatermarkStyle>) => void;
}

/** The options that Watermark and Batch share. The screen holds them, so they outlast the job. */
export function useWatermarkForm(pageCount: number): WatermarkForm {
  const t = useWatermarkMessages();
  const [styles, setStyles] = useState(DEFAULT_STYLES);
  const [fields, setFields] = useState<WatermarkFields>(() => ({
    kind: 'text',
    text: t('defaultText'),
    color: DEFAULT_WATERMARK_COLOR,
    pageRangeText: '',
  }));
  const { kind, pageRangeText } = fields;
  const style = styles[kind];
  const source = getSource(fields);
  const [pageRangeError, pageIndexes] = attempt<number[] | undefined, Error>(() =>
    parsePageSelection(pageRangeText, pageCount),
  );
  return {
    fields,
    style,
    pageRangeError,
    options:
      source && pageIndexes !== null
        ? { ...source, ...style, pageIndexes, copySuffix: t('copySuffix') }
        : undefined,
    updateFields: (changes) => setFields((current) => ({ ...current, ...changes })),
    updateStyle: (changes) =>
      setStyles((current) => ({ ...current, [kind]: { ...current[kind], ...changes } })),
  };
}

function getSource({ kind, text, color, imageFile }: WatermarkFields): WatermarkSource | undefined {
  if (kind === 'image') {
    return imageFile && { imageFile, color };
  }
  return text.trim() === '' ? undefined : { text, color };
}
