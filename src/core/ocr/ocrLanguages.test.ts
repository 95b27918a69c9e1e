import { findOcrLanguage, resolveOcrLanguage } from './ocrLanguages';

it.each([
  ['pt-BR', 'pt'],
  ['zh-Hant-HK', 'zh-Hant'],
  ['zh-TW', 'zh-Hant'],
  ['zh-CN', 'zh-Hans'],
  ['ars-SA', undefined],
])('maps the tag %s to %s', (languageTag, expectedLanguage) => {
  expect(findOcrLanguage(languageTag)).toBe(expectedLanguage);
});

it('prefers the chosen language to the system language', () => {
  expect(resolveOcrLanguage('fr', 'es-MX', ['en', 'es', 'fr'])).toBe('fr');
});

it('uses the system language until one is chosen', () => {
  expect(resolveOcrLanguage(null, 'es-MX', ['en', 'es'])).toBe('es');
});

it('uses English where the platform cannot read the system language', () => {
  expect(resolveOcrLanguage(null, 'ru-RU', ['en', 'es'])).toBe('en');
});
