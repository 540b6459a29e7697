import fc from 'fast-check';

import { MAX_NUMBER_TEXT_LENGTH, parseNumber } from './parse-number';

describe.each(['.', ','])('with decimal mark "%s"', (decimalMark) => {
  const otherMark = decimalMark === '.' ? ',' : '.';

  test.each([
    ['1,24', 1.24],
    ['1.24', 1.24],
    ['0,785', 0.785],
    ['0.785', 0.785],
    ['.5', 0.5],
    ['5.', 5],
    [' 12 ', 12],
    ['0030', 30],
    ['1 250', 1250],
    ['1\u00a0250', 1250],
    ['1\u202f250,5', 1250.5],
    ['1’250.5', 1250.5],
    ['1,250.5', 1250.5],
    ['1.250,5', 1250.5],
    ['1,000,000', 1_000_000],
    ['1.000.000', 1_000_000],
    ['1234,567', 1234.567],
    ['3/8', 0.375],
    ['22 1/2', 22.5],
    ['14-1/4', 14.25],
    ['22½', 22.5],
    ['⅜', 0.375],
  ])('%j is %d', (text, value) => {
    expect(parseNumber(text, { decimalMark })).toEqual({ status: 'valid', value });
  });

  test.each([
    ...['12abc', '1e3', '0x10', '-5', '1.2.3', 'Infinity', 'NaN', '+5', '.', '1,,5'],
    ...['12 5', '1,25,000', '1,250 000.5', '1/0', '221/2', '1/', '1.5/2'],
  ])('%j is invalid', (text) => {
    expect(parseNumber(text, { decimalMark })).toEqual({ status: 'invalid' });
  });

  test.each(['', '  '])('%j is empty', (text) => {
    expect(parseNumber(text, { decimalMark })).toEqual({ status: 'empty' });
  });

  test('text over the length limit is invalid', () => {
    const text = '1'.repeat(MAX_NUMBER_TEXT_LENGTH + 1);
    expect(parseNumber(text, { decimalMark })).toEqual({ status: 'invalid' });
  });

  test('the expected mark before three digits is a decimal mark', () => {
    const result = parseNumber(`1${decimalMark}250`, { decimalMark });
    expect(result).toEqual({ status: 'valid', value: 1.25 });
  });

  test.each([
    [0, 5000, { status: 'ambiguous', groupedValue: 1000, decimalValue: 1 }],
    [0.5, 1, { status: 'valid', value: 1 }],
    [400, 5000, { status: 'valid', value: 1000 }],
  ])(`"1${otherMark}000" in the range %d to %d is %j`, (minimum, maximum, expected) => {
    const isInRange = (value) => value >= minimum && value <= maximum;
    expect(parseNumber(`1${otherMark}000`, { decimalMark, isInRange })).toEqual(expected);
  });

  test('any text gives a finite, non-negative value or none', () => {
    const unit = fc.oneof(
      fc.constantFrom(...'0123456789.,/ -e½'),
      fc.string({ unit: 'binary', maxLength: 1 }),
    );
    fc.assert(
      fc.property(fc.string({ unit }), (text) => {
        const result = parseNumber(text, { decimalMark });
        return result.status !== 'valid' || (Number.isFinite(result.value) && result.value >= 0);
      }),
      { numRuns: 2000 },
    );
  });

  test('one or two decimals read the same with either mark', () => {
    fc.assert(
      fc.property(fc.nat(999_999), fc.nat(99), (integerPart, fractionPart) => {
        expect(parseNumber(`${integerPart}${otherMark}${fractionPart}`, { decimalMark })).toEqual({
          status: 'valid',
          value: Number(`${integerPart}.${fractionPart}`),
        });
      }),
    );
  });
});

test.each([
  ['en-GB', '.'],
  ['de-CH', '.'],
  ['de-DE', ','],
  ['fr-FR', ','],
])('a number formatted by Intl for %s parses to the same value', (languageTag, decimalMark) => {
  const numberFormat = new Intl.NumberFormat(languageTag);
  fc.assert(
    fc.property(fc.nat(), fc.nat(3), (digits, fractionDigits) => {
      const value = digits / 10 ** fractionDigits;
      const result = parseNumber(numberFormat.format(value), { decimalMark });
      expect(result).toEqual({ status: 'valid', value });
    }),
  );
});
