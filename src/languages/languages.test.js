import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import ar from './ar.json';
import en from './en.json';
import es from './es.json';
import {i18n, matchLanguage} from './i18n';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const TRANSLATIONS = {en, es, ar};

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTexts(value, `${prefix}${key}.`),
  );
}

// The forms for zero, one and two can spell the number out.
function listPlaceholders(key, text) {
  const placeholders = text.match(/{{.+?}}/g) ?? [];
  const isCountOptional = /_(zero|one|two)$/.test(key);
  return placeholders
    .filter(
      placeholder => !(isCountOptional && placeholder.startsWith('{{count')),
    )
    .sort();
}

function listExpectedKeys(language) {
  const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
  const keys = flattenTexts(en).flatMap(([key]) =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map(category =>
          key.replace(PLURAL_SUFFIX, `_${category}`),
        )
      : [key],
  );
  return [...new Set(keys)].sort();
}

function listKeysInSource() {
  const sourceDirectory = path.join(__dirname, '..');
  return readdirSync(sourceDirectory, {recursive: true})
    .filter(fileName => /(?<!\.test)\.js$/.test(fileName))
    .flatMap(fileName => [
      ...readFileSync(path.join(sourceDirectory, fileName), 'utf8').matchAll(
        /\bt\(\s*'([\w.]+)'/g,
      ),
    ])
    .map(([, key]) => key);
}

describe.each(Object.keys(TRANSLATIONS))('%s.json', language => {
  const texts = flattenTexts(TRANSLATIONS[language]);

  test('has every English key, with each plural form of its language', () => {
    expect(texts.map(([key]) => key).sort()).toEqual(
      listExpectedKeys(language),
    );
  });

  test('has the placeholders of the English text under each key', () => {
    const englishTexts = new Map(flattenTexts(en));

    const actual = texts.map(([key, text]) => [
      key,
      listPlaceholders(key, text),
    ]);
    const expected = texts.map(([key]) => [
      key,
      listPlaceholders(
        key,
        englishTexts.get(key.replace(PLURAL_SUFFIX, '_other')),
      ),
    ]);

    expect(actual).toEqual(expected);
  });
});

test('defines every literal key that the source uses', () => {
  const definedKeys = flattenTexts(en).map(([key]) =>
    key.replace(PLURAL_SUFFIX, ''),
  );
  const usedKeys = listKeysInSource();

  expect(usedKeys).toContain('signIn.submit');
  expect(usedKeys.filter(key => !definedKeys.includes(key))).toEqual([]);
});

test.each([
  ['es-MX', 'es'],
  ['ar_AE', 'ar'],
  ['EN', 'en'],
  ['fr-FR', 'en'],
])('matches the phone language %s to %s', (languageTag, expected) => {
  expect(matchLanguage(languageTag)).toBe(expected);
});

describe('in Arabic', () => {
  beforeAll(() => i18n.changeLanguage('ar'));
  afterAll(() => i18n.changeLanguage('en'));

  test.each([
    [1, 'يوم واحد'],
    [2, 'يومان'],
    [3, '٣ أيام'],
    [11, '١١ يومًا'],
    [100, '١٠٠ يوم'],
  ])('uses the plural form and digits for %d days', (count, expected) => {
    expect(i18n.t('units.days', {count})).toBe(expected);
  });
});
