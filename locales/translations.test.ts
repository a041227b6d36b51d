import {en} from './en';
import {ja} from './ja';

const listEntries = (translations, prefix = '') =>
  Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listEntries(value, `${prefix}${key}.`),
  );

const listPlaceholders = (key, text) => {
  const placeholders = new Set(text.match(/{{.*?}}/g));
  // An English singular can do without the number: "Use the buffer day".
  if (key.endsWith('_one')) {
    placeholders.delete('{{count}}');
  }
  return [...placeholders].sort();
};

const getPlaceholdersByKey = translations =>
  Object.fromEntries(
    listEntries(translations).map(([key, text]) => [
      key,
      listPlaceholders(key, text),
    ]),
  );

test('both languages use the same placeholders for each key', () => {
  expect(getPlaceholdersByKey(ja)).toEqual(getPlaceholdersByKey(en));
});

test('every plural key has both forms', () => {
  const listBaseKeys = suffix =>
    listEntries(en)
      .filter(([key]) => key.endsWith(suffix))
      .map(([key]) => key.slice(0, -suffix.length));

  expect(listBaseKeys('_one')).toEqual(listBaseKeys('_other'));
});

test('no English wording is left in the Japanese text', () => {
  const englishTexts = new Map(listEntries(en));
  const hasWord = text => /[a-z]{2}/.test(text.replace(/{{.*?}}/g, ''));

  const untranslatedEntries = listEntries(ja).filter(
    ([key, text]) => text === englishTexts.get(key) && hasWord(text),
  );

  expect(untranslatedEntries).toEqual([]);
});
