const PARTICLE_PATTERN =
  /^(al|bin|da|das|de|del|della|den|der|di|do|dos|du|el|la|las|le|los|ten|ter|van|von|y)$/i;
const SUFFIX_PATTERN = /,? (jr|sr|ii|iii|iv)\.?$/i;

export interface NameParts {
  givenNames: string[];
  lastName: string;
}

/** The last `surnameCount` words, with particles such as "van" or "de la", are the last name. */
export function splitFullName(fullName: string, surnameCount = 1): NameParts {
  const name = fullName.trim().replace(SUFFIX_PATTERN, '');
  const commaIndex = name.indexOf(',');
  if (commaIndex !== -1) {
    return {
      givenNames: listWords(name.slice(commaIndex + 1)),
      lastName: name.slice(0, commaIndex).trim(),
    };
  }
  const words = listWords(name);
  let surnameIndex = words.length;
  for (let count = 0; count < surnameCount && surnameIndex > 1; count += 1) {
    surnameIndex -= 1;
    while (surnameIndex > 1 && PARTICLE_PATTERN.test(words[surnameIndex - 1])) {
      surnameIndex -= 1;
    }
  }
  return {
    givenNames: words.slice(0, surnameIndex),
    lastName: words.slice(surnameIndex).join(' '),
  };
}

function listWords(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}
