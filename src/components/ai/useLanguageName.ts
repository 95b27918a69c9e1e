import { useTranslation } from 'react-i18next';

import { getLanguage } from '../../core/ai/languages';

/** Returns the function that names a target language in the app's language. */
export function useLanguageName(): (languageCode: string) => string {
  const { language } = useTranslation().i18n;
  return (languageCode) => getLanguage(languageCode).names[language === 'es' ? 'es' : 'en'];
}
