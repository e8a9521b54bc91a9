import { selectUiLanguage } from '.';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';

/** Returns each key with its sorted placeholders. Plural forms that English lacks are left out. */
function listPlaceholders(resource, keyPrefix = '') {
  return Object.entries(resource)
    .filter(([key]) => !key.endsWith('_many'))
    .flatMap(([key, value]) =>
      typeof value === 'string'
        ? [`${keyPrefix}${key} ${[...new Set(value.match(/{{\w+/g))].sort().join(' ')}`]
        : listPlaceholders(value, `${keyPrefix}${key}.`),
    )
    .sort();
}

test.each([
  ['German', de],
  ['Spanish', es],
])('%s has the keys and placeholders of English', (_name, resource) => {
  expect(listPlaceholders(resource)).toEqual(listPlaceholders(en));
});

test("the interface follows the phone's first translated language", () => {
  expect(selectUiLanguage(null, ['fr', 'es', 'en'])).toBe('es');
});

test('the interface is English on a phone with no translated language', () => {
  expect(selectUiLanguage(null, ['ja'])).toBe('en');
});

test("a chosen language overrides the phone's", () => {
  expect(selectUiLanguage('de', ['es'])).toBe('de');
});
