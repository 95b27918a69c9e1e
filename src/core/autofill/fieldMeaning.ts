import { uniq } from 'es-toolkit';

import type { FormField } from '../entities/FormField';
import { findKeyBySynonym, listFoldedWords } from './synonyms';

const OTHER_PARTY_PATTERN = toWordPattern(`spouse partner husband wife child children dependent
  dependant parent father mother guardian kin emergency employer landlord lessor witness reference
  referee beneficiary guarantor cosigner coapplicant joint preparer designee representative agent
  attorney physician doctor supervisor manager recipient conyuge esposo esposa pareja hijo hija padre
  madre tutor emergencia empleador arrendador testigo beneficiario representante conjoint employeur
  ehegatte ehepartner arbeitgeber vermieter`);
/** These ask for a name or an address that is not the user's present one. */
const QUALIFIER_PATTERN = toWordPattern(`previous former prior maiden other different foreign bank
  school pet anterior banco`);
const ORGANIZATION_PATTERN = toWordPattern('business company organization organisation empresa');

/** No synonym or custom key is longer, even with filler words. */
const MAX_TITLE_LENGTH = 80;
// A closing sentence that advises rather than names: ". If you have a P.O. box, see instructions".
const ADVICE_PATTERN = /\. (If|See|Do not|Include|For example|Si|\d+ (characters|digits))\b.*$/;
const LONG_PARENTHESIS_PATTERN = /\([^()]{30,}\)/g;
const PARENTHESIS_PATTERN = /\([^()]*\)?/g;
const SEGMENT_SEPARATOR_PATTERN = /[.:;?] | ?[-–—] /;
const CONTINUATION_LINE_PATTERN = /(address|addr|street)[\W_]*(line)?[\W_]*[2-9](\[\d+\])?$/i;

function toWordPattern(words: string): RegExp {
  return new RegExp(`\\b(${words.split(/\s+/).join('|')})s?\\b`);
}

function getCoreLabel({ label }: FormField): string {
  return label.replace(LONG_PARENTHESIS_PATTERN, '').replace(ADVICE_PATTERN, '');
}

/** Returns the texts that may name what a field asks for, the most specific first. */
export function listFieldTitles(field: FormField): string[] {
  const label = getCoreLabel(field);
  const labelTitles = [label, label.replace(PARENTHESIS_PATTERN, '')].flatMap((text) => [
    text,
    text.trim().split(SEGMENT_SEPARATOR_PATTERN).at(-1) ?? '',
  ]);
  // A field called "name" can hold any name, so only its label decides.
  const partialName = field.name.split('.').at(-1) ?? '';
  const nameTitles = findKeyBySynonym(partialName) === 'name' ? [] : [field.name, partialName];
  const titles = CONTINUATION_LINE_PATTERN.test(field.name)
    ? nameTitles
    : [...labelTitles, ...nameTitles];
  return uniq(titles).filter((title) => title.length <= MAX_TITLE_LENGTH);
}

/** Returns the key in synonyms.ts that a field asks for, whoever it asks about. */
export function findFieldKey(field: FormField): string | undefined {
  return listFieldTitles(field).map(findKeyBySynonym).find(Boolean);
}

export function mentionsOtherParty(text: string): boolean {
  const words = listFoldedWords(text).join(' ').replace(/\bco /g, 'co');
  return OTHER_PARTY_PATTERN.test(words);
}

/** Whether the field's own label or name says that it is not about the user as they are now. */
export function isAboutSomeoneElse(field: FormField): boolean {
  const text = `${getCoreLabel(field)} ${field.name}`;
  const words = listFoldedWords(text).join(' ');
  const isAboutOrganization = ORGANIZATION_PATTERN.test(words) && findFieldKey(field) !== 'company';
  return mentionsOtherParty(text) || QUALIFIER_PATTERN.test(words) || isAboutOrganization;
}
