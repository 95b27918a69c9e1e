const UNSPACED_CHARACTER = '[\\u3000-\\u30ff\\u3400-\\u9fff\\uf900-\\ufaff\\uff00-\\uffef]';
const UNSPACED_GAP_PATTERN = new RegExp(`(${UNSPACED_CHARACTER}) (?=${UNSPACED_CHARACTER})`, 'g');

// Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks. The marks of other
// scripts are letters in their own right, so they stay.
const OPTIONAL_MARK_PATTERN = /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u064b-\u065f\u0670]/g;
// Hyphens, the Arabic tatweel, and zero-width and direction characters.
const IGNORED_CHARACTER_PATTERN = /[-\u00ad\u0640\u200b-\u2011\u202a-\u202e\ufeff]/g;

/** Characters that Unicode does not decompose, with what people type in their place. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '«': '"',
  '»': '"',
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Joins lines into one, without a space after a line-end hyphen or inside Chinese or Japanese. */
export function joinLines(text: string): string {
  return text
    .replace(/(\S-)\n/g, '$1')
    .replace(/\s+/g, ' ')
    .replace(UNSPACED_GAP_PATTERN, '$1');
}

/** Removes differences of case, accents, ligatures, hyphens and quote style. */
export function foldCharacters(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARK_PATTERN, '')
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character] ?? character)
    .normalize('NFC');
}

/** Returns the form in which text is indexed and queries are compared. */
export function normalizeText(text: string): string {
  return foldCharacters(joinLines(text));
}
