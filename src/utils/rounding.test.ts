import fc from 'fast-check';

import { removeFloatNoise, roundHalfUp } from './rounding';

test('removeFloatNoise restores a decimal sum', () => {
  expect(removeFloatNoise(0.1 + 0.2)).toBe(0.3);
});

describe('roundHalfUp', () => {
  test.each([
    [196.25, 1, 196.3],
    [196.249, 1, 196.2],
    [1.005, 2, 1.01],
    [2.5, 0, 3],
    [-196.25, 1, -196.3],
  ])('rounds %d with %i decimals to %d', (value, fractionDigits, expected) => {
    expect(roundHalfUp(value, fractionDigits)).toBe(expected);
  });

  test('never returns negative zero', () => {
    expect(roundHalfUp(-0.04, 1)).toBe(0);
  });

  test('matches integer arithmetic over the range of stored lengths', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1e11 }), (thousandths) => {
        expect(roundHalfUp(thousandths / 1000, 2)).toBe(Math.floor((thousandths + 5) / 10) / 100);
      }),
      { numRuns: 2000 },
    );
  });
});
