import * as z from 'zod';

/** Each language's name for itself, and its ISO 15924 script. */
const LANGUAGES = [
  { code: 'id', name: 'Bahasa Indonesia', script: 'Latn' },
  { code: 'cs', name: 'Čeština', script: 'Latn' },
  { code: 'da', name: 'Dansk', script: 'Latn' },
  { code: 'de', name: 'Deutsch', script: 'Latn' },
  { code: 'en', name: 'English', script: 'Latn' },
  { code: 'es', name: 'Español', script: 'Latn' },
  { code: 'fr', name: 'Français', script: 'Latn' },
  { code: 'it', name: 'Italiano', script: 'Latn' },
  { code: 'nl', name: 'Nederlands', script: 'Latn' },
  { code: 'nb', name: 'Norsk', script: 'Latn' },
  { code: 'pl', name: 'Polski', script: 'Latn' },
  { code: 'pt', name: 'Português', script: 'Latn' },
  { code: 'ro', name: 'Română', script: 'Latn' },
  { code: 'sv', name: 'Svenska', script: 'Latn' },
  { code: 'vi', name: 'Tiếng Việt', script: 'Latn' },
  { code: 'tr', name: 'Türkçe', script: 'Latn' },
  { code: 'ru', name: 'Русский', script: 'Cyrl' },
  { code: 'uk', name: 'Українська', script: 'Cyrl' },
  { code: 'ar', name: 'العربية', script: 'Arab' },
  { code: 'hi', name: 'हिन्दी', script: 'Deva' },
  { code: 'th', name: 'ไทย', script: 'Thai' },
  { code: 'ko', name: '한국어', script: 'Kore' },
  { code: 'ja', name: '日本語', script: 'Jpan' },
  { code: 'zh-Hans', name: '简体中文', script: 'Hans' },
  { code: 'zh-Hant', name: '繁體中文', script: 'Hant' },
] as const;

export const ocrLanguageSchema = z.enum(LANGUAGES.map(({ code }) => code));

export type OcrLanguage = z.infer<typeof ocrLanguageSchema>;

export function getLanguageName(language: OcrLanguage): string {
  return LANGUAGES[ocrLanguageSchema.options.indexOf(language)].name;
}

export function getLanguageScript(language: OcrLanguage): string {
  return LANGUAGES[ocrLanguageSchema.options.indexOf(language)].script;
}

/** Returns the language of a BCP 47 tag such as "pt-BR" or "zh-Hant-TW". */
export function findOcrLanguage(languageTag: string): OcrLanguage | undefined {
  // Android leaves out the script of Chinese where the region implies it.
  const fullTag = languageTag
    .replace(/^zh-(TW|HK|MO)$/, 'zh-Hant')
    .replace(/^zh(-[A-Z]{2})?$/, 'zh-Hans');
  return ocrLanguageSchema.options.find((code) => `${fullTag}-`.startsWith(`${code}-`));
}

/** Returns the first that the platform reads of the user's choice, the system's and English. */
export function resolveOcrLanguage(
  chosenLanguage: OcrLanguage | null,
  systemLanguageTag: string,
  supportedLanguages: OcrLanguage[],
): OcrLanguage {
  const preferences = [chosenLanguage, findOcrLanguage(systemLanguageTag)];
  return preferences.find((language) => language && supportedLanguages.includes(language)) ?? 'en';
}
