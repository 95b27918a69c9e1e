import { isStandardProfileKey, type Profile } from '../entities/Profile';
import { splitAddress } from './splitAddress';
import { splitFullName } from './splitFullName';
import { findKeyBySynonym } from './synonyms';

/** Values by key. No value is empty. */
export type ProfileEntries = Map<string, string>;

/** Returns what the user entered, plus the parts of the name and of the address. */
export function listProfileEntries({ fields }: Profile, surnameCount = 1): ProfileEntries {
  const entries: ProfileEntries = new Map();
  const addMissingEntries = (values: object): void => {
    for (const [key, value] of Object.entries(values)) {
      if (typeof value === 'string' && value.trim() !== '' && !entries.has(key)) {
        entries.set(key, value.trim());
      }
    }
  };

  addMissingEntries(fields);
  // A custom key such as "ZIP" also answers its synonyms.
  for (const [key, value] of Object.entries(fields)) {
    const synonymKey = findKeyBySynonym(key);
    if (synonymKey && !isStandardProfileKey(key)) {
      addMissingEntries({ [synonymKey]: value });
    }
  }
  addMissingEntries(deriveNames(entries, surnameCount));
  addMissingEntries(splitAddress(entries.get('address') ?? ''));
  return entries;
}

function deriveNames(entries: ProfileEntries, surnameCount: number): Record<string, string> {
  const parts = splitFullName(entries.get('fullName') ?? '', surnameCount);
  const firstName = entries.get('firstName') ?? parts.givenNames.at(0) ?? '';
  const lastName = entries.get('lastName') ?? parts.lastName;
  const outerWords = `${firstName} ${lastName}`.split(' ');
  const middleName = parts.givenNames.filter((word) => !outerWords.includes(word)).join(' ');
  const [middleInitial = ''] = middleName;
  const givenNames = `${firstName} ${middleName}`.trim();
  return {
    fullName: `${givenNames} ${lastName}`,
    invertedName: lastName && givenNames && `${lastName}, ${givenNames}`,
    firstName,
    firstNameAndInitial: `${firstName} ${middleInitial}`,
    givenNames,
    middleName,
    middleInitial,
    lastName,
  };
}
