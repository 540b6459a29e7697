import { calculateBarPositions } from './bar-positions';

const RANGE = { lowMm: 400, highMm: 500 };

test.each([
  ['inside the range', 425, { low: 0, needed: 0.25, estimate: 0.75, high: 1 }],
  ['below the range', 375, { needed: 0, low: 0.2, estimate: 0.8, high: 1 }],
  ['above the range', 525, { low: 0, estimate: 0.6, high: 0.8, needed: 1 }],
])('a needed length %s is drawn to scale', (_title, neededMm, expectedPositions) => {
  expect(calculateBarPositions(475, RANGE, neededMm)).toEqual(expectedPositions);
});

test('the range covers most of the bar beside a distant needed length', () => {
  expect(calculateBarPositions(475, RANGE, 100_000).high).toBeGreaterThan(0.7);
});
