import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import prettyBytes from 'pretty-bytes';
import { useTranslation } from 'react-i18next';

interface Formatters {
  formatBytes: (byteCount: number) => string;
  formatDate: (isoDate: string) => string;
}

export function useFormatters(): Formatters {
  const { language } = useTranslation().i18n;
  return {
    formatBytes: (byteCount) => prettyBytes(byteCount, { locale: language }),
    formatDate: (isoDate) => format(isoDate, 'PP', { locale: language === 'es' ? es : enUS }),
  };
}
