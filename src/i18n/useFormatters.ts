import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import prettyBytes from 'pretty-bytes';
import { useTranslation } from 'react-i18next';

import { formatPageRanges } from '../core/pages/formatPageRanges';
import { useCommonMessages } from './useCommonMessages';

export interface Formatters {
  formatBytes: (byteCount: number) => string;
  formatDate: (isoDate: string) => string;
  /** Writes ascending page indexes as "Page 4" or "Pages 1–3, 7". */
  formatPages: (pageIndexes: number[]) => string;
  formatPercent: (fraction: number) => string;
}

export function useFormatters(): Formatters {
  const common = useCommonMessages();
  const { language } = useTranslation().i18n;
  return {
    formatBytes: (byteCount) => prettyBytes(byteCount, { locale: language }),
    formatDate: (isoDate) => format(isoDate, 'PP', { locale: language === 'es' ? es : enUS }),
    formatPages: (pageIndexes) =>
      common('pageList', { count: pageIndexes.length, pages: formatPageRanges(pageIndexes) }),
    formatPercent: (fraction) => common('percent', { percent: Math.round(fraction * 100) }),
  };
}
