import { PDFDict, type PDFObject } from '@cantoo/pdf-lib';

import { lookupName } from '../../lookups';
import type { FontMetrics } from './FontMetrics';
import { readCompositeFontMetrics } from './readCompositeFontMetrics';
import { readSimpleFontMetrics } from './readSimpleFontMetrics';

export const MISSING_FONT_METRICS = readSimpleFontMetrics(undefined);

const metricsByFont = new WeakMap<PDFDict, FontMetrics>();

export function getFontMetrics(font: PDFObject | undefined): FontMetrics {
  if (!(font instanceof PDFDict)) {
    return MISSING_FONT_METRICS;
  }
  let metrics = metricsByFont.get(font);
  if (!metrics) {
    const isComposite = lookupName(font, 'Subtype') === 'Type0';
    metrics = isComposite ? readCompositeFontMetrics(font) : readSimpleFontMetrics(font);
    metricsByFont.set(font, metrics);
  }
  return metrics;
}
