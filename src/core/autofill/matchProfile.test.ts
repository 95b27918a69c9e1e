import fc from 'fast-check';

import { createFormFields } from '../../../test/fixtures/createFormFields';
import { matchProfile } from './matchProfile';

const PROFILE_FIELDS = {
  fullName: 'Maria Jane van Dijk',
  email: 'maria@example.com',
  phone: '(555) 010-2030',
  address: '12 Oak St, Apt 4\nSpringfield, IL 62704',
  dateOfBirth: '1990-03-07',
  company: 'Acme',
};

/** Returns the value that Autofill gives each field, or undefined. */
function autofillFields(fields, profileFields = {}, changes = {}) {
  const matches = matchProfile(fields, changes, {
    fields: { ...PROFILE_FIELDS, ...profileFields },
  });
  return fields.map((field) => matches.find((match) => match.field === field)?.value);
}

it.each([
  ['Full Name', 'Maria Jane van Dijk'],
  ['Print your name', 'Maria Jane van Dijk'],
  ['Name (Last, First, Middle)', 'van Dijk, Maria Jane'],
  ['Surname', 'van Dijk'],
  ['APELLIDO', 'van Dijk'],
  ['1(a). Last name', 'van Dijk'],
  ['First name', 'Maria'],
  ['Step 1: Enter Personal Information. (a). First name and middle initial', 'Maria J'],
  ['E-mail', 'maria@example.com'],
  ['Correo electronico', 'maria@example.com'],
  ['Teléfono móvil', '(555) 010-2030'],
  ['Phone No.', '(555) 010-2030'],
  ['Company name', 'Acme'],
  ['Address', '12 Oak St, Apt 4, Springfield, IL 62704'],
  ['6. MAILING ADDRESS - enter ZIP', '62704'],
])('fills the field labelled "%s"', (label, expected) => {
  expect(autofillFields(createFormFields(label))).toEqual([expected]);
});

it.each(['full_name', 'form1[0].txtFullName[0]', 'FULL-NAME'])(
  'fills the field named %s',
  (name) => {
    expect(autofillFields(createFormFields({ name }))).toEqual(['Maria Jane van Dijk']);
  },
);

it.each([
  "Spouse's name",
  'Employer name',
  'Nombre del cónyuge',
  'Firma',
  'Name of bank',
  'Foreign country name',
  'Name (maiden)',
  'Address line 2',
  'Business information. Legal name',
  { label: 'Name', name: 'Emergency_Contact' },
  { label: 'Name', name: 'Co-applicant' },
  { label: 'Name', heading: 'Landlord details' },
  { label: 'Project title', name: 'name' },
  { label: 'Street', name: 'Address_2' },
  { label: 'Full name', value: 'Someone Else' },
  { label: 'Full name', isReadOnly: true },
  { label: 'Full name', maxLength: 16 },
])('leaves the field %j alone', (definition) => {
  expect(autofillFields(createFormFields(definition))).toEqual([undefined]);
});

it('keeps a value that the user typed but has not saved', () => {
  expect(autofillFields(createFormFields({ name: 'email' }), {}, { email: 'a@b.c' })).toEqual([
    undefined,
  ]);
});

it("leaves a plain label beside the spouse's field alone", () => {
  const [spouseField, lastNameField] = createFormFields("Spouse's first name", 'Last name');

  const fields = [spouseField, { ...lastNameField, location: spouseField.location }];

  expect(autofillFields(fields)).toEqual([undefined, undefined]);
});

it('leaves a label alone that repeats after the form turns to someone else', () => {
  const fields = createFormFields('Phone', 'Employer name', 'Phone');

  expect(autofillFields(fields)).toEqual(['(555) 010-2030', undefined, undefined]);
});

it('splits a Spanish name between "Nombre" and "Apellidos"', () => {
  const fields = createFormFields('Nombre', 'Apellidos');

  expect(autofillFields(fields, { fullName: 'Ana María de la Cruz López' })).toEqual([
    'Ana María',
    'de la Cruz López',
  ]);
});

it('prefers a last name that the user corrected', () => {
  const fields = createFormFields('Last name', 'Middle name');

  expect(
    autofillFields(fields, { fullName: 'Ana García López', lastName: 'García López' }),
  ).toEqual(['García López', undefined]);
});

it('puts only the street in "Address" when the city has its own field', () => {
  const fields = createFormFields('Address', 'City or town, state, and ZIP code');

  expect(autofillFields(fields)).toEqual(['12 Oak St, Apt 4', 'Springfield, IL 62704']);
});

it('splits a Spanish address', () => {
  const fields = createFormFields('Domicilio', 'Código postal', 'Localidad');

  expect(autofillFields(fields, { address: 'Calle Mayor, 5, 3º B, 28013 Madrid' })).toEqual([
    'Calle Mayor, 5, 3º B',
    '28013',
    'Madrid',
  ]);
});

it.each([
  ['mm/dd/yyyy', '03/07/1990'],
  ['d.m.yy', '7.3.90'],
  ['yyyymmdd', '19900307'],
  ['mmmm d, yyyy', 'March 7, 1990'],
])('writes the date of birth as %s', (dateFormat, expected) => {
  expect(autofillFields(createFormFields({ label: 'D.O.B.', dateFormat }))).toEqual([expected]);
});

it('drops the separators of a number that would not fit', () => {
  expect(autofillFields(createFormFields({ label: 'Phone', maxLength: 10 }))).toEqual([
    '5550102030',
  ]);
});

it('does not join the words of a name in capitals to make it fit', () => {
  const fields = createFormFields({ label: 'Full name', maxLength: 7 });

  expect(autofillFields(fields, { fullName: 'ANA RUIZ' })).toEqual([undefined]);
});

it('matches a custom key through its synonyms', () => {
  expect(
    autofillFields(createFormFields('Social security number'), { SSN: '123-45-6789' }),
  ).toEqual(['123-45-6789']);
});

it('fills a field about someone else from a custom key that names them', () => {
  expect(autofillFields(createFormFields('Spouse name'), { 'Spouse’s name': 'Sam' })).toEqual([
    'Sam',
  ]);
});

it('selects the dropdown option whose label matches', () => {
  const options = [{ value: 'ES', label: 'ESPANA' }];

  expect(
    autofillFields(createFormFields({ label: 'País', type: 'dropdown', options }), {
      Country: 'España',
    }),
  ).toEqual(['ES']);
});

it('never exceeds a maximum length, whatever the profile holds', () => {
  const label = fc.oneof(fc.string(), fc.constantFrom('Name', 'DOB', 'Street', 'Surname'));
  const field = fc.record({
    label,
    maxLength: fc.integer({ min: 1, max: 20 }),
    dateFormat: fc.string(),
  });
  const profileFields = fc.record({ fullName: fc.string(), address: fc.string() });
  fc.assert(
    fc.property(field, profileFields, (definition, values) => {
      const [value = ''] = autofillFields(createFormFields(definition), values);
      return value.length <= definition.maxLength;
    }),
    { seed: 6 },
  );
});
