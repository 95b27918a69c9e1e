import { useQuery } from '@tanstack/react-query';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';

import {
  getLanguageName,
  ocrLanguageSchema,
  resolveOcrLanguage,
} from '../../core/ocr/ocrLanguages';
import { useRuntime } from '../../hooks/useRuntime';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { defineMessages } from '../../i18n/defineMessages';
import { SelectRow } from '../form/SelectRow';

const useMessages = defineMessages('ocrLanguage', {
  en: { label: 'OCR language' },
  es: { label: 'Idioma del OCR' },
});

/** Edits the OCR language in the settings. It lists only what this phone can read. */
export function OcrLanguageRow(): ReactElement {
  const t = useMessages();
  const { textRecognizer, systemSettings } = useRuntime().services;
  const { ocrLanguage } = useSettings();
  const updateSettings = useUpdateSettings();
  const { data: supportedLanguages = [] } = useQuery({
    queryKey: ['ocrLanguages'],
    queryFn: () => textRecognizer.listLanguages(),
  });
  const options = ocrLanguageSchema.options
    .filter((language) => supportedLanguages.includes(language))
    .map((language) => ({ value: language, label: getLanguageName(language) }));

  return (
    <SelectRow
      icon={Languages}
      label={t('label')}
      options={options}
      value={resolveOcrLanguage(
        ocrLanguage,
        systemSettings.getLocale().languageTag,
        supportedLanguages,
      )}
      onChange={(language) => updateSettings({ ocrLanguage: language })}
    />
  );
}
