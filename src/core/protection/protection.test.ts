import { findAmbiguousCharacter, findPasswordProblem } from './protection';

it.each([
  ['three characters', 'abc', 'tooShort'],
  ['two emoji', '🔑🔑', 'tooShort'],
  ['four characters', 'abcd', undefined],
  ['spaces and accents', ' mañana ', undefined],
  ['128 characters', 'a'.repeat(128), undefined],
  ['129 characters', 'a'.repeat(129), 'tooLong'],
  ['a character across the 127th byte', 'é'.repeat(64), 'tooLong'],
  ['a character that normalization changes', 'piso 3º', 'ambiguousCharacter'],
])('judges a new password with %s', (_description, password, expectedProblem) => {
  expect(findPasswordProblem(password)).toBe(expectedProblem);
});

it('names the character that normalization changes', () => {
  expect(findAmbiguousCharacter('密码！123')).toBe('！');
});
