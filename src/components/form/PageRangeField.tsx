import type { ReactElement } from 'react';

import { MAX_PAGE_RANGES_LENGTH } from '../../core/pages/listSplitParts';
import { defineMessages } from '../../i18n/defineMessages';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { TextField, type TextFieldProps } from './TextField';

const useMessages = defineMessages('pageRangeField', {
  en: { label: 'Pages', placeholder: 'All pages', hint: 'For example 1-3, 7' },
  es: { label: 'Páginas', placeholder: 'Todas', hint: 'Por ejemplo, 1-3, 7' },
});

interface PageRangeFieldProps extends Omit<TextFieldProps, 'label' | 'error'> {
  /** What parsing the value threw, or null. */
  error: unknown;
}

/** The default placeholder and hint say that an empty field selects every page. */
export function PageRangeField({ error, ...fieldProps }: PageRangeFieldProps): ReactElement {
  const t = useMessages();
  const getErrorMessage = useErrorMessage();
  return (
    <TextField
      label={t('label')}
      placeholder={t('placeholder')}
      hint={t('hint')}
      error={error ? getErrorMessage(error) : undefined}
      autoCorrect={false}
      keyboardType="numbers-and-punctuation"
      enterKeyHint="done"
      maxLength={MAX_PAGE_RANGES_LENGTH}
      {...fieldProps}
    />
  );
}
