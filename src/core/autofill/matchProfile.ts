import type { FormField } from '../entities/FormField';
import { isStandardProfileKey, type Profile } from '../entities/Profile';
import { isFieldEmpty, type FieldChanges } from '../forms/fieldValues';
import { isOnSameRow } from '../forms/sortInReadingOrder';
import {
  findFieldKey,
  isAboutSomeoneElse,
  listFieldTitles,
  mentionsOtherParty,
} from './fieldMeaning';
import { fitValueToField } from './fitValueToField';
import { listProfileEntries } from './listProfileEntries';
import { toPhrase } from './synonyms';

const SECOND_PERSON_PATTERN = /\b(your|applicant|employee|tu|solicitante)\b/i;
const TWO_SURNAMES_PATTERN = /apellidos/i;

export interface FieldMatch {
  field: FormField;
  /** A key of `listProfileEntries`. */
  key: string;
  value: string;
}

/** Whether the field is empty and takes text. */
export function canAutofill(changes: FieldChanges, field: FormField): boolean {
  const takesText = field.type === 'dropdown' || (field.type === 'text' && !field.isPassword);
  return takesText && field.location !== null && !field.isReadOnly && isFieldEmpty(changes, field);
}

/** Returns a value for each empty field that asks for a profile entry. `fields` are in reading order. */
export function matchProfile(
  fields: FormField[],
  changes: FieldChanges,
  profile: Profile,
): FieldMatch[] {
  const keysByOwnField = findOwnFields(
    fields.filter(({ type }) => type === 'text' || type === 'dropdown'),
  );
  const askedKeys = new Set(keysByOwnField.values());
  const asksForTwoSurnames = fields.some(({ label }) => TWO_SURNAMES_PATTERN.test(label));
  const entries = listProfileEntries(profile, asksForTwoSurnames ? 2 : 1);
  const customKeys = Object.keys(profile.fields).filter((key) => !isStandardProfileKey(key));
  const customKeysByPhrase = new Map(customKeys.map((key) => [toPhrase(key), key]));
  customKeysByPhrase.delete('');

  function findKey(field: FormField): string | undefined {
    const customKey = listFieldTitles(field)
      .map((title) => customKeysByPhrase.get(toPhrase(title)))
      .find(Boolean);
    if (keysByOwnField.has(field)) {
      return customKey ?? resolveKey(keysByOwnField.get(field), askedKeys);
    }
    // Only a custom key such as "Spouse's name" fills a field about someone else.
    const keyAsField = { ...field, name: '', label: customKey ?? '' };
    return isAboutSomeoneElse(keyAsField) ? customKey : undefined;
  }

  return fields
    .filter((field) => canAutofill(changes, field))
    .flatMap((field) => {
      const key = findKey(field);
      const entryValue = key && entries.get(key);
      const value = entryValue && fitValueToField(field, key, entryValue);
      return value ? { field, key, value } : [];
    });
}

/** Returns the fields that are about the user, each with the key that it asks for, if any. */
function findOwnFields(fields: FormField[]): Map<FormField, string | undefined> {
  const keysByOwnField = new Map<FormField, string | undefined>();
  let lastOtherField: FormField | undefined;
  let keysAskedBefore = new Set<string | undefined>();
  for (const field of fields) {
    if (isAboutSomeoneElse(field)) {
      lastOtherField = field;
      keysAskedBefore = new Set(keysByOwnField.values());
      continue;
    }
    // A plain "Last name" is the spouse's when it stands beside "Spouse's first name" or under a
    // heading about the spouse, or when the form asks for it again after turning to the spouse.
    const key = findFieldKey(field);
    const isInOtherSection =
      sharesRow(field, lastOtherField) ||
      mentionsOtherParty(field.heading) ||
      (key !== undefined && keysAskedBefore.has(key));
    if (!isInOtherSection || SECOND_PERSON_PATTERN.test(field.label)) {
      keysByOwnField.set(field, key);
    }
  }
  return keysByOwnField;
}

function sharesRow({ location }: FormField, otherField: FormField | undefined): boolean {
  const other = otherField?.location;
  if (!location || !other) {
    return false;
  }
  return location.pageIndex === other.pageIndex && isOnSameRow(location.rect, other.rect);
}

/** "Name" and "Address" mean the part that the form's other fields leave open. */
function resolveKey(
  key: string | undefined,
  askedKeys: Set<string | undefined>,
): string | undefined {
  if (key === 'address') {
    return askedKeys.has('cityLine') || askedKeys.has('city') ? 'street' : key;
  }
  if (key !== 'name') {
    return key;
  }
  const asksForFirstName = askedKeys.has('firstName') || askedKeys.has('givenNames');
  if (asksForFirstName === askedKeys.has('lastName')) {
    return 'fullName';
  }
  return asksForFirstName ? 'lastName' : 'givenNames';
}
