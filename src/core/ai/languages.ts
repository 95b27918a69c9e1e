export interface Language {
  /** A BCP 47 tag. */
  code: string;
  /** The name in each of the app's languages. Prompts use the English one. */
  names: { en: string; es: string };
  nativeName: string;
}

// Hermes has no Intl.DisplayNames.
export const TARGET_LANGUAGES: Language[] = [
  ['en', 'English', 'Inglés', 'English'],
  ['ar', 'Arabic', 'Árabe', 'العربية'],
  ['bn', 'Bengali', 'Bengalí', 'বাংলা'],
  ['bg', 'Bulgarian', 'Búlgaro', 'Български'],
  ['ca', 'Catalan', 'Catalán', 'Català'],
  ['zh-Hans', 'Chinese (Simplified)', 'Chino (simplificado)', '简体中文'],
  ['zh-Hant', 'Chinese (Traditional)', 'Chino (tradicional)', '繁體中文'],
  ['hr', 'Croatian', 'Croata', 'Hrvatski'],
  ['cs', 'Czech', 'Checo', 'Čeština'],
  ['da', 'Danish', 'Danés', 'Dansk'],
  ['nl', 'Dutch', 'Neerlandés', 'Nederlands'],
  ['fil', 'Filipino', 'Filipino', 'Filipino'],
  ['fi', 'Finnish', 'Finés', 'Suomi'],
  ['fr', 'French', 'Francés', 'Français'],
  ['de', 'German', 'Alemán', 'Deutsch'],
  ['el', 'Greek', 'Griego', 'Ελληνικά'],
  ['he', 'Hebrew', 'Hebreo', 'עברית'],
  ['hi', 'Hindi', 'Hindi', 'हिन्दी'],
  ['hu', 'Hungarian', 'Húngaro', 'Magyar'],
  ['id', 'Indonesian', 'Indonesio', 'Bahasa Indonesia'],
  ['it', 'Italian', 'Italiano', 'Italiano'],
  ['ja', 'Japanese', 'Japonés', '日本語'],
  ['ko', 'Korean', 'Coreano', '한국어'],
  ['ms', 'Malay', 'Malayo', 'Bahasa Melayu'],
  ['mr', 'Marathi', 'Maratí', 'मराठी'],
  ['nb', 'Norwegian', 'Noruego', 'Norsk'],
  ['fa', 'Persian', 'Persa', 'فارسی'],
  ['pl', 'Polish', 'Polaco', 'Polski'],
  ['pt-BR', 'Portuguese (Brazil)', 'Portugués (Brasil)', 'Português'],
  ['pt-PT', 'Portuguese (Portugal)', 'Portugués (Portugal)', 'Português'],
  ['pa', 'Punjabi', 'Panyabí', 'ਪੰਜਾਬੀ'],
  ['ro', 'Romanian', 'Rumano', 'Română'],
  ['ru', 'Russian', 'Ruso', 'Русский'],
  ['sr', 'Serbian', 'Serbio', 'Српски'],
  ['sk', 'Slovak', 'Eslovaco', 'Slovenčina'],
  ['es', 'Spanish', 'Español', 'Español'],
  ['sw', 'Swahili', 'Suajili', 'Kiswahili'],
  ['sv', 'Swedish', 'Sueco', 'Svenska'],
  ['ta', 'Tamil', 'Tamil', 'தமிழ்'],
  ['te', 'Telugu', 'Telugu', 'తెలుగు'],
  ['th', 'Thai', 'Tailandés', 'ไทย'],
  ['tr', 'Turkish', 'Turco', 'Türkçe'],
  ['uk', 'Ukrainian', 'Ucraniano', 'Українська'],
  ['ur', 'Urdu', 'Urdu', 'اردو'],
  ['vi', 'Vietnamese', 'Vietnamita', 'Tiếng Việt'],
].map(([code, en, es, nativeName]) => ({ code, names: { en, es }, nativeName }));

/** Returns English for a code that is not listed. */
export function getLanguage(languageCode: string): Language {
  return TARGET_LANGUAGES.find(({ code }) => code === languageCode) ?? TARGET_LANGUAGES[0];
}
