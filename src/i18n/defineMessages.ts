import { useTranslation } from 'react-i18next';

import { i18n, LANGUAGES } from './i18n';

type WithoutPluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

export type Translate<Key extends string> = (
  key: WithoutPluralSuffix<Key>,
  values?: Record<string, string | number>,
) => string;

/**
 * Registers a namespace's texts and returns the hook that translates them. The type checker
 * requires a Spanish text for every English one. Plurals use i18next's `_one` and `_other`.
 */
export function defineMessages<Key extends string>(
  namespace: string,
  messages: { en: Record<Key, string>; es: Record<NoInfer<Key>, string> },
): () => Translate<Key> {
  for (const language of LANGUAGES) {
    i18n.addResourceBundle(language, namespace, messages[language]);
  }
  return function useMessages() {
    return useTranslation(namespace).t;
  };
}
