/** Hebrew, Arabic and their neighbours in Unicode, with their presentation forms. */
export const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Chinese and Japanese, with their punctuation. */
export const UNSPACED_SCRIPT_PATTERN = /[\p{Script=Han}\u3001-\u30ff\uff01-\uff60]/u;

/** An amount, date or other figure: digits and no letter. */
export const NUMERIC_PATTERN = /^[^\p{L}\d]*\d\P{L}*$/u;

/** Word maps the bullets of Symbol and Wingdings to the Private Use Area. */
export const BULLET_PATTERN = /^[•◦▪▫■□●○◆◇►▶▸‣⁃∙·➢➤✓✔–\-\uf000-\uf0ff]$/;

/** "1.", "b)", "(iv)" or "[12]". */
const ENUMERATOR_PATTERN = /^(\(?(\d{1,3}|[a-z]|[ivx]{2,4})[.)]|\[\d{1,3}\])$/;

export const SENTENCE_END_PATTERN = /[.!?:。！？؟]["'”’)]? ?\p{No}{0,3}$/u;

export const LOWERCASE_START_PATTERN = /^\p{Ll}/u;

export function isListMarker(text: string): boolean {
  return BULLET_PATTERN.test(text) || ENUMERATOR_PATTERN.test(text);
}
