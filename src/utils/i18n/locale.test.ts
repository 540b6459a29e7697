import { resolveLocale } from './locale';

function createDeviceLocale(languageCode, regionCode, decimalSeparator, digitGroupingSeparator) {
  return { languageCode, regionCode, decimalSeparator, digitGroupingSeparator };
}

const BRITISH = createDeviceLocale('en', 'GB', '.', ',');
const FRENCH = createDeviceLocale('fr', 'FR', ',', '\u202f');
const POLISH = createDeviceLocale('pl', 'PL', ',', '\u00a0');
const SWISS_GERMAN = createDeviceLocale('de', 'CH', '.', '’');

test('the system preference follows the language and separators of the device', () => {
  expect(resolveLocale('system', [SWISS_GERMAN])).toEqual({
    language: 'de',
    languageTag: 'de-CH',
    decimalMark: '.',
    groupSeparator: '’',
  });
});

test('the first supported language in the device list is selected', () => {
  expect(resolveLocale('system', [POLISH, FRENCH, BRITISH]).language).toBe('fr');
});

test('an unsupported language falls back to English and keeps its decimal mark', () => {
  expect(resolveLocale('system', [POLISH])).toMatchObject({ language: 'en', decimalMark: ',' });
});

test('a language other than that of the device uses its own separators', () => {
  expect(resolveLocale('de', [BRITISH])).toMatchObject({ decimalMark: ',', groupSeparator: '.' });
});

test('a narrow no-break space is replaced by one that the font has', () => {
  expect(resolveLocale('system', [FRENCH]).groupSeparator).toBe('\u00a0');
});

test.each([null, '', 'EEA'])('region code %j is left out of the language tag', (regionCode) => {
  expect(resolveLocale('system', [{ ...FRENCH, regionCode }]).languageTag).toBe('fr');
});
