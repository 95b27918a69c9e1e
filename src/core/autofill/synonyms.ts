import { separateWords } from '../forms/fieldNames';
import { foldCharacters } from '../search/normalizeText';

/** What forms call each profile entry in English, Spanish, French and German. */
const SYNONYMS_BY_KEY = {
  // Depending on the form's other fields, this is the full name or a part of it.
  name: 'name, nombre, nom',
  fullName: `full name, complete name, first and last name, name and surname, name first last,
    first name last name, first name mi last name, first name middle initial last name,
    name first middle last, nombre completo, nombre y apellidos, nombre y apellido,
    nombres y apellidos, nom complet, nom et prénom, vor- und nachname, vollständiger name`,
  invertedName: `name last first, name last first middle, name last first mi, last name first name,
    name last first middle initial, apellidos y nombre, apellidos y nombres, name vorname`,
  firstName: 'first name, name first, given name, forename, fname, primer nombre, prénom, vorname',
  firstNameAndInitial: 'first name and middle initial, first name and initial',
  givenNames: `given names, first names, forenames, first and middle names, first and middle name,
    nombres, nombre de pila, prénoms, vornamen`,
  middleName: 'middle name, middle names, name middle',
  middleInitial: 'middle initial, mi',
  lastName: `last name, name last, surname, family name, lname, apellido, apellidos, nom de famille,
    nachname, familienname`,
  email: `email, email address, email id, correo, correo electrónico,
    dirección de correo electrónico, courriel, adresse email, email adresse`,
  phone: `phone, phone number, phone no, telephone, telephone number, telephone no, tel, tel no,
    mobile, mobile number, mobile phone, mobile phone number, cell, cell phone, cell phone number,
    home phone, home phone number, telephone home, daytime phone, daytime phone number,
    daytime telephone number, contact number, teléfono, número de teléfono, teléfono móvil, móvil,
    celular, numéro de téléphone, telefon, telefonnummer`,
  address: `address, addr, home address, mailing address, postal address, residential address,
    full address, dirección, dirección postal, domicilio, adresse, anschrift`,
  street: `street, street address, number and street, street and number, street number and name,
    calle, calle y número, rue, straße, straße und hausnummer`,
  cityLine: `city state zip, city state and zip code, city or town state and zip code,
    city town or post office state and zip code, plz ort`,
  city: 'city, town, city or town, town or city, ciudad, localidad, municipio, ville, wohnort',
  state: 'state, province, state or province, province or territory, provincia, bundesland',
  postalCode: `zip, zip code, postal code, postcode, zip or postal code, código postal, code postal,
    plz, postleitzahl`,
  country: 'country, country of residence, país, pays, land',
  dateOfBirth: `date of birth, dob, birth date, birthday, fecha de nacimiento, date de naissance,
    geburtsdatum`,
  // Not the German "Firma", which is a signature in Spanish.
  company: `company, company name, name of company, business name, organization, organisation,
    organization name, organisation name, empresa, nombre de la empresa, razón social, compañía,
    société, entreprise, firmenname, unternehmen`,
  socialSecurityNumber: 'ssn, social security number, social security no',
  passportNumber: 'passport, passport number, passport no, pasaporte, número de pasaporte',
  nationality: 'nationality, citizenship, nacionalidad, nationalité, staatsangehörigkeit',
};

/** Words that do not change what a label asks for. */
const FILLER_WORDS = new Set(
  `and or of the s your enter please print printed type here current legal primary required optional
  applicant employee customer client txt text field fld input line y o de del la el su tu
  solicitante et votre und ihr ihre`.split(/\s+/),
);

const KEY_BY_PHRASE = new Map(
  Object.entries(SYNONYMS_BY_KEY).flatMap(([key, synonyms]) =>
    synonyms.split(',').map((synonym) => [toPhrase(synonym), key]),
  ),
);

/** Returns the words of a label or an identifier without case and accents. */
export function listFoldedWords(text: string): string[] {
  return foldCharacters(separateWords(text.replace(/-/g, ' '))).match(/[\p{L}\p{M}]+|\d+/gu) ?? [];
}

/** Returns the form in which labels are compared: "3b. Your E-mail" gives "email". */
export function toPhrase(text: string): string {
  const textWithoutItemNumber = text.replace(/^\s*(\d+[a-z]?\b|\([a-z]\))/, '');
  // "D.O.B." is one word, and "Address 1" is the address, unlike "Address 2".
  return listFoldedWords(textWithoutItemNumber.replace(/\b(\w)\.(?=\w\b)/g, '$1'))
    .filter((word) => !FILLER_WORDS.has(word))
    .join('')
    .replace(/(\D)1$/, '$1');
}

export function findKeyBySynonym(text: string): string | undefined {
  return KEY_BY_PHRASE.get(toPhrase(text));
}
