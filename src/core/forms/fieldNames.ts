import { upperFirst } from 'es-toolkit';

// What form editors call a field or a container that its author did not name.
const GENERIC_WORD_PATTERN =
  /^(text|txt|field|fld|check|chk|box|checkbox|textbox|radio|button|btn|group|combo|dropdown|list|undefined|untitled|topmost|subform|form|page|fill|toggle|cell)$/i;
const WORD_PATTERN = /\p{L}{3}|\p{Lo}{2}/u;

/** Separates the words of an identifier: "billing_zipCode2[0]" gives "billing zip Code 2". */
export function separateWords(identifier: string): string {
  return identifier
    .replace(/\[\d+\]/g, '')
    .replace(/(\p{Ll})(?=\p{Lu})|(\p{L})(?=\d)|(\p{Lu})(?=\p{Lu}\p{Ll}{2})/gu, '$& ')
    .replace(/[\s_#.]+/g, ' ')
    .trim();
}

/** Returns the innermost part of a field's name that has a meaning, in words, or '' if none has. */
export function humanizeFieldName(fieldName: string): string {
  for (const partialName of fieldName.split('.').reverse()) {
    const words = separateWords(partialName).split(' ');
    const text = words.filter((word) => !GENERIC_WORD_PATTERN.test(word)).join(' ');
    if (WORD_PATTERN.test(text)) {
      return upperFirst(partialName.includes(' ') ? words.join(' ') : text);
    }
  }
  return '';
}
