import fc from 'fast-check';

import { parseNumber } from '@/utils/parse-number';

import { createFormatters } from './format';

const LOCALES = {
  en: { languageTag: 'en-GB', decimalMark: '.', groupSeparator: ',' },
  fr: { languageTag: 'fr-FR', decimalMark: ',', groupSeparator: '\u00a0' },
  de: { languageTag: 'de-DE', decimalMark: ',', groupSeparator: '.' },
};

test.each([
  ['en', 471, '471.0'],
  ['en', 196.25, '196.3'],
  ['en', 2693, '2693.0'],
  ['en', 9999.95, '10,000.0'],
  ['en', -71, '−71.0'],
  ['en', -0.04, '0.0'],
  ['fr', 12_345.6, '12\u00a0345,6'],
  ['de', 1_234_567.8, '1.234.567,8'],
])('formatNumber in %s formats %d as %j', (language, value, expected) => {
  expect(createFormatters(LOCALES[language]).formatNumber(value, 1)).toBe(expected);
});

test.each([
  ['en', 12_000, '12000'],
  ['en', 0.1 + 0.2, '0.3'],
  ['de', 0.785, '0,785'],
])('formatInput in %s formats %d as %j', (language, value, expected) => {
  expect(createFormatters(LOCALES[language]).formatInput(value)).toBe(expected);
});

test.each(Object.keys(LOCALES))('formatInput in %s parses back to its value', (language) => {
  const { formatInput } = createFormatters(LOCALES[language]);
  fc.assert(
    fc.property(fc.nat(1_000_000), fc.nat(6), (digits, fractionDigits) => {
      const value = digits / 10 ** fractionDigits;
      const result = parseNumber(formatInput(value), LOCALES[language]);
      expect(result).toEqual({ status: 'valid', value });
    }),
  );
});

describe('dates in America/New_York', () => {
  const lateJanuaryEvening = Date.parse('2026-02-01T04:30:00Z');

  beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-06-01T12:00:00Z') }));
  afterEach(() => jest.useRealTimers());

  test.each([
    ['en', '31 Jan 23:30'],
    ['fr', '31 janv. 23:30'],
    ['de', '31. Jan. 23:30'],
  ])('formatDateTime in %s shows local time as %j', (language, expected) => {
    expect(createFormatters(LOCALES[language]).formatDateTime(lateJanuaryEvening)).toBe(expected);
  });

  test('formatMonth uses the local month', () => {
    expect(createFormatters(LOCALES.en).formatMonth(lateJanuaryEvening)).toBe('January 2026');
  });

  test('formatDate includes a year other than the current one', () => {
    const timestamp = Date.parse('2026-01-01T03:00:00Z');
    expect(createFormatters(LOCALES.en).formatDate(timestamp)).toBe('31 Dec 2025');
  });
});
