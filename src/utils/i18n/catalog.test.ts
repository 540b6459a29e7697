import { createI18n } from './i18n';
import { de } from './locales/de';
import { en } from './locales/en';
import { fr } from './locales/fr';

/** Returns `[key, message]` pairs, with dotted keys. */
function listMessages(catalog, prefix = '') {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(catalog) {
  const entries = listMessages(catalog).map(([key, message]) => {
    const placeholders = new Set(message.match(/{{.*?}}/g));
    // A singular may spell out its count.
    if (key.endsWith('_one')) placeholders.delete('{{count}}');
    return [key, placeholders];
  });
  return Object.fromEntries(entries);
}

function findKeys(catalog, messagePattern) {
  return listMessages(catalog)
    .filter(([, message]) => messagePattern.test(message))
    .map(([key]) => key);
}

test.each(Object.entries({ fr, de }))('%s has the English keys and placeholders', (_, catalog) => {
  expect(getPlaceholdersByKey(catalog)).toEqual(getPlaceholdersByKey(en));
});

describe.each(Object.entries({ en, fr, de }))('the %s catalog', (language, catalog) => {
  test('has no blank message', () => {
    expect(findKeys(catalog, /^\s*$/)).toEqual([]);
  });

  test.each([0, 1, 2, 100_000])('has a form of every plural for count %i', (count) => {
    const i18n = createI18n(language);
    const missingKeys = listMessages(catalog)
      .flatMap(([key]) => key.match(/^.*(?=_(?:one|other)$)/) ?? [])
      .filter((key) => !i18n.exists(key, { count, fallbackLng: [] }));
    expect(missingKeys).toEqual([]);
  });
});
