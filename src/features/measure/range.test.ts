import fc from 'fast-check';

import { calculateMargins, getLengthRange, getVerdict, roundRangeOutward } from './range';

const REEL_A_MARGINS = calculateMargins(471_000, 'm');

test.each([
  [471, 400, 500],
  [171, 100, 200],
  [50, 0, 79],
  [0, 0, 0],
])('%d m left of an estimated 471 m is likely %d to %d m', (lengthM, lowM, highM) => {
  expect(getLengthRange(lengthM * 1000, REEL_A_MARGINS)).toEqual({
    lowMm: lowM * 1000,
    highMm: highM * 1000,
  });
});

test.each([
  [380, 'enough'],
  [400, 'enough'],
  [450, 'tight'],
  [520, 'short'],
])('needing %d m of an estimated 471 m is %s', (neededM, expectedVerdict) => {
  expect(getVerdict(neededM * 1000, getLengthRange(471_000, REEL_A_MARGINS))).toBe(expectedVerdict);
});

test('the displayed range is 85% to 106% of the estimate, widened by less than one unit', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 100_000_000 }),
      fc.constantFrom(['m', 1000], ['ft', 304.8]),
      (lengthMm, [unit, mmPerUnit]) => {
        const { low, high } = roundRangeOutward(
          getLengthRange(lengthMm, calculateMargins(lengthMm, unit)),
          unit,
        );
        for (const widening of [
          (lengthMm * 0.85) / mmPerUnit - low,
          high - (lengthMm * 1.06) / mmPerUnit,
        ]) {
          expect(widening).toBeGreaterThan(-1e-9);
          expect(widening).toBeLessThan(1);
        }
      },
    ),
  );
});
