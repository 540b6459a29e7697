import fc from 'fast-check';

import { convertFromMm, convertToMm, getDisplayedLengthMm, roundLengthMm, UNITS } from './units';

test.each([
  [20, 'mm', 20],
  [80, 'cm', 800],
  [1.005, 'm', 1005],
  [3 / 8, 'in', 9.525],
  [3, 'ft', 914.4],
])('%d %s is exactly %d mm', (value, unit, expectedMm) => {
  expect(convertToMm(value, unit)).toBe(expectedMm);
});

test('a typed value survives conversion to millimetres and back', () => {
  fc.assert(
    fc.property(fc.nat(100_000_000), fc.constantFrom(...UNITS), (thousandths, unit) => {
      const value = thousandths / 1000;
      expect(convertFromMm(convertToMm(value, unit), unit)).toBe(value);
    }),
  );
});

test('tenths of a foot are stored without loss', () => {
  fc.assert(
    fc.property(fc.nat(3_280_000), (tenths) => {
      const storedMm = roundLengthMm(convertToMm(tenths / 10, 'ft'));
      expect(convertFromMm(storedMm, 'ft')).toBe(tenths / 10);
    }),
  );
});

test.each([
  [196_250, 'm', 196_300],
  [49, 'm', 0],
  [1000, 'ft', 1005.84],
])('%d mm displayed in %s reads as %d mm', (lengthMm, unit, expectedMm) => {
  expect(getDisplayedLengthMm(lengthMm, unit)).toBe(expectedMm);
});
