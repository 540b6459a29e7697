import { roundForDisplay } from './round-for-display';

test.each([
  [196_250, 'm', 'down', 196_200],
  [10, 'm', 'up', 100],
  [914.4, 'ft', 'up', 914.4],
  [914.4, 'ft', 'down', 914.4],
])('rounds %p mm in %s %s to %p mm', (lengthMm, lengthUnit, direction, expectedMm) => {
  expect(roundForDisplay(lengthMm, lengthUnit, direction)).toBe(expectedMm);
});
